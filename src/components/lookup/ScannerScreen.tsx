import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useIsCrowded } from '@/components/ui/fontScale';
import { StatusBarBackground } from '@/components/ui/StatusBarBackground';
import { useStores } from '@/stores/hooks';
import { DARK_COLORS } from '@/theme/colors';
import { ThemeContext, useTheme } from '@/theme/useTheme';

import { useAddParameters } from './addRoutes';
import { BarcodeSheet } from './BarcodeSheet';
import { CameraArea } from './CameraArea';
import { ScannerPanel } from './ScannerPanel';
import { useBarcodeHandlers } from './useBarcodeHandlers';

/** Dark in both colour schemes, like the system's camera. */
export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { scan } = useStores();
  const { kind } = useAddParameters();
  const isFocused = useIsFocused();
  const { handleFrame, submitBarcode } = useBarcodeHandlers(kind, isFocused);
  const isCrowded = useIsCrowded();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => () => scan.getState().resetScans(), [scan]);

  const typeBarcodeButton = (
    <Button
      label={t('scanner.typeBarcode')}
      icon="keyboard"
      variant="secondary"
      size="compact"
      onPress={() => setIsTyping(true)}
    />
  );

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      {/* On iOS the top screen's option decides the style, and `StatusBar` has no effect. */}
      {Platform.OS === 'ios' && <Stack.Screen options={{ statusBarStyle: 'light' }} />}
      <ThemeContext value={{ ...theme, colors: DARK_COLORS, isDark: true }}>
        <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
          <CameraArea
            kind={kind}
            isActive={isFocused}
            onScan={(barcode) => {
              if (!isTyping) handleFrame(barcode);
            }}
          >
            {/* At a large text size it would push the frame off the centre of the picture. */}
            {!isCrowded && typeBarcodeButton}
          </CameraArea>
          <ScannerPanel kind={kind}>{isCrowded && typeBarcodeButton}</ScannerPanel>
        </ScrollView>
        <StatusBarBackground />
      </ThemeContext>
      <BarcodeSheet isOpen={isTyping} onClose={() => setIsTyping(false)} onSubmit={submitBarcode} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: DARK_COLORS.background },
  content: { flexGrow: 1 },
});
