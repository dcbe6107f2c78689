import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { DISCOGS_TOKEN_PAGE_URL } from '@/services/lookup/providers';
import type { TokenError } from '@/stores/discogsStore';
import { useFeedback, useStores } from '@/stores/hooks';
import { space } from '@/theme/layout';

const ERROR_KEYS = {
  refused: 'discogs.errors.refused',
  unreachable: 'discogs.errors.unreachable',
  notSaved: 'common.saveFailed',
} as const satisfies Record<TokenError, string>;

export function DiscogsTokenForm(): ReactElement {
  const { t } = useTranslation();
  const { discogs } = useStores();
  const { playHaptic } = useFeedback();
  const [token, setToken] = useState('');
  const [error, setError] = useState<TokenError | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const isBlank = token.trim() === '';

  async function submitToken(): Promise<void> {
    if (isBlank || isChecking) return;
    Keyboard.dismiss();
    setError(null);
    setIsChecking(true);
    const tokenError = await discogs.getState().connect(token);
    playHaptic(tokenError ? 'error' : 'success');
    setError(tokenError);
    setIsChecking(false);
  }

  return (
    <View style={styles.form}>
      <RowGroup>
        <ListRow
          icon="key"
          label={t('discogs.getToken')}
          detail={t('discogs.getTokenDetail')}
          trailingIcon="externalLink"
          onPress={() => void Linking.openURL(DISCOGS_TOKEN_PAGE_URL)}
        />
      </RowGroup>
      <TextField
        label={t('discogs.token')}
        hint={t('discogs.tokenHint')}
        error={error ? t(ERROR_KEYS[error]) : undefined}
        value={token}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => {
          setToken(text);
          setError(null);
        }}
        onSubmitEditing={() => void submitToken()}
      />
      <Button
        label={t('discogs.connect')}
        isBusy={isChecking}
        isDisabled={isBlank}
        onPress={() => void submitToken()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
