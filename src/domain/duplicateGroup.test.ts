import { buildMerge, buildRecord } from '@test/builders';

import {
  compareMergePriority,
  createMergeIndex,
  getKeptRecordId,
  getMergedIds,
} from './duplicateGroup';
import type { VinylRecord } from './record';

const newest = buildRecord({ createdAt: '2026-01-01T00:00:00.000Z' });
const middle = buildRecord({ createdAt: '2025-01-01T00:00:00.000Z' });
const oldest = buildRecord({ createdAt: '2024-01-01T00:00:00.000Z' });

function indexById(records: VinylRecord[]) {
  return new Map(records.map((record) => [record.id, record]));
}

describe('compareMergePriority', () => {
  it('puts the oldest record first', () => {
    expect([newest, oldest, middle].sort(compareMergePriority)).toEqual([oldest, middle, newest]);
  });

  it('orders records of the same age by id', () => {
    const [first, second] = [buildRecord({ id: 'a' }), buildRecord({ id: 'b' })];

    expect([second, first].sort(compareMergePriority)).toEqual([first, second]);
  });

  it('puts a deleted record after a newer one', () => {
    const deleted = { ...oldest, deletedAt: newest.createdAt };

    expect([deleted, newest].sort(compareMergePriority)).toEqual([newest, deleted]);
  });
});

describe('createMergeIndex', () => {
  const recordsById = indexById([oldest, middle, newest]);

  it('maps a merged-away record to the kept one', () => {
    const index = createMergeIndex([buildMerge([newest, oldest])], recordsById);

    expect(getKeptRecordId(index, newest.id)).toBe(oldest.id);
  });

  it('maps a record outside every merge to itself', () => {
    const index = createMergeIndex([buildMerge([newest, oldest])], recordsById);

    expect(getKeptRecordId(index, middle.id)).toBe(middle.id);
    expect(getMergedIds(index, middle.id)).toEqual([middle.id]);
  });

  it.each(['open', 'notDuplicate'] as const)('ignores a group with status %s', (status) => {
    expect(createMergeIndex([{ ...buildMerge([newest, oldest]), status }], recordsById).size).toBe(
      0,
    );
  });

  it('joins merges that share a record, in either order', () => {
    const groups = [buildMerge([newest, middle]), buildMerge([newest, oldest])];

    for (const orderedGroups of [groups, [...groups].reverse()]) {
      const index = createMergeIndex(orderedGroups, recordsById);
      expect(getMergedIds(index, middle.id)).toEqual([oldest.id, middle.id, newest.id]);
    }
  });

  it('keeps the stored record when the older one is missing', () => {
    const index = createMergeIndex([buildMerge([newest, oldest])], indexById([newest]));

    expect(getMergedIds(index, oldest.id)).toEqual([newest.id, oldest.id]);
  });
});
