import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getRemainingDays } from '@/domain/deletion';
import type { VinylRecord } from '@/domain/record';
import { useNow } from '@/stores/hooks';

import { useRecordActions } from './useRecordActions';

export function DeletionNotice({ record }: { record: VinylRecord }): ReactElement {
  const { t } = useTranslation();
  const { restoreRecord } = useRecordActions();
  const remainingDays = getRemainingDays(record, useNow());
  return (
    <Notice
      icon="delete"
      title={t('deleted.noticeTitle')}
      message={t('deleted.daysLeft', { count: remainingDays })}
    >
      <Button
        size="compact"
        icon="restore"
        label={t('recordActions.restore')}
        onPress={() => void restoreRecord(record)}
      />
    </Notice>
  );
}
