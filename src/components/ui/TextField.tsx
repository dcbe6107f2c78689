import { use, useEffect, useState, type ReactElement, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useFeedback, useServices } from '@/stores/hooks';
import { MIN_TARGET_SIZE, radius, space } from '@/theme/layout';
import { getTextStyle } from '@/theme/typography';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IsInSheetContext } from './sheetFocus';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputInstance>;
}

export function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const { announce } = useFeedback();
  useEffect(() => announce(message), [announce, message]);
  return (
    <View role="alert" accessible style={styles.note}>
      <Icon name="error" size={16} color="error" />
      <AppText variant="caption" color="error" style={styles.noteText}>
        {message}
      </AppText>
    </View>
  );
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isLatinScript } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle('body', isLatinScript);

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <AppText aria-hidden variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          // iOS reveals a multiline field above the keyboard only if the field cannot scroll.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }, inputProps.multiline && styles.multiline]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  label: { paddingHorizontal: space.md, paddingTop: 6 },
  // The input reaches up under the label, so that a tap there also focuses it.
  input: {
    minHeight: MIN_TARGET_SIZE + space.md,
    marginTop: -space.xxl,
    paddingTop: space.xxl,
    paddingBottom: space.sm,
    paddingHorizontal: space.md,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  noteText: { flexShrink: 1 },
}));
