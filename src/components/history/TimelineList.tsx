import { LegendList } from '@legendapp/list/react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '@/components/ui/Screen';
import { createTimelineItems, type DrawItem } from '@/domain/history';
import type { Timeline } from '@/services/collection/readTimeline';
import { SCREEN_MARGIN } from '@/theme/layout';

import { LoadFailedNotice } from './LoadFailedNotice';
import { MonthHeading } from './MonthHeading';
import { TimelineRow } from './TimelineRow';
import { TimelineSkeleton } from './TimelineSkeleton';

const ESTIMATED_ROW_HEIGHT = 80;
/** In heights of the list. */
const PREFETCH_DISTANCE = 2;

interface TimelineListProps {
  timeline: Timeline;
  hasLoadMoreFailed: boolean;
  selectedRecordId: string | null;
  onLoadMore: () => void;
  onOpenRecord: (recordId: string) => void;
}

export function TimelineList({
  timeline,
  hasLoadMoreFailed,
  selectedRecordId,
  onLoadMore,
  onOpenRecord,
}: TimelineListProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const items = createTimelineItems(timeline.snapshot, timeline.draws, timeline.monthPlayCounts);
  // A record can have many entries, and only the pressed one is highlighted.
  const [pressedItem, setPressedItem] = useState<DrawItem | null>(null);
  const selectedKey = pressedItem?.record.id === selectedRecordId ? pressedItem.key : null;

  function openItem(item: DrawItem): void {
    setPressedItem(item);
    onOpenRecord(item.record.id);
  }

  return (
    <LegendList
      data={items}
      extraData={selectedKey}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      showImmediately
      renderItem={({ item }) =>
        item.type === 'month' ? (
          <MonthHeading month={item} />
        ) : (
          <TimelineRow item={item} isSelected={item.key === selectedKey} onPress={openItem} />
        )
      }
      onEndReached={() => onLoadMore()}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      ListFooterComponent={
        hasLoadMoreFailed ? (
          <View style={styles.notice}>
            <LoadFailedNotice onRetry={onLoadMore} />
          </View>
        ) : timeline.hasMore ? (
          <TimelineSkeleton rowCount={1} />
        ) : null
      }
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, notice: { padding: SCREEN_MARGIN } });
