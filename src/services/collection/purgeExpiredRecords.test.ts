import { buildMerge, buildDraw, buildRecord } from '@test/builders';
import { createTestCollection, type StoredRows } from '@test/collection';
import { DAY_MS, TEST_NOW } from '@test/fakes/clock';

import { drawsTable } from '@/database/draws';
import { recordsTable } from '@/database/records';
import { updateSyncState } from '@/database/syncState';

import { purgeExpiredRecords } from './purgeExpiredRecords';

const RETENTION_MS = 30 * DAY_MS;
const deletedAt = TEST_NOW.toISOString();

async function purgeAfter(elapsedMs: number, rows: StoredRows, ownerUserId: string | null = null) {
  const collection = await createTestCollection(rows);
  await updateSyncState(collection.connection, { ownerUserId, lastPulledAt: null });
  collection.clock.advance(elapsedMs);
  await purgeExpiredRecords(collection);
  return {
    records: await recordsTable.selectRows(collection.connection),
    draws: await drawsTable.selectRows(collection.connection),
    snapshot: collection.store.getState(),
  };
}

it('erases a record 30 days after its deletion, and no other', async () => {
  const liveRecord = buildRecord();

  const { records, snapshot } = await purgeAfter(RETENTION_MS, {
    records: [liveRecord, buildRecord({ deletedAt })],
  });

  expect(records).toEqual([liveRecord]);
  expect(snapshot.deletedRecords).toEqual([]);
});

it('keeps a record until the 30 days are over', async () => {
  const record = buildRecord({ deletedAt });

  const { records } = await purgeAfter(RETENTION_MS - 1, { records: [record] });

  expect(records).toEqual([record]);
});

it('keeps the draws of an erased record', async () => {
  const record = buildRecord({ deletedAt });
  const draw = buildDraw(record);

  const { draws } = await purgeAfter(RETENTION_MS, { records: [record], draws: [draw] });

  expect(draws).toEqual([draw]);
});

it('erases merged-away rows with their kept record', async () => {
  const copies = [
    buildRecord({ deletedAt }),
    buildRecord({ deletedAt: '2027-01-20T12:00:00.000Z' }),
  ];

  const { records } = await purgeAfter(RETENTION_MS, {
    records: copies,
    duplicateGroups: [buildMerge(copies)],
  });

  expect(records).toEqual([]);
});

it('keeps a deleted merged-away row while its kept record is not deleted', async () => {
  const copies = [buildRecord(), buildRecord({ deletedAt, importedPlayCount: 3 })];

  const { records } = await purgeAfter(RETENTION_MS, {
    records: [...copies, buildRecord({ deletedAt })],
    duplicateGroups: [buildMerge(copies)],
  });

  expect(records).toEqual(copies);
});

it('leaves a synced record to the server when the device has an account', async () => {
  const record = buildRecord({ deletedAt });

  const { records } = await purgeAfter(2 * RETENTION_MS, { records: [record] }, 'user-id');

  expect(records).toEqual([record]);
});

it('erases a draft although the device has an account', async () => {
  const draft = buildRecord({ artist: '', title: '', barcode: '075678164125', deletedAt });

  const { records } = await purgeAfter(RETENTION_MS, { records: [draft] }, 'user-id');

  expect(records).toEqual([]);
});
