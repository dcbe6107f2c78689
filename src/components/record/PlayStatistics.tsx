import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeRecentTime } from '@/components/history/drawText';
import { AppText } from '@/components/ui/AppText';
import { getLastPlayedAt, getPlayCount } from '@/domain/collection';
import type { VinylRecord } from '@/domain/record';
import { useCollection, useFormats, useNow } from '@/stores/hooks';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="sheetTitle">{value}</AppText>
    </View>
  );
}

/** Renders nothing for a wishlist record that was never played. */
export function PlayStatistics({ record }: { record: VinylRecord }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const playCount = useCollection((snapshot) => getPlayCount(snapshot, record));
  const lastPlayedAt = useCollection((snapshot) => getLastPlayedAt(snapshot, record));

  if (record.kind === 'wishlist' && playCount === 0) return null;
  // An import can give a play count without a date.
  const missingDate = playCount === 0 ? t('detail.neverPlayed') : t('detail.notSet');
  const lastPlayed =
    lastPlayedAt &&
    (describeRecentTime(t, formats, lastPlayedAt, now) ?? formats.formatDate(lastPlayedAt, 'date'));
  return (
    <View style={styles.row}>
      <Statistic label={t('detail.plays')} value={formats.formatNumber(playCount)} />
      <Statistic label={t('detail.lastPlayed')} value={lastPlayed ?? missingDate} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: {
    flexGrow: 1,
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
