import { getNextTimestamp, type Timestamp } from './time';

export const RECORD_KINDS = ['crate', 'wishlist'] as const;
export const RECORD_FORMATS = ['lp', 'ep', 'single', 'boxSet', 'other'] as const;
export const RECORD_SPEEDS = [33, 45, 78] as const;
export const RECORD_SOURCES = ['primary', 'fallback', 'manual'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
export type RecordFormat = (typeof RECORD_FORMATS)[number];
export type RecordSpeed = (typeof RECORD_SPEEDS)[number];
export type RecordSource = (typeof RECORD_SOURCES)[number];

export const MAX_RECORD_COUNT = 100_000;

/**
 * A record as it is stored and synced. Its play count and last play are derived from draws (see
 * `collection.ts`), so that a draw never changes `updatedAt`.
 */
export interface VinylRecord {
  id: string;
  kind: RecordKind;
  artist: string;
  title: string;
  year: number | null;
  genres: string[];
  format: RecordFormat;
  speed: RecordSpeed | null;
  label: string | null;
  catalogNo: string | null;
  barcode: string | null;
  notes: string | null;
  sourceId: string | null;
  source: RecordSource;
  coverUrl: string | null;
  /** SHA-256 of the custom cover's bytes, which is also its file name on each device. */
  customCoverHash: string | null;
  favorite: boolean;
  importedPlayCount: number;
  importedLastPlayedAt: Timestamp | null;
  excludedUntil: Timestamp | null;
  deletedAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type RecordChanges = Partial<Omit<VinylRecord, 'id' | 'createdAt' | 'updatedAt'>>;

export function createRecord(id: string, fields: RecordChanges, now: Date): VinylRecord {
  const timestamp = now.toISOString();
  return {
    id,
    kind: 'crate',
    artist: '',
    title: '',
    year: null,
    genres: [],
    format: 'lp',
    speed: null,
    label: null,
    catalogNo: null,
    barcode: null,
    notes: null,
    sourceId: null,
    source: 'manual',
    coverUrl: null,
    customCoverHash: null,
    favorite: false,
    importedPlayCount: 0,
    importedLastPlayedAt: null,
    excludedUntil: null,
    deletedAt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
  };
}

/** `updatedAt` always advances, so an edit wins over the row it was made on despite clock skew. */
export function editRecord(record: VinylRecord, changes: RecordChanges, now: Date): VinylRecord {
  return { ...record, ...changes, updatedAt: getNextTimestamp(record.updatedAt, now) };
}

/** A draft is a barcode scanned offline. It is not drawn, exported or synced. */
export function isDraft(record: VinylRecord): boolean {
  return record.artist === '' || record.title === '';
}
