import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  type PanGestureActiveEvent,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import type { VinylRecord } from '@/domain/record';
import { useFeedback } from '@/stores/hooks';

import { useRecordDrag } from './RecordDragContext';

const HOLD_DURATION_MS = 350;
/** A finger that moves less than this is holding still. */
const MOVE_THRESHOLD = 14;

interface DraggableRecordProps {
  record: VinylRecord;
  /** Called when the record is held and released in place. */
  onLongPress: () => void;
  children: ReactNode;
}

/** Lifts `record` after a hold or a sideways pull. A vertical swipe still scrolls the list. */
export function DraggableRecord({
  record,
  onLongPress,
  children,
}: DraggableRecordProps): ReactElement {
  const { store, pointer, dropRecord } = useRecordDrag();
  const { startDrag, moveDrag, endDrag } = store.getInitialState();
  const { playHaptic } = useFeedback();
  const isLifted = useStore(store, (state) => state.record?.id === record.id);

  function liftRecord(): void {
    playHaptic('selection');
    startDrag(record);
  }

  function releaseRecord(isCanceled: boolean, isLongPress: boolean): void {
    if (!isCanceled && isLongPress) onLongPress();
    else if (!isCanceled) dropRecord();
    endDrag();
  }

  const handleActivate = ({ absoluteX: x, absoluteY: y }: PanGestureActiveEvent): void => {
    'worklet';
    pointer.set({ x, y });
    scheduleOnRN(liftRecord);
  };
  const handleUpdate = ({ absoluteX: x, absoluteY: y }: PanGestureActiveEvent): void => {
    'worklet';
    pointer.set({ x, y });
    scheduleOnRN(moveDrag, x, y);
  };

  const holdGesture = usePanGesture({
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: handleActivate,
    onUpdate: handleUpdate,
    onDeactivate: (event) => {
      'worklet';
      const isInPlace = Math.hypot(event.translationX, event.translationY) < MOVE_THRESHOLD;
      scheduleOnRN(releaseRecord, event.canceled, isInPlace);
    },
  });
  const pullGesture = usePanGesture({
    activeOffsetX: [-MOVE_THRESHOLD, MOVE_THRESHOLD],
    failOffsetY: [-2 * MOVE_THRESHOLD, 2 * MOVE_THRESHOLD],
    onActivate: handleActivate,
    onUpdate: handleUpdate,
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(releaseRecord, event.canceled, false);
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(holdGesture, pullGesture)} touchAction="pan-y">
      <View collapsable={false} style={isLifted && styles.lifted}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ lifted: { opacity: 0.35 } });
