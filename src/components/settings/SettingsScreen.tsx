import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/account/AccountSection';
import { LookupSettingsSection } from '@/components/lookup/LookupSettingsSection';
import type { IconName } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowGroup, Section } from '@/components/ui/Section';

import { PreferenceSections } from './PreferenceSections';
import { ReloadNotice } from './ReloadNotice';

function LinkRow({ path, ...row }: { path: string; icon: IconName; label: string }): ReactElement {
  return <ListRow {...row} trailingIcon="forward" onPress={() => router.push(path)} />;
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('tabs.settings')} />}>
      <ReloadNotice />
      <AccountSection />
      <PreferenceSections />
      <Section title={t('settings.data')}>
        <RowGroup>
          <LinkRow path="/import" icon="import" label={t('import.title')} />
          <LinkRow path="/export" icon="export" label={t('export.title')} />
          <LinkRow path="/backup" icon="backup" label={t('backup.title')} />
        </RowGroup>
      </Section>
      <LookupSettingsSection />
      <RowGroup>
        <LinkRow path="/privacy" icon="privacy" label={t('privacy.title')} />
        <LinkRow path="/about" icon="info" label={t('about.title')} />
      </RowGroup>
    </ScrollScreen>
  );
}
