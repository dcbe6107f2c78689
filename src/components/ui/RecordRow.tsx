import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { VinylRecord } from '@/domain/record';
import { getRecordTitle, joinFacts } from '@/i18n/recordText';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { CoverImage, type CoverRecord } from './CoverImage';
import { createAccessibleName } from './createAccessibleName';
import { FontScaleContext } from './fontScale';
import { Touchable, type TouchableProps } from './Touchable';

export const ROW_COVER_SIZE = 56;
/** At the default text size. With less room, the action wraps below the record. */
const MIN_MAIN_WIDTH = 170;

export interface RecordRowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  record: CoverRecord & Pick<VinylRecord, 'year' | 'barcode'>;
  /** A third line, such as a date. */
  detail?: string;
  badges?: readonly BadgeProps[];
  isSelected?: boolean;
  /** A control beside the row, which stays a screen-reader item of its own. */
  action?: ReactNode;
}

/** A record in a list. It reaches `space.sm` past the text's margin on both sides. */
export function RecordRow({
  record,
  detail,
  badges = [],
  isSelected = false,
  action,
  ...pressProps
}: RecordRowProps): ReactElement {
  const styles = useStyles();

  const mainStyle = [styles.main, { flexBasis: MIN_MAIN_WIDTH * use(FontScaleContext) }];
  const name = createAccessibleName([
    getRecordTitle(record),
    record.artist,
    record.year,
    detail,
    ...badges.map(({ label }) => label),
  ]);
  const content = (
    <>
      <CoverImage record={record} size={ROW_COVER_SIZE} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {getRecordTitle(record)}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {joinFacts([record.artist, record.year])}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {pressProps.onPress ? (
        <Touchable
          {...pressProps}
          aria-label={name}
          accessibilityState={{ selected: isSelected }}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.surfaceRaised },
  main: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,

    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
}));
