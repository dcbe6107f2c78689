import { buildRecord } from '@test/builders';
import { createTestConnection, createTestSources, loadTestCollection } from '@test/collection';
import { DAY_MS } from '@test/fakes/clock';
import * as fc from 'fast-check';

import { drawsTable } from '@/database/draws';
import { getLastPlayedAt, getPlayCount, type CollectionSnapshot } from '@/domain/collection';
import { NO_FILTERS } from '@/domain/filters';
import { RECORD_SPEEDS, type RecordSpeed } from '@/domain/record';

import { drawRecord, undoDraw } from './drawActions';
import { deleteRecord, excludeRecord, restoreRecord } from './recordActions';

const records = ([33, 33, 45, 45, 78] as const).map((speed) => buildRecord({ speed }));
const recordId = fc.constantFrom(...records.map((record) => record.id));

const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({ type: fc.constant('draw'), mode: fc.constantFrom('fair', 'weighted') }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('undo') }) },
  fc.record({ type: fc.constant('filter'), speeds: fc.subarray([...RECORD_SPEEDS]) }),
  fc.record({ type: fc.constantFrom('exclude', 'delete', 'restore'), recordId }),
  fc.record({ type: fc.constant('moveClock'), dayCount: fc.integer({ min: -2, max: 3 }) }),
  fc.record({ type: fc.constant('restart') }),
);

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function createDevice() {
  const sources = createTestSources();
  const connection = await createTestConnection({ records });
  let collection = await loadTestCollection(connection, sources);
  let speeds: RecordSpeed[] = [];

  async function runStep(next: Step) {
    const filters = { ...NO_FILTERS, speeds };
    const tomorrow = new Date(sources.clock().getTime() + DAY_MS).toISOString();
    if (next.type === 'draw') return drawRecord(collection, { ...next, filters, device: 'phone' });
    if (next.type === 'undo') return undoDraw(collection);
    if (next.type === 'filter') speeds = next.speeds;
    if (next.type === 'exclude') await excludeRecord(collection, next.recordId, tomorrow);
    if (next.type === 'delete') await deleteRecord(collection, next.recordId);
    if (next.type === 'restore') await restoreRecord(collection, next.recordId);
    if (next.type === 'moveClock') sources.clock.advance(next.dayCount * DAY_MS);
    if (next.type === 'restart') collection = await loadTestCollection(connection, sources);
    return null;
  }

  /** States the eligibility rule again in SQL, independently of the code under test. */
  async function selectEligibleIds() {
    const rows = await connection.getAllAsync<{ id: string; speed: RecordSpeed }>(
      "SELECT id, speed FROM records WHERE deleted_at IS NULL AND ifnull(excluded_until, '') < ?",
      [sources.clock().toISOString()],
    );
    return rows
      .filter((row) => speeds.length === 0 || speeds.includes(row.speed))
      .map(({ id }) => id);
  }

  return {
    runStep,
    selectEligibleIds,
    selectDraws: () => drawsTable.selectRows(connection, 'ORDER BY sequence'),
    getSnapshot: () => collection.store.getState(),
    reloadSnapshot: async () => (await loadTestCollection(connection, sources)).store.getState(),
  };
}

/** Runs `check` after each step of many random sequences. `check` may run further steps. */
function checkAfterEachStep(
  check: (device: Awaited<ReturnType<typeof createDevice>>) => Promise<void>,
) {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 50, size: 'max' }),
    async (steps) => {
      const device = await createDevice();
      for (const next of steps) {
        await device.runStep(next);
        await check(device);
      }
    },
  );
  return fc.assert(property, { seed: 20270110, numRuns: 30 });
}

function getPlayState(snapshot: CollectionSnapshot) {
  return {
    currentDraw: snapshot.currentDraw,
    playCounts: records.map((record) => getPlayCount(snapshot, record)),
    lastPlayedTimes: records.map((record) => getLastPlayedAt(snapshot, record)),
  };
}

it('draws an eligible record and repeats the previous pick only when forced', () =>
  checkAfterEachStep(async (device) => {
    const eligibleIds = await device.selectEligibleIds();
    const previousId = (await device.selectDraws()).findLast((draw) => !draw.undone)?.recordId;
    const otherIds = eligibleIds.filter((id) => id !== previousId);

    const draw = await device.runStep({ type: 'draw', mode: 'fair' });

    expect(otherIds.length > 0 ? otherIds : [eligibleIds[0]]).toContain(draw?.recordId);
  }));

it('keeps each play count equal to the draws that are not undone', () =>
  checkAfterEachStep(async (device) => {
    const draws = (await device.selectDraws()).filter((draw) => !draw.undone);

    expect(getPlayState(device.getSnapshot()).playCounts).toEqual(
      records.map(({ id }) => draws.filter((draw) => draw.recordId === id).length),
    );
  }));

it('restores the earlier state when a draw is undone', () =>
  checkAfterEachStep(async (device) => {
    const earlierState = getPlayState(device.getSnapshot());

    if (await device.runStep({ type: 'draw', mode: 'fair' }))
      await device.runStep({ type: 'undo' });

    expect(getPlayState(device.getSnapshot())).toEqual(earlierState);
  }));

it('undoes exactly the 10 most recent draws when undo is repeated', () =>
  checkAfterEachStep(async (device) => {
    const draws = await device.selectDraws();
    if (draws.length % 13 !== 12) return;

    while (await device.runStep({ type: 'undo' }));

    expect(await device.selectDraws()).toEqual([
      ...draws.slice(0, -10),
      ...draws.slice(-10).map((draw) => ({ ...draw, undone: true })),
    ]);
  }));

it('shows the same state after a restart', () =>
  checkAfterEachStep(async (device) => {
    expect(getPlayState(await device.reloadSnapshot())).toEqual(getPlayState(device.getSnapshot()));
  }));
