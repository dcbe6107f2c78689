import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { SOURCE_NAMES } from '@/services/lookup/providers';
import { useStores } from '@/stores/hooks';

export function LookupSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { discogs, fillIn } = useStores();
  const discogsStatus = useStore(discogs, (state) => state.status);
  const fillInStatus = useStore(fillIn.progress, (state) => state.status);
  const isFillInActive = fillInStatus === 'running' || fillInStatus === 'paused';

  return (
    <Section title={t('fillIn.sectionTitle')}>
      <RowGroup>
        <ListRow
          icon={discogsStatus === 'refused' ? 'warning' : 'key'}
          label={SOURCE_NAMES.fallback}
          value={t(`discogs.status.${discogsStatus}`)}
          trailingIcon="forward"
          onPress={() => router.push('/discogs')}
        />
        <ListRow
          icon="photo"
          label={t('fillIn.title')}
          detail={isFillInActive ? t(`fillIn.status.${fillInStatus}`) : undefined}
          trailingIcon="forward"
          onPress={() => router.push('/fill-in')}
        />
      </RowGroup>
    </Section>
  );
}
