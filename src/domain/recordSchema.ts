import { z } from 'zod';

import { normalizeBarcode } from './barcode';
import {
  RECORD_FORMATS,
  RECORD_KINDS,
  RECORD_SOURCES,
  RECORD_SPEEDS,
  type VinylRecord,
} from './record';

export const MIN_YEAR = 1900;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_GENRE_LENGTH = 100;
export const MAX_GENRE_COUNT = 50;
export const MAX_IMPORTED_PLAY_COUNT = 1_000_000;
const MAX_URL_LENGTH = 2000;

/** The `message` of each issue that the text, year, genre and barcode fields report. */
export type RecordIssueCode =
  'required' | 'tooLong' | 'tooMany' | 'invalidCharacter' | 'invalidYear' | 'invalidBarcode';

// PostgreSQL stores neither a NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const FURTHEST_TIME_ZONE_OFFSET_MS = 14 * 60 * 60 * 1000;

/** Next year in the furthest-ahead time zone, so that every device and the server agree. */
export function getMaxYear(now: Date): number {
  return new Date(now.getTime() + FURTHEST_TIME_ZONE_OFFSET_MS).getUTCFullYear() + 1;
}

/** Lengths are counted in code points, as on the server. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => text.length <= maxLength || [...text].length <= maxLength, 'tooLong')
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'invalidCharacter');
}

function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine((text) => text.trim() !== '', 'required');
}

export function createYearSchema(now: Date): z.ZodNumber {
  return z.int('invalidYear').min(MIN_YEAR, 'invalidYear').max(getMaxYear(now), 'invalidYear');
}

export const timestampSchema = z.iso.datetime({ precision: 3 });

export type RecordSchema = z.ZodObject<{
  [Field in keyof VinylRecord]: z.ZodType<VinylRecord[Field], VinylRecord[Field]>;
}>;

/** The rules of a complete record. The form, the importer and restore take their fields from it. */
export function createRecordSchema(now: Date): RecordSchema {
  return z.object({
    id: z.guid(),
    kind: z.enum(RECORD_KINDS),
    artist: createRequiredTextSchema(MAX_NAME_LENGTH),
    title: createRequiredTextSchema(MAX_NAME_LENGTH),
    year: createYearSchema(now).nullable(),
    genres: z.array(createRequiredTextSchema(MAX_GENRE_LENGTH)).max(MAX_GENRE_COUNT, 'tooMany'),
    format: z.enum(RECORD_FORMATS),
    speed: z.literal(RECORD_SPEEDS).nullable(),
    label: createTextSchema(MAX_NAME_LENGTH).nullable(),
    catalogNo: createTextSchema(MAX_NAME_LENGTH).nullable(),
    barcode: z
      .string()
      .refine((text) => /^\d+$/.test(text) && normalizeBarcode(text) !== null, 'invalidBarcode')
      .nullable(),
    notes: createTextSchema(MAX_NOTES_LENGTH).nullable(),
    sourceId: createTextSchema(MAX_NAME_LENGTH).nullable(),
    source: z.enum(RECORD_SOURCES),
    coverUrl: createTextSchema(MAX_URL_LENGTH).startsWith('https://').nullable(),
    customCoverHash: z.hash('sha256').lowercase().nullable(),
    favorite: z.boolean(),
    importedPlayCount: z.int().min(0).max(MAX_IMPORTED_PLAY_COUNT),
    importedLastPlayedAt: timestampSchema.nullable(),
    excludedUntil: timestampSchema.nullable(),
    deletedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  });
}
