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
import { listExcludedRecords } from '@/domain/excludedRecords';
import { INDEFINITE_EXCLUSION } from '@/domain/exclusion';
import { useCollection, useFormats, useNow } from '@/stores/hooks';

export function ExclusionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { clearExclusion } = useRecordActions();
  const hasSidebar = useHasSidebar();
  const records = useCollection((snapshot) => snapshot.records);
  const items = listExcludedRecords(records, useNow()).map((record) => ({
    record,
    detail:
      record.excludedUntil && record.excludedUntil !== INDEFINITE_EXCLUSION
        ? t('exclusions.until', { date: formatDate(record.excludedUntil, 'date') })
        : t('exclusions.indefinitely'),
  }));

  return (
    <ListDetailLayout>
      {(selection) => (
        <Screen>
          <ScreenHeader
            title={t('exclusions.title')}
            subtitle={items.length > 0 ? t('exclusions.count', { count: items.length }) : undefined}
            leading={hasSidebar ? undefined : 'back'}
          />
          {items.length > 0 ? (
            <RecordActionList
              {...selection}
              items={items}
              actionLabel={t('recordActions.clearExclusion')}
              onAction={(record) => void clearExclusion(record)}
            />
          ) : (
            <EmptyState
              icon="excluded"
              title={t('exclusions.emptyTitle')}
              message={t('exclusions.emptyBody')}
            >
              <GoToCrateButton />
            </EmptyState>
          )}
        </Screen>
      )}
    </ListDetailLayout>
  );
}
