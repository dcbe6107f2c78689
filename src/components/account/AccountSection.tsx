import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { useStores } from '@/stores/hooks';

import { RejectedRecords } from './RejectedRecords';
import { SignInPrompt } from './SignInPrompt';
import { SyncStatusRow } from './SyncStatusRow';

const PREVIEW_REJECTION_COUNT = 3;

/** The top of Settings. */
export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { status, email } = useStore(useStores().account);
  if (status !== 'signedIn') {
    return (
      <Section title={t('account.sectionTitle')}>
        <SignInPrompt />
      </Section>
    );
  }
  return (
    <>
      <Section title={t('account.sectionTitle')}>
        <RowGroup>
          <SyncStatusRow />
          <ListRow
            icon="person"
            label={t('account.title')}
            detail={email ?? undefined}
            trailingIcon="forward"
            onPress={() => router.push('/account')}
          />
        </RowGroup>
      </Section>
      <RejectedRecords maxCount={PREVIEW_REJECTION_COUNT} />
    </>
  );
}
