import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BlankCover } from '@/components/ui/CoverWithDisc';
import { StateMessage } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/icons';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { space } from '@/theme/layout';

/** In a shorter window the picture would push the field under the keyboard. */
const MIN_PICTURE_WINDOW_HEIGHT = 780;
const MAX_FORM_WIDTH = 420;

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function SignInLayout({ icon, title, message, children }: SignInLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollScreen header={<ScreenHeader title={t('signIn.title')} leading="close" />}>
      {height / fontScale >= MIN_PICTURE_WINDOW_HEIGHT && (
        <View style={styles.picture}>
          <BlankCover size={88} icon={icon} />
        </View>
      )}
      <StateMessage title={title} message={message} />
      <View style={styles.form}>{children}</View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingTop: space.sm },
  form: { alignSelf: 'center', gap: space.md, width: '100%', maxWidth: MAX_FORM_WIDTH },
});
