import { z } from 'zod';

import { expandUpcE } from '@/domain/barcode';

import { LookupError, type PrimarySource, type ReleaseQuery } from './LookupSource';
import { convertRelease, releaseSchema } from './musicBrainzRelease';
import { createProviderClient, type ClientIdentity, type ProviderSettings } from './ProviderClient';
import { getReleasePageUrl } from './providers';

export const MUSICBRAINZ_SETTINGS: ProviderSettings = {
  baseUrl: 'https://musicbrainz.org/ws/2',
  requestIntervalMs: 1100,
  retryDelayMs: 1000,
  rateLimitDelayMs: 1000,
};

// The search cannot filter by medium, so the vinyl editions can come after dozens of CDs.
const SEARCH_LIMIT = 100;
const RELEASE_INCLUDES = 'artist-credits labels media release-groups genres';
const LUCENE_SPECIAL_PATTERN = /[+\-&|!(){}[\]^"~*?:\\/]/g;

const searchSchema = z.object({ releases: z.array(releaseSchema) });
const urlSchema = z.object({
  relations: z.array(z.object({ release: z.object({ id: z.guid() }).optional() })),
});

/** The quotes also keep a typed AND, OR or NOT from being an operator. */
function formatTerm(field: string, value: string): string {
  return `${field}:"${value.replace(LUCENE_SPECIAL_PATTERN, '\\$&')}"`;
}

function formatQuery(query: ReleaseQuery): string {
  switch (query.type) {
    case 'barcode':
      return [query.barcode, expandUpcE(query.barcode)]
        .flatMap((digits) => (digits ? `barcode:${digits}` : []))
        .join(' OR ');
    case 'name':
      return Object.entries({ artist: query.artist, release: query.title })
        .flatMap(([field, value]) => (value ? formatTerm(field, value) : []))
        .join(' AND ');
    case 'catalogNo':
      return formatTerm('catno', query.catalogNo);
  }
}

export function createMusicBrainzSource(
  identity: ClientIdentity,
  settings = MUSICBRAINZ_SETTINGS,
): PrimarySource {
  const client = createProviderClient(settings, identity);
  return {
    async lookup(query, signal) {
      const params = { query: formatQuery(query), limit: SEARCH_LIMIT, fmt: 'json' };
      const body = await client.getJson('/release', searchSchema, { params, signal });
      if (!body) throw new LookupError('unavailable', 'GET /release returned status 404');
      return body.releases.map(convertRelease);
    },
    async getRelease(sourceId, signal) {
      // An imported file can hold any text as a source id.
      if (!z.guid().safeParse(sourceId).success) return null;
      const params = { inc: RELEASE_INCLUDES, fmt: 'json' };
      const body = await client.getJson(`/release/${sourceId}`, releaseSchema, { params, signal });
      return body && convertRelease(body);
    },
    async findLinkedIds(fallbackId, signal) {
      const resource = getReleasePageUrl('fallback', fallbackId);
      const params = { resource, inc: 'release-rels', fmt: 'json' };
      const body = await client.getJson('/url', urlSchema, { params, signal });
      return body?.relations.flatMap(({ release }) => release?.id ?? []) ?? [];
    },
  };
}
