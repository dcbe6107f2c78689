import type { Sql } from '@/database/Database';
import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { selectPendingOrCurrentIds } from '@/database/pendingRows';
import { recordsTable } from '@/database/records';
import { selectSyncState, updateSyncState } from '@/database/syncState';
import type { SyncedTable } from '@/database/syncedTable';
import type { Timestamp } from '@/domain/time';

import type { Collection } from '../collection/Collection';
import type { PullPage } from './apiTypes';
import { storeServerRows } from './storeServerRows';
import type { SyncContext } from './SyncContext';

/**
 * Drops the rows that are pending here, which the next push settles, and this device's own pushes
 * coming back, which would make every list render again.
 */
async function filterNewRows<Row extends { id: string }>(
  sql: Sql,
  table: SyncedTable<Row>,
  rows: Row[],
  versionColumn: string,
  getVersion: (row: Row) => string | boolean,
): Promise<Row[]> {
  if (rows.length === 0) return rows;
  const versions = rows.map((row): [string, string | boolean] => [row.id, getVersion(row)]);
  const skippedIds = await selectPendingOrCurrentIds(sql, table, versionColumn, versions);
  return rows.filter(({ id }) => !skippedIds.has(id));
}

/**
 * The rows and the cursor commit together, so an interrupted pull resumes with nothing missed.
 * Resolves to the records whose draws changed, which the snapshot does not show yet.
 */
function storePage(collection: Collection, page: PullPage): Promise<readonly string[]> {
  return collection.commit(async (sql, snapshot) => {
    const { records, draws, duplicateGroups: groups, purgedRecordIds, lastPulledAt } = page;
    const { drawnRecordIds = [], ...change } = await storeServerRows(sql, snapshot, {
      records: await filterNewRows(
        sql,
        recordsTable,
        records,
        'updated_at',
        (row) => row.updatedAt,
      ),
      draws: await filterNewRows(sql, drawsTable, draws, 'undone', (row) => row.undone),
      duplicateGroups: await filterNewRows(
        sql,
        duplicateGroupsTable,
        groups,
        'resolved_at',
        (row) => row.resolvedAt,
      ),
      purgedRecordIds,
    });
    await updateSyncState(sql, { ...(await selectSyncState(sql)), lastPulledAt });
    return { result: drawnRecordIds, change };
  });
}

/** Once for a whole pull, or a first sync would recount plays and change the pick on every page. */
function publishDraws(collection: Collection, drawnRecordIds: string[]): Promise<void> {
  return collection.commit(async () => ({ result: undefined, change: { drawnRecordIds } }));
}

/** Stores every page after `since` and resolves to the ids of the tombstones in them. */
export async function pullPages(context: SyncContext, since: Timestamp | null): Promise<string[]> {
  const purgedRecordIds: string[] = [];
  const drawnRecordIds = new Set<string>();
  let cursor = since;
  let doneCount = 0;
  try {
    for (;;) {
      const page = await context.api.pullPage(cursor);
      if (page.lastPulledAt !== cursor) {
        for (const id of await storePage(context.collection, page)) drawnRecordIds.add(id);
      }
      purgedRecordIds.push(...page.purgedRecordIds);
      if (!page.hasMore) return purgedRecordIds;

      cursor = page.lastPulledAt;
      doneCount += page.records.length + page.draws.length + page.duplicateGroups.length;
      context.reportProgress({ phase: 'pull', doneCount, totalCount: null });
    }
  } finally {
    if (drawnRecordIds.size > 0) await publishDraws(context.collection, [...drawnRecordIds]);
  }
}

export async function pullChanges(context: SyncContext): Promise<void> {
  const { lastPulledAt } = await context.collection.database.read(selectSyncState);
  await pullPages(context, lastPulledAt);
}
