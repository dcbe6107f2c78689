import type { DrawTotal } from '@/domain/collection';
import type { Draw } from '@/domain/draw';
import type { TimeRange } from '@/domain/history';

import type { Sql } from './Database';
import { drawsTable } from './draws';
import { IN_JSON_ARRAY } from './syncedTable';

const LATEST_FIRST = 'ORDER BY drawn_at DESC, sequence DESC, id DESC';

/** Its parameter lists the ids whose draws are visible although their row is deleted or purged. */
const IS_VISIBLE = `(
  EXISTS (SELECT 1 FROM records WHERE records.id = record_id AND deleted_at IS NULL)
  OR record_id ${IN_JSON_ARRAY})`;

export interface DrawPageQuery {
  range: TimeRange;
  /** The last draw of the previous page. */
  cursor: Draw | undefined;
  limit: number;
  /** Ids that were merged into a record that is not deleted. */
  mergedIds: readonly string[];
}

/** Seeks to `cursor` in the time index, so a page costs the same at any depth and table size. */
export function selectDrawPage(
  sql: Sql,
  { range, cursor, limit, mergedIds }: DrawPageQuery,
): Promise<Draw[]> {
  const upperBound = cursor
    ? [cursor.drawnAt, cursor.sequence, cursor.id]
    : [range.end, Number.MAX_SAFE_INTEGER, ''];
  return drawsTable.selectRows(
    sql,
    `WHERE drawn_at >= ? AND (drawn_at, sequence, id) < (?, ?, ?) AND ${IS_VISIBLE}
     ${LATEST_FIRST} LIMIT ?`,
    [range.start, ...upperBound, JSON.stringify(mergedIds), limit],
  );
}

/** Counts the visible draws that are not undone in each of `ranges`, by the range's start. */
export async function selectPlayCounts(
  sql: Sql,
  ranges: readonly TimeRange[],
  mergedIds: readonly string[],
): Promise<[start: string, playCount: number][]> {
  const rows = await sql.getAllAsync<{ start: string; playCount: number }>(
    `SELECT period.value ->> 'start' AS start,
       (SELECT count(*) FROM draws
        WHERE drawn_at BETWEEN period.value ->> 'start' AND period.value ->> 'end'
          AND undone = 0 AND ${IS_VISIBLE}) AS playCount
     FROM json_each(?) AS period`,
    [JSON.stringify(mergedIds), JSON.stringify(ranges)],
  );
  return rows.map(({ start, playCount }) => [start, playCount]);
}

/** Counts the draws in `range` that are not undone, by record id. */
export async function selectDrawCounts(
  sql: Sql,
  range: TimeRange,
): Promise<Map<string, Pick<DrawTotal, 'drawCount'>>> {
  const rows = await sql.getAllAsync<{ recordId: string; drawCount: number }>(
    `SELECT record_id AS recordId, count(*) AS drawCount FROM draws
     WHERE drawn_at BETWEEN ? AND ? AND undone = 0 GROUP BY record_id`,
    [range.start, range.end],
  );
  return new Map(rows.map((row) => [row.recordId, row]));
}

export function selectRecordDraws(
  sql: Sql,
  recordIds: readonly string[],
  limit: number,
): Promise<Draw[]> {
  return drawsTable.selectRows(sql, `WHERE record_id ${IN_JSON_ARRAY} ${LATEST_FIRST} LIMIT ?`, [
    JSON.stringify(recordIds),
    limit,
  ]);
}
