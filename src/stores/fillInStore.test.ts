import { startTestApplication } from '@test/application';
import { buildRecord, buildRecords } from '@test/builders';
import { buildRelease, resolveAfter } from '@test/fakes/lookupSources';
import { BARCODE, createLookupFakes } from '@test/lookup';

import type { VinylRecord } from '@/domain/record';
import { updateRecord } from '@/services/collection/recordActions';

import { FILL_IN_RETRY_DELAY_MS } from './fillInStore';

const COVER_DELAY_MS = 1000;
const COVER_URL = 'https://covers.example/front';

/** Every record has a match, and takes `COVER_DELAY_MS`. */
async function startWithMatches(records: VinylRecord[]) {
  const primary = records.map(({ artist, title }) => buildRelease({ artist, title }));
  const fakes = createLookupFakes({ primary });
  fakes.coverSource.findCoverUrl.mockImplementation(resolveAfter(COVER_DELAY_MS, COVER_URL));
  const application = await startTestApplication({ records, services: fakes });
  const { fillIn } = application.stores;
  return { ...application, ...fillIn, fakes, getProgress: fillIn.progress.getState };
}

beforeEach(() => jest.useFakeTimers());

it('fills only the empty fields', async () => {
  const record = buildRecord({ genres: ['Mine'] });
  const { startQueue, getSnapshot } = await startWithMatches([record]);

  startQueue();
  await jest.advanceTimersByTimeAsync(COVER_DELAY_MS);

  expect(getSnapshot().records).toEqual([
    { ...record, coverUrl: COVER_URL, updatedAt: expect.any(String) },
  ]);
});

it('skips deleted records and records that lack nothing', async () => {
  const { startQueue, fakes, getProgress } = await startWithMatches([
    buildRecord({ genres: ['Jazz'], coverUrl: COVER_URL }),
    buildRecord({ deletedAt: '2027-01-09T00:00:00.000Z' }),
  ]);

  startQueue();
  await jest.advanceTimersByTimeAsync(0);

  expect(getProgress().status).toBe('finished');
  expect(fakes.primarySource.lookup).not.toHaveBeenCalled();
});

it('does not fill a record that was renamed during its lookup', async () => {
  const record = buildRecord();
  const { startQueue, stores, getSnapshot } = await startWithMatches([record]);
  startQueue();

  const renamed = await updateRecord(stores.collection, record.id, { title: 'Another' });
  await jest.advanceTimersByTimeAsync(COVER_DELAY_MS);

  expect(getSnapshot().records).toEqual([renamed]);
});

it('stops while paused and goes on from there', async () => {
  const { startQueue, pauseQueue, getProgress } = await startWithMatches(buildRecords(3));
  startQueue();
  await jest.advanceTimersByTimeAsync(1.5 * COVER_DELAY_MS);

  pauseQueue();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getProgress()).toMatchObject({ status: 'paused', filledCount: 1 });
  startQueue();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getProgress()).toMatchObject({ status: 'finished', filledCount: 3 });
});

it('resumes after a restart without checking a record twice', async () => {
  const first = await startWithMatches(buildRecords(3));
  first.fakes.primarySource.lookup.mockResolvedValueOnce([]);
  first.startQueue();
  await jest.advanceTimersByTimeAsync(COVER_DELAY_MS / 2);
  first.application.stop();

  const { stores } = await startTestApplication({ services: first.services });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(stores.fillIn.progress.getState()).toMatchObject({
    status: 'finished',
    unmatchedCount: 1,
    filledCount: 2,
  });
});

it('gives way to a scan and then goes on', async () => {
  const { startQueue, stores, fakes, getProgress } = await startWithMatches(buildRecords(2));
  startQueue();
  await jest.advanceTimersByTimeAsync(0);
  fakes.primarySource.lookup.mockClear().mockImplementationOnce(resolveAfter(5000, []));

  void stores.releaseSearch.getState().searchReleases({ type: 'barcode', barcode: BARCODE });
  await jest.advanceTimersByTimeAsync(4999);
  expect(fakes.primarySource.lookup).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getProgress()).toMatchObject({ filledCount: 2, failedCount: 0 });
});

it('waits while offline', async () => {
  const { startQueue, fakes, activity, getProgress } = await startWithMatches(buildRecords(1));
  fakes.network.setOnline(false);
  startQueue();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(activity.getState().waitReason).toBe('offline');

  fakes.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getProgress()).toMatchObject({ filledCount: 1, failedCount: 0 });
});

it('retries a record after its source failed', async () => {
  const { startQueue, fakes, getProgress } = await startWithMatches(buildRecords(1));
  fakes.primarySource.lookup.mockRejectedValueOnce(new Error('down'));

  startQueue();
  await jest.advanceTimersByTimeAsync(FILL_IN_RETRY_DELAY_MS + COVER_DELAY_MS);

  expect(getProgress().filledCount).toBe(1);
});

it('counts a record whose source keeps failing as unchecked, not as unmatched', async () => {
  const { startQueue, fakes, getProgress } = await startWithMatches(buildRecords(1));
  fakes.primarySource.lookup.mockRejectedValue(new Error('down'));

  startQueue();
  await jest.advanceTimersByTimeAsync(2 * FILL_IN_RETRY_DELAY_MS);

  expect(getProgress()).toMatchObject({ status: 'finished', failedCount: 1, unmatchedCount: 0 });
});

it('pauses and says so when a record cannot be stored', async () => {
  const { startQueue, connection, stores, getProgress } = await startWithMatches(buildRecords(1));
  await connection.execAsync('PRAGMA query_only = ON');

  startQueue();
  await jest.advanceTimersByTimeAsync(COVER_DELAY_MS);

  expect(getProgress()).toMatchObject({ status: 'paused', lastCheckedId: '' });
  expect(stores.feedback.getState().toast?.isError).toBe(true);
});
