import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen, useBottomPadding } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SCREEN_MARGIN, space } from '@/theme/layout';

/** Shown while the collection loads. */
export function DrawSkeleton(): ReactElement {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const coverSize = Math.min(width * 0.68, height * 0.33);
  return (
    <Screen>
      <Skeleton style={[styles.skeleton, { paddingBottom }]}>
        <View style={styles.header}>
          <SkeletonBlock width={96} height={36} />
          <SkeletonBlock width={148} height={44} isRound />
        </View>
        <View style={styles.pick}>
          <SkeletonBlock width={coverSize} height={coverSize} />
          <SkeletonBlock width={180} height={28} />
          <SkeletonBlock width={124} height={18} />
        </View>
        <SkeletonBlock width="100%" height={56} isRound />
      </Skeleton>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: space.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pick: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
});
