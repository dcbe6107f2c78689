import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Badge } from '@/components/ui/Badge';
import { space } from '@/theme/layout';

const ACTIVATION_DISTANCE = 12;
const UNDO_DISTANCE = 72;
/** With nothing to undo, the cover follows only this fraction of the finger's movement. */
const BLOCKED_DRAG_RATIO = 0.5;

interface SwipeToUndoProps {
  /** Receives how far the finger has moved down. */
  distance: SharedValue<number>;
  canUndo: boolean;
  /** Also called when `canUndo` is false, so that the refusal is reported. */
  onUndo: () => void;
  children: ReactNode;
}

export function SwipeToUndo({
  distance,
  canUndo,
  onUndo,
  children,
}: SwipeToUndoProps): ReactElement {
  const { t } = useTranslation();

  const gesture = usePanGesture({
    testID: 'swipe-to-undo',
    activeOffsetY: ACTIVATION_DISTANCE,
    failOffsetY: -ACTIVATION_DISTANCE,
    onUpdate: (event) => {
      'worklet';
      distance.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (!event.canceled && event.translationY >= UNDO_DISTANCE) scheduleOnRN(onUndo);
      distance.set(withSpring(0));
    },
  });

  const coverStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: distance.get() * (canUndo ? 1 : BLOCKED_DRAG_RATIO) }],
  }));
  const hintStyle = useAnimatedStyle(() => ({
    opacity: distance.get() >= UNDO_DISTANCE ? 1 : 0,
  }));

  return (
    <View>
      <Animated.View aria-hidden style={[styles.hint, hintStyle]}>
        <Badge
          icon="undo"
          label={canUndo ? t('common.undo') : t('draw.nothingToUndo')}
          color="background"
          fill="textPrimary"
        />
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <Animated.View style={coverStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: space.xs, start: 0, end: 0, alignItems: 'center' },
});
