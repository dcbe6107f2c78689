import { useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { RecordActionsSheet } from '@/components/record/RecordActionsSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { createLetterSections } from '@/domain/letterIndex';
import { searchRecords, type SearchIndex } from '@/domain/search';
import { isNameField, type SortOrder } from '@/domain/sorting';
import { useFeedback } from '@/stores/hooks';
import { SCREEN_MARGIN, space } from '@/theme/layout';

import { RecordList, type RecordListProps } from './RecordList';

/** A shorter list is quicker to scroll than to index. */
const MIN_INDEXED_RECORD_COUNT = 20;
/** The result count is announced once typing pauses for this long. */
const ANNOUNCEMENT_DELAY_MS = 800;

interface SearchableRecordListProps extends Omit<
  RecordListProps,
  'records' | 'query' | 'letterSections' | 'onShowActions'
> {
  searchIndex: SearchIndex;
  /** The order of the records in `searchIndex`. */
  sortOrder: SortOrder;
  searchLabel: string;
  /** Shown instead of the search field and the list while there are no records. */
  emptyState: ReactNode;
}

/** The body of the Crate and of the Wishlist. */
export function SearchableRecordList({
  searchIndex,
  sortOrder: { field, direction },
  searchLabel,
  emptyState,
  ...listProps
}: SearchableRecordListProps): ReactElement {
  const { t } = useTranslation();
  const { announce } = useFeedback();
  const [typedQuery, setTypedQuery] = useState('');
  const [actionsRecordId, setActionsRecordId] = useState<string | null>(null);
  const query = useDeferredValue(typedQuery.trim());

  const { records } = searchIndex;
  const letterSections =
    isNameField(field) && records.length >= MIN_INDEXED_RECORD_COUNT
      ? createLetterSections(records, field)
      : [];
  const results = searchRecords(searchIndex, query);
  const resultCount = results.length;

  useEffect(() => {
    if (query === '') return;
    const message = t('filters.matchCount', { count: resultCount });
    const timer = setTimeout(() => announce(message), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [announce, query, resultCount, t]);

  const searchField = (
    <View style={styles.search}>
      <SearchField
        label={searchLabel}
        placeholder={t('crate.searchPlaceholder')}
        value={typedQuery}
        onChangeText={setTypedQuery}
      />
    </View>
  );
  const noResults = (
    <EmptyState
      icon="search"
      title={t('crate.noResultsTitle')}
      message={t('crate.noResultsBody', { query })}
    >
      <Button variant="secondary" label={t('crate.showAll')} onPress={() => setTypedQuery('')} />
    </EmptyState>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {records.length === 0 ? emptyState : searchField}
      {records.length > 0 && resultCount === 0 && noResults}
      {resultCount > 0 && (
        <RecordList
          key={`${field} ${direction}`}
          {...listProps}
          records={results}
          query={query}
          letterSections={query === '' ? letterSections : []}
          onShowActions={setActionsRecordId}
        />
      )}
      <RecordActionsSheet recordId={actionsRecordId} onClose={() => setActionsRecordId(null)} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: space.sm },
});
