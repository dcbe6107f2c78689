import { normalizeBarcode } from '@/domain/barcode';
import type { Draw, DrawDevice } from '@/domain/draw';
import { getExclusionEnd, INDEFINITE_EXCLUSION } from '@/domain/exclusion';
import { NO_FILTERS } from '@/domain/filters';
import { removeRepeatedGenres } from '@/domain/genres';
import {
  createRecord,
  type RecordChanges,
  type RecordFormat,
  type VinylRecord,
} from '@/domain/record';
import { selectFairRecord as selectItem, type RandomSource } from '@/domain/selection';

import { createSeededId, createSeededRandom } from './seededRandom';
import { ARTISTS, GENRES, LABELS, TITLE_ENDINGS, TITLE_OPENINGS } from './vocabulary';

const DAY_MS = 24 * 60 * 60 * 1000;
const FORMATS: RecordFormat[] = ['lp', 'lp', 'lp', 'lp', 'lp', 'lp', 'ep', 'single', 'boxSet'];
const DEVICES: DrawDevice[] = ['phone', 'phone', 'phone', 'tablet', 'watch'];

export interface SampleSize {
  recordCount: number;
  drawCount: number;
  seed?: number;
}

export interface Sample {
  records: VinylRecord[];
  draws: Draw[];
}

function createBarcode(random: RandomSource): string | null {
  const body = String(5e11 + Math.floor(random() * 1e11));
  return Array.from({ length: 10 }, (_, digit) => `${body}${digit}`).find(normalizeBarcode) ?? null;
}

/** A large collection needs more artists than the list has. */
function createArtist(index: number, random: RandomSource): string {
  const artist = selectItem(ARTISTS, random);
  return index < 100 ? artist : `${selectItem(TITLE_OPENINGS, random)} ${artist}`;
}

function createDetails(index: number, random: RandomSource): RecordChanges {
  const format = selectItem(FORMATS, random);
  const label = selectItem(LABELS, random);
  const year = 1956 + Math.floor(random() * 70);
  return {
    artist: createArtist(index, random),
    title: `${selectItem(TITLE_OPENINGS, random)} ${selectItem(TITLE_ENDINGS, random)}`,
    year,
    genres: removeRepeatedGenres([
      selectItem(GENRES.slice(0, 5), random),
      selectItem(GENRES, random),
    ]),
    format,
    speed: format === 'single' || format === 'ep' ? 45 : 33,
    label,
    catalogNo: `${label.slice(0, 3).toUpperCase()} ${1000 + index}`,
    barcode: year > 1980 ? createBarcode(random) : null,
    favorite: random() < 0.15,
  };
}

/** Of every 60 records, six are wished for, three set aside, two deleted and one a duplicate. */
function createStatus(index: number, previous: VinylRecord | undefined, now: Date): RecordChanges {
  const position = index % 60;
  const offsetDate = (dayCount: number): Date => new Date(now.getTime() + dayCount * DAY_MS);
  if (position >= 54) return { kind: 'wishlist', favorite: false };
  if (position >= 52) return { deletedAt: offsetDate(position === 52 ? -3 : -26).toISOString() };
  if (position === 51) return { excludedUntil: INDEFINITE_EXCLUSION };
  if (position >= 49)
    return { excludedUntil: getExclusionEnd(offsetDate(position === 49 ? 6 : 30)) };
  if (position === 48 && previous) {
    const { artist, title, year, barcode, format, speed } = previous;
    return { artist, title, year, barcode, format, speed, notes: 'Second copy, from a fair.' };
  }
  return {};
}

function createDraws(
  records: VinylRecord[],
  count: number,
  now: Date,
  random: RandomSource,
): Draw[] {
  const crate = records.filter((record) => record.kind === 'crate' && record.deletedAt === null);
  const intervalMs = Math.min(2 * DAY_MS, (3650 * DAY_MS) / count);
  return Array.from({ length: count }, (_, index) => {
    const time = Math.floor(now.getTime() - (count - index - 1 + random() * 0.4) * intervalMs);
    return {
      id: createSeededId(random),
      recordId: selectItem(crate, random).id,
      mode: random() < 0.75 ? 'fair' : 'weighted',
      filterSnapshot: NO_FILTERS,
      drawnAt: new Date(time).toISOString(),
      sequence: time,
      undone: (count - index) % 12 === 2,
      device: selectItem(DEVICES, random),
    };
  });
}

/** The same size and seed give the same records. Their covers are generated from their ids. */
export function createSample({ recordCount, drawCount, seed = 7 }: SampleSize, now: Date): Sample {
  const random = createSeededRandom(seed);
  const records: VinylRecord[] = [];
  for (let index = 0; index < recordCount; index += 1) {
    const fields = {
      ...createDetails(index, random),
      ...createStatus(index, records[index - 1], now),
    };
    const createdAt = new Date(now.getTime() - Math.floor((200 + random() * 700) * DAY_MS));
    records.push(createRecord(createSeededId(random), fields, createdAt));
  }
  return { records, draws: createDraws(records, drawCount, now, random) };
}
