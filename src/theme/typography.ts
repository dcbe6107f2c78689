import type { TextStyle } from 'react-native';

export type FontWeight = '400' | '600' | '700';

export const FONT_FAMILIES = {
  '400': 'SpaceGrotesk_400Regular',
  '600': 'SpaceGrotesk_600SemiBold',
  '700': 'SpaceGrotesk_700Bold',
} as const satisfies Record<FontWeight, string>;

interface TextVariantSpec {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  isUppercase?: boolean;
}

const TEXT_VARIANTS = {
  display: { size: 44, lineHeight: 52, weight: '700', letterSpacing: -1.5 },
  pageTitle: { size: 34, lineHeight: 42, weight: '700', letterSpacing: -1 },
  recordTitle: { size: 28, lineHeight: 34, weight: '700', letterSpacing: -0.6 },
  sheetTitle: { size: 22, lineHeight: 28, weight: '700', letterSpacing: -0.3 },
  rowTitle: { size: 17, lineHeight: 22, weight: '600' },
  body: { size: 17, lineHeight: 23, weight: '400' },
  secondary: { size: 15, lineHeight: 21, weight: '400' },
  secondaryStrong: { size: 15, lineHeight: 21, weight: '600' },
  caption: { size: 13, lineHeight: 18, weight: '400' },
  label: { size: 13, lineHeight: 18, weight: '600' },
  smallLabel: { size: 12, lineHeight: 16, weight: '600' },
  overline: { size: 12, lineHeight: 16, weight: '600', letterSpacing: 0.6, isUppercase: true },
} as const satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Thai, Devanagari and Arabic stack marks above and below the line. */
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.45;

/** Other scripts use the system font, without the letter spacing that would break their joins. */
export function getTextStyle(variant: TextVariant, isLatinScript: boolean): TextStyle {
  const spec: TextVariantSpec = TEXT_VARIANTS[variant];
  if (!isLatinScript) {
    return {
      fontSize: spec.size,
      lineHeight: Math.round(spec.size * SYSTEM_FONT_LINE_HEIGHT_RATIO),
      fontWeight: spec.weight,
    };
  }
  return {
    fontFamily: FONT_FAMILIES[spec.weight],
    fontSize: spec.size,
    lineHeight: spec.lineHeight,
    letterSpacing: spec.letterSpacing,
    textTransform: spec.isUppercase ? 'uppercase' : 'none',
  };
}
