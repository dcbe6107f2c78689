import type { Draw } from '@/domain/draw';
import type { DuplicateGroup } from '@/domain/duplicateGroup';
import { NO_FILTERS } from '@/domain/filters';
import { createRecord, type VinylRecord } from '@/domain/record';

import { TEST_NOW } from './fakes/clock';

let builtCount = 0;

function createSequentialId(): string {
  builtCount += 1;
  return `00000000-0000-4000-8000-${String(builtCount).padStart(12, '0')}`;
}

/** A valid crate record with a unique id, artist and title. */
export function buildRecord(fields: Partial<VinylRecord> = {}): VinylRecord {
  const id = createSequentialId();
  const names = { artist: `Artist ${builtCount}`, title: `Title ${builtCount}` };
  return { ...createRecord(id, names, TEST_NOW), ...fields };
}

export function buildRecords(count: number, fields: Partial<VinylRecord> = {}): VinylRecord[] {
  return Array.from({ length: count }, () => buildRecord(fields));
}

/** A draw of `record` that comes after every draw built before it. */
export function buildDraw(record: VinylRecord, fields: Partial<Draw> = {}): Draw {
  return {
    id: createSequentialId(),
    recordId: record.id,
    mode: 'fair',
    filterSnapshot: NO_FILTERS,
    drawnAt: TEST_NOW.toISOString(),
    sequence: builtCount,
    undone: false,
    device: 'phone',
    ...fields,
  };
}

/** A stored merge of `records`. It keeps the one that was built first. */
export function buildMerge(records: readonly VinylRecord[]): DuplicateGroup {
  const recordIds = records.map((record) => record.id);
  return { id: recordIds.join(), recordIds, status: 'merged', resolvedAt: TEST_NOW.toISOString() };
}
