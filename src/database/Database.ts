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
 * Runs one task at a time, in call order. expo-sqlite does not isolate a transaction from other
 * statements on its connection. A task must use its `sql` argument: a nested call would deadlock.
 */
export interface Database {
  read<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  transact<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(connection)),
    transact: <Result>(task: (sql: Sql) => Promise<Result>) =>
      mutex.runExclusive(async () => {
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),
  };
}
