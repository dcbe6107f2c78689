import { NO_ABORT, startProviderServer, TEST_IDENTITY } from '@test/fakes/providerServer';

import type { ReleaseQuery } from './LookupSource';
import { createMusicBrainzSource } from './musicBrainzSource';

const RELEASE_ID = '11111111-1111-4111-8111-111111111111';
const GROUP_ID = '22222222-2222-4222-8222-222222222222';
const BARCODE_QUERY = { type: 'barcode', barcode: '5099902988023' } as const;

const RELEASE_BODY = {
  id: RELEASE_ID,
  title: 'Low Orbit',
  date: '2018-03-09',
  country: 'GB',
  barcode: '5099902988023',
  'artist-credit': [
    { name: 'BASALT', joinphrase: ' & ', artist: { name: 'Basalt' } },
    { artist: { name: 'Umber' } },
  ],
  'label-info': [{ 'catalog-number': 'MRD 1042', label: { name: 'Meridian' } }],
  media: [{ format: '12" Vinyl' }, { format: '12" Vinyl' }],
  'release-group': { id: GROUP_ID, 'primary-type': 'Album' },
};

async function startSource(respond: Parameters<typeof startProviderServer>[0], overrides = {}) {
  const { settings, requests } = await startProviderServer(respond);
  return {
    source: createMusicBrainzSource(TEST_IDENTITY, { ...settings, ...overrides }),
    requests,
  };
}

async function lookUpRelease(fields: object) {
  const { source } = await startSource(() => ({
    body: { releases: [{ ...RELEASE_BODY, ...fields }] },
  }));
  return (await source.lookup(BARCODE_QUERY, NO_ABORT))[0];
}

it('converts a search result', async () => {
  expect(await lookUpRelease({})).toEqual({
    source: 'primary',
    sourceId: RELEASE_ID,
    groupId: GROUP_ID,
    artist: 'BASALT & Umber',
    title: 'Low Orbit',
    genres: [],
    label: 'Meridian',
    catalogNo: 'MRD 1042',
    barcode: '5099902988023',
    medium: 'record',
    mediumName: '2 × 12" Vinyl',
    format: 'lp',
    speed: 33,
    country: 'GB',
    editionYear: 2018,
    originalYear: null,
  });
});

it('treats placeholders and empty values as unknown', async () => {
  const labelInfo = [
    { 'catalog-number': '[none]', label: { name: '[no label]' } },
    { label: null },
  ];

  const release = await lookUpRelease({ date: '', barcode: '', 'label-info': labelInfo });

  expect(release).toMatchObject({ editionYear: null, barcode: null, label: null, catalogNo: null });
});

it.each([
  [['7" Vinyl'], 'Single', { medium: 'record', format: 'single', speed: 45 }],
  [['12" Vinyl'], 'EP', { medium: 'record', format: 'ep', speed: null }],
  [['10" Shellac'], 'Single', { medium: 'record', format: 'single', speed: 78 }],
  [['CD', 'Vinyl'], 'Album', { medium: 'record', format: 'lp', speed: 33 }],
  [['VinylDisc (CD side)'], 'Album', { medium: 'other' }],
  [['12" LaserDisc'], 'Album', { medium: 'other' }],
  [[undefined], 'Album', { medium: 'unknown', speed: null }],
])('reads the media %j of type %s as %j', async (formats, type, expected) => {
  const release = await lookUpRelease({
    media: formats.map((format) => ({ format })),
    'release-group': { id: GROUP_ID, 'primary-type': type },
  });

  expect(release).toMatchObject(expected);
});

it.each<[ReleaseQuery, string]>([
  [BARCODE_QUERY, 'barcode:5099902988023'],
  [{ type: 'barcode', barcode: '04252614' }, 'barcode:04252614 OR barcode:042100005264'],
  [{ type: 'name', artist: 'AC/DC', title: '' }, 'artist:"AC\\/DC"'],
  [{ type: 'name', artist: '!!!', title: 'A OR B' }, 'artist:"\\!\\!\\!" AND release:"A OR B"'],
  [{ type: 'name', artist: '', title: '"Heroes"' }, 'release:"\\"Heroes\\""'],
  [{ type: 'name', artist: '+44 & \\', title: '' }, 'artist:"\\+44 \\& \\\\"'],
  [{ type: 'catalogNo', catalogNo: 'MRD-1042' }, 'catno:"MRD\\-1042"'],
])('sends %j as %s', async (query, expected) => {
  const { source, requests } = await startSource(() => ({ body: { releases: [] } }));

  await source.lookup(query, NO_ABORT);

  expect(requests[0]?.query).toMatchObject({ query: expected, fmt: 'json' });
});

it('finds a match after a pause when a 503 has Retry-After: 0', async () => {
  const { source, requests } = await startSource(
    (_, index) =>
      index === 0
        ? { status: 503, headers: { 'Retry-After': '0' } }
        : { body: { releases: [RELEASE_BODY] } },
    { retryDelayMs: 50 },
  );

  expect(await source.lookup(BARCODE_QUERY, NO_ABORT)).toHaveLength(1);
  expect(requests[1]!.timeMs - requests[0]!.timeMs).toBeGreaterThanOrEqual(50);
});

it('loads the original year and the genres by votes', async () => {
  const genres = [
    { name: 'ambient', count: 2 },
    { name: 'r&b', count: 5 },
    { name: 'trip hop', count: 9 },
  ];
  const group = { id: GROUP_ID, 'first-release-date': '2000-10-02', genres };
  const { source } = await startSource(() => ({
    body: { ...RELEASE_BODY, 'release-group': group },
  }));

  expect(await source.getRelease(RELEASE_ID, NO_ABORT)).toMatchObject({
    originalYear: 2000,
    genres: ['Trip Hop', 'R&B', 'Ambient'],
  });
});

it('sends no request for a source id that is not an MBID', async () => {
  const { source, requests } = await startSource(() => ({ status: 400 }));

  expect(await source.getRelease('../artist', NO_ABORT)).toBeNull();
  expect(requests).toEqual([]);
});

it('finds the releases linked to a Discogs release', async () => {
  const { source } = await startSource(({ query }) =>
    query.resource === 'https://www.discogs.com/release/42'
      ? { body: { relations: [{ release: { id: RELEASE_ID } }] } }
      : { status: 404 },
  );

  expect(await source.findLinkedIds('42', NO_ABORT)).toEqual([RELEASE_ID]);
  expect(await source.findLinkedIds('43', NO_ABORT)).toEqual([]);
});
