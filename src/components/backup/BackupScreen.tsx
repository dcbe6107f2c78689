import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ServerBackupSection } from '@/components/account/ServerBackupSection';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowGroup, Section } from '@/components/ui/Section';
import { useStores } from '@/stores/hooks';

import { CreateBackupCard } from './CreateBackupCard';
import { RestoreSheet } from './RestoreSheet';
import { RollbackSection } from './RollbackSection';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { backup, services } = useStores();
  const { activity, openBackup } = useStore(backup);

  return (
    <ScrollScreen header={<ScreenHeader title={t('backup.title')} leading="back" />}>
      <CreateBackupCard />
      <Section title={t('backup.restoreSection')} footer={t('backup.chooseFooter')}>
        {activity === 'reading' || activity === 'restoring' ? (
          <Notice isBusy title={t(`backup.${activity}`)} />
        ) : (
          <RowGroup>
            <ListRow
              icon="restore"
              label={t('backup.chooseFile')}
              trailingIcon="forward"
              isDisabled={activity !== null}
              onPress={() => void openBackup(() => services.pickFile())}
            />
          </RowGroup>
        )}
      </Section>
      <RollbackSection />
      <ServerBackupSection />
      <RestoreSheet />
    </ScrollScreen>
  );
}
