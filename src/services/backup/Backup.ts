import type { Draw } from '@/domain/draw';
import type { DuplicateGroup } from '@/domain/duplicateGroup';
import type { VinylRecord } from '@/domain/record';
import type { Timestamp } from '@/domain/time';

import type { Collection } from '../collection/Collection';
import type { CoverLibrary } from '../covers/CoverLibrary';
import type { FileServices } from '../files/FileServices';

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 500;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** Every stored row, including deleted, merged-away and draft records. */
export interface BackupRows {
  records: VinylRecord[];
  draws: Draw[];
  duplicateGroups: DuplicateGroup[];
}

/** The bytes stay in the file until they are needed, because all covers may not fit in memory. */
export interface BackupCover {
  hash: string;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** A backup file that passed validation. */
export interface Backup extends BackupRows {
  exportedAt: Timestamp;
  covers: BackupCover[];
}

export interface BackupContext {
  collection: Collection;
  covers: CoverLibrary;
  services: FileServices;
}

export type BackupErrorCode =
  'tooLarge' | 'tooManyRecords' | 'notBackup' | 'unknownVersion' | 'truncated' | 'corrupt';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
