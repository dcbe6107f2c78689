import type { Sql } from '@/database/Database';
import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { recordsTable } from '@/database/records';
import type { CollectionSnapshot } from '@/domain/collection';

import type { CollectionChange } from '../collection/readSnapshot';
import type { StoredRows } from './apiTypes';

/**
 * Writes `rows` inside a commit and returns the change to report. A tombstone also erases a
 * pending record, because the server never accepts its id again.
 */
export async function storeServerRows(
  sql: Sql,
  snapshot: CollectionSnapshot,
  { records, draws, duplicateGroups, purgedRecordIds }: StoredRows,
): Promise<CollectionChange> {
  const erasedIds = purgedRecordIds.filter((id) => snapshot.recordsById.has(id));
  await recordsTable.upsertRows(sql, records, 'server');
  await drawsTable.upsertRows(sql, draws, 'server');
  await duplicateGroupsTable.upsertRows(sql, duplicateGroups, 'server');
  await recordsTable.deleteRowsById(sql, erasedIds);
  return {
    recordIds: [...records.map(({ id }) => id), ...erasedIds],
    drawnRecordIds: [...new Set(draws.map(({ recordId }) => recordId))],
    hasGroupChanges: duplicateGroups.length > 0,
  };
}
