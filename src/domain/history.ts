import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import { findRecord, type DrawTotal, type RecordIndex } from './collection';
import type { Draw } from './draw';
import { isDraft, type VinylRecord } from './record';
import type { Timestamp } from './time';

/** Both ends are inclusive. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

export const ALL_TIME: TimeRange = {
  start: '0000-01-01T00:00:00.000Z',
  end: '9999-12-31T23:59:59.999Z',
};

export interface HistoryTotals {
  /** Draws that are not undone. Imported plays have no date, so History leaves them out. */
  playCount: number;
  drawnRecordCount: number;
  crateRecordCount: number;
}

export interface MonthItem {
  type: 'month';
  key: string;
  start: Timestamp;
  playCount: number;
}

export interface DrawItem {
  type: 'draw';
  key: string;
  draw: Draw;
  /** The kept record, when the drawn one was merged away. */
  record: VinylRecord;
}

export type TimelineItem = MonthItem | DrawItem;

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return first.start === second.start && first.end === second.end;
}

/** Covers both days whole, in the device's time zone. */
export function getDayRange(firstDay: Date, lastDay: Date): TimeRange {
  return { start: startOfDay(firstDay).toISOString(), end: endOfDay(lastDay).toISOString() };
}

/** Returns the local months that `draws` (newest first) fall in, each clipped to `range`. */
export function listMonthRanges(draws: readonly Draw[], range: TimeRange): TimeRange[] {
  const months: TimeRange[] = [];
  for (const { drawnAt } of draws) {
    const previousMonth = months.at(-1);
    if (previousMonth && drawnAt >= previousMonth.start) continue;
    const start = startOfMonth(drawnAt).toISOString();
    const end = endOfMonth(drawnAt).toISOString();
    months.push({
      start: start > range.start ? start : range.start,
      end: end < range.end ? end : range.end,
    });
  }
  return months;
}

/** Puts each month, given as its start and play count, before its draws. All are newest first. */
export function createTimelineItems(
  index: RecordIndex,
  draws: readonly Draw[],
  monthPlayCounts: ReadonlyMap<Timestamp, number>,
): TimelineItem[] {
  const remainingMonths = [...monthPlayCounts];
  const items: TimelineItem[] = [];
  let monthStart: Timestamp | undefined;
  for (const draw of draws) {
    const month = monthStart && draw.drawnAt >= monthStart ? undefined : remainingMonths.shift();
    if (month) {
      const [start, playCount] = month;
      items.push({ type: 'month', key: start, start, playCount });
      monthStart = start;
    }
    const record = findRecord(index, draw.recordId);
    if (record) items.push({ type: 'draw', key: draw.id, draw, record });
  }
  return items;
}

/** Returns the ids that were merged into a record that is not deleted. */
export function listVisibleMergedIds(index: RecordIndex): string[] {
  return [...index.mergeIndex.keys()].filter((id) => findRecord(index, id)?.deletedAt === null);
}

function isInCrate(record: VinylRecord): boolean {
  return record.kind === 'crate' && !isDraft(record);
}

export function getHistoryTotals(
  index: RecordIndex,
  drawCounts: ReadonlyMap<string, Pick<DrawTotal, 'drawCount'>>,
): HistoryTotals {
  const drawnRecords = new Set<VinylRecord>();
  let playCount = 0;
  drawCounts.forEach(({ drawCount }, recordId) => {
    const record = findRecord(index, recordId);
    if (record?.deletedAt !== null) return;
    playCount += drawCount;
    if (isInCrate(record)) drawnRecords.add(record);
  });
  return {
    playCount,
    drawnRecordCount: drawnRecords.size,
    crateRecordCount: index.records.filter(isInCrate).length,
  };
}
