import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { useTheme } from '@/theme/useTheme';

import { AppStack } from './AppStack';

export function RootLayout(): ReactElement {
  const { colors, isDark, isRightToLeft } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
    },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <LocaleProvider direction={isRightToLeft ? 'rtl' : 'ltr'}>
        <SafeAreaProvider>
          <SheetProvider>
            <AppStack />
          </SheetProvider>
          <ToastHost />
        </SafeAreaProvider>
      </LocaleProvider>
    </ThemeProvider>
  );
}
