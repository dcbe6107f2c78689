import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { space } from '@/theme/layout';

import { AppText } from './AppText';
import { createAccessibleName } from './createAccessibleName';
import { useIsTextLarge } from './fontScale';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  detail?: string;
  value?: string;
  /** Decorative. At a large text size its width goes to the label. */
  icon?: IconName;
  color?: ColorName;
  /** Without it the row only shows information. */
  onPress?: () => void;
  trailingIcon?: 'forward' | 'externalLink' | 'expand';
  /** Makes the row a radio button with this state. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** A row of a `RowGroup`. It is one screen-reader item. */
export function ListRow({
  label,
  detail,
  value,
  icon,
  color,
  onPress,
  trailingIcon,
  isSelected,
  isDisabled,
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isInformation = !onPress && value !== undefined;
  const content = (
    <>
      {icon && !isTextLarge && <Icon name={icon} color={color ?? 'textSecondary'} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText
            color={color ?? (isInformation ? 'textSecondary' : 'textPrimary')}
            style={styles.text}
          >
            {label}
          </AppText>
          {value ? (
            <AppText color={isInformation ? 'textPrimary' : 'textSecondary'} style={styles.text}>
              {value}
            </AppText>
          ) : null}
        </View>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="check" size={20} color="accent" />}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="outline" />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={createAccessibleName([label, value, detail])}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
