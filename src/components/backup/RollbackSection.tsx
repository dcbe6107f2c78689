import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { useFormats, useStores } from '@/stores/hooks';

/** Offers the data that the last restore replaced. Renders no row when there is none. */
export function RollbackSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { activity, rollbackCreatedAt, refreshRollback, openRollback, discardRollback } = useStore(
    useStores().backup,
  );
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  useEffect(() => void refreshRollback(), [refreshRollback]);

  return (
    <>
      {rollbackCreatedAt !== null && (
        <Section title={t('backup.rollback.title')}>
          <RowGroup>
            <ListRow
              icon="undo"
              label={t('backup.rollback.open')}
              detail={t('backup.savedAt', { date: formatDate(rollbackCreatedAt, 'dateAndTime') })}
              trailingIcon="forward"
              isDisabled={activity !== null}
              onPress={() => void openRollback()}
            />
            <ListRow
              icon="delete"
              color="error"
              label={t('backup.rollback.discard')}
              isDisabled={activity !== null}
              onPress={() => setIsDiscardOpen(true)}
            />
          </RowGroup>
        </Section>
      )}
      <ConfirmSheet
        isOpen={isDiscardOpen}
        title={t('backup.rollback.discardTitle')}
        message={t('backup.rollback.discardBody')}
        confirmLabel={t('backup.rollback.confirmDiscard')}
        isDestructive
        onConfirm={() => {
          setIsDiscardOpen(false);
          void discardRollback();
        }}
        onCancel={() => setIsDiscardOpen(false)}
      />
    </>
  );
}
