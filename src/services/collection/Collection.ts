import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, Durability, Sql } from '@/database/Database';
import type { CollectionSnapshot } from '@/domain/collection';
import type { RandomSource } from '@/domain/selection';
import type { Clock } from '@/domain/time';

import { readSnapshot, refreshSnapshot, type CollectionChange } from './readSnapshot';

export interface CollectionSources {
  clock: Clock;
  random: RandomSource;
  createId: () => string;
}

export interface Commit<Result> {
  result: Result;
  change: CollectionChange | 'everything';
}

/** The database with an in-memory snapshot of it. Every write goes through `commit`. */
export interface Collection extends CollectionSources {
  database: Database;
  store: Pick<StoreApi<CollectionSnapshot>, 'getState' | 'getInitialState' | 'subscribe'>;
  /**
   * Runs `task` in one transaction, after all earlier commits. The snapshot changes only once the
   * transaction has committed, so the screen never shows what could not be stored.
   */
  commit<Result>(
    task: (sql: Sql, snapshot: CollectionSnapshot) => Promise<Commit<Result>>,
    durability?: Durability,
  ): Promise<Result>;
}

export async function loadCollection(
  database: Database,
  { clock, random, createId }: CollectionSources,
): Promise<Collection> {
  const initialSnapshot = await database.read(readSnapshot);
  const store = createStore<CollectionSnapshot>(() => initialSnapshot);
  const mutex = new Mutex();

  return {
    clock,
    random,
    createId,
    database,
    store,
    commit: (task, durability) =>
      mutex.runExclusive(async () => {
        const committed = await database.transact(async (sql) => {
          const { result, change } = await task(sql, store.getState());
          const snapshot = await (change === 'everything'
            ? readSnapshot(sql)
            : refreshSnapshot(sql, store.getState(), change));
          return { result, snapshot };
        }, durability);
        store.setState(committed.snapshot, true);
        return committed.result;
      }),
  };
}
