import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { RECORD_FORMATS, RECORD_SPEEDS } from '@/domain/record';
import { useStores } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { GenreChips } from './GenreChips';
import { useDrawFilters, useDrawPool } from './useDrawPool';
import { YearRangeFields } from './YearRangeFields';

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

function FilterForm({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formats, speeds, favoritesOnly } = useDrawFilters();
  const { changeFilters } = useStores().draw.getState();
  const { matchCount } = useDrawPool();

  return (
    <>
      <Section title={t('record.fields.year')}>
        <YearRangeFields />
      </Section>
      <Section title={t('filters.genre')}>
        <GenreChips />
      </Section>
      <Section title={t('record.fields.format')}>
        <ChipGroup>
          {RECORD_FORMATS.map((format) => (
            <Chip
              key={format}
              label={t(`record.formats.${format}`)}
              isSelected={formats.includes(format)}
              onPress={() => changeFilters({ formats: toggleValue(formats, format) })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('record.fields.speed')}>
        <ChipGroup>
          {RECORD_SPEEDS.map((speed) => (
            <Chip
              key={speed}
              label={t('record.speedValue', { speed })}
              isSelected={speeds.includes(speed)}
              onPress={() => changeFilters({ speeds: toggleValue(speeds, speed) })}
            />
          ))}
        </ChipGroup>
      </Section>
      <View style={styles.switchRow}>
        <SwitchRow
          label={t('filters.favoritesOnly')}
          isOn={favoritesOnly}
          onChange={(isOn) => changeFilters({ favoritesOnly: isOn })}
        />
      </View>
      <Button
        label={
          matchCount === 0 ? t('draw.noMatchTitle') : t('filters.matchCount', { count: matchCount })
        }
        variant={matchCount === 0 ? 'secondary' : 'primary'}
        onPress={onClose}
      />
    </>
  );
}

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FilterSheet({ isOpen, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clearFilters } = useStores().draw.getState();
  // Mounting the form again discards the text in its year fields.
  const [formKey, setFormKey] = useState(0);

  function clearForm(): void {
    clearFilters();
    setFormKey(formKey + 1);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('filters.title')}
      headerAction={
        <Button variant="text" size="compact" label={t('filters.clear')} onPress={clearForm} />
      }
    >
      <FilterForm key={formKey} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -space.lg, marginVertical: -space.xs },
});
