import type { Sql } from '@/database/Database';
import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import {
  clearPending,
  countPushableRows,
  markRejected,
  selectPushableRows,
  type RejectedRow,
} from '@/database/pendingRows';
import { recordsTable } from '@/database/records';
import type { SyncedTable } from '@/database/syncedTable';

import type { PushRequest, TableName } from './apiTypes';
import { uploadCovers } from './coverTransfer';
import { storeServerRows } from './storeServerRows';
import type { SyncContext } from './SyncContext';

export const MAX_PUSH_ROWS = 1000;
/** At three bytes for each UTF-16 unit, a batch stays well within the server's 16 MiB. */
const MAX_PUSH_LENGTH = 2_000_000;

function countRows({ records, draws, duplicateGroups }: PushRequest): number {
  return records.length + draws.length + duplicateGroups.length;
}

/** Records go first, so that another device seldom gets a draw before its record. */
async function selectBatch(sql: Sql, limit = MAX_PUSH_ROWS): Promise<PushRequest> {
  const records = await selectPushableRows(sql, recordsTable, limit);
  const groups = await selectPushableRows(sql, duplicateGroupsTable, limit - records.length);
  const draws = await selectPushableRows(sql, drawsTable, limit - records.length - groups.length);
  const batch = { records, duplicateGroups: groups, draws };
  const isTooLong = countRows(batch) > 1 && JSON.stringify(batch).length > MAX_PUSH_LENGTH;
  return isTooLong ? selectBatch(sql, Math.floor(countRows(batch) / 2)) : batch;
}

/**
 * Records the outcome for each row that still equals what was sent, and returns the server's rows
 * that replace them. A row that was edited during the push stays pending.
 */
async function settleRows<Row extends { id: string }>(
  sql: Sql,
  table: SyncedTable<Row>,
  sentRows: Row[],
  supersedingRows: Row[],
  rejectedRows: RejectedRow[],
): Promise<Row[]> {
  if (sentRows.length === 0) return [];
  const sentJsonById = new Map(sentRows.map((row) => [row.id, JSON.stringify(row)]));
  const storedRows = await table.selectRowsById(sql, [...sentJsonById.keys()]);
  const unchangedIds = new Set(
    storedRows
      .filter((row) => JSON.stringify(row) === sentJsonById.get(row.id))
      .map(({ id }) => id),
  );

  for (const row of rejectedRows) {
    if (unchangedIds.delete(row.id)) await markRejected(sql, table, row);
  }
  await clearPending(sql, table, [...unchangedIds]);
  return supersedingRows.filter(({ id }) => unchangedIds.has(id));
}

async function pushBatch(context: SyncContext, batch: PushRequest): Promise<void> {
  const coverRefusals = await uploadCovers(context, batch.records);
  // A deletion goes ahead without its cover, or the record would stay on the other devices.
  const withheldRows = batch.records.flatMap(({ id, customCoverHash, deletedAt }) => {
    const reason = coverRefusals.get(customCoverHash ?? '');
    return reason && deletedAt === null ? { id, reason } : [];
  });
  const withheldIds = new Set(withheldRows.map(({ id }) => id));
  const records = batch.records.filter(({ id }) => !withheldIds.has(id));
  const { superseded, rejected } = await context.api.pushRows({ ...batch, records });

  function getRejectedRows(tableName: TableName): RejectedRow[] {
    return rejected
      .filter(({ table }) => table === tableName)
      .map(({ id, field, reason }) => ({ id, reason: field ?? reason }));
  }

  await context.collection.commit(async (sql, snapshot) => {
    const change = await storeServerRows(sql, snapshot, {
      records: await settleRows(sql, recordsTable, batch.records, superseded.records, [
        ...withheldRows,
        ...getRejectedRows('records'),
      ]),
      draws: await settleRows(
        sql,
        drawsTable,
        batch.draws,
        superseded.draws,
        getRejectedRows('draws'),
      ),
      duplicateGroups: await settleRows(
        sql,
        duplicateGroupsTable,
        batch.duplicateGroups,
        superseded.duplicateGroups,
        getRejectedRows('duplicateGroups'),
      ),
      purgedRecordIds: superseded.purgedRecordIds,
    });
    return { result: undefined, change };
  });
}

/** Pushes about as many rows as are pending now, so that continuous edits cannot delay the pull. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { database } = context.collection;
  const totalCount = await database.read(countPushableRows);
  let doneCount = 0;
  while (doneCount < totalCount) {
    if (totalCount > MAX_PUSH_ROWS)
      context.reportProgress({ phase: 'push', doneCount, totalCount });
    const batch = await database.read(selectBatch);
    if (countRows(batch) === 0) break;
    await pushBatch(context, batch);
    doneCount += countRows(batch);
  }
  context.uploadedHashes.clear();
}
