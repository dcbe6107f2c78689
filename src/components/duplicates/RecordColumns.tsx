import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CoverImage } from '@/components/ui/CoverImage';
import { CoverWithDisc } from '@/components/ui/CoverWithDisc';
import { getPlayCount } from '@/domain/collection';
import { isDraft, type VinylRecord } from '@/domain/record';
import { describePressing, getRecordTitle, joinFacts } from '@/i18n/recordText';
import { useCollection, useFormats } from '@/stores/hooks';
import { space } from '@/theme/layout';

const COVER_SIZE = 88;
const MAX_COLUMN_COUNT = 6;
/** At the default text size. */
const MIN_COLUMN_WIDTH = 110;

interface RecordColumnProps {
  record: VinylRecord;
  isBeingSaved: boolean;
}

function RecordColumn({ record, isBeingSaved }: RecordColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { fontScale } = useWindowDimensions();
  const playCount = useCollection((snapshot) => getPlayCount(snapshot, record));
  const facts = [
    isDraft(record) ? t('record.badges.draft') : describePressing(t, record),
    joinFacts([record.label, record.catalogNo]),
    !isDraft(record) && record.barcode,
    t('duplicates.playCount', { count: playCount }),
    !isBeingSaved && t('duplicates.added', { date: formatDate(record.createdAt, 'date') }),
  ];

  return (
    <View accessible style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
      <CoverWithDisc size={COVER_SIZE}>
        <CoverImage record={record} size={COVER_SIZE} />
      </CoverWithDisc>
      {isBeingSaved ? (
        <Badge icon="edit" label={t('duplicates.thisOne')} color="onAccent" fill="accent" />
      ) : (
        <Badge icon={record.kind} label={t(`tabs.${record.kind}`)} />
      )}
      <View style={styles.texts}>
        <AppText variant="secondaryStrong" numberOfLines={3}>
          {getRecordTitle(record)}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {record.artist}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={10}>
          {facts.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </View>
  );
}

interface RecordColumnsProps {
  records: readonly VinylRecord[];
  /** The record that is open in the form. */
  savingRecordId?: string;
}

/** Shows suspected duplicates side by side, two in a row unless the text is large. */
export function RecordColumns({ records, savingRecordId }: RecordColumnsProps): ReactElement {
  const { t } = useTranslation();
  const hiddenCount = records.length - MAX_COLUMN_COUNT;
  return (
    <View style={styles.columns}>
      {records.slice(0, MAX_COLUMN_COUNT).map((record) => (
        <RecordColumn key={record.id} record={record} isBeingSaved={record.id === savingRecordId} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('duplicates.hiddenCount', { count: hiddenCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
  column: {
    alignItems: 'flex-start',
    gap: space.sm,
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '50%',
    paddingEnd: space.sm,
  },

  texts: { alignSelf: 'stretch' },
});
