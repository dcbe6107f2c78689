import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { useIsTextLarge } from './fontScale';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a `RowGroup` that is one switch: its label is part of the target. */
export function SwitchRow({ label, icon, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {icon && !isTextLarge && <Icon name={icon} color="textSecondary" />}
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb}>{isOn && <Icon name="check" size={16} color="accent" />}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
