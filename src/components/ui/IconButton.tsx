import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, radius } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'primary' ? 'onAccent' : 'textPrimary',
  size = MIN_TARGET_SIZE,
  isDisabled = false,
  isChecked,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const fills = { surface: colors.surface, primary: colors.accent, plain: 'transparent' };
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor: fills[variant] }]}
    >
      <Icon name={icon} size={size > MIN_TARGET_SIZE ? 24 : 22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
