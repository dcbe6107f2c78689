import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BadgeProps } from '@/components/ui/Badge';
import { RecordRow, ROW_COVER_SIZE } from '@/components/ui/RecordRow';
import type { Release } from '@/domain/release';
import { useServices } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { describeEdition } from './lookupText';
import { SourceCredit } from './SourceCredit';

interface ReleaseListProps {
  releases: readonly Release[];
  selectedId?: string;
  onSelect: (release: Release) => void;
}

/** The matches of a scan or a search. */
export function ReleaseList({ releases, selectedId, onSelect }: ReleaseListProps): ReactElement {
  const { t } = useTranslation();
  const { coverSource } = useServices();

  function getBadges({ medium, sourceId }: Release): BadgeProps[] {
    const badges: BadgeProps[] = [];
    if (sourceId === selectedId) {
      badges.push({ icon: 'check', label: t('lookup.chosen'), color: 'accent', fill: 'surface' });
    }
    if (medium === 'other') badges.push({ icon: 'warning', label: t('releaseSearch.notVinyl') });
    return badges;
  }

  return (
    <View style={styles.list}>
      {releases.map((release) => (
        <View key={release.sourceId}>
          <RecordRow
            record={{
              ...release,
              id: release.groupId ?? release.sourceId,
              year: release.editionYear,
              coverUrl: release.source === 'primary' ? coverSource.getThumbnailUrl(release) : null,
              customCoverHash: null,
            }}
            detail={describeEdition(release)}
            badges={getBadges(release)}
            isSelected={release.sourceId === selectedId}
            onPress={() => onSelect(release)}
          />
          {/* Discogs requires its notice beside its data, linked to the matching page. */}
          {release.source === 'fallback' && (
            <View style={styles.credit}>
              <SourceCredit record={release} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.sm },
  credit: { paddingStart: space.sm + ROW_COVER_SIZE + space.md },
});
