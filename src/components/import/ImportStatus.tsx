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
  footer?: ReactNode;
  /** A progress indicator. */
  children?: ReactNode;
}

/** A step of the import that has one thing to say. Its title is announced. */
export function ImportStatus({
  fileName,
  picture,
  title,
  message,
  footer,
  children,
}: ImportStatusProps): ReactElement {
  const { t } = useTranslation();
  const { announce } = useFeedback();
  useEffect(() => announce(title), [announce, title]);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('import.title')} subtitle={fileName} leading="back" />}
      footer={footer}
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
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxxl },
  texts: { gap: space.sm, width: '100%', maxWidth: 320 },
  indicator: { marginTop: space.md },
});
