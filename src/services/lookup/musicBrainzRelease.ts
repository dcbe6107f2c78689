import { z } from 'zod';

import type { Medium, Pressing } from '@/domain/discogs';
import type { RecordFormat } from '@/domain/record';
import { describeMedia, type Release } from '@/domain/release';

const RECORD_MEDIUM_PATTERN =
  /^(?:\d+" )?(?:Vinyl|Shellac|Acetate|Flexi-disc|Phonograph record|Pathé disc|Edison Diamond Disc|VinylDisc(?: \(Vinyl side\))?)$/;
const PLACEHOLDER_PATTERN = /^\[(?:none|no label|unknown)\]$/i;
const FORMATS_BY_TYPE: Record<string, RecordFormat> = { Album: 'lp', EP: 'ep', Single: 'single' };

// A search leaves unknown values out; a lookup gives null or an empty string for them.
const optionalText = z.string().nullish();
const genresSchema = z.array(z.object({ name: z.string(), count: z.number() })).default([]);

export const releaseSchema = z.object({
  id: z.guid(),
  title: z.string(),
  date: optionalText,
  country: optionalText,
  barcode: optionalText,
  packaging: optionalText,
  'artist-credit': z
    .array(
      z.object({
        name: optionalText,
        joinphrase: optionalText,
        artist: z.object({ name: z.string() }),
      }),
    )
    .default([]),
  'label-info': z
    .array(
      z.object({
        'catalog-number': optionalText,
        label: z.object({ name: optionalText }).nullish(),
      }),
    )
    .default([]),
  media: z.array(z.object({ format: optionalText })).default([]),
  genres: genresSchema,
  'release-group': z
    .object({
      id: z.guid(),
      'primary-type': optionalText,
      'first-release-date': optionalText,
      genres: genresSchema,
    })
    .optional(),
});

type ReleaseBody = z.infer<typeof releaseSchema>;

function parseYear(date: string | null | undefined): number | null {
  return Number(date?.slice(0, 4)) || null;
}

function findName(names: readonly (string | null | undefined)[]): string | null {
  return names.find((name) => name && !PLACEHOLDER_PATTERN.test(name)) ?? null;
}

/** MusicBrainz has no speeds, so only a medium's standard speed is filled in. */
function getPressing(body: ReleaseBody, mediumNames: readonly string[]): Pressing {
  const recordName = mediumNames.find((name) => RECORD_MEDIUM_PATTERN.test(name));
  const otherMedium: Medium = mediumNames.length > 0 ? 'other' : 'unknown';
  const medium = recordName ? 'record' : otherMedium;
  const typeFormat = FORMATS_BY_TYPE[body['release-group']?.['primary-type'] ?? ''] ?? 'other';
  const format = body.packaging === 'Box' ? 'boxSet' : typeFormat;

  if (recordName?.endsWith('Shellac')) {
    return { medium, format: format === 'lp' ? 'other' : format, speed: 78 };
  }
  if (recordName === '7" Vinyl') {
    return { medium, format, speed: typeFormat === 'single' ? 45 : null };
  }
  return {
    medium,
    format,
    speed: recordName?.endsWith('Vinyl') && typeFormat === 'lp' ? 33 : null,
  };
}

/** The most voted first, capitalised as Discogs and most collectors write them. */
function getGenres(body: ReleaseBody): string[] {
  return [...(body['release-group']?.genres ?? []), ...body.genres]
    .sort((first, second) => second.count - first.count)
    .map(({ name }) => name.replace(/(?:^|[ &-])[a-z]/g, (start) => start.toUpperCase()));
}

export function convertRelease(body: ReleaseBody): Release {
  const mediumNames = body.media.flatMap(({ format }) => format || []);
  return {
    source: 'primary',
    sourceId: body.id,
    groupId: body['release-group']?.id ?? null,
    artist: body['artist-credit']
      .map(({ name, artist, joinphrase }) => `${name || artist.name}${joinphrase ?? ''}`)
      .join(''),
    title: body.title,
    genres: getGenres(body),
    label: findName(body['label-info'].map(({ label }) => label?.name)),
    catalogNo: findName(body['label-info'].map((info) => info['catalog-number'])),
    barcode: body.barcode || null,
    mediumName: describeMedia(mediumNames.map((name) => ({ name, count: 1 }))),
    // Codes from XA to XZ are MusicBrainz's own, for regions such as "worldwide".
    country: body.country && !body.country.startsWith('X') ? body.country : null,
    editionYear: parseYear(body.date),
    originalYear: parseYear(body['release-group']?.['first-release-date']),
    ...getPressing(body, mediumNames),
  };
}
