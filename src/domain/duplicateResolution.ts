import { v5 as createUuidV5 } from 'uuid';

import type { DuplicateGroup, DuplicateStatus } from './duplicateGroup';
import { getNextTimestamp } from './time';

/** Part of the sync protocol: every version of the app must derive the same ids. */
const RESOLUTION_NAMESPACE = 'b3a1c6de-52f4-4c0b-9a77-1e8d4f60c2a9';

/** Two devices that resolve the same records write the same row, and the later one wins. */
export function getResolutionId(recordIds: readonly string[]): string {
  return createUuidV5([...recordIds].sort().join(','), RESOLUTION_NAMESPACE);
}

/** `resolvedAt` always advances, so the change wins over `group` despite clock skew. */
export function changeResolutionStatus(
  group: DuplicateGroup,
  status: DuplicateStatus,
  now: Date,
): DuplicateGroup {
  return { ...group, status, resolvedAt: getNextTimestamp(group.resolvedAt, now) };
}

/** Returns the row that gives `recordIds` this status, replacing their row in `storedGroups`. */
export function createResolution(
  storedGroups: readonly DuplicateGroup[],
  recordIds: readonly string[],
  status: DuplicateStatus,
  now: Date,
): DuplicateGroup {
  const id = getResolutionId(recordIds);
  const storedGroup = storedGroups.find((group) => group.id === id);
  return storedGroup
    ? changeResolutionStatus(storedGroup, status, now)
    : { id, recordIds: [...recordIds].sort(), status, resolvedAt: now.toISOString() };
}
