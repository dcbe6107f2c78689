import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CoverImage } from '@/components/ui/CoverImage';
import { CoverTouchable } from '@/components/ui/CoverTouchable';
import { createAccessibleName } from '@/components/ui/createAccessibleName';
import type { RecordRowProps } from '@/components/ui/RecordRow';
import { getRecordTitle } from '@/i18n/recordText';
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

  const name = createAccessibleName([
    getRecordTitle(record),
    record.artist,
    detail,
    ...badges.map(({ label }) => label),
  ]);
  return (
    <CoverTouchable
      {...pressProps}
      cover={<CoverImage record={record} size={coverSize} />}
      coverSize={coverSize}
      aria-label={name}
      accessibilityState={{ selected: isSelected }}
      style={[styles.tile, { width: coverSize + TILE_GAP }, isSelected && styles.selected]}
    >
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
      <View style={[styles.badges, { width: coverSize, height: coverSize }]}>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} fill="surface" />
        ))}
      </View>
    </CoverTouchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { marginBottom: space.xs, padding: TILE_GAP / 2, borderRadius: radius.card },
  selected: { backgroundColor: colors.surfaceRaised },
  badges: {
    position: 'absolute',
    top: 0,
    start: 0,
    padding: space.xs,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  title: { marginTop: 6 },
}));
