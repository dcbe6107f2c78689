import { useEffect, useRef } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DISC_OVERHANG } from '@/components/ui/CoverWithDisc';

export const SLIDE_IN_MS = 130;
const SLIDE_OUT_MS = 320;
const TURN_DEGREES = 180;

/**
 * Slides the disc into the cover and out again with a turn whenever `drawId` changes. A new draw
 * interrupts it, and Reanimated skips it when the system asks for reduced motion.
 */
export function useDiscMotion(
  drawId: string,
  coverSize: number,
): ReturnType<typeof useAnimatedStyle> {
  const insertion = useSharedValue(0);
  const shownDrawIdRef = useRef(drawId);

  useEffect(() => {
    if (shownDrawIdRef.current === drawId) return;
    shownDrawIdRef.current = drawId;
    insertion.set(
      withSequence(
        withTiming(1, { duration: SLIDE_IN_MS }),
        withTiming(0, { duration: SLIDE_OUT_MS, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [drawId, insertion]);

  return useAnimatedStyle(() => ({
    transform: [
      { translateX: -insertion.get() * DISC_OVERHANG * coverSize },
      { rotate: `${-insertion.get() * TURN_DEGREES}deg` },
    ],
  }));
}
