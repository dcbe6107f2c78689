import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_COVER_SIZE } from '@/components/ui/RecordRow';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SCREEN_MARGIN, space } from '@/theme/layout';

import { MARKER_SIZE } from './TimelineRow';

interface TimelineSkeletonProps {
  rowCount: number;
  hasHeading?: boolean;
}

export function TimelineSkeleton({ rowCount, hasHeading }: TimelineSkeletonProps): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {hasHeading && (
        <View style={styles.heading}>
          <SkeletonBlock width={190} height={40} />
          <SkeletonBlock width={60} height={12} />
        </View>
      )}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={MARKER_SIZE} height={MARKER_SIZE} isRound />
          <SkeletonBlock width={ROW_COVER_SIZE} height={ROW_COVER_SIZE} />
          <View style={styles.texts}>
            <SkeletonBlock width="55%" height={10} />
            <SkeletonBlock width="75%" height={16} />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SCREEN_MARGIN },
  heading: { gap: space.sm, paddingTop: space.xl, paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1, gap: space.sm },
});
