import { getPlayCount } from '@/domain/collection';
import type { VinylRecord } from '@/domain/record';
import { buildDraw, buildRecord } from '@test/builders';
import { createTestCollection, loadTestCollection } from '@test/collection';

import type { Collection } from './Collection';
import { undoDraw } from './drawActions';
import { markNotDuplicate, mergeRecords, undoMerge, withdrawResolution } from './duplicateActions';
import { getDuplicateDetector } from './duplicateQueries';
import { updateRecord } from './recordActions';

const older = buildRecord({ barcode: '075678164125', genres: ['Jazz'] });
const newer = buildRecord({ barcode: '075678164125', genres: ['Soul'], label: 'Meridian' });
const records = [older, newer];
const recordIds = [older.id, newer.id];

function getOpenGroups(collection: Collection) {
  return getDuplicateDetector(collection).getOpenGroups(collection.store.getState());
}

function buildDraws(record: VinylRecord, count: number) {
  return Array.from({ length: count }, () => buildDraw(record));
}

describe('mergeRecords', () => {
  it('gives 5 plays from 3 and 2, then 4 after the last draw is undone', async () => {
    const draws = [...buildDraws(older, 3), ...buildDraws(newer, 2)];
    const collection = await createTestCollection({ records, draws });

    const { keptRecord } = await mergeRecords(collection, recordIds);
    expect(getPlayCount(collection.store.getState(), keptRecord)).toBe(5);

    await undoDraw(collection);
    expect(getPlayCount(collection.store.getState(), keptRecord)).toBe(4);
  });

  it('leaves one combined record after a restart', async () => {
    const collection = await createTestCollection({ records });
    await mergeRecords(collection, recordIds);

    const restarted = await loadTestCollection(collection.connection, collection);

    expect(restarted.store.getState().records).toMatchObject([
      { id: older.id, genres: ['Jazz', 'Soul'], label: 'Meridian' },
    ]);
  });

  it('refuses to merge with a record that was deleted meanwhile', async () => {
    const deleted = { ...newer, deletedAt: newer.createdAt };
    const collection = await createTestCollection({ records: [older, deleted] });

    await expect(mergeRecords(collection, recordIds)).rejects.toThrow('needs 2 records, got 1');
  });
});

describe('undoMerge', () => {
  it('brings back both records as they were', async () => {
    const collection = await createTestCollection({ records });

    await undoMerge(collection, await mergeRecords(collection, recordIds));

    expect(getOpenGroups(collection)).toEqual([
      [{ ...older, updatedAt: expect.any(String) }, newer],
    ]);
  });

  it('keeps an edit that was made after the merge', async () => {
    const collection = await createTestCollection({ records });
    const merge = await mergeRecords(collection, recordIds);
    await updateRecord(collection, older.id, { label: 'Harbour' });

    await undoMerge(collection, merge);

    expect(collection.store.getState().recordsById.get(older.id)).toMatchObject({
      label: 'Harbour',
      genres: ['Jazz'],
    });
  });
});

describe('markNotDuplicate', () => {
  it('closes the group and keeps its records', async () => {
    const collection = await createTestCollection({ records });

    await markNotDuplicate(collection, recordIds);

    expect(getOpenGroups(collection)).toEqual([]);
    expect(collection.store.getState().records).toEqual(records);
  });

  it('is withdrawn by a later row with the same id, within the same millisecond', async () => {
    const collection = await createTestCollection({ records });
    await markNotDuplicate(collection, recordIds);
    const [resolution] = collection.store.getState().duplicateGroups;

    await withdrawResolution(collection, recordIds);

    const [withdrawal] = collection.store.getState().duplicateGroups;
    expect(withdrawal).toMatchObject({ id: resolution!.id, status: 'open' });
    expect(Date.parse(withdrawal!.resolvedAt)).toBeGreaterThan(Date.parse(resolution!.resolvedAt));
  });
});
