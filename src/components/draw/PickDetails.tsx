import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getPlayCount, getPriorPlayedAt } from '@/domain/collection';
import type { VinylRecord } from '@/domain/record';
import { describePressing, joinFacts } from '@/i18n/recordText';
import { useCollection, useFormats, useNow } from '@/stores/hooks';
import { space } from '@/theme/layout';

const LONG_TITLE_LENGTH = 40;

interface PickDetailsProps {
  record: VinylRecord;
  /** Uses smaller type and fewer lines, to leave room for the cover on a short screen. */
  isCompact: boolean;
}

export function PickDetails({ record, isCompact }: PickDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormats();
  const now = useNow();
  const playCount = useCollection((snapshot) => getPlayCount(snapshot, record));
  const priorPlayedAt = useCollection(getPriorPlayedAt);

  return (
    <View accessible style={styles.details}>
      <AppText
        variant={
          isCompact || record.title.length > LONG_TITLE_LENGTH ? 'sheetTitle' : 'recordTitle'
        }
        numberOfLines={isCompact ? 2 : 3}
        isCentered
      >
        {record.title}
      </AppText>
      <AppText variant="rowTitle" color="accent" numberOfLines={isCompact ? 1 : 2} isCentered>
        {record.artist}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {describePressing(t, record)}
      </AppText>
      {!isCompact && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {joinFacts([
            playCount === 1 ? t('draw.firstPlay') : t('draw.playNumber', { number: playCount }),
            priorPlayedAt && t('draw.lastPlayed', { timeAgo: formatTimeAgo(priorPlayedAt, now) }),
          ])}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: space.xs } });
