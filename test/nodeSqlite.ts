import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection } from '@/database/Database';

/** Real SQLite behind the interface that the app has from expo-sqlite. */
export function openNodeSqlite(path = ':memory:'): SqlConnection & { close(): void } {
  const database = new DatabaseSync(path);
  return {
    close: () => database.close(),
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, parameters) => database.prepare(source).run(...parameters),
    async getFirstAsync(source, parameters) {
      const row = database.prepare(source).get(...parameters);
      return (row ? { ...row } : null) as never;
    },
    async getAllAsync(source, parameters) {
      const rows = database.prepare(source).all(...parameters);
      return Array.from(rows, (row) => ({ ...row })) as never;
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
