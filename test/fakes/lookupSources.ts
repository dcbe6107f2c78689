import { filterByBarcode } from '@/domain/barcode';
import type { Release } from '@/domain/release';
import type { ReleaseQuery } from '@/services/lookup/LookupSource';

let builtCount = 0;

/** A vinyl LP of the primary source, with a unique id and work. */
export function buildRelease(fields: Partial<Release> = {}): Release {
  builtCount += 1;
  return {
    source: 'primary',
    sourceId: `release-${builtCount}`,
    groupId: `group-${builtCount}`,
    artist: 'Basalt',
    title: 'Low Orbit',
    genres: ['Electronic'],
    label: 'Meridian',
    catalogNo: 'MRD 1042',
    barcode: '5099902988023',
    medium: 'record',
    mediumName: '12" Vinyl',
    format: 'lp',
    speed: 33,
    country: 'GB',
    editionYear: 2018,
    originalYear: 2000,
    ...fields,
  };
}

function filterReleases(releases: Release[], query: ReleaseQuery) {
  if (query.type === 'barcode') return filterByBarcode(releases, query.barcode);
  return releases.filter((release) =>
    query.type === 'name'
      ? release.artist.includes(query.artist) && release.title.includes(query.title)
      : release.catalogNo === query.catalogNo,
  );
}

/** Serves as either database. As in the real ones, only `getRelease` has the original year. */
export function createFakeLookupSource(releases: Release[] = []) {
  return {
    releases,
    lookup: jest.fn(async (query: ReleaseQuery, _signal: AbortSignal): Promise<Release[]> =>
      filterReleases(releases, query).map((release) => ({ ...release, originalYear: null })),
    ),
    getRelease: jest.fn(
      async (sourceId: string, _signal: AbortSignal) =>
        releases.find((release) => release.sourceId === sourceId) ?? null,
    ),
    findLinkedIds: jest.fn(async (_fallbackId: string): Promise<string[]> => []),
    verifyToken: jest.fn(async () => {}),
  };
}

export function getFakeCoverUrl({ sourceId }: Release) {
  return `https://covers.example/${sourceId}`;
}

export function createFakeCoverSource() {
  return {
    findCoverUrl: jest.fn(async (release: Release): Promise<string | null> =>
      getFakeCoverUrl(release),
    ),
    getThumbnailUrl: () => null,
  };
}

/** An implementation for a source that hangs. */
export function neverResolve(): Promise<never> {
  return new Promise(() => {});
}

/** An implementation for a source that answers `value` after `delayMs`. */
export function resolveAfter<Value>(delayMs: number, value: Value) {
  return () => new Promise<Value>((resolve) => setTimeout(resolve, delayMs, value));
}
