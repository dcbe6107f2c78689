import type { TFunction } from 'i18next';

import { MAX_RECORD_COUNT } from '@/domain/record';
import { describeApiError } from '@/i18n/syncText';
import { BackupError, MAX_BACKUP_MEGABYTES } from '@/services/backup/Backup';
import type { BackupSummary } from '@/services/backup/backupSummary';
import { ApiError } from '@/services/sync/ApiError';

export function getCountLabel(t: TFunction, field: keyof BackupSummary): string {
  if (field === 'crateCount') return t('tabs.crate');
  if (field === 'wishlistCount') return t('tabs.wishlist');
  return t(`backup.counts.${field}`);
}

/** `defaultCause` describes an error of the device, which has no type of its own. */
export function describeBackupError(
  t: TFunction,
  error: unknown,
  defaultCause: 'unreadable' | 'storage',
): string {
  if (error instanceof ApiError) return describeApiError(t, error);
  return t(`backup.errors.${error instanceof BackupError ? error.code : defaultCause}`, {
    megabytes: MAX_BACKUP_MEGABYTES,
    limit: MAX_RECORD_COUNT,
  });
}
