import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowGroup } from '@/components/ui/Section';
import { DISCOGS_TRADEMARK_NOTICE, SOURCE_NAMES } from '@/services/lookup/providers';
import { useFeedback, useStores } from '@/stores/hooks';

import { DiscogsTokenForm } from './DiscogsTokenForm';

export function DiscogsScreen(): ReactElement {
  const { t } = useTranslation();
  const { attemptWrite } = useFeedback();
  const { status, disconnect } = useStore(useStores().discogs);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScrollScreen header={<ScreenHeader title={SOURCE_NAMES.fallback} leading="back" />}>
      {status === 'disconnected' ? (
        <Notice icon="disc" title={t('discogs.introTitle')} message={t('discogs.intro')} />
      ) : (
        <Notice
          tone={status === 'connected' ? 'success' : 'error'}
          title={t(`discogs.status.${status}`)}
          message={t(`discogs.${status}Body`)}
        />
      )}
      {status !== 'connected' && <DiscogsTokenForm />}
      {status !== 'disconnected' && (
        <RowGroup>
          <ListRow
            icon="delete"
            color="error"
            label={t('discogs.disconnect')}
            onPress={() => setIsConfirming(true)}
          />
        </RowGroup>
      )}
      <AppText variant="caption" color="textSecondary">
        {DISCOGS_TRADEMARK_NOTICE}
      </AppText>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('discogs.disconnectTitle')}
        message={t('discogs.disconnectBody')}
        confirmLabel={t('discogs.disconnect')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          void attemptWrite(disconnect);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </ScrollScreen>
  );
}
