import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordListSkeleton } from '@/components/crate/RecordListSkeleton';
import { SearchableRecordList } from '@/components/crate/SearchableRecordList';
import { useFocusedSnapshot } from '@/components/crate/useFocusedSnapshot';
import { useSortedRecords } from '@/components/crate/useSortedRecords';
import { ListDetailLayout } from '@/components/tablet/ListDetailLayout';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { createSearchIndex } from '@/domain/search';
import type { SortOrder } from '@/domain/sorting';

import { MoveToCrateButton } from './MoveToCrateButton';

/** The order of a shop's racks. */
const SORT_ORDER: SortOrder = { field: 'artist', direction: 'ascending' };

function openAddScreen(): void {
  router.push({ pathname: '/add', params: { kind: 'wishlist' } });
}

function EmptyWishlist(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="wishlist" title={t('wishlist.emptyTitle')} message={t('wishlist.emptyBody')}>
      <Button icon="add" label={t('common.addRecord')} onPress={openAddScreen} />
    </EmptyState>
  );
}

export function WishlistScreen(): ReactElement {
  const { t } = useTranslation();
  const allRecords = useFocusedSnapshot()?.records;
  const records = useSortedRecords(allRecords ?? [], 'wishlist', SORT_ORDER, null);
  const searchIndex = createSearchIndex(records);

  return (
    <ListDetailLayout>
      {(selection) => (
        <Screen>
          <ScreenHeader
            title={t('tabs.wishlist')}
            subtitle={records.length > 0 ? t('record.count', { count: records.length }) : undefined}
          >
            <IconButton
              icon="add"
              variant="primary"
              label={t('wishlist.add')}
              onPress={openAddScreen}
            />
          </ScreenHeader>
          {allRecords ? (
            <SearchableRecordList
              {...selection}
              searchIndex={searchIndex}
              sortOrder={SORT_ORDER}
              view="list"
              searchLabel={t('wishlist.search')}
              emptyState={<EmptyWishlist />}
              renderAction={(record) => <MoveToCrateButton record={record} />}
            />
          ) : (
            <RecordListSkeleton view="list" />
          )}
        </Screen>
      )}
    </ListDetailLayout>
  );
}
