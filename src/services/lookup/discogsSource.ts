import { z } from 'zod';

import { normalizeBarcode } from '@/domain/barcode';
import type { Release } from '@/domain/release';

import {
  convertRelease,
  convertSearchResult,
  releaseSchema,
  searchResultSchema,
  selectBarcodes,
} from './discogsRelease';
import { LookupError, type FallbackSource } from './LookupSource';
import { createProviderClient, type ClientIdentity, type ProviderSettings } from './ProviderClient';

export const DISCOGS_SETTINGS: ProviderSettings = {
  baseUrl: 'https://api.discogs.com',
  requestIntervalMs: 1050,
  retryDelayMs: 1000,
  rateLimitDelayMs: 60_000,
};

const PAGE_SIZE = 50;

const searchSchema = z.object({ results: z.array(searchResultSchema) });
const masterSchema = z.object({ year: z.number().nullish() });
const identitySchema = z.object({ username: z.string() });

/** Discogs stores a barcode as someone typed it, and may not equate its forms. */
function listBarcodeForms(barcode: string): string[] {
  const key = normalizeBarcode(barcode) ?? barcode;
  const upcA = key.length === 13 && key.startsWith('0') ? key.slice(1) : key;
  return [...new Set([upcA, key, barcode])];
}

/** Returns the function that creates a source for a token. All its sources share one rate limit. */
export function createDiscogsSourceFactory(
  identity: ClientIdentity,
  settings = DISCOGS_SETTINGS,
): (token: string) => FallbackSource {
  const client = createProviderClient(settings, identity);

  return (token) => {
    // As a query parameter the token would be echoed in each response's pagination URLs.
    const headers = { Authorization: `Discogs token=${token}` };

    async function search(
      filters: Record<string, string | undefined>,
      signal: AbortSignal,
    ): Promise<z.infer<typeof searchResultSchema>[]> {
      const params = { ...filters, type: 'release', per_page: PAGE_SIZE };
      const options = { params, headers, signal };
      return (await client.getJson('/database/search', searchSchema, options))?.results ?? [];
    }

    async function searchByBarcode(barcode: string, signal: AbortSignal): Promise<Release[]> {
      const key = normalizeBarcode(barcode);
      for (const form of listBarcodeForms(barcode)) {
        // The search also matches parts of other identifiers.
        const results = (await search({ barcode: form }, signal)).filter((result) =>
          selectBarcodes(result.barcode).some((other) => normalizeBarcode(other) === key),
        );
        if (results.length > 0) return results.map(convertSearchResult);
      }
      return [];
    }

    return {
      async lookup(query, signal) {
        if (query.type === 'barcode') return searchByBarcode(query.barcode, signal);
        const filters =
          query.type === 'name'
            ? { artist: query.artist || undefined, release_title: query.title || undefined }
            : { catno: query.catalogNo };
        return (await search(filters, signal)).map(convertSearchResult);
      },
      async getRelease(sourceId, signal) {
        const options = { headers, signal };
        const body = await client.getJson(`/releases/${sourceId}`, releaseSchema, options);
        if (!body) return null;
        const master = body.master_id
          ? await client.getJson(`/masters/${body.master_id}`, masterSchema, options)
          : null;
        return { ...convertRelease(body), originalYear: master?.year || null };
      },
      async verifyToken(signal) {
        const user = await client.getJson('/oauth/identity', identitySchema, { headers, signal });
        if (!user) throw new LookupError('unavailable', 'GET /oauth/identity returned status 404');
      },
    };
  };
}
