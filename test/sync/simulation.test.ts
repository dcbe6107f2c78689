import { getPlayCount } from '@/domain/collection';
import { getMergedIds } from '@/domain/duplicateGroup';

import { runSimulation } from './simulation';
import {
  createFakeBackend,
  SERVER_START_TIMEOUT_MS,
  startRealBackend,
  type SyncBackend,
} from './syncBackend';

function listSeeds(count: string | undefined, defaultCount: number) {
  return Array.from({ length: Number(count ?? defaultCount) }, (_, index) => index + 1);
}

async function expectConvergence(backend: SyncBackend, seed: number) {
  const { devices, drawsById, latestVersions, deletedIds, purgedIds } = await runSimulation(
    backend,
    seed,
  );
  const firstRows = await devices[0]!.readRows();
  const playedIds = [...drawsById.values()].flatMap((draw) => (draw.undone ? [] : draw.recordId));
  expect([...purgedIds].filter((id) => !deletedIds.has(id))).toEqual([]);

  for (const device of devices) {
    const rows = await device.readRows();
    const snapshot = device.getSnapshot();
    expect(rows).toEqual(firstRows);
    expect(await device.readPending()).toMatchObject({ pendingCount: 0, rejectedRecords: [] });

    // No draw is lost or counted twice, and no undo is lost.
    const draws = rows.draws.map(({ id, recordId, undone }) => [id, { recordId, undone }]);
    expect(Object.fromEntries(draws)).toEqual(Object.fromEntries(drawsById));
    for (const record of [...snapshot.records, ...snapshot.deletedRecords]) {
      const ids = getMergedIds(snapshot.mergeIndex, record.id);
      expect(getPlayCount(snapshot, record)).toBe(
        playedIds.filter((id) => ids.includes(id)).length,
      );
    }

    // The last writer won, and nothing purged returned.
    expect(Object.fromEntries(rows.records.map(({ id, updatedAt }) => [id, updatedAt]))).toEqual(
      Object.fromEntries([...latestVersions].filter(([id]) => !purgedIds.has(id))),
    );

    // The screens show what is stored.
    expect(Object.fromEntries(snapshot.recordsById)).toEqual(
      Object.fromEntries(rows.records.map((record) => [record.id, record])),
    );
    expect(snapshot.currentDraw).toEqual(devices[0]!.getSnapshot().currentDraw);
    expect([...device.covers.store.getState().hashes]).toEqual(
      expect.arrayContaining(rows.records.flatMap((record) => record.customCoverHash ?? [])),
    );
  }
}

describe('three devices on the in-memory server', () => {
  it.each(listSeeds(process.env.SYNC_SEEDS, 40))('converge with seed %i', async (seed) => {
    const backend = createFakeBackend();
    // Small pages let faults interrupt a pull between two of them.
    backend.server.behavior.pageRowCount = 5;
    await expectConvergence(backend, seed);
  });
});

describe('three devices on the real server', () => {
  let backend: SyncBackend;
  beforeAll(async () => {
    backend = await startRealBackend();
  }, SERVER_START_TIMEOUT_MS);
  afterAll(() => backend.stop());

  it.each(listSeeds(process.env.SYNC_REAL_SEEDS, 3))('converge with seed %i', async (seed) => {
    await expectConvergence(backend, seed);
  });
});
