import type { Timestamp } from '@/domain/time';

import type { Sql } from './Database';

export interface SyncState {
  /** The account that this collection belongs to. It is kept after signing out. */
  ownerUserId: string | null;
  lastPulledAt: Timestamp | null;
}

export async function selectSyncState(sql: Sql): Promise<SyncState> {
  const state = await sql.getFirstAsync<SyncState>(
    'SELECT owner_user_id AS ownerUserId, last_pulled_at AS lastPulledAt FROM sync_state',
    [],
  );
  if (!state) throw new Error('table sync_state has no row');
  return state;
}

export async function updateSyncState(sql: Sql, state: SyncState): Promise<void> {
  await sql.runAsync('UPDATE sync_state SET owner_user_id = ?, last_pulled_at = ?', [
    state.ownerUserId,
    state.lastPulledAt,
  ]);
}
