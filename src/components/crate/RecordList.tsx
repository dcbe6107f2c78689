import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenDuplicateGroups } from '@/components/duplicates/useOpenDuplicateGroups';
import type { RecordSelection } from '@/components/tablet/useRecordSelection';
import { useBottomPadding } from '@/components/ui/Screen';
import type { LetterSection } from '@/domain/letterIndex';
import type { VinylRecord } from '@/domain/record';
import type { CrateView } from '@/stores/crateStores';
import { useTheme } from '@/theme/useTheme';

import { LetterIndex } from './LetterIndex';
import { useListLayout } from './listLayout';
import { RecordItem } from './RecordItem';

export interface RecordListProps extends RecordSelection {
  records: readonly VinylRecord[];
  /** A new value returns the list to its top. */
  dataKey: string;
  view: CrateView;
  letterSections: readonly LetterSection[];
  getDetail?: (record: VinylRecord) => string | undefined;
  renderAction?: (record: VinylRecord) => ReactNode;
  onShowActions: (recordId: string) => void;
}

function getRecordId(record: VinylRecord): string {
  return record.id;
}

export function RecordList({
  records,
  dataKey,
  view,
  letterSections,
  selectedRecordId,
  openRecord,
  getDetail,
  renderAction,
  onShowActions,
}: RecordListProps): ReactElement {
  const listRef = useRef<LegendListRef>(null);
  const { isRightToLeft } = useTheme();
  const paddingBottom = useBottomPadding();
  const hasLetterIndex = letterSections.length > 1;
  const layout = useListLayout(view, hasLetterIndex);
  const tileCoverSize = view === 'grid' ? layout.coverSize : null;
  const duplicateIds = new Set(useOpenDuplicateGroups().flat().map(getRecordId));

  function renderItem({ item }: { item: VinylRecord }): ReactElement {
    return (
      <RecordItem
        record={item}
        tileCoverSize={tileCoverSize}
        detail={getDetail?.(item)}
        action={renderAction?.(item)}
        isDuplicate={duplicateIds.has(item.id)}
        isSelected={item.id === selectedRecordId}
        onOpen={openRecord}
        onShowActions={onShowActions}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <LegendList
        key={layout.columnCount}
        ref={listRef}
        data={records}
        dataKey={dataKey}
        keyExtractor={getRecordId}
        renderItem={renderItem}
        extraData={renderItem}
        numColumns={layout.columnCount}
        estimatedItemSize={layout.estimatedItemHeight}
        rtl={isRightToLeft}
        recycleItems
        showImmediately
        showsVerticalScrollIndicator={!hasLetterIndex}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={{ ...layout.padding, paddingBottom }}
      />
      {hasLetterIndex && (
        <LetterIndex
          sections={letterSections}
          onSelect={({ startIndex }) =>
            void listRef.current?.scrollToIndex({ index: startIndex, animated: false })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
