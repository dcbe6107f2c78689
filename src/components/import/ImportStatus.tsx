import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFeedback } from '@/stores/hooks';
import { space } from '@/theme/layout';

interface ImportStatusProps {
  fileName?: string;
  picture: ReactNode;
  title: string;
  message?: string;
  /** Buttons. They scroll with the rest, as three of them can fill a screen at a large text size. */
  actions?: ReactNode;
  /** A progress indicator. */
  children?: ReactNode;
}

/** A step of the import that has one thing to say. Its title is announced. */
export function ImportStatus({
  fileName,
  picture,
  title,
  message,
  actions,
  children,
}: ImportStatusProps): ReactElement {
  const { t } = useTranslation();
  const { announce } = useFeedback();
  useEffect(() => announce(title), [announce, title]);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('import.title')} subtitle={fileName} leading="back" />}
    >
      <View style={styles.content}>
        {picture}
        <View style={styles.texts}>
          <AppText role="heading" variant="sheetTitle" isCentered>
            {title}
          </AppText>
          {message ? (
            <AppText variant="secondary" color="textSecondary" isCentered>
              {message}
            </AppText>
          ) : null}
          {children ? <View style={styles.indicator}>{children}</View> : null}
        </View>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxxl },
  texts: { gap: space.sm, width: '100%', maxWidth: 320 },
  actions: { gap: space.sm },
  indicator: { marginTop: space.md },
});
