import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { DrawFilters } from '@/domain/filters';
import { useFeedback, useStores } from '@/stores/hooks';

import { FilterSheet } from './FilterSheet';
import { useDrawFilters } from './useDrawPool';

interface ActiveFilter {
  key: string;
  label: string;
  removal: Partial<DrawFilters>;
}

function describeYears(t: TFunction, { yearFrom, yearTo }: DrawFilters): string | null {
  if (yearFrom === null) return yearTo === null ? null : t('filters.toYear', { year: yearTo });
  if (yearTo === null) return t('filters.fromYear', { year: yearFrom });
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

function listActiveFilters(t: TFunction, filters: DrawFilters): ActiveFilter[] {
  const { genres, formats, speeds, favoritesOnly } = filters;
  const years = describeYears(t, filters);
  return [
    ...(years ? [{ key: 'years', label: years, removal: { yearFrom: null, yearTo: null } }] : []),
    ...genres.map((genre) => ({
      key: `genre:${genre}`,
      label: genre,
      removal: { genres: genres.filter((other) => other !== genre) },
    })),
    ...formats.map((format) => ({
      key: `format:${format}`,
      label: t(`record.formats.${format}`),
      removal: { formats: formats.filter((other) => other !== format) },
    })),
    ...speeds.map((speed) => ({
      key: `speed:${speed}`,
      label: t('record.speedValue', { speed }),
      removal: { speeds: speeds.filter((other) => other !== speed) },
    })),
    ...(favoritesOnly
      ? [{ key: 'favorites', label: t('filters.favorites'), removal: { favoritesOnly: false } }]
      : []),
  ];
}

/** The active filters come first, and a tap removes one. The other chips open the sheet. */
export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const filters = useDrawFilters();
  const { changeFilters } = useStores().draw.getState();
  const { playHaptic } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const unusedFilterLabels = [
    describeYears(t, filters) === null && t('record.fields.year'),
    filters.genres.length === 0 && t('filters.genre'),
    filters.formats.length === 0 && t('record.fields.format'),
    filters.speeds.length === 0 && t('record.fields.speed'),
  ].filter((label) => label !== false);

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon="filters"
          label={t('filters.title')}
          onPress={() => setIsSheetOpen(true)}
        />
        {listActiveFilters(t, filters).map(({ key, label, removal }) => (
          <Chip
            key={key}
            isSelected
            label={label}
            onPress={() => {
              playHaptic('selection');
              changeFilters(removal);
            }}
          />
        ))}
        {unusedFilterLabels.map((label) => (
          <Chip key={label} role="button" label={label} onPress={() => setIsSheetOpen(true)} />
        ))}
      </ChipRow>
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
