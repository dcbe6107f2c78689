import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordLookupNotice } from '@/components/lookup/RecordLookupNotice';
import { SourceCredit } from '@/components/lookup/SourceCredit';
import { CoverBackdrop } from '@/components/ui/CoverBackdrop';
import { DISC_OVERHANG } from '@/components/ui/CoverWithDisc';
import { useBottomPadding } from '@/components/ui/Screen';
import type { VinylRecord } from '@/domain/record';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SCREEN_MARGIN, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { DeleteRow } from './DeleteRow';
import { DeletionNotice } from './DeletionNotice';
import { PlayStatistics } from './PlayStatistics';
import { RecordControls } from './RecordControls';
import { RecordCover } from './RecordCover';
import { RecordDraws } from './RecordDraws';
import { RecordFields } from './RecordFields';
import { RecordHeading } from './RecordHeading';
import { RecordToolbar, TOOLBAR_HEIGHT } from './RecordToolbar';

const MIN_WIDTH_FOR_DISC = 480;
const MAX_COVER_SIZE = 300;
const MIN_COVER_SIZE = 120;
/** Keeps the cover clear of the toolbar's buttons, which overlap its top edge. */
const COVER_MARGIN = SCREEN_MARGIN + MIN_TARGET_SIZE + space.md;
const COVER_TOP = 36;

interface RecordContentProps {
  record: VinylRecord;
  isPane: boolean;
}

export function RecordContent({ record, isPane }: RecordContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const isDeleted = record.deletedAt !== null;
  const hasDisc = isPane || width >= MIN_WIDTH_FOR_DISC;
  const availableSize = (width - 2 * COVER_MARGIN) / (hasDisc ? 1 + DISC_OVERHANG : 1);
  const coverSize = Math.floor(
    Math.max(MIN_COVER_SIZE, Math.min(MAX_COVER_SIZE, availableSize, window.height / 3)),
  );

  return (
    <View style={styles.screen} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <RecordToolbar
        record={record}
        hasBackButton={!isPane}
        scrollOffset={scrollOffset}
        headingOffset={COVER_TOP + coverSize - TOOLBAR_HEIGHT}
      />
      <Animated.ScrollView
        onScroll={handleScroll}
        contentContainerStyle={{ paddingTop: insets.top + COVER_TOP, paddingBottom }}
      >
        <CoverBackdrop record={record} coverBottom={insets.top + COVER_TOP + coverSize} />
        <View style={styles.column}>
          <RecordCover record={record} size={coverSize} hasDisc={hasDisc} />
          <RecordHeading record={record} />
          <View style={styles.sections}>
            <View style={styles.cards}>
              {!isDeleted && <RecordLookupNotice record={record} />}
              {isDeleted ? <DeletionNotice record={record} /> : <RecordControls record={record} />}
              <PlayStatistics record={record} />
              <RecordFields record={record} />
              <SourceCredit record={record} />
            </View>
            <RecordDraws record={record} />
            {!isDeleted && <DeleteRow record={record} shouldGoBack={!isPane} />}
          </View>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
  },
  sections: { gap: space.xxl },
  cards: { gap: space.md },
}));
