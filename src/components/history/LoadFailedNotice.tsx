import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

export function LoadFailedNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="error" title={t('history.loadFailedTitle')}>
      <Button variant="secondary" size="compact" label={t('common.tryAgain')} onPress={onRetry} />
    </Notice>
  );
}
