import { createFakeClock } from '@test/fakes/clock';
import { buildRelease, getFakeCoverUrl, neverResolve } from '@test/fakes/lookupSources';
import { BARCODE, createLookupFakes } from '@test/lookup';

import { LookupError } from './LookupSource';
import { createReleaseFinder } from './ReleaseFinder';

const QUERY = { type: 'barcode', barcode: BARCODE } as const;
const { signal } = new AbortController();

const vinyl = buildRelease({ editionYear: 2018, originalYear: 2000 });
const compactDisc = buildRelease({ medium: 'other' });
const fallbackVinyl = buildRelease({ source: 'fallback' });

function createFinder(setup: Parameters<typeof createLookupFakes>[0]) {
  const fakes = createLookupFakes(setup);
  const onTokenRefused = jest.fn();
  const finder = createReleaseFinder({
    ...fakes,
    getFallbackSource: () => (setup?.fallback ? fakes.fallbackSource : null),
    onTokenRefused,
    clock: createFakeClock(),
  });
  const findIds = async () =>
    (await finder.findReleases(QUERY, signal)).releases.map(({ sourceId }) => sourceId);
  return { ...fakes, finder, findIds, onTokenRefused };
}

beforeEach(() => jest.useFakeTimers());

it('ranks an LP before a CD that the source lists first', async () => {
  const { findIds } = createFinder({ primary: [compactDisc, vinyl] });

  expect(await findIds()).toEqual([vinyl.sourceId, compactDisc.sourceId]);
});

it('does not ask the fallback when the primary source has the record', async () => {
  const { findIds, fallbackSource } = createFinder({ primary: [vinyl], fallback: [] });

  await findIds();

  expect(fallbackSource.lookup).not.toHaveBeenCalled();
});

it('asks the fallback when the primary source has only a CD', async () => {
  const { findIds } = createFinder({ primary: [compactDisc], fallback: [fallbackVinyl] });

  expect(await findIds()).toEqual([fallbackVinyl.sourceId, compactDisc.sourceId]);
});

it('aborts a primary source that hangs and asks the fallback after 10 seconds', async () => {
  const { finder, primarySource, fallbackSource } = createFinder({ fallback: [fallbackVinyl] });
  primarySource.lookup.mockImplementation(neverResolve);
  const result = finder.findReleases(QUERY, signal);

  await jest.advanceTimersByTimeAsync(9999);
  expect(fallbackSource.lookup).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(primarySource.lookup.mock.calls[0]?.[1].aborted).toBe(true);
  expect(await result).toMatchObject({
    releases: [{ source: 'fallback' }],
    failures: [{ source: 'primary', reason: 'timeout' }],
  });
});

it('reports a refused token', async () => {
  const { findIds, fallbackSource, onTokenRefused } = createFinder({ fallback: [] });
  fallbackSource.lookup.mockRejectedValue(new LookupError('unauthorized', 'status 401'));

  await findIds();

  expect(onTokenRefused).toHaveBeenCalledTimes(1);
});

it('asks no source while offline', async () => {
  const { finder, primarySource } = createFinder({ primary: [vinyl], isOnline: false });

  expect(await finder.findReleases(QUERY, signal)).toMatchObject({ isOffline: true });
  expect(primarySource.lookup).not.toHaveBeenCalled();
});

it('does not go on to the fallback after a cancellation', async () => {
  const { finder, primarySource, fallbackSource } = createFinder({ fallback: [] });
  const controller = new AbortController();
  primarySource.lookup.mockImplementation(() => {
    controller.abort();
    return neverResolve();
  });

  await expect(finder.findReleases(QUERY, controller.signal)).rejects.toBeDefined();
  expect(fallbackSource.lookup).not.toHaveBeenCalled();
});

it('gives a 2018 pressing of an album from 2000 the year 2000', async () => {
  const { finder } = createFinder({ primary: [vinyl] });

  const details = await finder.loadDetails({ ...vinyl, originalYear: null }, signal);

  expect(details.year).toBe(2000);
});

it("keeps the edition's year and the cover when the details fail", async () => {
  const { finder, primarySource } = createFinder({});
  primarySource.getRelease.mockRejectedValue(new LookupError('unavailable', 'status 500'));

  const details = await finder.loadDetails({ ...vinyl, originalYear: null }, signal);

  expect(details).toMatchObject({ year: 2018, coverUrl: getFakeCoverUrl(vinyl) });
});
