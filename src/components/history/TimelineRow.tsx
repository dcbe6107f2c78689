import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasSidebar } from '@/components/tablet/useHasSidebar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CoverImage } from '@/components/ui/CoverImage';
import { createAccessibleName } from '@/components/ui/createAccessibleName';
import { useIsTextLarge } from '@/components/ui/fontScale';
import { Icon } from '@/components/ui/Icon';
import { ROW_COVER_SIZE } from '@/components/ui/RecordRow';
import { Touchable } from '@/components/ui/Touchable';
import type { DrawItem } from '@/domain/history';
import { getRecordTitle, joinFacts } from '@/i18n/recordText';
import { useFormats, useNow } from '@/stores/hooks';
import { radius, SCREEN_MARGIN, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { describeRecentTime, listDrawFacts } from './drawText';

export const MARKER_SIZE = 12;

interface TimelineRowProps {
  item: DrawItem;
  isSelected: boolean;
  onPress: (item: DrawItem) => void;
}

export function TimelineRow({ item, isSelected, onPress }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const hasSidebar = useHasSidebar();
  const hasCover = !useIsTextLarge();
  const { draw, record } = item;
  const time =
    describeRecentTime(t, formats, draw.drawnAt, useNow()) ??
    t('history.dayAndTime', {
      day: formats.formatDate(draw.drawnAt, 'dayAndMonth'),
      time: formats.formatDate(draw.drawnAt, 'time'),
    });
  const facts = [time, ...listDrawFacts(t, draw)];
  const name = createAccessibleName([
    ...facts,
    getRecordTitle(record),
    record.artist,
    draw.undone && t('history.undone'),
  ]);

  return (
    <Touchable
      aria-label={name}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(item)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={[styles.marker, draw.undone && styles.undoneMarker]} />
      </View>
      {hasCover && (
        <View style={draw.undone && styles.faded}>
          <CoverImage record={record} size={ROW_COVER_SIZE} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="smallLabel" color={draw.undone ? 'textSecondary' : 'accent'}>
          {joinFacts(facts)}
        </AppText>
        <AppText
          variant="rowTitle"
          color={draw.undone ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
          style={draw.undone && styles.struck}
        >
          {getRecordTitle(record)}
        </AppText>
        <View style={styles.lastLine}>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
            style={styles.artist}
          >
            {record.artist}
          </AppText>
          {draw.undone && <Badge icon="undo" label={t('history.undone')} />}
        </View>
      </View>
      {!hasSidebar && <Icon name="forward" size={18} color="outline" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: SCREEN_MARGIN - space.sm,
    paddingStart: space.sm,
    paddingEnd: space.xs,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.surfaceRaised },
  rail: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.separator },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  undoneMarker: { borderWidth: 2, borderColor: colors.outline, backgroundColor: colors.background },
  faded: { opacity: 0.45 },
  texts: { flex: 1, paddingVertical: 10 },
  struck: { textDecorationLine: 'line-through' },
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  artist: { flexShrink: 1 },
}));
