import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

export interface BadgeProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
}

/** A status, always with both an icon and text. */
export function Badge({
  icon,
  label,
  color = 'textPrimary',
  fill = 'surfaceRaised',
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="smallLabel" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
