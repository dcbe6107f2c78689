import { z } from 'zod';

import { normalizeBarcode, removeBarcodeSeparators } from '@/domain/barcode';
import {
  cleanDiscogsArtist,
  cleanDiscogsCatalogNo,
  cleanDiscogsLabel,
  parseDiscogsFormat,
  type Pressing,
} from '@/domain/discogs';
import { describeMedia, type Release } from '@/domain/release';

const TITLE_SEPARATOR = ' - ';

const textListSchema = z.array(z.string()).default([]);
const formatSchema = z.object({
  name: z.string(),
  qty: z.string().nullish(),
  descriptions: z.array(z.string()).nullish(),
});

// Neither schema has the image fields: Discogs' terms do not allow passing its images on.
const commonSchema = z.object({
  id: z.int(),
  title: z.string(),
  master_id: z.int().nullish(),
  country: z.string().nullish(),
  /** A string in a search result; a number, 0 when unknown, in a release. */
  year: z.union([z.string(), z.number()]).nullish(),
  formats: z.array(formatSchema).default([]),
});

export const searchResultSchema = commonSchema.extend({
  format: textListSchema,
  label: textListSchema,
  catno: z.string().nullish(),
  barcode: textListSchema,
  genre: textListSchema,
  style: textListSchema,
});

export const releaseSchema = commonSchema.extend({
  artists: z.array(
    z.object({ name: z.string(), anv: z.string().nullish(), join: z.string().nullish() }),
  ),
  labels: z.array(z.object({ name: z.string(), catno: z.string().nullish() })).default([]),
  identifiers: z.array(z.object({ type: z.string(), value: z.string() })).default([]),
  genres: textListSchema,
  styles: textListSchema,
});

type SearchResultBody = z.infer<typeof searchResultSchema>;
type ReleaseBody = z.infer<typeof releaseSchema>;
type FormatBody = z.infer<typeof formatSchema>;
type CommonFields = Omit<
  Release,
  'artist' | 'title' | 'genres' | 'label' | 'catalogNo' | 'barcode' | keyof Pressing
>;

function convertCommonFields(body: z.infer<typeof commonSchema>): CommonFields {
  const media = body.formats
    .filter(({ name }) => name !== 'All Media')
    .map(({ name, qty }) => ({ name, count: Number(qty) || 1 }));
  return {
    source: 'fallback',
    sourceId: String(body.id),
    groupId: body.master_id ? String(body.master_id) : null,
    mediumName: describeMedia(media),
    country: body.country || null,
    editionYear: Number(body.year) || null,
    originalYear: null,
  };
}

function parseFormats(formats: readonly FormatBody[]): Pressing {
  return parseDiscogsFormat(formats.map((format) => [format.name, ...(format.descriptions ?? [])]));
}

/** `identifiers` also holds run-out etchings and label codes. */
export function selectBarcodes(identifiers: readonly string[]): string[] {
  return identifiers.map(removeBarcodeSeparators).filter((text) => normalizeBarcode(text) !== null);
}

export function convertSearchResult(body: SearchResultBody): Release {
  const [artist = '', ...titleParts] = body.title.split(TITLE_SEPARATOR);
  return {
    ...convertCommonFields(body),
    ...(body.formats.length > 0 ? parseFormats(body.formats) : parseDiscogsFormat([body.format])),
    artist: cleanDiscogsArtist(artist),
    title: titleParts.join(TITLE_SEPARATOR),
    genres: [...body.genre, ...body.style],
    label: cleanDiscogsLabel(body.label[0] ?? ''),
    catalogNo: cleanDiscogsCatalogNo(body.catno ?? ''),
    barcode: selectBarcodes(body.barcode)[0] ?? null,
  };
}

function formatArtistCredit(artists: ReleaseBody['artists']): string {
  const parts = artists.map(({ name, anv, join }, index) => {
    if (index === artists.length - 1) return anv || name;
    return `${anv || name}${!join || join === ',' ? ', ' : ` ${join} `}`;
  });
  return cleanDiscogsArtist(parts.join(''));
}

export function convertRelease(body: ReleaseBody): Release {
  const barcodes = body.identifiers.filter(({ type }) => type === 'Barcode');
  return {
    ...convertCommonFields(body),
    ...parseFormats(body.formats),
    artist: formatArtistCredit(body.artists),
    title: body.title,
    genres: [...body.genres, ...body.styles],
    label: cleanDiscogsLabel(body.labels[0]?.name ?? ''),
    catalogNo: cleanDiscogsCatalogNo(body.labels[0]?.catno ?? ''),
    barcode: selectBarcodes(barcodes.map(({ value }) => value))[0] ?? null,
  };
}
