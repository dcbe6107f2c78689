import type { TFunction } from 'i18next';

import { ApiError } from '@/services/sync/ApiError';
import { UNUSABLE_COVER } from '@/services/sync/coverTransfer';

const MINUTE_MS = 60 * 1000;

/** An error that is not an `ApiError` comes from this device's storage. */
export function describeApiError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.saveFailed');
  switch (error.code) {
    case 'offline':
    case 'invalidEmail':
    case 'mailUnavailable':
    case 'noBackup':
    case 'unauthorized':
      return t(`sync.errors.${error.code}`);
    case 'rateLimited':
      return t('sync.errors.rateLimited', {
        count: Math.max(1, Math.ceil(error.retryAfterMs / MINUTE_MS)),
      });
    case 'uploadSuperseded':
      return t('sync.errors.backupSuperseded');
    default:
      return t('sync.errors.server');
  }
}

/** `reason` is the name of the invalid field, or else the server's code. */
export function describeRejection(t: TFunction, reason: string): string {
  if (reason === 'quotaExceeded') return t('sync.reasons.coverQuota');
  if (reason === UNUSABLE_COVER) return t('sync.reasons.cover');
  // Only the fields of the form have a name that the user knows.
  const field = t(`record.fields.${reason}`, { defaultValue: '' });
  return field ? t('sync.reasons.field', { field }) : t('sync.reasons.other');
}
