import { startTestApplication } from '@test/application';
import { buildRecord } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';
import { createFakeCoverStorage } from '@test/fakes/coverStorage';

async function createStorageWithCover() {
  const coverStorage = createFakeCoverStorage();
  return { coverStorage, customCoverHash: await coverStorage.writeCover(Uint8Array.of(1)) };
}

it('removes a cover that no record names', async () => {
  const { coverStorage } = await createStorageWithCover();

  await startTestApplication({ records: [buildRecord()], services: { coverStorage } });

  expect(await coverStorage.listHashes()).toEqual([]);
});

it.each([
  ['a record in the crate', null],
  ['a deleted record', TEST_NOW.toISOString()],
])('keeps the cover of %s', async (_name, deletedAt) => {
  const { coverStorage, customCoverHash } = await createStorageWithCover();
  const records = [buildRecord({ customCoverHash, deletedAt })];

  await startTestApplication({ records, services: { coverStorage } });

  expect(await coverStorage.listHashes()).toEqual([customCoverHash]);
});

it('starts when a cover cannot be deleted', async () => {
  const { coverStorage, customCoverHash } = await createStorageWithCover();
  jest.spyOn(coverStorage, 'deleteCover').mockRejectedValue(new Error('read-only'));

  const { stores } = await startTestApplication({ services: { coverStorage } });

  expect(stores.covers.store.getState().hashes).toContain(customCoverHash);
});
