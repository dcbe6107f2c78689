import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFeedback } from '@/stores/hooks';
import { MIN_TARGET_SIZE, radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { IsInSheetContext } from './sheetFocus';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isInSheet = use(IsInSheetContext);
  const { playHaptic } = useFeedback();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isInSheet && styles.raised]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'background' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  raised: { backgroundColor: colors.surfaceRaised },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.full,
  },
  selected: { backgroundColor: colors.textPrimary },
}));
