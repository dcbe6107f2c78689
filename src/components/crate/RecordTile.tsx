import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CoverImage } from '@/components/ui/CoverImage';
import type { RecordRowProps } from '@/components/ui/RecordRow';
import { Touchable } from '@/components/ui/Touchable';
import { describeRecord, getRecordTitle } from '@/i18n/recordText';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { TILE_GAP } from './listLayout';

interface RecordTileProps extends Omit<RecordRowProps, 'action'> {
  coverSize: number;
}

/** A record in the grid: the counterpart of `RecordRow`. */
export function RecordTile({
  record,
  coverSize,
  detail,
  badges = [],
  isSelected = false,
  ...pressProps
}: RecordTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const facts = [describeRecord(t, record), detail, ...badges.map(({ label }) => label)];
  return (
    <Touchable
      {...pressProps}
      aria-label={facts.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      style={[styles.tile, { width: coverSize + TILE_GAP }, isSelected && styles.selected]}
    >
      <View>
        <CoverImage record={record} size={coverSize} />
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} fill="surface" />
          ))}
        </View>
      </View>
      <AppText variant="label" numberOfLines={1} style={styles.title}>
        {getRecordTitle(record)}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {record.artist}
      </AppText>
      {detail ? (
        <AppText variant="smallLabel" color="accent" numberOfLines={1}>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { marginBottom: space.xs, padding: TILE_GAP / 2, borderRadius: radius.card },
  selected: { backgroundColor: colors.surfaceRaised },
  badges: {
    position: 'absolute',
    inset: space.xs,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  title: { marginTop: 6 },
}));
