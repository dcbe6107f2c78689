import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'textPrimary' },
  destructive: { fill: 'error', content: 'onAccent' },
  text: { fill: null, content: 'accent' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a button that repeats in a list. It must contain `label`, for voice control. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fill ? { backgroundColor: colors[fill] } : styles.unfilled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={size === 'regular' ? 22 : 18} color={content} />}
      <AppText
        variant={size === 'regular' ? 'rowTitle' : 'secondaryStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: radius.sheet + space.xs,
  },
  regular: { minHeight: 52, paddingHorizontal: space.xl },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: space.lg },
  unfilled: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
