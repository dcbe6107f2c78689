import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup, Section } from '@/components/ui/Section';
import { useFeedback, useStores } from '@/stores/hooks';

import { RequestErrorNotice } from './RequestErrorNotice';
import { useRequest } from './useRequest';

/** Saves a backup to the account and opens it again. The screen renders the `RestoreSheet`. */
export function ServerBackupSection(): ReactElement | null {
  const { t } = useTranslation();
  const stores = useStores();
  const { status, uploadBackup, downloadBackup } = useStore(stores.account);
  const hasBackupActivity = useStore(stores.backup, (state) => state.activity !== null);
  const { showToast } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const upload = useRequest();
  if (status !== 'signedIn') return null;

  function saveBackup(): void {
    setIsConfirming(false);
    upload.runRequest(async () => {
      await uploadBackup();
      showToast({ message: t('account.backupSaved') });
    });
  }

  const isDisabled = upload.isBusy || hasBackupActivity;
  return (
    <Section title={t('account.backupTitle')}>
      <RowGroup>
        <ListRow
          icon="cloudUpload"
          label={t('account.saveBackup')}
          isDisabled={isDisabled}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon="cloudDownload"
          label={t('account.restoreBackup')}
          isDisabled={isDisabled}
          onPress={() => void stores.backup.getState().openBackup(downloadBackup)}
        />
      </RowGroup>
      {upload.isBusy && <Notice isBusy title={t('account.savingBackup')} />}
      <RequestErrorNotice error={upload.error} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.saveBackup')}
        message={t('account.saveBackupBody')}
        confirmLabel={t('account.confirmSaveBackup')}
        onConfirm={saveBackup}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
}
