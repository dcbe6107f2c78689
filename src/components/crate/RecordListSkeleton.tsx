import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_COVER_SIZE } from '@/components/ui/RecordRow';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { CrateView } from '@/stores/crateStores';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, space } from '@/theme/layout';

import { TILE_GAP, useListLayout } from './listLayout';

const ITEM_COUNT = 12;

export function RecordListSkeleton({ view }: { view: CrateView }): ReactElement | null {
  const { coverSize } = useListLayout(view, false);
  const isFocused = useIsFocused();
  // Native tabs mount at start-up, and one that is never opened would pulse for ever.
  if (!isFocused) return null;

  const isGrid = view === 'grid';
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="100%" height={MIN_TARGET_SIZE} isRound />
      {Array.from({ length: ITEM_COUNT }, (_, index) => (
        <View key={index} style={isGrid ? { width: coverSize } : styles.row}>
          <SkeletonBlock
            width={isGrid ? coverSize : ROW_COVER_SIZE}
            height={isGrid ? coverSize : ROW_COVER_SIZE}
          />
          <View style={styles.lines}>
            <SkeletonBlock width="75%" height={12} />
            <SkeletonBlock width="50%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: TILE_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, width: '100%' },
  lines: { flexGrow: 1, gap: 6, paddingVertical: space.sm },
});
