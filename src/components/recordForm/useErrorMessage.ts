import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  getMaxYear,
  MAX_GENRE_COUNT,
  MAX_GENRE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MIN_YEAR,
  type RecordIssueCode,
} from '@/domain/recordSchema';
import { useNow } from '@/stores/hooks';

import type { FieldName } from './formValues';

const MAX_LENGTHS: Partial<Record<FieldName, number>> = {
  genres: MAX_GENRE_LENGTH,
  notes: MAX_NOTES_LENGTH,
};

/** Translates the issue code in `error`. */
export function useErrorMessage(name: FieldName, error?: FieldError): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  const code = error?.message as RecordIssueCode | undefined;

  switch (code) {
    case undefined:
      return undefined;
    case 'required':
      return t(name === 'artist' ? 'form.errors.artistRequired' : 'form.errors.titleRequired');
    case 'tooLong':
      return t('form.errors.tooLong', { limit: MAX_LENGTHS[name] ?? MAX_NAME_LENGTH });
    case 'tooMany':
      return t('form.errors.tooMany', { limit: MAX_GENRE_COUNT });
    case 'invalidYear':
      return t('record.invalidYear', { minYear: MIN_YEAR, maxYear: getMaxYear(new Date(now)) });
    case 'invalidBarcode':
    case 'invalidCharacter':
      return t(`form.errors.${code}`);
  }
}
