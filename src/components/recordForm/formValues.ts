import { z } from 'zod';

import { removeBarcodeSeparators } from '@/domain/barcode';
import { convertDigitsToAscii } from '@/domain/digits';
import { removeRepeatedGenres } from '@/domain/genres';
import type { VinylRecord } from '@/domain/record';
import { createRecordSchema } from '@/domain/recordSchema';

type ChoiceFieldName = 'kind' | 'format' | 'speed' | 'customCoverHash';
export type TextFieldName =
  'artist' | 'title' | 'year' | 'label' | 'catalogNo' | 'barcode' | 'notes';
export type FieldName = ChoiceFieldName | TextFieldName | 'genres';

export interface GenreInput {
  selected: string[];
  /** Typed but not yet a chip. It is saved too. */
  text: string;
}

/** The fields as the user types them. */
export type FormValues = Pick<VinylRecord, ChoiceFieldName> &
  Record<TextFieldName, string> & { genres: GenreInput };

/** The fields as they are stored. */
export type ParsedValues = Pick<VinylRecord, FieldName>;

/** A semicolon separates genres in CSV. A comma does not: "Folk, World, & Country" is one genre. */
const GENRE_SEPARATOR = ';';

export function getFormValues(record: VinylRecord): FormValues {
  return {
    kind: record.kind,
    artist: record.artist,
    title: record.title,
    year: String(record.year ?? ''),
    genres: { selected: record.genres, text: '' },
    format: record.format,
    speed: record.speed,
    label: record.label ?? '',
    catalogNo: record.catalogNo ?? '',
    barcode: record.barcode ?? '',
    notes: record.notes ?? '',
    customCoverHash: record.customCoverHash,
  };
}

export function getDifferingFieldNames(first: FormValues, second: FormValues): FieldName[] {
  return (Object.keys(first) as FieldName[]).filter(
    (name) => JSON.stringify(first[name]) !== JSON.stringify(second[name]),
  );
}

export function parseGenres({ selected, text }: GenreInput): string[] {
  const typedGenres = text.split(GENRE_SEPARATOR).map((genre) => genre.trim());
  return removeRepeatedGenres([...selected, ...typedGenres.filter(Boolean)]);
}

function parseOptionalText(text: string): string | null {
  return text.trim() || null;
}

function parseYear(text: string): number | null {
  const digits = convertDigitsToAscii(text).trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function parseBarcode(text: string): string | null {
  return removeBarcodeSeparators(convertDigitsToAscii(text)) || null;
}

/** Converts what was typed, then applies the rules of a stored record. */
export function createFormSchema(now: Date): z.ZodType<ParsedValues, FormValues> {
  const { shape } = createRecordSchema(now);
  return z.object({
    kind: shape.kind,
    artist: z.string().trim().pipe(shape.artist),
    title: z.string().trim().pipe(shape.title),
    year: z.string().transform(parseYear).pipe(shape.year),
    genres: z
      .custom<GenreInput>()
      .transform(parseGenres)
      // One control shows all genres, so the issue of any of them belongs to the field itself.
      .superRefine((genres, context) => {
        const issue = shape.genres.safeParse(genres).error?.issues[0];
        if (issue) context.addIssue(issue.message);
      }),
    format: shape.format,
    speed: shape.speed,
    label: z.string().transform(parseOptionalText).pipe(shape.label),
    catalogNo: z.string().transform(parseOptionalText).pipe(shape.catalogNo),
    barcode: z.string().transform(parseBarcode).pipe(shape.barcode),
    notes: z.string().transform(parseOptionalText).pipe(shape.notes),
    customCoverHash: shape.customCoverHash,
  });
}
