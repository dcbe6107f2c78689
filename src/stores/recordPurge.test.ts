import { startTestApplication } from '@test/application';
import { buildRecord } from '@test/builders';
import { DAY_MS, TEST_NOW } from '@test/fakes/clock';

import type { Collection } from '@/services/collection/Collection';

/** Commits run in order, so an empty one resolves after every earlier one. */
function waitForCommits(collection: Collection) {
  return collection.commit(async () => ({ result: undefined, change: {} }));
}

it('purges at start-up', async () => {
  const { stores, getSnapshot } = await startTestApplication({
    records: [buildRecord({ deletedAt: '2026-11-01T00:00:00.000Z' })],
  });
  await waitForCommits(stores.collection);

  expect(getSnapshot().recordsById.size).toBe(0);
});

it('purges when the app returns to the foreground', async () => {
  const { stores, services, getSnapshot } = await startTestApplication({
    records: [buildRecord({ deletedAt: TEST_NOW.toISOString() })],
  });
  await waitForCommits(stores.collection);
  services.clock.advance(31 * DAY_MS);

  stores.time.getState().notifyForeground();
  await waitForCommits(stores.collection);

  expect(getSnapshot().recordsById.size).toBe(0);
});
