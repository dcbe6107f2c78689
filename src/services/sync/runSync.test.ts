import { getPlayCount } from '@/domain/collection';
import { mergeRecords } from '@/services/collection/duplicateActions';
import { undoDraw } from '@/services/collection/drawActions';
import {
  addRecord,
  deleteRecord,
  setFavorite,
  updateRecord,
} from '@/services/collection/recordActions';
import { buildDraw, buildRecord, buildRecords } from '@test/builders';
import { DAY_MS } from '@test/fakes/clock';
import { createEmail, createFakeBackend } from '@test/sync/syncBackend';
import {
  createSyncDevice,
  createSyncedPair,
  interleaveAction,
  syncInOrder,
  type SyncDevice,
} from '@test/sync/syncDevice';

import type { FakeRequest } from '../../../dev/fakeSyncServer/fakeHttp';
import type { PushRequest } from './apiTypes';

const record = buildRecord();
let backend: ReturnType<typeof createFakeBackend>;
let deviceA: SyncDevice;
let deviceB: SyncDevice;
let email: string;
let requests: FakeRequest[];

beforeEach(async () => {
  backend = createFakeBackend();
  ({ deviceA, deviceB, email } = await createSyncedPair(backend, { records: [record] }));
  requests = [];
  backend.server.behavior.onRequest = (request) => void requests.push(request);
});

const getRecord = (device: SyncDevice, id = record.id) => device.getSnapshot().recordsById.get(id);
const listPushes = () =>
  requests.filter(({ route }) => route === 'POST /sync').map(({ body }) => body as PushRequest);

describe('concurrent changes', () => {
  it('keeps a favourite from A and an offline draw of that record from B', async () => {
    await setFavorite(deviceA.collection, record.id, true);
    await deviceA.sync();
    deviceB.clock.advance(1000);
    await deviceB.draw();
    await syncInOrder(deviceB, deviceA);

    for (const device of [deviceA, deviceB]) {
      expect(getRecord(device)?.favorite).toBe(true);
      expect(getPlayCount(device.getSnapshot(), record)).toBe(1);
    }
  });

  it('counts a draw of a merged-away record for the kept one', async () => {
    const kept = buildRecord({ kind: 'wishlist', createdAt: '2020-01-01T00:00:00.000Z' });
    const pair = await createSyncedPair(backend, { records: [kept, record] });
    await mergeRecords(pair.deviceA.collection, [kept.id, record.id]);
    expect((await pair.deviceB.draw())?.recordId).toBe(record.id);
    await syncInOrder(pair.deviceA, pair.deviceB, pair.deviceA);

    for (const device of [pair.deviceA, pair.deviceB]) {
      expect(device.getSnapshot().records.map(({ id }) => id)).toEqual([kept.id]);
      expect(getPlayCount(device.getSnapshot(), kept)).toBe(1);
    }
  });

  it('lets the later edit win, whichever is pushed last', async () => {
    deviceA.clock.advance(2000);
    deviceB.clock.advance(1000);
    await updateRecord(deviceA.collection, record.id, { title: 'Later' });
    await updateRecord(deviceB.collection, record.id, { title: 'Earlier' });
    await syncInOrder(deviceA, deviceB);
    expect(getRecord(deviceB)?.title).toBe('Later');
  });

  it('settles a tie on the edit that arrived first', async () => {
    await updateRecord(deviceA.collection, record.id, { title: 'First' });
    await updateRecord(deviceB.collection, record.id, { title: 'Second' });
    await syncInOrder(deviceA, deviceB, deviceA);
    expect([getRecord(deviceA)?.title, getRecord(deviceB)?.title]).toEqual(['First', 'First']);
  });

  it('lets a device with a slow clock edit what a fast one wrote', async () => {
    deviceA.clock.advance(DAY_MS);
    await updateRecord(deviceA.collection, record.id, { title: 'Fast' });
    await syncInOrder(deviceA, deviceB);
    await updateRecord(deviceB.collection, record.id, { title: 'Slow' });
    await syncInOrder(deviceB, deviceA);
    expect(getRecord(deviceA)?.title).toBe('Slow');
  });

  it("undoes another device's draw", async () => {
    await deviceA.draw();
    await syncInOrder(deviceA, deviceB);
    await undoDraw(deviceB.collection);
    await syncInOrder(deviceB, deviceA);
    expect(deviceA.getSnapshot().currentDraw).toBeNull();
  });

  it('does not let an offline edit bring a purged record back', async () => {
    await deleteRecord(deviceA.collection, record.id);
    await deviceA.sync();
    await backend.purgeDeletedRecords();
    deviceB.clock.advance(31 * DAY_MS);
    await setFavorite(deviceB.collection, record.id, true);
    await syncInOrder(deviceB, deviceA);
    expect([getRecord(deviceA), getRecord(deviceB)]).toEqual([undefined, undefined]);
  });
});

