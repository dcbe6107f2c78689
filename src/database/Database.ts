import { Mutex } from 'async-mutex';

export type SqlParameter = string | number | null;

/** The statements that the app uses from expo-sqlite's `SQLiteDatabase`. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlParameter[]): Promise<unknown>;
  getFirstAsync<Row>(source: string, parameters: SqlParameter[]): Promise<Row | null>;
  getAllAsync<Row>(source: string, parameters: SqlParameter[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/**
 * SQLite's `synchronous` level for a commit. `FULL` waits for the disk. `NORMAL` does not, so the
 * commit survives a crash of the app but can be rolled back by a power failure right after it.
 */
export type Durability = 'FULL' | 'NORMAL';

/**
 * Runs one task at a time, in call order. expo-sqlite does not isolate a transaction from other
 * statements on its connection. A task must use its `sql` argument: a nested call would deadlock.
 */
export interface Database {
  read<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  transact<Result>(task: (sql: Sql) => Promise<Result>, durability?: Durability): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  let currentDurability: Durability | null = null;
  return {
    read: (task) => mutex.runExclusive(() => task(connection)),
    transact: <Result>(task: (sql: Sql) => Promise<Result>, durability: Durability = 'FULL') =>
      mutex.runExclusive(async () => {
        if (durability !== currentDurability) {
          await connection.execAsync(`PRAGMA synchronous = ${durability}`);
          currentDurability = durability;
        }
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),
  };
}
