import { getPlayCount } from '@/domain/collection';
import { mergeRecords } from '@/services/collection/duplicateActions';
import { addRecord, deleteRecord, updateRecord } from '@/services/collection/recordActions';
import { buildDraw, buildRecord } from '@test/builders';
import { DAY_MS } from '@test/fakes/clock';
import { createFakeBackend, createJpeg } from '@test/sync/syncBackend';
import { createSyncedPair, syncInOrder, type SyncDevice } from '@test/sync/syncDevice';

const record = buildRecord({ title: 'First', importedPlayCount: 2 });
const otherRecord = buildRecord({ title: 'Second' });

async function setUpAccount() {
  const backend = createFakeBackend();
  const rows = { records: [record, otherRecord], draws: [buildDraw(record)] };
  const { deviceA, deviceB } = await createSyncedPair(backend, rows);
  const backup = await deviceA.createBackup();
  return {
    deviceA,
    deviceB,
    async restore(file = backup) {
      await deviceA.restoreBackup(file);
      await syncInOrder(deviceA, deviceB, deviceA);
    },
    async purgeRecord(id: string) {
      await deleteRecord(deviceB.collection, id);
      await deviceB.sync();
      await backend.purgeDeletedRecords();
      await syncInOrder(deviceA, deviceB);
    },
  };
}

function getPlayCounts(device: SyncDevice) {
  const snapshot = device.getSnapshot();
  return snapshot.records.map((each) => `${each.title}: ${getPlayCount(snapshot, each)}`).sort();
}

const BACKUP_PLAY_COUNTS = ['First: 3', 'Second: 0'];

it('wins over an edit from a device whose clock is ahead', async () => {
  const { deviceB, restore } = await setUpAccount();
  deviceB.clock.advance(DAY_MS);
  await updateRecord(deviceB.collection, record.id, { title: 'Edited' });
  await deviceB.sync();
  await restore();
  expect(getPlayCounts(deviceB)).toEqual(BACKUP_PLAY_COUNTS);
});

it('moves a record that the backup lacks to Recently deleted', async () => {
  const { deviceB, restore } = await setUpAccount();
  const added = await addRecord(deviceB.collection, { artist: 'Artist', title: 'Third' });
  await deviceB.sync();
  await restore();
  expect(deviceB.getSnapshot().deletedRecords.map(({ id }) => id)).toEqual([added.id]);
});

it('reopens a merge that the backup lacks', async () => {
  const { deviceB, restore } = await setUpAccount();
  await mergeRecords(deviceB.collection, [record.id, otherRecord.id]);
  await deviceB.sync();
  await restore();
  expect(getPlayCounts(deviceB)).toEqual(BACKUP_PLAY_COUNTS);
});

it('brings a purged record back with its plays', async () => {
  const { deviceA, deviceB, restore, purgeRecord } = await setUpAccount();
  await purgeRecord(record.id);
  await restore();
  expect([deviceA, deviceB].map(getPlayCounts)).toEqual([BACKUP_PLAY_COUNTS, BACKUP_PLAY_COUNTS]);
});

it('adds no second copy of a purged record when restored twice', async () => {
  const { deviceB, restore, purgeRecord } = await setUpAccount();
  await purgeRecord(record.id);
  await restore();
  await restore();
  expect(getPlayCounts(deviceB)).toEqual(BACKUP_PLAY_COUNTS);
  expect(deviceB.getSnapshot().deletedRecords).toEqual([]);
});

it('brings a record back that was purged again after a restore', async () => {
  const { deviceB, restore, purgeRecord } = await setUpAccount();
  await purgeRecord(record.id);
  await restore();
  await purgeRecord(record.id);
  await restore();
  expect(getPlayCounts(deviceB)).toEqual(BACKUP_PLAY_COUNTS);
});

it("sends the backup's covers to the other device", async () => {
  const { deviceA, deviceB, restore } = await setUpAccount();
  const customCoverHash = await deviceA.covers.writeCover(createJpeg('cover'));
  const backup = await deviceA.createBackup();
  await deviceA.covers.deleteCover(customCoverHash);
  await restore({ ...backup, records: [{ ...record, customCoverHash }] });
  expect(deviceB.covers.store.getState().hashes).toEqual(new Set([customCoverHash]));
});

it('keeps a completed record that was a draft in the backup', async () => {
  const { deviceA, restore } = await setUpAccount();
  const backup = await deviceA.createBackup();
  await restore({ ...backup, records: [{ ...record, artist: '', title: '' }, otherRecord] });
  expect(getPlayCounts(deviceA)).toEqual(BACKUP_PLAY_COUNTS);
});

it('changes nothing while offline', async () => {
  const { deviceA, restore } = await setUpAccount();
  await updateRecord(deviceA.collection, record.id, { title: 'Edited' });
  const rows = await deviceA.readRows();
  deviceA.network.setOnline(false);
  await expect(restore()).rejects.toMatchObject({ code: 'offline' });
  expect(await deviceA.readRows()).toEqual(rows);
});
