import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { countGenres, getGenreKey } from '@/domain/genres';
import { suggestGenres } from '@/domain/genreSuggestions';
import { useCollection } from '@/stores/hooks';

import { parseGenres } from './formValues';
import { useErrorMessage } from './useErrorMessage';
import type { FormControl } from './useRecordForm';

interface GenreFieldProps {
  control: FormControl;
  onNext: () => void;
}

function useKnownGenres(): string[] {
  const records = useCollection((snapshot) => snapshot.records);
  return countGenres(records).map(({ genre }) => genre);
}

/** The chips are above the input, where the keyboard does not cover them. */
export function GenreField({ control, onNext }: GenreFieldProps): ReactElement {
  const { t } = useTranslation();
  const knownGenres = useKnownGenres();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'genres' });
  const { selected, text } = value;
  const query = text.trim();

  const isQueryNew =
    query !== '' &&
    ![...selected, ...knownGenres].some((genre) => getGenreKey(genre) === getGenreKey(query));
  const suggestions = [
    ...suggestGenres(knownGenres, selected, query),
    ...(isQueryNew ? [query] : []),
  ];

  function addGenre(genre: string): void {
    const spelling = knownGenres.find((known) => getGenreKey(known) === getGenreKey(genre));
    onChange({ selected: parseGenres({ selected, text: spelling ?? genre }), text: '' });
  }

  function removeGenre(genre: string): void {
    onChange({ selected: selected.filter((other) => other !== genre), text });
  }

  // One array, so that a chip keeps its screen-reader focus when its state changes.
  const chips = [...selected, ...suggestions].map((genre) => {
    const isSelected = selected.includes(genre);
    return (
      <Chip
        key={genre}
        label={genre}
        icon={isSelected ? 'check' : 'add'}
        isSelected={isSelected}
        onPress={() => (isSelected ? removeGenre(genre) : addGenre(genre))}
      />
    );
  });

  return (
    <Section title={t('record.fields.genres')}>
      {chips.length > 0 && <ChipGroup>{chips}</ChipGroup>}
      <TextField
        ref={ref}
        label={t('form.addGenre')}
        value={text}
        error={useErrorMessage('genres', error)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(changedText) => onChange({ selected, text: changedText })}
        onSubmitEditing={() => (query === '' ? onNext() : addGenre(query))}
        onBlur={onBlur}
      />
    </Section>
  );
}
