import { createStore, type StoreApi } from 'zustand/vanilla';

import type { VinylRecord } from '@/domain/record';

import { containsPoint, type DropTarget, type Frame } from './dropTargets';

export interface RecordDragState {
  /** Null between drags. */
  record: VinylRecord | null;
  /** The frames of the targets that accept `record`. Each reports its own when a drag starts. */
  targetFrames: ReadonlyMap<DropTarget, Frame>;
  hoveredTarget: DropTarget | null;
  startDrag: (record: VinylRecord) => void;
  setTargetFrame: (target: DropTarget, frame: Frame) => void;
  moveDrag: (x: number, y: number) => void;
  endDrag: () => void;
}

const NO_DRAG = { record: null, targetFrames: new Map(), hoveredTarget: null };

export function createRecordDragStore(): StoreApi<RecordDragState> {
  return createStore<RecordDragState>((set, get) => ({
    ...NO_DRAG,
    startDrag: (record) => set({ ...NO_DRAG, record }),
    setTargetFrame(target, frame) {
      set({ targetFrames: new Map(get().targetFrames).set(target, frame) });
    },
    moveDrag(x, y) {
      const [hoveredTarget = null] =
        Array.from(get().targetFrames).find(([, frame]) => containsPoint(frame, x, y)) ?? [];
      if (hoveredTarget !== get().hoveredTarget) set({ hoveredTarget });
    },
    endDrag: () => set(NO_DRAG),
  }));
}
