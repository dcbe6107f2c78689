import type { Sql } from '@/database/Database';
import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { countPushableRows, selectRejectedRows, type RejectedRow } from '@/database/pendingRows';
import { recordsTable } from '@/database/records';

import type { SyncProgress } from './SyncContext';

export interface PendingSummary {
  pendingCount: number;
  /** `reason` is the name of the invalid field, or else the server's code. */
  rejectedRecords: readonly RejectedRow[];
  /** Rejected draws and duplicate groups. */
  otherRejectedCount: number;
}

export interface SyncStatus extends PendingSummary {
  activity: 'idle' | 'syncing' | 'offline' | 'failed';
  /** Set only during a step that takes several requests. */
  progress: SyncProgress | null;
  /** Why the last sync failed. */
  error: unknown;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  activity: 'idle',
  progress: null,
  error: null,
  pendingCount: 0,
  rejectedRecords: [],
  otherRejectedCount: 0,
};

export async function readPendingSummary(sql: Sql): Promise<PendingSummary> {
  const rejectedDraws = await selectRejectedRows(sql, drawsTable);
  const rejectedGroups = await selectRejectedRows(sql, duplicateGroupsTable);
  return {
    pendingCount: await countPushableRows(sql),
    rejectedRecords: await selectRejectedRows(sql, recordsTable),
    otherRejectedCount: rejectedDraws.length + rejectedGroups.length,
  };
}
