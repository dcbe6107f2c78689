import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowGroup } from '@/components/ui/Section';
import { useStores } from '@/stores/hooks';

import { AccountControls } from './AccountControls';
import { RejectedRecords } from './RejectedRecords';
import { SignInPrompt } from './SignInPrompt';
import { SyncStatusRow } from './SyncStatusRow';

const MAX_REJECTION_COUNT = 50;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, email } = useStore(useStores().account);
  return (
    <ScrollScreen header={<ScreenHeader title={t('account.title')} leading="back" />}>
      {status === 'signedIn' ? (
        <RowGroup>
          <ListRow icon="mail" label={t('account.signedInAs')} detail={email ?? undefined} />
          <SyncStatusRow />
        </RowGroup>
      ) : (
        <SignInPrompt />
      )}
      <RejectedRecords maxCount={MAX_REJECTION_COUNT} />
      <AccountControls />
    </ScrollScreen>
  );
}
