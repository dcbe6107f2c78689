import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { ApiError, hasErrorCode } from '@/services/sync/ApiError';
import { useStores } from '@/stores/hooks';

import { RequestErrorNotice } from './RequestErrorNotice';
import { SignInLayout } from './SignInLayout';
import { useRequest } from './useRequest';

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  const [text, setText] = useState(initialEmail);
  const { isBusy, error, runRequest, clearError } = useRequest();
  const isEmailInvalid = hasErrorCode(error, 'invalidEmail');

  function sendCode(): void {
    runRequest(async () => {
      const email = text.trim().toLowerCase();
      if (!emailSchema.safeParse(email).success) {
        throw new ApiError('invalidEmail', 'email is not of the form name@domain');
      }
      await account.getState().requestCode(email);
      onCodeSent(email);
    });
  }

  return (
    <SignInLayout icon="cloud" title={t('signIn.emailTitle')} message={t('signIn.emailBody')}>
      <TextField
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        error={isEmailInvalid ? t('sync.errors.invalidEmail') : undefined}
        value={text}
        onChangeText={(value) => {
          setText(value);
          clearError();
        }}
        onSubmitEditing={sendCode}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <RequestErrorNotice error={isEmailInvalid ? null : error} />
      <Button label={t('signIn.sendCode')} isBusy={isBusy} onPress={sendCode} />
    </SignInLayout>
  );
}
