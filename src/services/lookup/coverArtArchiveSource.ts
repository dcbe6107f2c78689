import type { CoverSource } from './LookupSource';
import { createProviderClient, type ClientIdentity, type ProviderSettings } from './ProviderClient';

export const COVER_ART_ARCHIVE_SETTINGS: ProviderSettings = {
  baseUrl: 'https://coverartarchive.org',
  requestIntervalMs: 200,
  retryDelayMs: 1000,
  rateLimitDelayMs: 1000,
};

export function createCoverArtArchiveSource(
  identity: ClientIdentity,
  settings = COVER_ART_ARCHIVE_SETTINGS,
): CoverSource {
  const client = createProviderClient(settings, identity);
  return {
    async findCoverUrl({ sourceId, groupId }, signal) {
      // 500 px is the largest size that older images have too.
      const paths = [`/release/${sourceId}/front-500`];
      if (groupId !== null) paths.push(`/release-group/${groupId}/front-500`);
      for (const path of paths) {
        // The archive's own URL is permanent; the one that it redirects to is not.
        if (await client.hasResource(path, signal)) return `${settings.baseUrl}${path}`;
      }
      return null;
    },
    getThumbnailUrl: ({ groupId }) =>
      groupId && `${settings.baseUrl}/release-group/${groupId}/front-250`,
  };
}
