import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordActions } from '@/components/record/useRecordActions';
import { Button } from '@/components/ui/Button';
import type { VinylRecord } from '@/domain/record';
import { describeRecord } from '@/i18n/recordText';

export function MoveToCrateButton({ record }: { record: VinylRecord }): ReactElement {
  const { t } = useTranslation();
  const { moveToCrate } = useRecordActions();
  return (
    <Button
      variant="secondary"
      size="compact"
      label={t('wishlist.gotIt')}
      accessibilityLabel={t('recordActions.forRecord', {
        action: t('wishlist.gotIt'),
        record: describeRecord(t, record),
      })}
      onPress={() => void moveToCrate(record)}
    />
  );
}
