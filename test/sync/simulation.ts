import type { VinylRecord } from '@/domain/record';
import type { RandomSource } from '@/domain/selection';
import type { Backup } from '@/services/backup/Backup';
import { undoDraw } from '@/services/collection/drawActions';
import { markNotDuplicate, mergeRecords, undoMerge } from '@/services/collection/duplicateActions';
import { purgeExpiredRecords } from '@/services/collection/purgeExpiredRecords';
import {
  addRecord,
  deleteRecord,
  excludeRecord,
  restoreRecord,
  setFavorite,
  updateRecord,
} from '@/services/collection/recordActions';
import { ApiError } from '@/services/sync/ApiError';

import { createSeededRandom } from '../../dev/sample/seededRandom';
import { DAY_MS } from '../fakes/clock';
import { createEmail, createJpeg, type SyncBackend } from './syncBackend';
import { createSyncDevice, syncInOrder, type SyncDevice } from './syncDevice';

const DEVICE_COUNT = 3;
const STEP_COUNT = 90;

class SimulatedCrash extends Error {}

/** What the devices did, kept apart from the code under test. */
interface Simulation {
  random: RandomSource;
  backend: SyncBackend;
  devices: SyncDevice[];
  drawsById: Map<string, { recordId: string; undone: boolean }>;
  /** The latest `updatedAt` that any device gave each record. */
  latestVersions: Map<string, string>;
  /** Records that some device has held as deleted. No other record may disappear. */
  deletedIds: Set<string>;
  backups: Backup[];
}

function pickItem<Item>(random: RandomSource, items: readonly Item[]): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

function recordVersions({ latestVersions, deletedIds }: Simulation, device: SyncDevice) {
  for (const record of device.getSnapshot().recordsById.values()) {
    const { id, updatedAt, deletedAt } = record;
    if (updatedAt > (latestVersions.get(id) ?? '')) latestVersions.set(id, updatedAt);
    if (deletedAt !== null) deletedIds.add(id);
  }
}

async function applyUserAction(simulation: Simulation, device: SyncDevice) {
  const { random, drawsById } = simulation;
  const { collection, covers } = device;
  const { records, deletedRecords } = device.getSnapshot();
  const text = `Text ${Math.floor(random() * 1e6)}`;
  const record = pickItem(random, records);
  const other = pickItem(random, records);
  const deleted = pickItem(random, deletedRecords);
  const pairIds = record && other && record !== other ? [record.id, other.id] : null;
  const withRecord = (action: (target: VinylRecord) => Promise<unknown>) => async () =>
    record && action(record);

  const add = () => addRecord(collection, { artist: text, title: text });
  async function draw() {
    const result = await device.draw();
    if (result) drawsById.set(result.id, { recordId: result.recordId, undone: false });
  }
  async function undo() {
    const result = await undoDraw(collection);
    if (result) drawsById.set(result.id, { recordId: result.recordId, undone: true });
  }

  const actions = [
    ...[add, add, draw, draw, draw, draw, undo],
    withRecord(({ id, favorite }) => setFavorite(collection, id, !favorite)),
    withRecord(({ id }) => updateRecord(collection, id, { notes: text })),
    withRecord(({ id }) =>
      updateRecord(collection, id, { kind: random() < 0.7 ? 'crate' : 'wishlist' }),
    ),
    withRecord(({ id }) => excludeRecord(collection, id, device.clock().toISOString())),
    withRecord(async ({ id }) =>
      updateRecord(collection, id, { customCoverHash: await covers.writeCover(createJpeg(text)) }),
    ),
    withRecord(({ id }) => deleteRecord(collection, id)),
    withRecord(({ id }) => deleteRecord(collection, id)),
    async () => deleted && restoreRecord(collection, deleted.id),
    async () => pairIds && mergeRecords(collection, pairIds),
    async () => pairIds && undoMerge(collection, await mergeRecords(collection, pairIds)),
    async () => pairIds && markNotDuplicate(collection, pairIds),
  ];
  await pickItem(random, actions)!();
  recordVersions(simulation, device);
}

/** Runs `task` with lost requests and responses, edits in flight and crashes before a commit. */
async function runWithFaults(
  simulation: Simulation,
  device: SyncDevice,
  task: () => Promise<void>,
) {
  const { random } = simulation;
  const crashSometimes = () => {
    if (random() < 0.08) throw new SimulatedCrash();
  };
  device.hooks.beforeCommit = crashSometimes;
  device.hooks.aroundRequest = async (send) => {
    if (random() < 0.05) throw new Error('request lost');
    const response = await send();
    device.hooks.beforeCommit = undefined;
    if (random() < 0.2) await applyUserAction(simulation, device);
    device.hooks.beforeCommit = crashSometimes;
    if (random() < 0.1) throw new Error('response lost');
    return response;
  };

  try {
    await task();
  } catch (error) {
    if (error instanceof SimulatedCrash) await device.restart();
    else if (!(error instanceof ApiError && ['offline', 'unreachable'].includes(error.code)))
      throw error;
  } finally {
    device.hooks.aroundRequest = undefined;
    device.hooks.beforeCommit = undefined;
  }
  recordVersions(simulation, device);
}

async function applyStep(simulation: Simulation) {
  const { random, devices, backups } = simulation;
  const device = pickItem(random, devices)!;
  // Clocks often stand still, which produces ties.
  if (random() < 0.5) devices.forEach(({ clock }) => clock.advance(1000));

  const roll = random();
  if (roll < 0.55) await applyUserAction(simulation, device);
  else if (roll < 0.84) await runWithFaults(simulation, device, device.sync);
  else if (roll < 0.9) device.network.setOnline(random() < 0.6);
  else if (roll < 0.93) device.clock.advance(Math.round((random() - 0.5) * 4 * DAY_MS));
  else if (roll < 0.945) await device.signInAgain();
  else if (roll < 0.965) backups.push(await device.createBackup());
  else if (roll < 0.98) {
    const backup = pickItem(random, backups);
    if (backup) await runWithFaults(simulation, device, () => device.restoreBackup(backup));
  } else {
    devices.forEach(({ clock }) => clock.advance(31 * DAY_MS));
    await simulation.backend.purgeDeletedRecords();
    for (const { collection } of devices) await purgeExpiredRecords(collection);
  }
}

async function readPurgedIds(device: SyncDevice, since: string | null = null): Promise<string[]> {
  const page = await device.api.pullPage(since);
  const laterIds = page.hasMore ? await readPurgedIds(device, page.lastPulledAt) : [];
  return [...page.purgedRecordIds, ...laterIds];
}

/** Runs the random steps of `seed`, then lets every device sync twice without faults. */
export async function runSimulation(backend: SyncBackend, seed: number) {
  const random = createSeededRandom(seed);
  const email = createEmail();
  const devices: SyncDevice[] = [];
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    devices.push(await createSyncDevice(backend, { email, seed: seed * DEVICE_COUNT + index + 1 }));
  }
  const simulation: Simulation = {
    random,
    backend,
    devices,
    drawsById: new Map(),
    latestVersions: new Map(),
    deletedIds: new Set(),
    backups: [],
  };
  for (let step = 0; step < STEP_COUNT; step += 1) await applyStep(simulation);

  devices.forEach(({ network }) => network.setOnline(true));
  await syncInOrder(...devices, ...devices);

  return { ...simulation, purgedIds: new Set(await readPurgedIds(devices[0]!)) };
}
