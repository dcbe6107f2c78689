import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { CoverImage } from '@/components/ui/CoverImage';
import { getRecordTitle } from '@/i18n/recordText';
import { radius, space } from '@/theme/layout';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { useRecordDrag } from './RecordDragContext';

const CARD_WIDTH = 200;
const COVER_SIZE = 44;
/** The card is beside the finger, so that it leaves the target's name visible. */
const CARD_OFFSET = CARD_WIDTH / 2 + space.md;

/** The lifted record under the finger. */
export function DragPreview(): ReactElement | null {
  const styles = useStyles();
  const { store, pointer } = useRecordDrag();
  const record = useStore(store, (state) => state.record);
  const { width, height } = useWindowDimensions();
  const sign = useTheme().isRightToLeft ? -1 : 1;

  // It moves from the window's centre, which is the same point in both layout directions.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - width / 2 + sign * CARD_OFFSET },
      { translateY: pointer.get().y - height / 2 },
      { rotate: `${-3 * sign}deg` },
    ],
  }));

  if (!record) return null;
  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View testID="drag-preview" style={[styles.card, positionStyle]}>
        <CoverImage record={record} size={COVER_SIZE} />
        <AppText variant="secondaryStrong" numberOfLines={2} style={styles.title}>
          {getRecordTitle(record)}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: CARD_WIDTH,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 12px 28px ${colors.shadow}`,
  },
  title: { flex: 1 },
}));
