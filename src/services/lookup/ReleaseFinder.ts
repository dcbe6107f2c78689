import { createRecordSchema } from '@/domain/recordSchema';
import {
  rankReleases,
  sanitizeRelease,
  type Release,
  type ReleaseDetails,
  type ReleaseSource,
} from '@/domain/release';
import type { Clock } from '@/domain/time';
import type { NetworkState } from '@/services/Services';

import {
  getFailureReason,
  type CoverSource,
  type FailureReason,
  type LookupSource,
  type ReleaseQuery,
} from './LookupSource';
import { runWithTimeout } from './timeout';

const MAX_RESULT_COUNT = 30;

export interface SourceFailure {
  source: ReleaseSource;
  reason: FailureReason;
}

export interface LookupResult {
  /** Records first. */
  releases: Release[];
  /** The sources that did not answer, as opposed to answering that they have no match. */
  failures: SourceFailure[];
  isOffline: boolean;
}

/** Both methods reject only when `signal` aborts. What they return fits the record schema. */
export interface ReleaseFinder {
  findReleases(query: ReleaseQuery, signal: AbortSignal): Promise<LookupResult>;
  /** Adds the original year, genres and cover, as far as the sources answer. */
  loadDetails(release: Release, signal: AbortSignal): Promise<ReleaseDetails>;
}

export interface ReleaseFinderOptions {
  primarySource: LookupSource;
  /** Returns null while the user has not given a token. */
  getFallbackSource: () => LookupSource | null;
  coverSource: CoverSource;
  onTokenRefused: () => void;
  network: NetworkState;
  clock: Clock;
}

export function sanitizeReleases(releases: readonly (Release | null)[], now: Date): Release[] {
  const schema = createRecordSchema(now);
  return releases.flatMap((release) => (release && sanitizeRelease(release, schema)) ?? []);
}

export function createReleaseFinder(options: ReleaseFinderOptions): ReleaseFinder {
  const { primarySource, getFallbackSource, coverSource, network, clock } = options;

  function getSource(name: ReleaseSource): LookupSource | null {
    return name === 'primary' ? primarySource : getFallbackSource();
  }

  return {
    async findReleases(query, signal) {
      if (!(await network.isOnline())) return { releases: [], failures: [], isOffline: true };

      const releases: Release[] = [];
      const failures: SourceFailure[] = [];
      for (const name of ['primary', 'fallback'] as const) {
        const source = getSource(name);
        // When the primary source has only a CD, the fallback may have the record.
        if (!source || releases.some(({ medium }) => medium === 'record')) break;
        try {
          const found = await runWithTimeout((limited) => source.lookup(query, limited), signal);
          releases.push(...sanitizeReleases(found, clock()));
        } catch (error) {
          signal.throwIfAborted();
          const reason = getFailureReason(error);
          failures.push({ source: name, reason });
          if (name === 'fallback' && reason === 'unauthorized') options.onTokenRefused();
        }
      }
      const bestReleases = rankReleases(releases).slice(0, MAX_RESULT_COUNT);
      return { releases: bestReleases, failures, isOffline: false };
    },

    async loadDetails(release, signal) {
      const source = getSource(release.source);
      const [loaded, coverUrl] = await Promise.all([
        source &&
          runWithTimeout((limited) => source.getRelease(release.sourceId, limited), signal).catch(
            () => null,
          ),
        release.source === 'primary'
          ? runWithTimeout((limited) => coverSource.findCoverUrl(release, limited), signal).catch(
              () => null,
            )
          : null,
      ]);
      signal.throwIfAborted();
      const [details = release] = sanitizeReleases([loaded], clock());
      return { ...details, year: details.originalYear ?? details.editionYear, coverUrl };
    },
  };
}
