import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its `SkeletonBlock`s, and reads as one "Loading" item. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  isRound?: boolean;
}

export function SkeletonBlock({ width, height, isRound }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  const borderRadius = isRound ? radius.full : radius.cover;
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceRaised }} />;
}
