import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NothingSelected(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="disc"
        title={t('tablet.nothingSelectedTitle')}
        message={t('tablet.nothingSelectedBody')}
      />
    </Screen>
  );
}
