import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { RecordSelection } from '@/components/tablet/useRecordSelection';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getPlayCount, type CollectionSnapshot } from '@/domain/collection';
import type { VinylRecord } from '@/domain/record';
import { createSearchIndex } from '@/domain/search';
import { useFormats, useStores } from '@/stores/hooks';

import { SearchableRecordList } from './SearchableRecordList';
import { useSortedRecords } from './useSortedRecords';

function EmptyCrate(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="crate" title={t('crate.emptyTitle')} message={t('crate.emptyBody')}>
      <Button
        icon="barcode"
        label={t('draw.emptyCrateTitle')}
        onPress={() => router.push('/add')}
      />
      <Button
        variant="text"
        label={t('common.importCollection')}
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  );
}

export function CrateRecords({
  snapshot,
  ...selection
}: RecordSelection & { snapshot: CollectionSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { view, sortOrder } = useStore(useStores().crateSettings);
  const { field } = sortOrder;
  const playSource = field === 'playCount' ? snapshot : null;
  const records = useSortedRecords(snapshot.records, 'crate', sortOrder, playSource);

  /** Returns the value that the record is sorted by, where its tile or row would not show it. */
  function getDetail(record: VinylRecord): string | undefined {
    if (playSource) return t('crate.playCount', { count: getPlayCount(playSource, record) });
    if (field === 'createdAt') return formatDate(record.createdAt, 'date');
    return field === 'year' && view === 'grid' ? record.year?.toString() : undefined;
  }

  return (
    <SearchableRecordList
      {...selection}
      searchIndex={createSearchIndex(records)}
      sortOrder={sortOrder}
      view={view}
      searchLabel={t('crate.search')}
      emptyState={<EmptyCrate />}
      getDetail={getDetail}
    />
  );
}
