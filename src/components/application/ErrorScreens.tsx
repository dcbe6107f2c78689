import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { NewerSchemaError } from '@/database/migrateDatabase';

interface RecoveryScreenProps {
  error: unknown;
  retry: () => Promise<void>;
}

/** Shown when the database fails to open or migrate. It offers no reset: the file is kept. */
export function RecoveryScreen({ error, retry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const isNewerSchema = error instanceof NewerSchemaError;
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title={t('recovery.databaseTitle')}
        message={isNewerSchema ? t('recovery.newerVersionBody') : t('recovery.databaseBody')}
      >
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="warning" title={t('recovery.crashTitle')} message={t('recovery.crashBody')}>
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}

export function UnknownRouteScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="search"
        title={t('recovery.unknownRouteTitle')}
        message={t('recovery.unknownRouteBody')}
      >
        <Button label={t('recovery.goToDraw')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
