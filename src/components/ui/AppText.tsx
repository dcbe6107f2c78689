import type { ReactElement, Ref } from 'react';
import { Text, type TextInstance, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { getTextStyle, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<TextInstance>;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, isLatinScript } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        getTextStyle(variant, isLatinScript),
        // "start" follows the layout's direction, also for a Latin title in a Hebrew list.
        { color: colors[color], textAlign: isCentered ? 'center' : 'start' },
        style,
      ]}
    />
  );
}
