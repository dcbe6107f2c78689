import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { getDrawableRecords } from '@/domain/eligibility';
import { countGenres, getGenreKey } from '@/domain/genres';
import { useCollection, useFormats, useStores } from '@/stores/hooks';

import { useDrawFilters } from './useDrawPool';

const COLLAPSED_GENRE_COUNT = 5;

/** The crate's most frequent genres, plus every selected one even when no record has it now. */
export function GenreChips(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const selectedGenres = useDrawFilters().genres;
  const { changeFilters } = useStores().draw.getState();
  const crateCounts = countGenres(
    useCollection((snapshot) => getDrawableRecords(snapshot.records)),
  );
  const [isExpanded, setIsExpanded] = useState(false);

  const crateKeys = new Set(crateCounts.map(({ genre }) => getGenreKey(genre)));
  const selectedKeys = new Set(selectedGenres.map(getGenreKey));
  const counts = [
    ...crateCounts,
    ...selectedGenres
      .filter((genre) => !crateKeys.has(getGenreKey(genre)))
      .map((genre) => ({ genre, recordCount: 0 })),
  ];
  const shownCounts = counts.filter(
    ({ genre }, index) =>
      isExpanded || index < COLLAPSED_GENRE_COUNT || selectedKeys.has(getGenreKey(genre)),
  );

  function toggleGenre(genre: string): void {
    const others = selectedGenres.filter((other) => getGenreKey(other) !== getGenreKey(genre));
    changeFilters({ genres: selectedKeys.has(getGenreKey(genre)) ? others : [...others, genre] });
  }

  if (counts.length === 0) {
    return (
      <AppText variant="secondary" color="textSecondary">
        {t('filters.noGenres')}
      </AppText>
    );
  }
  return (
    <ChipGroup>
      {shownCounts.map(({ genre, recordCount }) => (
        <Chip
          key={genre}
          label={`${genre} ${formatNumber(recordCount)}`}
          isSelected={selectedKeys.has(getGenreKey(genre))}
          onPress={() => toggleGenre(genre)}
        />
      ))}
      {shownCounts.length < counts.length && (
        <Chip
          role="button"
          label={t('filters.allGenres', { total: counts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}
