import { buildRecord } from '@test/builders';
import { createFakeClock } from '@test/fakes/clock';
import { buildRelease, getFakeCoverUrl } from '@test/fakes/lookupSources';
import { BARCODE, createLookupFakes } from '@test/lookup';

import type { VinylRecord } from '@/domain/record';
import type { Release } from '@/domain/release';

import { findCoverAndGenres } from './findCoverAndGenres';

const album = buildRelease({ artist: 'Basalt', title: 'Low Orbit', barcode: BARCODE });
const ALBUM_FIELDS = { genres: album.genres, coverUrl: getFakeCoverUrl(album) };
const namesake = buildRelease({ artist: 'Basalt', title: 'Low Orbit', barcode: null });

function findFields(primary: Release[], fields: Partial<VinylRecord>, linkedIds: string[] = []) {
  const fakes = { ...createLookupFakes({ primary }), clock: createFakeClock() };
  fakes.primarySource.findLinkedIds.mockResolvedValue(linkedIds);
  const record = buildRecord({ artist: 'Basalt', title: 'Low Orbit', ...fields });
  return findCoverAndGenres(fakes, record, new AbortController().signal);
}

it('takes the release that a record was prefilled from', async () => {
  const fields = { source: 'primary', sourceId: album.sourceId } as const;

  expect(await findFields([namesake, album], fields)).toEqual(ALBUM_FIELDS);
});

it("takes the release that is linked to a record's Discogs id", async () => {
  const fields = { source: 'fallback', sourceId: '42' } as const;

  expect(await findFields([namesake, album], fields, [album.sourceId])).toEqual(ALBUM_FIELDS);
});

it('takes the release with the same barcode and title', async () => {
  expect(await findFields([namesake, album], { barcode: BARCODE })).toEqual(ALBUM_FIELDS);
});

it('refuses a release with the same barcode and another title', async () => {
  expect(await findFields([album], { barcode: BARCODE, title: 'Embers' })).toEqual({});
});

it('takes the album and not its title single', async () => {
  expect(await findFields([{ ...namesake, format: 'single' }, album], {})).toEqual(ALBUM_FIELDS);
});

it('refuses when two albums have the artist and title', async () => {
  expect(await findFields([namesake, album], {})).toEqual({});
});

it.each([{ title: 'Low Orbit II' }, { artist: 'Basalt Tribute Band' }])(
  'refuses the near match %j',
  async (fields) => {
    expect(await findFields([{ ...album, ...fields }], {})).toEqual({});
  },
);

it('fetches no cover for a record with a custom one', async () => {
  const fields = await findFields([album], { customCoverHash: 'a'.repeat(64) });

  expect(fields.coverUrl).toBeNull();
});
