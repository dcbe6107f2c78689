import { MAX_RECORD_COUNT } from '@/domain/record';

import { BackupError, MAX_BACKUP_BYTES } from './Backup';

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `size ${byteCount} exceeds ${MAX_BACKUP_BYTES} bytes`);
  }
}

/** `recordCount` leaves out deleted and merged-away records, as the collection's own limit does. */
export function assertBackupRecordCount(recordCount: number): void {
  if (recordCount > MAX_RECORD_COUNT) {
    throw new BackupError(
      'tooManyRecords',
      `record count ${recordCount} exceeds ${MAX_RECORD_COUNT}`,
    );
  }
}
