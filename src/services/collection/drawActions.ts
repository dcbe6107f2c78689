import type { Durability } from '@/database/Database';
import { drawsTable } from '@/database/draws';
import { getNextDrawPool, getPlayCount, type CollectionSnapshot } from '@/domain/collection';
import {
  findUndoableDraw,
  getNextSequence,
  type Draw,
  type DrawDevice,
  type DrawMode,
} from '@/domain/draw';
import type { DrawFilters } from '@/domain/filters';
import type { VinylRecord } from '@/domain/record';
import { selectFairRecord, selectWeightedRecord, type RandomSource } from '@/domain/selection';

import type { Collection } from './Collection';

/** Waiting for the disk would be the slowest part of a tap. Every other write does wait. */
const DRAW_DURABILITY: Durability = 'NORMAL';

export interface DrawRequest {
  mode: DrawMode;
  filters: DrawFilters;
  device: DrawDevice;
  /** Makes the request idempotent: a draw that already has this id is returned unchanged. */
  drawId?: string;
}

function selectRecord(
  snapshot: CollectionSnapshot,
  candidates: readonly VinylRecord[],
  mode: DrawMode,
  random: RandomSource,
): VinylRecord {
  if (mode === 'fair') return selectFairRecord(candidates, random);
  const entries = candidates.map((record) => ({
    record,
    playCount: getPlayCount(snapshot, record),
  }));
  return selectWeightedRecord(entries, random).record;
}

/** Draws a record and stores the draw. Resolves to null when no record is eligible. */
export function drawRecord(
  collection: Collection,
  { mode, filters, device, drawId }: DrawRequest,
): Promise<Draw | null> {
  return collection.commit(async (sql, snapshot) => {
    const [storedDraw] = drawId === undefined ? [] : await drawsTable.selectRowsById(sql, [drawId]);
    if (storedDraw) return { result: storedDraw, change: {} };

    const now = collection.clock();
    const { candidates } = getNextDrawPool(snapshot, filters, now.toISOString());
    if (candidates.length === 0) return { result: null, change: {} };

    const draw: Draw = {
      id: drawId ?? collection.createId(),
      recordId: selectRecord(snapshot, candidates, mode, collection.random).id,
      mode,
      filterSnapshot: filters,
      drawnAt: now.toISOString(),
      sequence: getNextSequence(snapshot.recentDraws[0], now),
      undone: false,
      device,
    };
    await drawsTable.upsertRows(sql, [draw], 'local');
    return { result: draw, change: { drawnRecordIds: [draw.recordId] } };
  }, DRAW_DURABILITY);
}

/**
 * Undoes the latest draw and resolves to it. Resolves to null when there is nothing to undo, or
 * when `expectedDrawId` is given and another draw would be undone.
 */
export function undoDraw(collection: Collection, expectedDrawId?: string): Promise<Draw | null> {
  return collection.commit(async (sql, snapshot) => {
    const draw = findUndoableDraw(snapshot.recentDraws);
    if (!draw || (expectedDrawId !== undefined && draw.id !== expectedDrawId)) {
      return { result: null, change: {} };
    }
    const undoneDraw = { ...draw, undone: true };
    await drawsTable.upsertRows(sql, [undoneDraw], 'local');
    return { result: undoneDraw, change: { drawnRecordIds: [draw.recordId] } };
  }, DRAW_DURABILITY);
}
