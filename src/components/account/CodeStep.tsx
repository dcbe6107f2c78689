import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import {
  classifyCodeRefusal,
  CODE_LENGTH,
  extractCodeDigits,
  type CodeRefusal,
} from '@/domain/signInCode';
import { hasErrorCode } from '@/services/sync/ApiError';
import type { AccountConflict } from '@/stores/accountActions';
import { useFeedback, useStores } from '@/stores/hooks';

import { RequestErrorNotice } from './RequestErrorNotice';
import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';
import { useRequest } from './useRequest';

interface CodeStepProps {
  email: string;
  onVerified: (conflict: AccountConflict | null) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { account, services } = useStores();
  const { playHaptic, showToast } = useFeedback();
  const [code, setCode] = useState('');
  const [sentTime, setSentTime] = useState(() => services.clock().getTime());
  const [refusalCount, setRefusalCount] = useState(0);
  const [codeError, setCodeError] = useState<CodeRefusal | 'incomplete' | null>(null);
  const verification = useRequest();
  const resend = useRequest();

  function handleRefusal(error: unknown): void {
    if (!hasErrorCode(error, 'invalidCode')) throw error;
    playHaptic('error');
    setRefusalCount(refusalCount + 1);
    setCodeError(classifyCodeRefusal(refusalCount + 1, services.clock().getTime() - sentTime));
  }

  function submitCode(digits: string): void {
    resend.clearError();
    setCodeError(digits.length < CODE_LENGTH ? 'incomplete' : null);
    if (digits.length < CODE_LENGTH) return;
    verification.runRequest(() =>
      account.getState().signIn(email, digits).then(onVerified, handleRefusal),
    );
  }

  function changeCode(text: string): void {
    const digits = extractCodeDigits(text);
    if (digits === code) return;
    setCode(digits);
    setCodeError(null);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function resendCode(): void {
    verification.clearError();
    resend.runRequest(async () => {
      await account.getState().requestCode(email);
      setSentTime(services.clock().getTime());
      setRefusalCount(0);
      setCode('');
      setCodeError(null);
      showToast({ message: t('signIn.codeResent') });
    });
  }

  return (
    <SignInLayout
      icon="mail"
      title={t('signIn.codeTitle')}
      message={t('signIn.codeBody', { email })}
    >
      {/* No maxLength: it would cut a pasted code before its spaces are removed. */}
      <TextField
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        error={codeError ? t(`signIn.codeErrors.${codeError}`) : undefined}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        autoFocus
        selectTextOnFocus
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <RequestErrorNotice error={verification.error ?? resend.error} />
      <Button
        label={t('signIn.title')}
        isBusy={verification.isBusy}
        onPress={() => submitCode(code)}
      />
      <View>
        <ResendButton sentTime={sentTime} isBusy={resend.isBusy} onPress={resendCode} />
        <Button
          label={t('signIn.changeEmail')}
          variant="text"
          size="compact"
          onPress={onChangeEmail}
        />
      </View>
    </SignInLayout>
  );
}
