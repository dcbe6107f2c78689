import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import type { Draw } from '@/domain/draw';
import type { Timestamp } from '@/domain/time';
import type { Formats } from '@/i18n/formats';

/** For example "Today, 20:14". Returns null for any day but today and yesterday. */
export function describeRecentTime(
  t: TFunction,
  { formatDate }: Formats,
  timestamp: Timestamp,
  now: Timestamp,
): string | null {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount !== 0 && dayCount !== 1) return null;
  const time = formatDate(timestamp, 'time');
  return dayCount === 0 ? t('history.today', { time }) : t('history.yesterday', { time });
}

/** The mode and the device, for example ["Fair", "Watch"]. */
export function listDrawFacts(t: TFunction, { mode, device }: Draw): string[] {
  return [t(`draw.modes.${mode}`), t(`history.devices.${device}`)];
}
