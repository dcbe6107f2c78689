import type { Collection } from '../collection/Collection';
import type { CoverLibrary } from '../covers/CoverLibrary';
import type { SyncApi } from './syncApi';

export interface SyncProgress {
  phase: 'push' | 'pull' | 'covers';
  doneCount: number;
  /** Null for a pull, whose size the server does not announce. */
  totalCount: number | null;
}

/** What the steps of a sync share for the length of one session. */
export interface SyncContext {
  collection: Collection;
  covers: CoverLibrary;
  api: SyncApi;
  /** Covers uploaded since the last complete push, which a retry need not send again. */
  uploadedHashes: Set<string>;
  /** Covers that a record names and the server lacks, which are not requested on every sync. */
  missingHashes: Set<string>;
  reportProgress(progress: SyncProgress): void;
}
