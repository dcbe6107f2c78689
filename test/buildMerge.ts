import type { DuplicateGroup } from '@/domain/duplicateGroup';
import type { VinylRecord } from '@/domain/record';

import { TEST_NOW } from './fakes/clock';

/** A stored merge of `records`. It keeps the one that was built first. */
export function buildMerge(records: readonly VinylRecord[]): DuplicateGroup {
  const recordIds = records.map((record) => record.id);
  return { id: recordIds.join(), recordIds, status: 'merged', resolvedAt: TEST_NOW.toISOString() };
}
