import { createDuplicateDetector, type DuplicateDetector } from '@/domain/duplicateDetector';
import { getDuplicateKeys } from '@/domain/duplicateKeys';
import type { VinylRecord } from '@/domain/record';

import type { Collection } from './Collection';

const detectors = new WeakMap<Collection, DuplicateDetector>();

/** The detector that every screen shares. It builds its index when it is first asked. */
export function getDuplicateDetector(collection: Collection): DuplicateDetector {
  const detector = detectors.get(collection) ?? createDuplicateDetector();
  detectors.set(collection, detector);
  return detector;
}

/**
 * Returns the records to ask about before `record` is saved. An edit that leaves the duplicate keys
 * as they are has none, because it creates no new suspicion.
 */
export function findMatchesOnSave(collection: Collection, record: VinylRecord): VinylRecord[] {
  const snapshot = collection.store.getState();
  const storedRecord = snapshot.recordsById.get(record.id);
  const storedKeys = storedRecord ? getDuplicateKeys(storedRecord) : [];
  if (getDuplicateKeys(record).every((key) => storedKeys.includes(key))) return [];
  return getDuplicateDetector(collection).findMatches(snapshot, record);
}
