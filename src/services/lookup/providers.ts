import type { ReleaseSource } from '@/domain/release';

export const SOURCE_NAMES: Record<ReleaseSource, string> = {
  primary: 'MusicBrainz',
  fallback: 'Discogs',
};

// Discogs' terms prescribe the exact text of both notices, so they are not translated.
export const DISCOGS_DATA_NOTICE = 'Data provided by Discogs.';
export const DISCOGS_TRADEMARK_NOTICE =
  "This application uses Discogs' API but is not affiliated with, sponsored or endorsed by Discogs. 'Discogs' is a trademark of Zink Media, LLC.";

export const DISCOGS_TOKEN_PAGE_URL = 'https://www.discogs.com/settings/developers';

const SITE_URLS: Record<ReleaseSource, string> = {
  primary: 'https://musicbrainz.org',
  fallback: 'https://www.discogs.com',
};

export function getReleasePageUrl(source: ReleaseSource, sourceId: string): string {
  return `${SITE_URLS[source]}/release/${encodeURIComponent(sourceId)}`;
}
