import { getPlayCount } from '@/domain/collection';
import { deleteRecord, updateRecord } from '@/services/collection/recordActions';
import { buildRecord } from '@test/builders';
import { createFakeBackend, createJpeg } from '@test/sync/syncBackend';
import {
  createSyncedPair,
  interleaveAction,
  syncInOrder,
  type SyncDevice,
} from '@test/sync/syncDevice';

const record = buildRecord();
let backend: ReturnType<typeof createFakeBackend>;
let deviceA: SyncDevice;
let deviceB: SyncDevice;
let routes: string[];

beforeEach(async () => {
  backend = createFakeBackend();
  ({ deviceA, deviceB } = await createSyncedPair(backend, { records: [record] }));
  routes = [];
  backend.server.behavior.onRequest = ({ route }) => void routes.push(route);
});

async function setCover(device: SyncDevice) {
  const bytes = createJpeg('cover');
  const hash = await device.covers.writeCover(bytes);
  await updateRecord(device.collection, record.id, { customCoverHash: hash });
  return { bytes, hash };
}

it('shows a cover set on A on B', async () => {
  const { bytes, hash } = await setCover(deviceA);
  await syncInOrder(deviceA, deviceB);
  expect(deviceB.getSnapshot().records[0]?.customCoverHash).toBe(hash);
  expect(await deviceB.covers.readCover(hash)).toEqual(bytes);
});

it('uploads the bytes before the record', async () => {
  const { hash } = await setCover(deviceA);
  await deviceA.sync();
  expect(routes).toEqual([`PUT /covers/${hash}`, 'POST /sync', 'GET /sync']);
});

it('does not upload a cover again when the push is retried', async () => {
  await setCover(deviceA);
  interleaveAction(deviceA, 'post', () => Promise.reject(new Error('response lost')));
  await expect(deviceA.sync()).rejects.toMatchObject({ code: 'unreachable' });
  await deviceA.sync();
  expect(routes.filter((route) => route.startsWith('PUT'))).toHaveLength(1);
});

it('rejects a record whose cover exceeds the quota', async () => {
  backend.server.behavior.maxCoverCount = 0;
  await setCover(deviceA);
  await syncInOrder(deviceA, deviceB);
  const { rejectedRecords } = await deviceA.readPending();
  expect(rejectedRecords).toEqual([{ id: record.id, reason: 'quotaExceeded' }]);
  expect(deviceB.getSnapshot().records[0]?.customCoverHash).toBeNull();
});

it('syncs the other rows when a cover file cannot be read', async () => {
  await setCover(deviceA);
  await deviceA.draw();
  jest.spyOn(deviceA.covers, 'readCover').mockRejectedValue(new Error('unreadable'));
  await syncInOrder(deviceA, deviceB);
  const { rejectedRecords } = await deviceA.readPending();
  expect(rejectedRecords).toEqual([{ id: record.id, reason: 'unusableCover' }]);
  expect(getPlayCount(deviceB.getSnapshot(), record)).toBe(1);
});

it('syncs the deletion of a record whose cover is refused', async () => {
  backend.server.behavior.maxCoverCount = 0;
  await setCover(deviceA);
  await deleteRecord(deviceA.collection, record.id);
  await syncInOrder(deviceA, deviceB);
  expect(deviceB.getSnapshot().records).toEqual([]);
});

it('asks only once for a cover that the server lacks', async () => {
  await updateRecord(deviceA.collection, record.id, { customCoverHash: 'a'.repeat(64) });
  await syncInOrder(deviceA, deviceA);
  expect(routes.filter((route) => route.startsWith('GET /covers'))).toHaveLength(1);
});
