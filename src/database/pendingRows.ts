import type { Sql } from './Database';
import { drawsTable } from './draws';
import { duplicateGroupsTable } from './duplicateGroups';
import { recordsTable } from './records';
import { IN_JSON_ARRAY, type SyncedTable } from './syncedTable';

/*
 * A rejected row stays pending, so that no pull overwrites it, but is not pushed again until an
 * edit or `clearRejections` removes its reason.
 */

type Table = Pick<SyncedTable<never>, 'name'>;

export interface RejectedRow {
  id: string;
  reason: string;
}

const TABLES: readonly Table[] = [recordsTable, drawsTable, duplicateGroupsTable];

/** A draft is never pushed, so it does not count as pending. */
function createPendingCondition(table: Table): string {
  return table === recordsTable
    ? "is_pending = 1 AND artist != '' AND title != ''"
    : 'is_pending = 1';
}

function createPushableCondition(table: Table): string {
  return `${createPendingCondition(table)} AND rejection_reason IS NULL`;
}

export function selectPushableRows<Row>(
  sql: Sql,
  table: SyncedTable<Row>,
  limit: number,
): Promise<Row[]> {
  return table.selectRows(sql, `WHERE ${createPushableCondition(table)} LIMIT ?`, [limit]);
}

export async function countPushableRows(sql: Sql): Promise<number> {
  const counts = TABLES.map(
    (table) => `(SELECT count(*) FROM ${table.name} WHERE ${createPushableCondition(table)})`,
  );
  const result = await sql.getFirstAsync<{ rowCount: number }>(
    `SELECT ${counts.join(' + ')} AS rowCount`,
    [],
  );
  return result?.rowCount ?? 0;
}

export function selectRejectedRows(sql: Sql, table: Table): Promise<RejectedRow[]> {
  return sql.getAllAsync<RejectedRow>(
    `SELECT id, rejection_reason AS reason FROM ${table.name}
     WHERE is_pending = 1 AND rejection_reason IS NOT NULL ORDER BY id`,
    [],
  );
}

/** Returns the ids whose stored row is pending or already has that value in `versionColumn`. */
export async function selectPendingOrCurrentIds(
  sql: Sql,
  table: Table,
  versionColumn: string,
  versions: readonly [id: string, version: string | boolean][],
): Promise<Set<string>> {
  const result = await sql.getFirstAsync<{ json: string }>(
    `SELECT json_group_array(stored.id) AS json
     FROM json_each(?) AS incoming CROSS JOIN ${table.name} AS stored
     WHERE stored.id = incoming.value ->> 0
       AND (${createPendingCondition(table)} OR (is_pending = 0 AND ${versionColumn} = incoming.value ->> 1))`,
    [JSON.stringify(versions)],
  );
  return new Set(JSON.parse(result?.json ?? '[]') as string[]);
}

export async function clearPending(sql: Sql, table: Table, ids: readonly string[]): Promise<void> {
  await sql.runAsync(`UPDATE ${table.name} SET is_pending = 0 WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
}

export async function markRejected(sql: Sql, table: Table, row: RejectedRow): Promise<void> {
  await sql.runAsync(`UPDATE ${table.name} SET rejection_reason = ? WHERE id = ?`, [
    row.reason,
    row.id,
  ]);
}

export async function clearRejections(sql: Sql): Promise<void> {
  for (const { name } of TABLES) {
    await sql.execAsync(
      `UPDATE ${name} SET rejection_reason = NULL
       WHERE is_pending = 1 AND rejection_reason IS NOT NULL`,
    );
  }
}

export async function markAllPending(sql: Sql): Promise<void> {
  for (const { name } of TABLES) {
    await sql.execAsync(
      `UPDATE ${name} SET is_pending = 1, rejection_reason = NULL
       WHERE is_pending = 0 OR rejection_reason IS NOT NULL`,
    );
  }
}
