import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlankCover } from '@/components/ui/CoverWithDisc';
import { StateMessage } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowGroup, Section } from '@/components/ui/Section';
import { space } from '@/theme/layout';

const LOCAL_TOPICS = [
  { topic: 'smart', icon: 'draw' },
  { topic: 'camera', icon: 'camera' },
  { topic: 'files', icon: 'document' },
] as const;

const REMOTE_TOPICS = [
  { topic: 'lookup', icon: 'search' },
  { topic: 'covers', icon: 'photo' },
  { topic: 'sync', icon: 'cloud' },
] as const;

function TopicRows(props: { topics: typeof LOCAL_TOPICS | typeof REMOTE_TOPICS }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {props.topics.map(({ topic, icon }) => (
        <ListRow
          key={topic}
          icon={icon}
          label={t(`privacy.${topic}Title`)}
          detail={t(`privacy.${topic}Body`)}
        />
      ))}
    </RowGroup>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('privacy.title')} leading="back" />}>
      <View style={styles.intro}>
        <BlankCover size={96} icon="privacy" />
        <StateMessage title={t('privacy.headline')} message={t('privacy.intro')} />
      </View>
      <Section title={t('privacy.localSection')}>
        <TopicRows topics={LOCAL_TOPICS} />
      </Section>
      <Section title={t('privacy.remoteSection')} footer={t('privacy.remoteFooter')}>
        <TopicRows topics={REMOTE_TOPICS} />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: space.xl, paddingTop: space.sm },
});
