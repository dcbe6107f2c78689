import { v5 as createUuidV5 } from 'uuid';

import type { Draw } from './draw';
import type { DuplicateGroup } from './duplicateGroup';
import { changeResolutionStatus, createResolution } from './duplicateResolution';
import { editRecord, isDraft, type VinylRecord } from './record';

const REPLACEMENT_ID_NAMESPACE = '6f0c4b8e-2d57-4a31-9c66-0e8b5a7d3f12';

export interface CollectionRows {
  records: readonly VinylRecord[];
  draws: readonly Draw[];
  duplicateGroups: readonly DuplicateGroup[];
}

/** Derived from `id`, so that restoring one backup twice yields the same record both times. */
function getReplacementId(id: string, purgedIds: ReadonlySet<string>): string {
  if (!purgedIds.has(id)) return id;
  return getReplacementId(createUuidV5(id, REPLACEMENT_ID_NAMESPACE), purgedIds);
}

/**
 * The server never accepts a purged id again, so such a record returns under a new id. A merge of
 * the two ids gives it the draws of the old one, without copying any.
 */
function replacePurgedIds(
  backup: CollectionRows,
  purgedIds: ReadonlySet<string>,
  now: Date,
): CollectionRows {
  const recordsById = new Map<string, VinylRecord>();
  const groupsById = new Map(backup.duplicateGroups.map((group) => [group.id, group]));
  for (const record of backup.records) {
    if (!purgedIds.has(record.id)) {
      recordsById.set(record.id, record);
    } else if (record.deletedAt === null) {
      const id = getReplacementId(record.id, purgedIds);
      const merge = createResolution([], [record.id, id], 'merged', now);
      recordsById.set(id, { ...record, id });
      groupsById.set(merge.id, merge);
    }
  }
  return {
    ...backup,
    records: [...recordsById.values()],
    duplicateGroups: [...groupsById.values()],
  };
}

function planRecords(stored: CollectionRows, backup: CollectionRows, now: Date): VinylRecord[] {
  const storedById = new Map(stored.records.map((record) => [record.id, record]));
  const restoredIds = new Set(backup.records.map(({ id }) => id));
  const restoredRecords = backup.records.map((record) => {
    const storedRecord = storedById.get(record.id);
    // A draft is never pushed, so it could not replace its completed version on other devices.
    if (storedRecord && isDraft(record) && !isDraft(storedRecord)) {
      return editRecord(storedRecord, { deletedAt: record.deletedAt }, now);
    }
    return editRecord({ ...record, updatedAt: (storedRecord ?? record).updatedAt }, {}, now);
  });
  const deletedRecords = stored.records
    .filter(({ id, deletedAt }) => deletedAt === null && !restoredIds.has(id))
    .map((record) => editRecord(record, { deletedAt: now.toISOString() }, now));
  return [...restoredRecords, ...deletedRecords];
}

function planGroups(stored: CollectionRows, backup: CollectionRows, now: Date): DuplicateGroup[] {
  const storedById = new Map(stored.duplicateGroups.map((group) => [group.id, group]));
  const restoredIds = new Set(backup.duplicateGroups.map(({ id }) => id));
  return [
    ...backup.duplicateGroups.map((group) =>
      changeResolutionStatus(storedById.get(group.id) ?? group, group.status, now),
    ),
    ...stored.duplicateGroups
      .filter(({ id, status }) => status === 'merged' && !restoredIds.has(id))
      .map((group) => changeResolutionStatus(group, 'open', now)),
  ];
}

/** A stored draw can only become undone. */
function planDraws(stored: CollectionRows, backup: CollectionRows): Draw[] {
  const storedById = new Map(stored.draws.map((draw) => [draw.id, draw]));
  return backup.draws.flatMap((draw) => {
    const storedDraw = storedById.get(draw.id);
    if (!storedDraw) return draw;
    return draw.undone && !storedDraw.undone ? { ...storedDraw, undone: true } : [];
  });
}

/**
 * Returns the rows to write so that `backup` wins over `stored` on every device. Absence never
 * means deletion in sync, so what the backup lacks is deleted or reopened by a newer row.
 */
export function planAccountRestore(
  stored: CollectionRows,
  backup: CollectionRows,
  purgedIds: ReadonlySet<string>,
  now: Date,
): CollectionRows {
  const restored = replacePurgedIds(backup, purgedIds, now);
  return {
    records: planRecords(stored, restored, now),
    draws: planDraws(stored, restored),
    duplicateGroups: planGroups(stored, restored, now),
  };
}
