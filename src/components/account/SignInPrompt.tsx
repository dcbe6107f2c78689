import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Section';
import { useFeedback, useStores } from '@/stores/hooks';

function openSignIn(): void {
  router.push('/sign-in');
}

/** Why this device is not syncing, and the way to start. */
export function SignInPrompt(): ReactElement {
  const { t } = useTranslation();
  const { status, email, signOut } = useStore(useStores().account);
  const { attemptWrite } = useFeedback();

  if (status === 'expired') {
    return (
      <Notice
        icon="cloudOff"
        title={t('account.expiredTitle')}
        message={t('account.expiredBody', { email })}
      >
        <Button label={t('account.signInAgain')} size="compact" onPress={openSignIn} />
        <Button
          label={t('account.signOut')}
          variant="secondary"
          size="compact"
          onPress={() => void attemptWrite(signOut)}
        />
      </Notice>
    );
  }
  return (
    <RowGroup>
      {status === 'unavailable' ? (
        <ListRow
          icon="cloudOff"
          label={t('account.unavailable')}
          detail={t('account.unavailableDetail')}
        />
      ) : (
        <ListRow
          icon="cloud"
          color="accent"
          label={t('account.signIn')}
          detail={t('account.signInDetail')}
          trailingIcon="forward"
          onPress={openSignIn}
        />
      )}
    </RowGroup>
  );
}
