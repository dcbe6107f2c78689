import { buildRecord } from '@test/builders';
import { createTestCollection, loadTestCollection } from '@test/collection';

import { findMatchesOnSave, getDuplicateDetector } from './duplicateQueries';
import { saveRecord } from './saveRecord';

const NAMES = { artist: 'Basalt', title: 'Low Orbit' };
const stored = buildRecord({ ...NAMES, createdAt: '2020-01-01T00:00:00.000Z' });
const submission = { recordId: buildRecord().id, isNew: true, fields: NAMES };
const keepBoth = { status: 'notDuplicate', matchIds: [stored.id] } as const;
const merge = { status: 'merged', matchIds: [stored.id] } as const;

it('keeps two copies resolved after a restart', async () => {
  const collection = await createTestCollection({ records: [stored] });
  await saveRecord(collection, submission, keepBoth);

  const restarted = await loadTestCollection(collection.connection, collection);

  const snapshot = restarted.store.getState();
  expect(snapshot.records).toHaveLength(2);
  expect(getDuplicateDetector(restarted).getOpenGroups(snapshot)).toEqual([]);
});

it('matches a third copy with both copies that were kept', async () => {
  const collection = await createTestCollection({ records: [stored] });
  const second = await saveRecord(collection, submission, keepBoth);

  expect(findMatchesOnSave(collection, buildRecord(NAMES))).toEqual([stored, second]);
});

it('finds no match for an edit that leaves the duplicate keys unchanged', async () => {
  const collection = await createTestCollection({ records: [stored, buildRecord(NAMES)] });

  expect(findMatchesOnSave(collection, { ...stored, notes: 'Signed' })).toEqual([]);
});

it('merges an older wishlist record and the copy just bought into one crate record', async () => {
  const collection = await createTestCollection({ records: [{ ...stored, kind: 'wishlist' }] });

  const saved = await saveRecord(collection, submission, merge);

  expect(saved).toMatchObject({ id: stored.id, kind: 'crate' });
  expect(collection.store.getState().records).toEqual([saved]);
});

it('saves the record on its own when its match was deleted meanwhile', async () => {
  const deleted = { ...stored, deletedAt: stored.updatedAt };
  const collection = await createTestCollection({ records: [deleted] });

  await saveRecord(collection, submission, merge);

  expect(collection.store.getState().records).toMatchObject([{ id: submission.recordId }]);
});

it('stores no record when the decision cannot be stored', async () => {
  const collection = await createTestCollection({ records: [stored] });
  await collection.connection.execAsync(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON duplicate_groups
     BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );

  await expect(saveRecord(collection, submission, merge)).rejects.toThrow('disk full');

  const restarted = await loadTestCollection(collection.connection, collection);
  expect(restarted.store.getState().records).toEqual([stored]);
});

it('refuses an edit of a record that does not exist', async () => {
  const collection = await createTestCollection();

  await expect(saveRecord(collection, { ...submission, isNew: false })).rejects.toThrow(
    'does not exist',
  );
});
