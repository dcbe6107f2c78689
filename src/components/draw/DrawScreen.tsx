import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverBackdrop } from '@/components/ui/CoverBackdrop';
import { BlankCover } from '@/components/ui/CoverWithDisc';
import { CrossFade } from '@/components/ui/CrossFade';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusBarBackground } from '@/components/ui/StatusBarBackground';
import { getCurrentRecord } from '@/domain/collection';
import { findUndoableDraw } from '@/domain/draw';
import { useCollection } from '@/stores/hooks';
import { SCREEN_MARGIN, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { DrawControls } from './DrawControls';
import { DrawStage } from './DrawStage';
import { DrawStatus } from './DrawStatus';
import { FilterChips } from './FilterChips';
import { ModeToggle } from './ModeToggle';
import { NO_PICK_ICONS, NoPickMessage } from './NoPickMessage';
import { PickCover } from './PickCover';
import { PickDetails } from './PickDetails';
import { RecentPicks } from './RecentPicks';
import { useDrawPool } from './useDrawPool';

const COMPACT_WINDOW_HEIGHT = 640;
const RECENT_PICKS_WINDOW_WIDTH = 1000;
const MAX_PICK_COVER_SIZE = 480;
const MAX_BLANK_COVER_SIZE = 200;
const BACKDROP_FADE_MS = 450;

export function DrawScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const pool = useDrawPool();
  const currentRecord = useCollection(getCurrentRecord);
  const canUndo = useCollection((snapshot) => findUndoableDraw(snapshot.recentDraws) !== null);
  const [coverBottom, setCoverBottom] = useState(window.height / 2);

  const isCompact = window.height < COMPACT_WINDOW_HEIGHT;
  const noPickState = pool.emptyReason ?? 'ready';
  const hasRecords = pool.emptyReason !== 'emptyCrate';

  return (
    <View style={styles.screen}>
      <View style={styles.main}>
        {/* It scrolls only at large text sizes, once the cover can shrink no further. */}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
        >
          {currentRecord && (
            <CrossFade
              item={currentRecord}
              durationMs={BACKDROP_FADE_MS}
              renderItem={(record) => <CoverBackdrop record={record} coverBottom={coverBottom} />}
            />
          )}
          <ScreenHeader title={t('tabs.draw')} isCompact={isCompact}>
            {hasRecords && <ModeToggle />}
          </ScreenHeader>
          {hasRecords && <FilterChips />}
          <DrawStage
            maxCoverSize={currentRecord ? MAX_PICK_COVER_SIZE : MAX_BLANK_COVER_SIZE}
            isCompact={isCompact}
            onCoverLayout={setCoverBottom}
            renderCover={(size) =>
              currentRecord ? (
                <PickCover record={currentRecord} size={size} canUndo={canUndo} />
              ) : (
                <BlankCover size={size} icon={NO_PICK_ICONS[noPickState]} />
              )
            }
          >
            {currentRecord ? (
              <PickDetails record={currentRecord} isCompact={isCompact} />
            ) : (
              <NoPickMessage state={noPickState} isCompact={isCompact} />
            )}
          </DrawStage>
          <View style={styles.column}>
            <DrawStatus pool={pool} currentRecord={currentRecord} />
          </View>
        </ScrollView>
        <StatusBarBackground />
        <View style={[styles.column, styles.controls, { marginBottom: insets.bottom }]}>
          <DrawControls
            currentRecord={currentRecord}
            canDraw={pool.emptyReason === null}
            canUndo={canUndo}
          />
        </View>
      </View>
      {window.width >= RECENT_PICKS_WINDOW_WIDTH && hasRecords && <RecentPicks />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  main: { flex: 1 },
  content: { flexGrow: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: 480, paddingHorizontal: SCREEN_MARGIN },
  controls: { paddingVertical: space.md },
}));
