import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Section';
import { useFeedback, useStores } from '@/stores/hooks';

import { RequestErrorNotice } from './RequestErrorNotice';
import { useRequest } from './useRequest';

/** The ways to leave the account. It stays mounted after one, so that its sheet can close. */
export function AccountControls(): ReactElement {
  const { t } = useTranslation();
  const { account, syncStatus } = useStores();
  const { status, signOut, deleteAccount } = useStore(account);
  const pendingCount = useStore(syncStatus, (state) => state.pendingCount);
  const { showToast } = useFeedback();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const { isBusy, error, runRequest, clearError } = useRequest();

  function showSheet(sheet: typeof openSheet): void {
    clearError();
    setOpenSheet(sheet);
  }

  function leaveAccount(action: () => Promise<void>, message: string): void {
    runRequest(async () => {
      await action();
      setOpenSheet(null);
      showToast({ message });
    });
  }

  return (
    <>
      {status === 'signedIn' && (
        <>
          <RowGroup>
            <ListRow
              icon="backup"
              label={t('account.backups')}
              trailingIcon="forward"
              onPress={() => router.push('/backup')}
            />
            <ListRow
              icon="person"
              label={t('account.switchAccount')}
              trailingIcon="forward"
              onPress={() => router.push('/sign-in')}
            />
            <ListRow
              icon="signOut"
              label={t('account.signOut')}
              onPress={() => showSheet('signOut')}
            />
          </RowGroup>
          <RowGroup>
            <ListRow
              icon="delete"
              color="error"
              label={t('account.delete')}
              onPress={() => showSheet('delete')}
            />
          </RowGroup>
        </>
      )}
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        title={t('account.signOutTitle')}
        message={t('account.signOutBody')}
        confirmLabel={t('account.signOut')}
        isBusy={isBusy}
        onConfirm={() => leaveAccount(signOut, t('account.signedOut'))}
        onCancel={() => setOpenSheet(null)}
      >
        {pendingCount > 0 && (
          <Notice
            icon="cloudUpload"
            title={t('sync.pendingCount', { count: pendingCount })}
            message={t('account.signOutPending')}
          />
        )}
        <RequestErrorNotice error={error} />
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title={t('account.deleteTitle')}
        message={t('account.deleteBody')}
        confirmLabel={t('account.delete')}
        isDestructive
        isBusy={isBusy}
        onConfirm={() => leaveAccount(deleteAccount, t('account.deleted'))}
        onCancel={() => setOpenSheet(null)}
      >
        <RequestErrorNotice error={error} />
      </ConfirmSheet>
    </>
  );
}
