import type { Release, ReleaseSource } from '@/domain/release';
import {
  LookupError,
  type CoverSource,
  type FallbackSource,
  type LookupSource,
  type PrimarySource,
} from '@/services/lookup/LookupSource';
import { waitForDelay } from '@/services/lookup/timeout';

import { scenario } from '../scenario';
import { findSampleReleases } from './sampleReleases';

const RESPONSE_DELAY_MS = 400;
const SLOW_RESPONSE_DELAY_MS = 8000;

/** The fake Discogs accepts every token but this one. */
const REFUSED_TOKEN = 'refused';

const releasesById = new Map<string, Release>();

async function simulateRequest(source: ReleaseSource, signal: AbortSignal): Promise<void> {
  const { lookup } = scenario.getState();
  await waitForDelay(lookup === 'slow' ? SLOW_RESPONSE_DELAY_MS : RESPONSE_DELAY_MS, signal);
  if (lookup === 'allDown' || (lookup === 'primaryDown' && source === 'primary')) {
    throw new LookupError('unavailable', `the lookup scenario is ${lookup}`);
  }
}

function createFakeLookupSource(source: ReleaseSource): LookupSource {
  return {
    async lookup(query, signal) {
      await simulateRequest(source, signal);
      // The fallback also knows the primary's releases, for when the primary is down.
      const releases = findSampleReleases(query)
        .filter((release) => source === 'fallback' || release.source === source)
        .map((release) => ({ ...release, source, sourceId: `${source}-${release.sourceId}` }));
      releases.forEach((release) => releasesById.set(release.sourceId, release));
      return releases;
    },
    async getRelease(sourceId, signal) {
      await simulateRequest(source, signal);
      return releasesById.get(sourceId) ?? null;
    },
  };
}

export const fakePrimarySource: PrimarySource = {
  ...createFakeLookupSource('primary'),
  findLinkedIds: async () => [],
};

export function createFakeFallbackSource(token: string): FallbackSource {
  return {
    ...createFakeLookupSource('fallback'),
    async verifyToken(signal) {
      await simulateRequest('fallback', signal);
      if (token === REFUSED_TOKEN) throw new LookupError('unauthorized', 'the token is refused');
    },
  };
}

/** Invented releases have no cover to download, so they get the generated one. */
export const fakeCoverSource: CoverSource = {
  findCoverUrl: async () => null,
  getThumbnailUrl: () => null,
};
