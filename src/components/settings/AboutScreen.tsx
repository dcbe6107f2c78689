import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CoverImage, type CoverRecord } from '@/components/ui/CoverImage';
import { CoverWithDisc } from '@/components/ui/CoverWithDisc';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowGroup, Section } from '@/components/ui/Section';
import { DISCOGS_TRADEMARK_NOTICE } from '@/services/lookup/providers';
import { space } from '@/theme/layout';

const APP_NAME = 'Sleevepick';
const COVER_SIZE = 120;
const APP_COVER: CoverRecord = {
  id: APP_NAME,
  artist: APP_NAME,
  title: '',
  coverUrl: null,
  customCoverHash: null,
};

const CREDITS = [
  {
    key: 'musicBrainz',
    name: 'MusicBrainz',
    license: 'CC0, CC BY-NC-SA 3.0',
    url: 'https://musicbrainz.org/doc/About/Data_License',
  },
  { key: 'coverArtArchive', name: 'Cover Art Archive', url: 'https://coverartarchive.org' },
  { key: 'discogs', name: 'Discogs', url: 'https://www.discogs.com' },
  {
    key: 'typeface',
    name: 'Space Grotesk',
    license: 'SIL Open Font License 1.1',
    url: 'https://github.com/floriankarsten/space-grotesk',
  },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <ScrollScreen header={<ScreenHeader title={t('about.title')} leading="back" />}>
      <View style={styles.intro}>
        <CoverWithDisc size={COVER_SIZE}>
          <CoverImage record={APP_COVER} size={COVER_SIZE} />
        </CoverWithDisc>
        <View accessible style={styles.names}>
          <AppText variant="recordTitle" isCentered>
            {APP_NAME}
          </AppText>
          {version ? (
            <AppText variant="secondaryStrong" color="accent" isCentered>
              {t('about.version', { version })}
            </AppText>
          ) : null}
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('draw.readyBody')}
          </AppText>
        </View>
      </View>
      <Section title={t('about.credits')} footer={DISCOGS_TRADEMARK_NOTICE}>
        <RowGroup>
          {CREDITS.map((credit) => (
            <ListRow
              key={credit.key}
              label={credit.name}
              detail={[
                t(`about.${credit.key}`),
                ...('license' in credit ? [credit.license] : []),
              ].join('\n')}
              trailingIcon="externalLink"
              onPress={() => void Linking.openURL(credit.url)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('language.title')}>
        <AppText variant="secondary" color="textSecondary">
          {t('language.machineTranslated')}
        </AppText>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: space.xl, paddingTop: space.sm },
  names: { gap: space.xs },
});
