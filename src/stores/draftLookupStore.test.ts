import { startTestApplication } from '@test/application';
import { buildRecord } from '@test/builders';
import { buildRelease, resolveAfter } from '@test/fakes/lookupSources';
import { BARCODE, createLookupFakes } from '@test/lookup';

import { updateRecord } from '@/services/collection/recordActions';

const draft = buildRecord({ artist: '', title: '', barcode: BARCODE, kind: 'wishlist' });
const release = buildRelease({ title: 'Low Orbit', format: 'ep' });

async function startWithDraft(services: ReturnType<typeof createLookupFakes>) {
  const application = await startTestApplication({ records: [draft], services });
  await jest.advanceTimersByTimeAsync(0);
  return { ...application, getDraft: () => application.getSnapshot().records[0] };
}

beforeEach(() => jest.useFakeTimers());

it('completes a draft at the start', async () => {
  const { getDraft } = await startWithDraft(createLookupFakes({ primary: [release] }));

  expect(getDraft()).toMatchObject({
    title: 'Low Orbit',
    year: 2000,
    format: 'ep',
    source: 'primary',
    kind: 'wishlist',
  });
});

it('completes a draft with one lookup when the network returns', async () => {
  const services = createLookupFakes({ primary: [release], isOnline: false });
  const { getDraft } = await startWithDraft(services);

  services.network.setOnline(true);
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getDraft()?.title).toBe('Low Orbit');
  expect(services.primarySource.lookup).toHaveBeenCalledTimes(1);
});

it('tries again in the foreground after a source failed', async () => {
  const services = createLookupFakes({ primary: [release] });
  services.primarySource.lookup.mockRejectedValueOnce(new Error('down'));
  const { getDraft, stores } = await startWithDraft(services);

  stores.time.getState().notifyForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(getDraft()?.title).toBe('Low Orbit');
});

it('does not ask again by itself after the sources answered that they have no match', async () => {
  const services = createLookupFakes();
  const { stores } = await startWithDraft(services);

  stores.time.getState().notifyForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.primarySource.lookup).toHaveBeenCalledTimes(1);
});

it('leaves a draft alone that the user completed during the lookup', async () => {
  const services = createLookupFakes();
  services.primarySource.lookup.mockImplementation(resolveAfter(1000, [release]));
  const { getDraft, stores } = await startWithDraft(services);

  const edited = await updateRecord(stores.collection, draft.id, { artist: 'Me', title: 'Mine' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(getDraft()).toEqual(edited);
});
