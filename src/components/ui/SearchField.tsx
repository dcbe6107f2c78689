import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MIN_TARGET_SIZE, radius, space } from '@/theme/layout';
import { getTextStyle } from '@/theme/typography';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { useIsTextLarge } from './fontScale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  /** Replaced by "Search" when the text is too large for it to fit. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, isLatinScript } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { fontFamily, fontSize } = getTextStyle('body', isLatinScript);
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isTextLarge ? t('releaseSearch.action') : placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { fontFamily, fontSize }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: 14,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 0,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
