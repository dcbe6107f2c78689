import { inspect } from 'node:util';

import { NO_ABORT, startProviderServer, TEST_IDENTITY } from '@test/fakes/providerServer';

import { createDiscogsSourceFactory } from './discogsSource';

const TOKEN = 'personal-token';
const BARCODE_QUERY = { type: 'barcode', barcode: '0075678164125' } as const;

const FORMATS = [{ name: 'Vinyl', qty: '2', descriptions: ['LP', 'Album', '45 RPM'] }];
const SEARCH_RESULT = {
  id: 42,
  master_id: 7,
  title: 'America (2) - Hideaway - Live',
  year: '2018',
  formats: FORMATS,
  label: ['Meridian (3)', 'A Pressing Plant'],
  catno: 'none',
  barcode: ['LC 0121', '0 7567-81641-2 5'],
  genre: ['Folk, World, & Country'],
  style: ['Soft Rock'],
  cover_image: 'https://images.example/cover.jpg',
};

async function startSource(respond: Parameters<typeof startProviderServer>[0]) {
  const provider = await startProviderServer(respond);
  const source = createDiscogsSourceFactory(TEST_IDENTITY, provider.settings)(TOKEN);
  return { ...provider, source };
}

it('converts a search result, without "(2)", "none" and the image', async () => {
  const { source } = await startSource(() => ({ body: { results: [SEARCH_RESULT] } }));

  expect(await source.lookup(BARCODE_QUERY, NO_ABORT)).toEqual([
    {
      source: 'fallback',
      sourceId: '42',
      groupId: '7',
      artist: 'America',
      title: 'Hideaway - Live',
      genres: ['Folk, World, & Country', 'Soft Rock'],
      label: 'Meridian',
      catalogNo: null,
      barcode: '075678164125',
      medium: 'record',
      mediumName: '2 × Vinyl',
      format: 'lp',
      speed: 45,
      country: null,
      editionYear: 2018,
      originalYear: null,
    },
  ]);
});

it('sends the token in the header only', async () => {
  const { source, requests } = await startSource(() => ({ body: { results: [] } }));

  await source.lookup({ type: 'name', artist: 'AC/DC', title: '' }, NO_ABORT);

  expect(requests[0]?.headers.authorization).toBe(`Discogs token=${TOKEN}`);
  expect(requests[0]?.query).toEqual({ artist: 'AC/DC', type: 'release', per_page: '50' });
});

it('tries the 13-digit form after the 12-digit one', async () => {
  const { source, requests } = await startSource(() => ({ body: { results: [] } }));

  await source.lookup(BARCODE_QUERY, NO_ABORT);

  expect(requests.map(({ query }) => query.barcode)).toEqual(['075678164125', '0075678164125']);
});

it('leaves out a result that has another barcode', async () => {
  const results = [{ ...SEARCH_RESULT, barcode: ['5099902988023'] }];
  const { source } = await startSource(() => ({ body: { results } }));

  expect(await source.lookup(BARCODE_QUERY, NO_ABORT)).toEqual([]);
});

it("loads a release's artist credit, and the original year from its master", async () => {
  const artists = [
    { name: 'Basalt (2)', anv: '', join: ',' },
    { name: 'Umber', anv: 'The Umber Trio', join: 'With' },
    { name: 'Kite Season', anv: '', join: ',' },
  ];
  const release = { id: 42, master_id: 7, title: 'Live', year: 2018, formats: FORMATS, artists };
  const { source } = await startSource(({ path }) => ({
    body: path === '/masters/7' ? { year: 2000 } : release,
  }));

  expect(await source.getRelease('42', NO_ABORT)).toMatchObject({
    artist: 'Basalt, The Umber Trio With Kite Season',
    editionYear: 2018,
    originalYear: 2000,
  });
});

it('reports a token that Discogs refuses', async () => {
  const { source } = await startSource(() => ({ status: 401, body: { message: 'Invalid' } }));

  await expect(source.verifyToken(NO_ABORT)).rejects.toMatchObject({ reason: 'unauthorized' });
});

it('keeps the token out of the error of a failed connection', async () => {
  const { source, server } = await startSource(() => null);
  server.on('request', (request) => request.socket.destroy());

  const error = await source.verifyToken(NO_ABORT).catch((reason) => reason);

  expect(error).toMatchObject({ reason: 'unavailable' });
  expect(inspect(error, { depth: null })).not.toContain(TOKEN);
});
