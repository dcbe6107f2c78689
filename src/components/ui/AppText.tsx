import { use, type ReactElement, type Ref } from 'react';
import { Text, type TextInstance, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { getTextStyle, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { FontScaleContext } from './fontScale';

/** Titles start large, so they grow less than body text, as the system's own do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  pageTitle: 1.5,
  recordTitle: 1.5,
  sheetTitle: 1.6,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** At the default text size. Larger text gets more lines, so that it shows as many words. */
  numberOfLines?: number;
  ref?: Ref<TextInstance>;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  numberOfLines,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, isLatinScript, canUppercase } = useTheme();
  const fontScale = Math.min(use(FontScaleContext), maxFontSizeMultiplier ?? Infinity);
  return (
    <Text
      {...textProps}
      numberOfLines={numberOfLines && Math.floor(numberOfLines * Math.max(1, fontScale))}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        getTextStyle(variant, isLatinScript),
        !canUppercase && { textTransform: 'none' },
        // "start" follows the layout's direction, also for a Latin title in a Hebrew list.
        { color: colors[color], textAlign: isCentered ? 'center' : 'start' },
        style,
      ]}
    />
  );
}
