import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { AccountConflict } from '@/stores/accountActions';

import { RequestErrorNotice } from './RequestErrorNotice';
import { useRequest } from './useRequest';

interface AccountConflictSheetProps {
  conflict: AccountConflict | null;
  email: string;
  onSignedIn: () => void;
  onCancel: () => void;
}

export function AccountConflictSheet(props: AccountConflictSheetProps): ReactElement {
  const { conflict, email, onSignedIn, onCancel } = props;
  const { t } = useTranslation();
  const { isBusy, error, runRequest } = useRequest();

  function resolveConflict(choice: 'copyCollection' | 'replaceCollection'): void {
    runRequest(async () => {
      await conflict?.[choice]();
      onSignedIn();
    });
  }

  function cancelSignIn(): void {
    if (isBusy) return;
    conflict?.cancel();
    onCancel();
  }

  return (
    <Sheet
      isOpen={conflict !== null}
      title={t('signIn.conflictTitle')}
      subtitle={t('signIn.conflictBody', { email })}
      onClose={cancelSignIn}
    >
      <RowGroup>
        <ListRow
          icon="duplicate"
          label={t('signIn.copy')}
          detail={t('signIn.copyDetail')}
          isDisabled={isBusy}
          onPress={() => resolveConflict('copyCollection')}
        />
        <ListRow
          icon="delete"
          color="error"
          label={t('signIn.replace')}
          detail={t('signIn.replaceDetail')}
          isDisabled={isBusy}
          onPress={() => resolveConflict('replaceCollection')}
        />
      </RowGroup>
      <RequestErrorNotice error={error} />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isBusy={isBusy}
        onPress={cancelSignIn}
      />
    </Sheet>
  );
}
