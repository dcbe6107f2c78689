import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CoverImage } from '@/components/ui/CoverImage';
import { getPlayCount } from '@/domain/collection';
import { isExcluded } from '@/domain/exclusion';
import { planMerge } from '@/domain/mergePlan';
import type { VinylRecord } from '@/domain/record';
import { describePressing, describeRecord, joinFacts } from '@/i18n/recordText';
import { useCollection, useNow } from '@/stores/hooks';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

const COVER_SIZE = 48;

/** The one record that merging `records` would leave. */
export function MergePreview({ records }: { records: readonly VinylRecord[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const now = useNow();
  const playCount = useCollection((snapshot) =>
    records.reduce((sum, record) => sum + getPlayCount(snapshot, record), 0),
  );
  const { keptRecord, changes, isTruncated } = planMerge(records);
  const merged = { ...keptRecord, ...changes };
  const facts = [
    describePressing(t, merged),
    joinFacts([merged.label, merged.catalogNo]),
    joinFacts(merged.genres),
    merged.notes?.replace(/\s+/g, ' '),
  ];

  return (
    <View accessible style={styles.card}>
      <AppText variant="overline" color="textSecondary">
        {t('duplicates.mergeKeeps')}
      </AppText>
      <View style={styles.row}>
        <CoverImage record={merged} size={COVER_SIZE} />
        <View style={styles.texts}>
          <AppText variant="secondaryStrong" numberOfLines={2}>
            {describeRecord(t, merged)}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={6}>
            {facts.filter(Boolean).join('\n')}
          </AppText>
        </View>
      </View>
      <View style={styles.badges}>
        <Badge icon={merged.kind} label={t(`tabs.${merged.kind}`)} />
        <Badge icon="play" label={t('duplicates.playCount', { count: playCount })} />
        {merged.favorite && (
          <Badge icon="heartFilled" color="favorite" label={t('record.badges.favorite')} />
        )}
        {isExcluded(merged, now) && <Badge icon="excluded" label={t('record.badges.excluded')} />}
      </View>
      {isTruncated && (
        <AppText variant="caption" color="error">
          {t('duplicates.truncated')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
