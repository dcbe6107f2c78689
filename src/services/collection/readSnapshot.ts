import type { Sql } from '@/database/Database';
import {
  selectCurrentDraw,
  selectDrawTotals,
  selectLastDrawnAt,
  selectRecentDraws,
} from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { recordsTable } from '@/database/records';
import {
  createRecordIndex,
  type CollectionSnapshot,
  type DrawSummary,
  type RecordIndex,
} from '@/domain/collection';
import { getMergedIds } from '@/domain/duplicateGroup';

/** What a transaction wrote, so that only those rows are read again. */
export interface CollectionChange {
  /** Records that were inserted, updated or removed. */
  recordIds?: readonly string[];
  /** The `recordId` of each draw that was inserted or updated. */
  drawnRecordIds?: readonly string[];
  hasGroupChanges?: boolean;
}

/** Copies `map`, with the entries of `staleKeys` replaced by `entries` or else removed. */
function replaceEntries<Value>(
  map: ReadonlyMap<string, Value>,
  staleKeys: readonly string[],
  entries: readonly (readonly [string, Value])[],
): Map<string, Value> {
  const copy = new Map(map);
  const currentKeys = new Set(entries.map(([key]) => key));
  for (const key of staleKeys) if (!currentKeys.has(key)) copy.delete(key);
  for (const [key, value] of entries) copy.set(key, value);
  return copy;
}

async function readLatestDraws(
  sql: Sql,
  index: RecordIndex,
): Promise<Omit<DrawSummary, 'drawTotals'>> {
  const recentDraws = await selectRecentDraws(sql);
  const currentDraw = recentDraws.find((draw) => !draw.undone) ?? (await selectCurrentDraw(sql));
  const priorDrawnAt =
    currentDraw &&
    (await selectLastDrawnAt(
      sql,
      getMergedIds(index.mergeIndex, currentDraw.recordId),
      currentDraw.id,
    ));
  return { recentDraws, currentDraw, priorDrawnAt };
}

export async function readSnapshot(sql: Sql): Promise<CollectionSnapshot> {
  const records = await recordsTable.selectRows(sql);
  const index = createRecordIndex(
    new Map(records.map((record) => [record.id, record])),
    await duplicateGroupsTable.selectRows(sql),
  );
  const drawTotals = new Map(await selectDrawTotals(sql));
  return { ...index, drawTotals, ...(await readLatestDraws(sql, index)) };
}

/** Returns `snapshot` with the rows in `change` read again. All other parts keep their identity. */
export async function refreshSnapshot(
  sql: Sql,
  snapshot: CollectionSnapshot,
  { recordIds = [], drawnRecordIds = [], hasGroupChanges = false }: CollectionChange,
): Promise<CollectionSnapshot> {
  let refreshed = snapshot;

  if (recordIds.length > 0 || hasGroupChanges) {
    const records = await recordsTable.selectRowsById(sql, recordIds);
    const entries = records.map((record) => [record.id, record] as const);
    const index = createRecordIndex(
      replaceEntries(snapshot.recordsById, recordIds, entries),
      hasGroupChanges ? await duplicateGroupsTable.selectRows(sql) : snapshot.duplicateGroups,
    );
    refreshed = { ...refreshed, ...index };
  }

  if (drawnRecordIds.length > 0 || hasGroupChanges) {
    const [drawTotals, latestDraws] = await Promise.all([
      selectDrawTotals(sql, drawnRecordIds).then((entries) =>
        replaceEntries(snapshot.drawTotals, drawnRecordIds, entries),
      ),
      readLatestDraws(sql, refreshed),
    ]);
    refreshed = { ...refreshed, drawTotals, ...latestDraws };
  }

  return refreshed;
}
