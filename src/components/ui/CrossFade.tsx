import { useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

interface Timing {
  delayMs?: number;
  durationMs: number;
}

interface FadeInProps extends Timing {
  isInstant: boolean;
  children: ReactNode;
}

function FadeIn({ delayMs = 0, durationMs, isInstant, children }: FadeInProps): ReactElement {
  const opacity = useSharedValue(isInstant ? 1 : 0);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withTiming(1, { duration: durationMs })));
  }, [delayMs, durationMs, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.layer, fadeStyle]}>{children}</Animated.View>;
}

interface CrossFadeProps<Item> extends Timing {
  item: Item;
  /** Must be opaque, because the previous item stays underneath. */
  renderItem: (item: Item) => ReactNode;
}

/** Fills its parent, and fades `item` in over the previous one when its id changes. */
export function CrossFade<Item extends { id: string }>({
  item: latestItem,
  renderItem,
  ...timing
}: CrossFadeProps<Item>): ReactElement {
  // The new layer starts transparent, so the rest of the screen need not wait for it to render.
  const item = useDeferredValue(latestItem);
  const isReducedMotion = useReducedMotion();
  const [layers, setLayers] = useState([{ key: 0, item }]);
  const topLayer = layers.at(-1);
  if (topLayer && topLayer.item.id !== item.id) {
    setLayers([topLayer, { key: topLayer.key + 1, item }]);
  }

  return (
    <>
      {layers.map((layer) => (
        <FadeIn key={layer.key} {...timing} isInstant={layer.key === 0 || isReducedMotion}>
          {renderItem(layer === topLayer ? item : layer.item)}
        </FadeIn>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
