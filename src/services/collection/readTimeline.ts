import type { Sql } from '@/database/Database';
import { selectDrawCounts, selectDrawPage, selectPlayCounts } from '@/database/drawHistory';
import type { CollectionSnapshot } from '@/domain/collection';
import type { Draw } from '@/domain/draw';
import {
  ALL_TIME,
  getHistoryTotals,
  isSameRange,
  listMonthRanges,
  listVisibleMergedIds,
  type HistoryTotals,
  type TimeRange,
} from '@/domain/history';
import type { Timestamp } from '@/domain/time';

import type { Collection } from './Collection';

export const PAGE_SIZE = 50;

/** The loaded pages of History. Draws of deleted and purged records are left out. */
export interface Timeline {
  /** The state of the collection that the pages were read for. */
  snapshot: CollectionSnapshot;
  range: TimeRange;
  totals: HistoryTotals;
  draws: readonly Draw[];
  /** By the month's start, newest first. Each count includes draws that are not loaded yet. */
  monthPlayCounts: ReadonlyMap<Timestamp, number>;
  hasMore: boolean;
}

async function appendPage(sql: Sql, timeline: Timeline, drawCount: number): Promise<Timeline> {
  const { range } = timeline;
  const mergedIds = listVisibleMergedIds(timeline.snapshot);
  const cursor = timeline.draws.at(-1);
  const rows = await selectDrawPage(sql, { range, cursor, limit: drawCount + 1, mergedIds });
  const draws = rows.slice(0, drawCount);
  const playCounts = await selectPlayCounts(sql, listMonthRanges(draws, range), mergedIds);
  return {
    ...timeline,
    draws: [...timeline.draws, ...draws],
    monthPlayCounts: new Map([...timeline.monthPlayCounts, ...playCounts]),
    hasMore: rows.length > drawCount,
  };
}

/** Reads the latest `drawCount` draws in `range`. */
export function readTimeline(
  { database, store }: Collection,
  range: TimeRange,
  drawCount = PAGE_SIZE,
): Promise<Timeline> {
  return database.read(async (sql) => {
    const snapshot = store.getState();
    // The snapshot holds the all-time counts, which would otherwise take a scan of every draw.
    const drawCounts = isSameRange(range, ALL_TIME)
      ? snapshot.drawTotals
      : await selectDrawCounts(sql, range);
    const totals = getHistoryTotals(snapshot, drawCounts);
    const empty = { snapshot, range, totals, draws: [], monthPlayCounts: new Map(), hasMore: true };
    return appendPage(sql, empty, drawCount);
  });
}

export function readNextPage({ database }: Collection, timeline: Timeline): Promise<Timeline> {
  return database.read((sql) => appendPage(sql, timeline, PAGE_SIZE));
}
