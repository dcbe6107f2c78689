import type { RecordChanges, VinylRecord } from '@/domain/record';
import {
  hasSameName,
  lacksCover,
  rankReleases,
  selectUnambiguousRelease,
  type Release,
} from '@/domain/release';
import type { Clock } from '@/domain/time';

import type { CoverSource, PrimarySource, ReleaseQuery } from './LookupSource';
import { sanitizeReleases } from './ReleaseFinder';
import { runWithTimeout } from './timeout';

interface Sources {
  primarySource: PrimarySource;
  coverSource: CoverSource;
  clock: Clock;
}

/** Tries the strongest evidence first. Nobody reviews the result, so any doubt gives null. */
async function findCertainId(
  source: PrimarySource,
  record: VinylRecord,
  signal: AbortSignal,
): Promise<string | null> {
  const { sourceId, barcode, artist, title } = record;
  if (sourceId !== null && record.source === 'primary') return sourceId;
  if (sourceId !== null && record.source === 'fallback') {
    const ids = await runWithTimeout((limited) => source.findLinkedIds(sourceId, limited), signal);
    if (ids.length === 1) return ids[0] ?? null;
  }

  async function findWithSameTitle(query: ReleaseQuery): Promise<Release[]> {
    const releases = await runWithTimeout((limited) => source.lookup(query, limited), signal);
    return rankReleases(releases).filter((release) => hasSameName(release.title, title));
  }

  if (barcode !== null) {
    const release = selectUnambiguousRelease(await findWithSameTitle({ type: 'barcode', barcode }));
    if (release) return release.sourceId;
  }
  // An album and its title single share their artist and title.
  const namesakes = (await findWithSameTitle({ type: 'name', artist, title })).filter(
    (release) => hasSameName(release.artist, artist) && release.format === record.format,
  );
  return selectUnambiguousRelease(namesakes)?.sourceId ?? null;
}

/** Resolves to no fields when there is no certain match, and rejects when a source fails. */
export async function findCoverAndGenres(
  { primarySource, coverSource, clock }: Sources,
  record: VinylRecord,
  signal: AbortSignal,
): Promise<RecordChanges> {
  const sourceId = await findCertainId(primarySource, record, signal);
  if (sourceId === null) return {};

  const loaded = await runWithTimeout(
    (limited) => primarySource.getRelease(sourceId, limited),
    signal,
  );
  const [release] = sanitizeReleases([loaded], clock());
  if (!release) return {};

  const coverUrl = lacksCover(record)
    ? await runWithTimeout((limited) => coverSource.findCoverUrl(release, limited), signal)
    : null;
  return { genres: release.genres, coverUrl };
}
