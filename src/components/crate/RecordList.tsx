import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenDuplicateGroups } from '@/components/duplicates/useOpenDuplicateGroups';
import type { RecordSelection } from '@/components/tablet/useRecordSelection';
import { useBottomPadding } from '@/components/ui/Screen';
import type { LetterSection } from '@/domain/letterIndex';
import type { VinylRecord } from '@/domain/record';
import type { CrateView } from '@/stores/crateStores';

import { LetterIndex } from './LetterIndex';
import { useListLayout } from './listLayout';
import { RecordItem } from './RecordItem';
import { getRowKey, splitIntoRows, type Row } from './rows';

export interface RecordListProps extends RecordSelection {
  records: readonly VinylRecord[];
  /** The search that `records` is the result of. A new one returns the list to its top. */
  query: string;
  view: CrateView;
  letterSections: readonly LetterSection[];
  getDetail?: (record: VinylRecord) => string | undefined;
  renderAction?: (record: VinylRecord) => ReactNode;
  onShowActions: (recordId: string) => void;
}

export function RecordList({
  records,
  query,
  view,
  letterSections,
  selectedRecordId,
  openRecord,
  getDetail,
  renderAction,
  onShowActions,
}: RecordListProps): ReactElement {
  const listRef = useRef<LegendListRef>(null);
  const paddingBottom = useBottomPadding();
  const hasLetterIndex = letterSections.length > 1;
  const layout = useListLayout(view, hasLetterIndex);
  const tileCoverSize = view === 'grid' ? layout.coverSize : null;
  const duplicateIds = new Set(
    useOpenDuplicateGroups().flatMap((group) => group.map(({ id }) => id)),
  );

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    return (
      <View
        style={[view === 'grid' && styles.tiles, { paddingHorizontal: layout.paddingHorizontal }]}
      >
        {row.map((record, columnIndex) => (
          <RecordItem
            // By position, so that a recycled row updates its items instead of mounting new ones.
            key={columnIndex}
            record={record}
            tileCoverSize={tileCoverSize}
            detail={getDetail?.(record)}
            action={renderAction?.(record)}
            isDuplicate={duplicateIds.has(record.id)}
            isSelected={record.id === selectedRecordId}
            onOpen={openRecord}
            onShowActions={onShowActions}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={[styles.fill, { paddingEnd: layout.endInset }]}>
      <LegendList
        key={layout.columnCount}
        ref={listRef}
        data={splitIntoRows(records, layout.columnCount)}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        extraData={renderRow}
        estimatedItemSize={layout.estimatedItemHeight}
        recycleItems
        showImmediately
        showsVerticalScrollIndicator={!hasLetterIndex}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={{ paddingBottom }}
      />
      {hasLetterIndex && (
        <LetterIndex
          sections={letterSections}
          onSelect={({ startIndex }) =>
            void listRef.current?.scrollToIndex({
              index: Math.floor(startIndex / layout.columnCount),
              animated: false,
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, tiles: { flexDirection: 'row' } });
