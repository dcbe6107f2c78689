import { filterByBarcode } from '@/domain/barcode';
import type { Release } from '@/domain/release';
import { selectFairRecord as selectItem } from '@/domain/selection';
import { foldText } from '@/domain/text';
import type { ReleaseQuery } from '@/services/lookup/LookupSource';

import { createSeededRandom } from '../sample/seededRandom';
import { ARTISTS, GENRES, LABELS, TITLE_ENDINGS, TITLE_OPENINGS } from '../sample/vocabulary';

export const SAMPLE_BARCODES = {
  'One match': '2000000000015',
  'Several matches': '2000000000022',
  'Only on Discogs': '2000000000039',
  'Only a CD': '2000000000046',
  'No match': '2000000000053',
};

const COMPACT_DISC: Partial<Release> = { medium: 'other', mediumName: 'CD', speed: null };

/** The same `key` gives the same invented release. */
function createRelease(key: string, fields: Partial<Release>): Release {
  const seed = [...key].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1e9, 1);
  const random = createSeededRandom(seed);
  const label = selectItem(LABELS, random);
  const year = 1965 + Math.floor(random() * 55);
  return {
    source: 'primary',
    sourceId: String(seed),
    groupId: fields.title ?? key,
    artist: selectItem(ARTISTS, random),
    title: `${selectItem(TITLE_OPENINGS, random)} ${selectItem(TITLE_ENDINGS, random)}`,
    genres: [selectItem(GENRES, random), selectItem(GENRES, random)],
    label,
    catalogNo: `${label.slice(0, 3).toUpperCase()} ${1000 + (seed % 900)}`,
    barcode: null,
    medium: 'record',
    mediumName: '12" Vinyl',
    format: 'lp',
    speed: 33,
    country: 'GB',
    editionYear: year,
    originalYear: year,
    ...fields,
  };
}

function createEditions(barcode: string, work: Partial<Release>, editions = [{}]): Release[] {
  return editions.map((edition, index) =>
    createRelease(`${barcode}/${index}`, { barcode, ...work, ...edition }),
  );
}

const SAMPLE_RELEASES = [
  ...createEditions(SAMPLE_BARCODES['One match'], { artist: 'Basalt', title: 'Low Orbit' }),
  ...createEditions(
    SAMPLE_BARCODES['Several matches'],
    { artist: 'Amber Quartet', title: 'Night Ferry', originalYear: 2000 },
    [
      { ...COMPACT_DISC, editionYear: 2000 },
      { mediumName: '2 × 12" Vinyl', editionYear: 2018, country: 'DE', catalogNo: 'MRD 1042' },
      { editionYear: 2001, country: 'US' },
    ],
  ),
  ...createEditions(SAMPLE_BARCODES['Only on Discogs'], {
    source: 'fallback',
    artist: 'Delta Nine',
    title: 'Riverside Dub',
    mediumName: 'Vinyl',
  }),
  ...createEditions(SAMPLE_BARCODES['Only a CD'], COMPACT_DISC),
];

function containsText(text: string | null, part: string): boolean {
  return foldText(text ?? '').includes(foldText(part));
}

/** Any other barcode, and any artist of the sample collection with a title, has an invented match. */
export function findSampleReleases(query: ReleaseQuery): Release[] {
  if (query.type === 'catalogNo') {
    return SAMPLE_RELEASES.filter(({ catalogNo }) => containsText(catalogNo, query.catalogNo));
  }
  if (query.type === 'barcode') {
    return Object.values(SAMPLE_BARCODES).includes(query.barcode)
      ? filterByBarcode(SAMPLE_RELEASES, query.barcode)
      : createEditions(query.barcode, {});
  }
  const { artist, title } = query;
  const releases = SAMPLE_RELEASES.filter(
    (release) => containsText(release.artist, artist) && containsText(release.title, title),
  );
  const isInvented = releases.length === 0 && title !== '' && ARTISTS.includes(artist);
  return isInvented ? [createRelease(artist + title, { artist, title })] : releases;
}
