import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';

import type { RecordDragState } from './recordDragStore';

export interface RecordDrag {
  store: StoreApi<RecordDragState>;
  /** In window coordinates. The preview follows it on the UI thread. */
  pointer: SharedValue<{ x: number; y: number }>;
  /** Applies the drag to the hovered target, if there is one. */
  dropRecord: () => void;
}

export const RecordDragContext = createContext<RecordDrag | null>(null);

export function useRecordDrag(): RecordDrag {
  const recordDrag = use(RecordDragContext);
  if (!recordDrag) throw new Error('useRecordDrag was called outside RecordDragProvider');
  return recordDrag;
}
