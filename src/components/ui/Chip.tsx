import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radius, SCREEN_MARGIN, space } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { IsInSheetContext } from './sheetFocus';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A button opens something; a checkbox or a radio changes its own state. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  icon = isSelected ? 'check' : undefined,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const idleFill = use(IsInSheetContext) ? colors.surfaceRaised : colors.surface;
  const contentColor = isSelected ? 'background' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.textPrimary : idleFill }]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText variant="label" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays chips out in as many rows as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** Lays chips out in one scrolling row that spans the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: space.sm, paddingHorizontal: SCREEN_MARGIN },
});
