import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  isLatinScript: boolean;
  /** False in Turkish, whose "i" the platforms' `textTransform` can turn into the wrong capital. */
  canUppercase: boolean;
  isRightToLeft: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  isLatinScript: true,
  canUppercase: true,
  isRightToLeft: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each colour scheme and returns the hook that selects the current one. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
