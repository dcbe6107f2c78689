import type { Medium, Pressing } from './discogs';
import { removeRepeatedGenres } from './genres';
import { isDraft, type RecordChanges, type RecordSource, type VinylRecord } from './record';
import { MAX_NAME_LENGTH, type RecordSchema } from './recordSchema';
import { createSortKey } from './text';

const MAX_RELEASE_GENRE_COUNT = 3;
const MEDIUM_RANKS: Record<Medium, number> = { record: 0, unknown: 1, other: 2 };

export type ReleaseSource = Exclude<RecordSource, 'manual'>;

/** One edition of an album or a single, as a lookup source describes it. */
export interface Release
  extends
    Pressing,
    Pick<VinylRecord, 'artist' | 'title' | 'genres' | 'label' | 'catalogNo' | 'barcode'> {
  source: ReleaseSource;
  sourceId: string;
  /** Shared by all editions of one work. */
  groupId: string | null;
  /** The source's own words, such as `2 × 12" Vinyl`. */
  mediumName: string | null;
  country: string | null;
  editionYear: number | null;
  /** When the work first came out. Search results do not have it. */
  originalYear: number | null;
}

/** A release with the fields that need further requests. */
export interface ReleaseDetails extends Release {
  year: number | null;
  coverUrl: string | null;
}

/** Adds up the discs of each medium, for example to `2 × Vinyl + CD`. */
export function describeMedia(media: readonly { name: string; count: number }[]): string | null {
  const counts = new Map<string, number>();
  for (const { name, count } of media) counts.set(name, (counts.get(name) ?? 0) + count);
  const descriptions = [...counts].map(([name, count]) =>
    count > 1 ? `${count} × ${name}` : name,
  );
  return descriptions.join(' + ') || null;
}

function truncateName(name: string): string {
  const characters = [...name.trim()];
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** Drops the values that `schema` refuses. Returns null when that leaves no artist, title or id. */
export function sanitizeRelease(release: Release, { shape }: RecordSchema): Release | null {
  const artist = shape.artist.safeParse(truncateName(release.artist)).data;
  const title = shape.title.safeParse(truncateName(release.title)).data;
  if (!artist || !title || !shape.sourceId.safeParse(release.sourceId).success) return null;

  const genres = release.genres.filter((genre) => shape.genres.safeParse([genre]).success);
  return {
    ...release,
    artist,
    title,
    genres: removeRepeatedGenres(genres).slice(0, MAX_RELEASE_GENRE_COUNT),
    label: shape.label.safeParse(release.label).data ?? null,
    catalogNo: shape.catalogNo.safeParse(release.catalogNo).data ?? null,
    barcode: shape.barcode.safeParse(release.barcode).data ?? null,
    editionYear: shape.year.safeParse(release.editionYear).data ?? null,
    originalYear: shape.year.safeParse(release.originalYear).data ?? null,
  };
}

/** Puts records before other media, and otherwise keeps the source's order. */
export function rankReleases(releases: readonly Release[]): Release[] {
  return [...releases].sort(
    (first, second) => MEDIUM_RANKS[first.medium] - MEDIUM_RANKS[second.medium],
  );
}

export function getRecordFields(release: Release | ReleaseDetails): RecordChanges {
  const { artist, title, genres, label, catalogNo, barcode, source, sourceId } = release;
  const { year, coverUrl } = 'year' in release ? release : { year: null, coverUrl: null };
  const { format, speed } =
    release.medium === 'other' ? { format: 'other' as const, speed: null } : release;
  return {
    artist,
    title,
    year,
    genres,
    format,
    speed,
    label,
    catalogNo,
    barcode,
    source,
    sourceId,
    coverUrl,
  };
}

function isEmptyValue(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** Returns those of `fields` that have a value where `record` has none. */
export function selectMissingFields(record: VinylRecord, fields: RecordChanges): RecordChanges {
  // A draft's format and source are defaults that nobody chose.
  const defaultedNames = isDraft(record) ? ['format', 'source'] : [];
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        !isEmptyValue(value) &&
        (defaultedNames.includes(name) || isEmptyValue(record[name as keyof RecordChanges])),
    ),
  );
}

export function lacksCover(record: VinylRecord): boolean {
  return record.coverUrl === null && record.customCoverHash === null;
}

export function lacksCoverOrGenres(record: VinylRecord): boolean {
  return !isDraft(record) && (lacksCover(record) || record.genres.length === 0);
}

/** Returns the first of `releases` when they are all editions of one work, else null. */
export function selectUnambiguousRelease(releases: readonly Release[]): Release | null {
  const groupIds = new Set(releases.map((release) => release.groupId ?? release.sourceId));
  return groupIds.size === 1 ? (releases[0] ?? null) : null;
}

export function hasSameName(first: string, second: string): boolean {
  return createSortKey(first) === createSortKey(second);
}
