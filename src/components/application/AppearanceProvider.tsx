import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { FontScaleContext } from '@/components/ui/fontScale';
import { LANGUAGES } from '@/i18n/languages';
import type { BaseContext } from '@/stores/StoreContext';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { ThemeContext, type Theme } from '@/theme/useTheme';

interface AppearanceProviderProps {
  base: BaseContext;
  children: ReactNode;
}

/** Provides the language and the theme, and keeps the system bars in step with them. */
export function AppearanceProvider({ base, children }: AppearanceProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { fontScale } = useWindowDimensions();
  const language = useStore(base.locale, (state) => state.language);
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const theme: Theme = {
    colors,
    isDark,
    isLatinScript: LANGUAGES[language].script === 'latin',
    canUppercase: language !== 'tr',
    isRightToLeft: base.services.localization.isRightToLeft,
  };

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <I18nextProvider i18n={base.i18n}>
      <ThemeContext value={theme}>
        <StatusBar style="auto" />
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </ThemeContext>
    </I18nextProvider>
  );
}
