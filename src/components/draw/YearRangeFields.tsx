import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { getMaxYear, MIN_YEAR } from '@/domain/recordSchema';
import { parseYearRange } from '@/domain/yearRange';
import { useNow, useStores } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { useDrawFilters } from './useDrawPool';

const YEAR_LENGTH = 4;

const FIELDS = ['from', 'to'] as const;

type Field = (typeof FIELDS)[number];

/** Applies the range as soon as it is valid. A year still being typed is not yet an error. */
export function YearRangeFields(): ReactElement {
  const { t } = useTranslation();
  const now = new Date(useNow());
  const { yearFrom, yearTo } = useDrawFilters();
  const { changeFilters } = useStores().draw.getState();
  const [texts, setTexts] = useState({ from: String(yearFrom ?? ''), to: String(yearTo ?? '') });
  const [editedField, setEditedField] = useState<Field | null>(null);

  function changeText(field: Field, text: string): void {
    const changed = { ...texts, [field]: text };
    const range = parseYearRange(changed.from, changed.to, now);
    setTexts(changed);
    setEditedField(field);
    if (range.error === null) changeFilters({ yearFrom: range.yearFrom, yearTo: range.yearTo });
  }

  function getError(field: Field): string | undefined {
    if (editedField === field && texts[field].length < YEAR_LENGTH) return undefined;
    const { error } = parseYearRange(texts.from, texts.to, now);
    if (error === (field === 'from' ? 'invalidFrom' : 'invalidTo')) {
      return t('record.invalidYear', { minYear: MIN_YEAR, maxYear: getMaxYear(now) });
    }
    return error === 'reversed' && field === 'to' ? t('filters.yearOrder') : undefined;
  }

  return (
    <View style={styles.fields}>
      {FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`filters.${field}`)}
          placeholder={t('filters.anyYear')}
          value={texts[field]}
          error={getError(field)}
          inputMode="numeric"
          maxLength={YEAR_LENGTH}
          onChangeText={(text) => changeText(field, text)}
          onBlur={() => setEditedField(null)}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
});
