import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import type { VinylRecord } from '@/domain/record';
import { getRecordTitle } from '@/i18n/recordText';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

export const TOOLBAR_HEIGHT = MIN_TARGET_SIZE + 2 * space.md;
const FADE_DISTANCE = 48;
const MAX_TITLE_SCALE = 1.5;

interface RecordToolbarProps {
  record: VinylRecord;
  hasBackButton: boolean;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the heading passes under the toolbar. */
  headingOffset: number;
}

/** Floats over the cover, and gains a background and the title as the content scrolls under it. */
export function RecordToolbar({
  record,
  hasBackButton,
  scrollOffset,
  headingOffset,
}: RecordToolbarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [FADE_DISTANCE, headingOffset], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - headingOffset, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));

  return (
    <View
      style={[
        styles.toolbar,
        { paddingTop: top + space.md, paddingHorizontal: SCREEN_MARGIN + Math.max(left, right) },
      ]}
    >
      <Animated.View style={[styles.background, backgroundStyle]} />
      <View style={styles.slot}>{hasBackButton && <BackButton />}</View>
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <AppText
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          isCentered
        >
          {getRecordTitle(record)}
        </AppText>
      </Animated.View>
      <View style={styles.slot}>
        {record.deletedAt === null && (
          <IconButton
            icon="edit"
            label={t('recordActions.edit')}
            onPress={() => router.push(`/edit/${record.id}`)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.md,
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  slot: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  title: { flex: 1 },
}));
