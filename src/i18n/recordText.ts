import type { TFunction } from 'i18next';

import type { VinylRecord } from '@/domain/record';

import { isolateText, RIGHT_TO_LEFT_MARK } from './bidirectional';

/** Joins independent facts into one line, leaving out the missing ones. */
export function joinFacts(facts: readonly (string | number | null | undefined | false)[]): string {
  const texts = facts.filter(Boolean).map(String);
  return texts.some((text) => text.startsWith(RIGHT_TO_LEFT_MARK))
    ? `${RIGHT_TO_LEFT_MARK}${texts.map(isolateText).join(' · ')}`
    : texts.join(' · ');
}

/** A draft has no title yet, so it goes by its barcode. */
export function getRecordTitle(record: Pick<VinylRecord, 'title' | 'barcode'>): string {
  return record.title || (record.barcode ?? '');
}

/** For example "1974 · LP · 33 rpm". */
export function describePressing(
  t: TFunction,
  { year, format, speed }: Pick<VinylRecord, 'year' | 'format' | 'speed'>,
): string {
  return joinFacts([
    year,
    t(`record.formats.${format}`),
    speed !== null && t('record.speedValue', { speed }),
  ]);
}

/** For example "Slow Tide by Harbour Lights". */
export function describeRecord(
  t: TFunction,
  record: Pick<VinylRecord, 'artist' | 'title' | 'barcode'>,
): string {
  const title = getRecordTitle(record);
  return record.artist ? t('record.titleByArtist', { title, artist: record.artist }) : title;
}
