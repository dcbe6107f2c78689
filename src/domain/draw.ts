import type { DrawFilters } from './filters';
import type { Timestamp } from './time';

export const DRAW_MODES = ['fair', 'weighted'] as const;
export const DRAW_DEVICES = ['phone', 'tablet', 'watch'] as const;

export type DrawMode = (typeof DRAW_MODES)[number];
export type DrawDevice = (typeof DRAW_DEVICES)[number];

/** Only this many of the most recent draws can be undone. */
export const UNDO_LIMIT = 10;

/** Immutable, except that `undone` can change from false to true. */
export interface Draw {
  id: string;
  recordId: string;
  mode: DrawMode;
  filterSnapshot: DrawFilters;
  drawnAt: Timestamp;
  /** Orders draws, with ties broken by `id`. */
  sequence: number;
  undone: boolean;
  device: DrawDevice;
}

/** Exceeds every earlier sequence, so a clock set backwards cannot hide the new draw. */
export function getNextSequence(latestDraw: Draw | undefined, now: Date): number {
  return Math.max(now.getTime(), (latestDraw?.sequence ?? 0) + 1);
}

/** `recentDraws` is ordered newest first and includes undone draws. */
export function findUndoableDraw(recentDraws: readonly Draw[]): Draw | null {
  return recentDraws.slice(0, UNDO_LIMIT).find((draw) => !draw.undone) ?? null;
}
