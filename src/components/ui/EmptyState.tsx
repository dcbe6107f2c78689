import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, space } from '@/theme/layout';

import { AppText } from './AppText';
import { BlankCover } from './CoverWithDisc';
import type { IconName } from './icons';
import { useBottomPadding } from './Screen';

interface StateMessageProps {
  title: string;
  message: string;
  /** The buttons that help, the main one first. */
  children?: ReactNode;
}

export function StateMessage({ title, message, children }: StateMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <AppText role="heading" variant="sheetTitle" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** Fills the rest of a `Screen` for an empty, no-results, error or offline state. */
export function EmptyState({
  icon,
  ...message
}: StateMessageProps & { icon: IconName }): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      // A hardware keyboard must be able to scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <BlankCover size={132} icon={icon} />
      <StateMessage {...message} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxxl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: space.lg,
  },
  message: { alignSelf: 'center', gap: space.sm, width: '100%', maxWidth: 320 },
  actions: {
    alignSelf: 'center',
    gap: space.xs,
    minWidth: 230,
    maxWidth: '100%',
    marginTop: space.md,
  },
});