describe('push', () => {
  it('leaves an edit made during the push pending', async () => {
    await setFavorite(deviceA.collection, record.id, true);
    interleaveAction(deviceA, 'post', () =>
      updateRecord(deviceA.collection, record.id, { title: 'New' }),
    );
    await deviceA.sync();
    expect((await deviceA.readPending()).pendingCount).toBe(1);

    await syncInOrder(deviceA, deviceB);
    expect(getRecord(deviceB)).toMatchObject({ title: 'New', favorite: true });
  });

  it('counts a draw once when its response is lost', async () => {
    await deviceA.draw();
    backend.server.behavior.fault = 'lostResponse';
    await expect(deviceA.sync()).rejects.toMatchObject({ code: 'unreachable' });
    backend.server.behavior.fault = null;
    await syncInOrder(deviceA, deviceB);
    expect(getPlayCount(deviceB.getSnapshot(), record)).toBe(1);
  });

  it('deletes nothing on a first sign-in to an empty account', async () => {
    const rows = { records: [record], draws: [buildDraw(record)], duplicateGroups: [] };
    const device = await createSyncDevice(backend, { ...rows, email: createEmail(), seed: 3 });
    await device.sync();
    expect(await device.readRows()).toEqual(rows);
  });

  it('merges a local collection into an account that has one', async () => {
    const device = await createSyncDevice(backend, { records: [buildRecord()], email, seed: 3 });
    await syncInOrder(device, deviceA);
    expect([device, deviceA].map((each) => each.getSnapshot().records.length)).toEqual([2, 2]);
  });

  it('sends one row for one edit in a large collection', async () => {
    const records = [record, ...buildRecords(1500)];
    const pair = await createSyncedPair(backend, { records });
    requests = [];
    const edited = await setFavorite(pair.deviceA.collection, record.id, true);
    await pair.deviceA.sync();
    expect(listPushes()).toEqual([{ records: [edited], draws: [], duplicateGroups: [] }]);
  });

  it('splits long records into smaller requests', async () => {
    const records = buildRecords(1000, { notes: 'n'.repeat(2000) });
    await (await createSyncDevice(backend, { records, email, seed: 3 })).sync();
    expect(listPushes().map((push) => push.records.length)).toEqual([500, 500]);
  });

  it('holds a draft back until it has an artist and a title', async () => {
    const draft = await addRecord(deviceA.collection, { barcode: '075678164125' });
    await deviceA.sync();
    expect(listPushes()).toEqual([]);

    await updateRecord(deviceA.collection, draft.id, { artist: 'Artist', title: 'Title' });
    await syncInOrder(deviceA, deviceB);
    expect(getRecord(deviceB, draft.id)?.title).toBe('Title');
  });

  it('keeps a rejected record with its reason and syncs the rest', async () => {
    await updateRecord(deviceA.collection, record.id, { year: 3000 });
    const valid = await addRecord(deviceA.collection, { artist: 'Artist', title: 'Title' });
    await syncInOrder(deviceA, deviceA, deviceB);

    expect(listPushes()).toHaveLength(1);
    expect(getRecord(deviceA)?.year).toBe(3000);
    expect(getRecord(deviceB, valid.id)).toEqual(valid);
    expect(await deviceA.readPending()).toMatchObject({
      pendingCount: 0,
      rejectedRecords: [{ id: record.id, reason: 'year' }],
    });
  });

  it('sends a rejected record again once it is edited', async () => {
    await updateRecord(deviceA.collection, record.id, { year: 3000 });
    await deviceA.sync();
    await updateRecord(deviceA.collection, record.id, { year: 2000 });
    await syncInOrder(deviceA, deviceB);
    expect(getRecord(deviceB)?.year).toBe(2000);
  });
});

describe('pull', () => {
  it('does not overwrite a record edited during the pull', async () => {
    await updateRecord(deviceB.collection, record.id, { title: 'Remote' });
    await deviceB.sync();
    deviceA.clock.advance(1000);
    interleaveAction(deviceA, 'get', () =>
      updateRecord(deviceA.collection, record.id, { title: 'Local' }),
    );
    await deviceA.sync();
    expect(getRecord(deviceA)?.title).toBe('Local');
  });

  it('replaces a draft with its completed record', async () => {
    const records = [{ ...record, artist: '', title: '' }];
    const device = await createSyncDevice(backend, { records, email, seed: 3 });
    await device.sync();
    expect(getRecord(device)).toEqual(record);
  });

  it("leaves the snapshot untouched by this device's own push", async () => {
    await setFavorite(deviceA.collection, record.id, true);
    await deviceA.draw();
    const snapshot = deviceA.getSnapshot();
    await deviceA.sync();
    expect(deviceA.getSnapshot()).toBe(snapshot);
  });

  it('changes the pick once for a pull of several pages', async () => {
    backend.server.behavior.pageRowCount = 1;
    for (let count = 0; count < 3; count += 1) {
      await deviceA.draw();
      await deviceA.sync();
    }
    const shownDrawIds = new Set();
    deviceB.collection.store.subscribe(
      ({ currentDraw }) => currentDraw && shownDrawIds.add(currentDraw.id),
    );

    await deviceB.sync();

    expect([...shownDrawIds]).toEqual([deviceA.getSnapshot().currentDraw?.id]);
  });

  it('resumes at the page whose commit was interrupted', async () => {
    backend.server.behavior.pageRowCount = 1;
    for (const title of ['Second', 'Third']) {
      await addRecord(deviceA.collection, { artist: 'Artist', title });
      await deviceA.sync();
    }
    const device = await createSyncDevice(backend, { email, seed: 3 });
    device.hooks.beforeCommit = () => {
      if (device.getSnapshot().records.length === 1) throw new Error('killed');
    };
    await expect(device.sync()).rejects.toThrow('killed');

    device.hooks.beforeCommit = undefined;
    requests = [];
    await device.restart();
    await device.sync();
    expect(requests).toHaveLength(2);
    expect(await device.readRows()).toEqual(await deviceA.readRows());
  });
});
