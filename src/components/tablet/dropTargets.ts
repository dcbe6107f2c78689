import { isExcluded } from '@/domain/exclusion';
import type { VinylRecord } from '@/domain/record';
import type { Timestamp } from '@/domain/time';

export type DropTarget = 'crate' | 'wishlist' | 'exclusions';

/** In window coordinates, which a right-to-left layout does not mirror. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the targets on which a drop would change `record`. */
export function getDropTargets(record: VinylRecord, now: Timestamp): DropTarget[] {
  if (record.kind === 'wishlist') return ['crate'];
  return isExcluded(record, now) ? ['wishlist'] : ['wishlist', 'exclusions'];
}

export function containsPoint(frame: Frame, x: number, y: number): boolean {
  return x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height;
}
