import type { Sql, SqlParameter } from './Database';

type ColumnType = 'scalar' | 'boolean' | 'json';

/** Where a row came from. A local row is pending until the server has acknowledged it. */
export type RowOrigin = 'local' | 'server';

export interface SyncedTable<Row> {
  name: string;
  /** `clauses` follows `SELECT * FROM <table>`. User input belongs in `parameters`. */
  selectRows(sql: Sql, clauses?: string, parameters?: SqlParameter[]): Promise<Row[]>;
  selectRowsById(sql: Sql, ids: readonly string[]): Promise<Row[]>;
  /** Inserts `rows`, replacing any stored row with the same id. */
  upsertRows(sql: Sql, rows: readonly Row[], origin: RowOrigin): Promise<void>;
  /** Makes `rows` the whole table, as local rows. Call it inside a transaction. */
  replaceAllRows(sql: Sql, rows: readonly Row[]): Promise<void>;
  deleteRowsById(sql: Sql, ids: readonly string[]): Promise<void>;
  deleteAllRows(sql: Sql): Promise<void>;
}

/** Follows a column name to test it against a parameter that holds a JSON array. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

const UPSERT_BATCH_SIZE = 1000;
/** SQLite journals each page that a statement changes, so every batch copies the primary key. */
const REPLACE_BATCH_SIZE = 10_000;

function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function createJsonExpression(column: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return type === 'json' ? `json(${column})` : column;
}

/**
 * Building an index once is faster than inserting each row into it at a random position. If `task`
 * fails, the rollback of the enclosing transaction restores the indexes.
 */
async function runWithoutIndexes(
  sql: Sql,
  tableName: string,
  task: () => Promise<void>,
): Promise<void> {
  // The primary key's index has no statement, and stays.
  const indexes = await sql.getAllAsync<{ name: string; statement: string }>(
    `SELECT name, sql AS statement FROM sqlite_master
     WHERE type = 'index' AND tbl_name = ? AND sql IS NOT NULL`,
    [tableName],
  );
  for (const { name } of indexes) await sql.execAsync(`DROP INDEX ${name}`);
  await task();
  for (const { statement } of indexes) await sql.execAsync(statement);
}

/**
 * Maps the camelCase fields of `Row` to the snake_case columns of table `name`. Rows cross to and
 * from SQLite as one JSON array, because each native call and each converted value has a cost.
 */
export function defineSyncedTable<Row extends { id: string }>(
  name: string,
  columnTypes: Record<keyof Row, ColumnType>,
): SyncedTable<Row> {
  const columns = Object.entries<ColumnType>(columnTypes).map(([field, type]) => ({
    field,
    type,
    column: getColumnName(field),
  }));
  const jsonMembers = columns
    .map(({ field, column, type }) => `'${field}', ${createJsonExpression(column, type)}`)
    .join(', ');
  // Converting each row to JSONB first saves parsing its text again for every column.
  const upsertStatement = `
    WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT OR REPLACE INTO ${name} (${columns.map(({ column }) => column).join(', ')}, is_pending)
    SELECT ${columns.map((_, index) => `value ->> '$[${index}]'`).join(', ')}, ? FROM batch`;

  async function selectRows(
    sql: Sql,
    clauses = '',
    parameters: SqlParameter[] = [],
  ): Promise<Row[]> {
    const result = await sql.getFirstAsync<{ json: string }>(
      `SELECT json_group_array(json_object(${jsonMembers})) AS json
       FROM (SELECT * FROM ${name} ${clauses})`,
      parameters,
    );
    return JSON.parse(result?.json ?? '[]') as Row[];
  }

  async function upsertRows(
    sql: Sql,
    rows: readonly Row[],
    origin: RowOrigin,
    batchSize = UPSERT_BATCH_SIZE,
  ): Promise<void> {
    for (let start = 0; start < rows.length; start += batchSize) {
      const batch = rows
        .slice(start, start + batchSize)
        .map((row) => columns.map(({ field }) => row[field as keyof Row]));
      await sql.runAsync(upsertStatement, [JSON.stringify(batch), Number(origin === 'local')]);
    }
  }

  function deleteAllRows(sql: Sql): Promise<void> {
    return sql.execAsync(`DELETE FROM ${name}`);
  }

  return {
    name,
    selectRows,
    selectRowsById: (sql, ids) =>
      selectRows(sql, `WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)]),
    upsertRows,
    async replaceAllRows(sql, rows) {
      await deleteAllRows(sql);
      await runWithoutIndexes(sql, name, () => upsertRows(sql, rows, 'local', REPLACE_BATCH_SIZE));
    },
    async deleteRowsById(sql, ids) {
      await sql.runAsync(`DELETE FROM ${name} WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)]);
    },
    deleteAllRows,
  };
}
