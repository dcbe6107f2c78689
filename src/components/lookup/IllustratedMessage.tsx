import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankCover } from '@/components/ui/CoverWithDisc';
import { StateMessage } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/icons';
import { space } from '@/theme/layout';

type IllustratedMessageProps = ComponentProps<typeof StateMessage> & { icon: IconName };

/** An `EmptyState` for content that already scrolls. */
export function IllustratedMessage({ icon, ...message }: IllustratedMessageProps): ReactElement {
  return (
    <View style={styles.content}>
      <BlankCover size={104} icon={icon} />
      <StateMessage {...message} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    paddingTop: space.sm,
  },
});
