import type { DrawTotal } from '@/domain/collection';
import { UNDO_LIMIT, type Draw } from '@/domain/draw';
import type { Timestamp } from '@/domain/time';

import type { Sql } from './Database';
import { defineSyncedTable, IN_JSON_ARRAY } from './syncedTable';

export const drawsTable = defineSyncedTable<Draw>('draws', {
  id: 'scalar',
  recordId: 'scalar',
  mode: 'scalar',
  filterSnapshot: 'json',
  drawnAt: 'scalar',
  sequence: 'scalar',
  undone: 'boolean',
  device: 'scalar',
});

const NEWEST_FIRST = 'ORDER BY sequence DESC, id DESC';

export function selectRecentDraws(sql: Sql): Promise<Draw[]> {
  return drawsTable.selectRows(sql, `${NEWEST_FIRST} LIMIT ?`, [UNDO_LIMIT]);
}

export async function selectCurrentDraw(sql: Sql): Promise<Draw | null> {
  const [draw] = await drawsTable.selectRows(sql, `WHERE undone = 0 ${NEWEST_FIRST} LIMIT 1`);
  return draw ?? null;
}

/** Totals the draws that are not undone, for `recordIds` or else for every record. */
export async function selectDrawTotals(
  sql: Sql,
  recordIds?: readonly string[],
): Promise<[recordId: string, total: DrawTotal][]> {
  const result = await sql.getFirstAsync<{ json: string }>(
    `SELECT json_group_array(json_array(
       record_id, json_object('drawCount', draw_count, 'lastDrawnAt', last_drawn_at))) AS json
     FROM (SELECT record_id, count(*) AS draw_count, max(drawn_at) AS last_drawn_at FROM draws
           WHERE undone = 0 ${recordIds ? `AND record_id ${IN_JSON_ARRAY}` : ''}
           GROUP BY record_id)`,
    recordIds ? [JSON.stringify(recordIds)] : [],
  );
  return JSON.parse(result?.json ?? '[]') as [string, DrawTotal][];
}

/** Returns when any of `recordIds` was last drawn, leaving out the draw `ignoredDrawId`. */
export async function selectLastDrawnAt(
  sql: Sql,
  recordIds: readonly string[],
  ignoredDrawId: string,
): Promise<Timestamp | null> {
  const result = await sql.getFirstAsync<{ drawnAt: Timestamp | null }>(
    `SELECT max(drawn_at) AS drawnAt FROM draws
     WHERE undone = 0 AND record_id ${IN_JSON_ARRAY} AND id != ?`,
    [JSON.stringify(recordIds), ignoredDrawId],
  );
  return result?.drawnAt ?? null;
}
