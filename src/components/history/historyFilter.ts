import { subDays } from 'date-fns/subDays';

import { ALL_TIME, getDayRange, type TimeRange } from '@/domain/history';
import type { Timestamp } from '@/domain/time';

export const RECENT_DAY_COUNT = 30;

/** A preset, or the dates that the user chose. */
export type HistoryFilter = 'allTime' | 'recent' | TimeRange;

/** The recent days include today. */
export function getFilterRange(filter: HistoryFilter, now: Timestamp): TimeRange {
  if (filter === 'allTime') return ALL_TIME;
  if (filter === 'recent') return getDayRange(subDays(now, RECENT_DAY_COUNT - 1), new Date(now));
  return filter;
}
