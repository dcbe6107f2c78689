import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isSameRange, type TimeRange } from '@/domain/history';
import type { Collection } from '@/services/collection/Collection';
import {
  PAGE_SIZE,
  readNextPage,
  readTimeline,
  type Timeline,
} from '@/services/collection/readTimeline';

export interface HistoryState {
  /** Null until the first read has succeeded. */
  timeline: Timeline | null;
  /** The action whose last read failed. */
  failure: 'load' | 'loadMore' | null;
  /** Makes `timeline` current for `range`. It reads nothing when that is already so. */
  load: (range: TimeRange) => Promise<void>;
  loadMore: () => Promise<void>;
}

export function createHistoryStore(collection: Collection): StoreApi<HistoryState> {
  const mutex = new Mutex();

  return createStore<HistoryState>((set, get) => {
    /** Runs one read at a time, so that a page is never appended twice or to another range. */
    function updateTimeline(
      action: NonNullable<HistoryState['failure']>,
      read: (current: Timeline | null) => Promise<Timeline | null>,
    ): Promise<void> {
      return mutex.runExclusive(async () => {
        const { timeline: current, failure } = get();
        try {
          const timeline = await read(current);
          if (timeline !== current || failure === action) set({ timeline, failure: null });
        } catch {
          set({ failure: action });
        }
      });
    }

    return {
      timeline: null,
      failure: null,
      load: (range) =>
        updateTimeline('load', async (current) => {
          if (!current || !isSameRange(current.range, range)) {
            return readTimeline(collection, range);
          }
          if (current.snapshot === collection.store.getState()) return current;
          // Reading as many draws as were loaded keeps the scroll position.
          return readTimeline(collection, range, Math.max(PAGE_SIZE, current.draws.length));
        }),
      loadMore: () =>
        updateTimeline('loadMore', async (current) =>
          current?.hasMore ? readNextPage(collection, current) : current,
        ),
    };
  });
}
