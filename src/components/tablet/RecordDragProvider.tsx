import { useState, type ReactElement, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useRecordActions } from '@/components/record/useRecordActions';
import { INDEFINITE_EXCLUSION } from '@/domain/exclusion';

import { DragPreview } from './DragPreview';
import { RecordDragContext } from './RecordDragContext';
import { createRecordDragStore } from './recordDragStore';

/** Connects the draggable records in `children` to the sidebar's targets. */
export function RecordDragProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createRecordDragStore);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const actions = useRecordActions();

  function dropRecord(): void {
    const { record, hoveredTarget } = store.getState();
    if (!record) return;
    if (hoveredTarget === 'crate') void actions.moveToCrate(record);
    if (hoveredTarget === 'wishlist') void actions.moveToWishlist(record);
    if (hoveredTarget === 'exclusions') void actions.exclude(record, INDEFINITE_EXCLUSION);
  }

  return (
    <RecordDragContext value={{ store, pointer, dropRecord }}>
      {children}
      <DragPreview />
    </RecordDragContext>
  );
}
