import type { TFunction } from 'i18next';

import { ApiError } from '@/services/sync/ApiError';
import { COVER_REFUSALS } from '@/services/sync/coverTransfer';

const MINUTE_MS = 60 * 1000;

const EDITABLE_FIELDS = [
  'artist',
  'title',
  'year',
  'genres',
  'format',
  'speed',
  'label',
  'catalogNo',
  'barcode',
  'notes',
] as const;

/** An error that is not an `ApiError` comes from this device's storage. */
export function describeApiError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.saveFailed');
  switch (error.code) {
    case 'offline':
    case 'invalidEmail':
    case 'mailUnavailable':
    case 'unauthorized':
      return t(`sync.errors.${error.code}`);
    case 'rateLimited':
      return t('sync.errors.rateLimited', {
        count: Math.max(1, Math.ceil(error.retryAfterMs / MINUTE_MS)),
      });
    case 'notFound':
      return t('sync.errors.noBackup');
    case 'uploadSuperseded':
      return t('sync.errors.backupSuperseded');
    default:
      return t('sync.errors.server');
  }
}

/** `reason` is the name of the invalid field, or else the server's code. */
export function describeRejection(t: TFunction, reason: string): string {
  const field = EDITABLE_FIELDS.find((name) => name === reason);
  if (field) return t('sync.reasons.field', { field: t(`record.fields.${field}`) });
  if (reason === 'quotaExceeded') return t('sync.reasons.coverQuota');
  const isCoverRefusal = COVER_REFUSALS.some((code) => code === reason);
  return t(isCoverRefusal ? 'sync.reasons.cover' : 'sync.reasons.other');
}
