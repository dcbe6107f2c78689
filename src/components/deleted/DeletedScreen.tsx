import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoToCrateButton } from '@/components/record/GoToCrateButton';
import { RecordActionList } from '@/components/record/RecordActionList';
import { useRecordActions } from '@/components/record/useRecordActions';
import { ListDetailLayout } from '@/components/tablet/ListDetailLayout';
import { useHasSidebar } from '@/components/tablet/useHasSidebar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getRemainingDays, listRestorableRecords, RETENTION_DAYS } from '@/domain/deletion';
import { joinFacts } from '@/i18n/recordText';
import { useCollection, useNow } from '@/stores/hooks';

export function DeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const { restoreRecord } = useRecordActions();
  const hasSidebar = useHasSidebar();
  const now = useNow();
  const deletedRecords = useCollection((snapshot) => snapshot.deletedRecords);
  const items = listRestorableRecords(deletedRecords, now).map((record) => ({
    record,
    detail: joinFacts([
      t('deleted.daysLeft', { count: getRemainingDays(record, now) }),
      record.kind === 'wishlist' && t('tabs.wishlist'),
    ]),
  }));
  const retention = t('deleted.retention', { count: RETENTION_DAYS });

  return (
    <ListDetailLayout>
      {(selection) => (
        <Screen>
          <ScreenHeader
            title={t('deleted.title')}
            subtitle={items.length > 0 ? retention : undefined}
            leading={hasSidebar ? undefined : 'back'}
          />
          {items.length > 0 ? (
            <RecordActionList
              {...selection}
              items={items}
              actionLabel={t('recordActions.restore')}
              onAction={(record) => void restoreRecord(record)}
            />
          ) : (
            <EmptyState icon="delete" title={t('deleted.emptyTitle')} message={retention}>
              <GoToCrateButton />
            </EmptyState>
          )}
        </Screen>
      )}
    </ListDetailLayout>
  );
}
