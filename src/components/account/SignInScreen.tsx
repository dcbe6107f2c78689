import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { goBack } from '@/components/ui/BackButton';
import type { AccountConflict } from '@/stores/accountActions';
import { useFeedback, useStores } from '@/stores/hooks';

import { AccountConflictSheet } from './AccountConflictSheet';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInLayout } from './SignInLayout';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useStore(useStores().account);
  const { playHaptic, showToast } = useFeedback();
  const [email, setEmail] = useState(account.status === 'expired' ? (account.email ?? '') : '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [conflict, setConflict] = useState<AccountConflict | null>(null);

  function finishSignIn(): void {
    setConflict(null);
    playHaptic('success');
    showToast({ message: t('signIn.signedIn', { email }) });
    // The user can leave while the code is being checked.
    if (navigation.isFocused()) goBack();
  }

  function handleVerified(verifiedConflict: AccountConflict | null): void {
    Keyboard.dismiss();
    if (verifiedConflict) setConflict(verifiedConflict);
    else finishSignIn();
  }

  function returnToEmail(): void {
    setConflict(null);
    setIsCodeSent(false);
  }

  if (account.status === 'unavailable') {
    return (
      <SignInLayout
        icon="cloudOff"
        title={t('account.unavailable')}
        message={t('account.unavailableDetail')}
      />
    );
  }
  return (
    <>
      {isCodeSent ? (
        <CodeStep email={email} onVerified={handleVerified} onChangeEmail={returnToEmail} />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={(sentEmail) => {
            setEmail(sentEmail);
            setIsCodeSent(true);
          }}
        />
      )}
      <AccountConflictSheet
        conflict={conflict}
        email={email}
        onSignedIn={finishSignIn}
        onCancel={returnToEmail}
      />
    </>
  );
}
