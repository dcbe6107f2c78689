import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRecentTime, listDrawFacts } from '@/components/history/drawText';
import { LoadFailedNotice } from '@/components/history/LoadFailedNotice';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { Draw } from '@/domain/draw';
import type { VinylRecord } from '@/domain/record';
import { joinFacts } from '@/i18n/recordText';
import { useFormats, useNow } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { useRecordDraws } from './useRecordDraws';

const SKELETON_HEIGHT = 64;

function DrawRow({ draw }: { draw: Draw }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const recentTime = describeRecentTime(t, formats, draw.drawnAt, useNow());
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText color={draw.undone ? 'textSecondary' : 'textPrimary'}>
          {recentTime ?? formats.formatDate(draw.drawnAt, 'dateAndTime')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinFacts(listDrawFacts(t, draw))}
        </AppText>
      </View>
      {draw.undone && <Badge icon="undo" label={t('history.undone')} />}
    </View>
  );
}

/** Renders nothing for a wishlist record that was never drawn. */
export function RecordDraws({ record }: { record: VinylRecord }): ReactElement | null {
  const { t } = useTranslation();
  const { draws, hasMore, hasFailed, loadMore, retry } = useRecordDraws(record.id);

  if (hasFailed) return <LoadFailedNotice onRetry={retry} />;
  if (record.kind === 'wishlist' && !draws?.length) return null;
  return (
    <Section title={t('detail.draws')}>
      {draws ? (
        <RowGroup>
          {draws.length === 0 && <ListRow color="textSecondary" label={t('history.emptyTitle')} />}
          {draws.map((draw) => (
            <DrawRow key={draw.id} draw={draw} />
          ))}
          {hasMore && (
            <ListRow
              color="accent"
              label={t('detail.moreDraws')}
              trailingIcon="expand"
              onPress={loadMore}
            />
          )}
        </RowGroup>
      ) : (
        <Skeleton>
          <SkeletonBlock width="100%" height={SKELETON_HEIGHT} />
        </Skeleton>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flexShrink: 1 },
});
