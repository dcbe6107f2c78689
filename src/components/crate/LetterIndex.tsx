import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { useBottomPadding } from '@/components/ui/Screen';
import { sampleEvenly, type LetterSection } from '@/domain/letterIndex';
import { useFeedback } from '@/stores/hooks';
import { MIN_TARGET_SIZE, radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

const LETTER_HEIGHT = 17;
const BUBBLE_SIZE = 60;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterIndexProps {
  sections: readonly LetterSection[];
  onSelect: (section: LetterSection) => void;
}

/**
 * One slider over all the letters. Where they do not fit it shows only some, and sliding still
 * reaches each.
 */
export function LetterIndex({ sections, onSelect }: LetterIndexProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { playHaptic } = useFeedback();
  const bottom = useBottomPadding();
  const [availableHeight, setAvailableHeight] = useState(0);
  const [lastIndex, setLastIndex] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const shownSections = sampleEvenly(sections, Math.floor(availableHeight / LETTER_HEIGHT));
  const railHeight = shownSections.length * LETTER_HEIGHT;
  const clampIndex = (index: number): number => Math.max(0, Math.min(sections.length - 1, index));
  const currentIndex = clampIndex(lastIndex);
  const currentLetter = sections[currentIndex]?.letter;

  function selectSection(index: number): void {
    const section = sections[index];
    if (!section) return;
    setLastIndex(index);
    playHaptic('selection');
    onSelect(section);
  }

  function handleTouch({ y }: { y: number }): void {
    // The centre of each shown letter maps to that letter.
    const fraction = (y - LETTER_HEIGHT / 2) / Math.max(1, railHeight - LETTER_HEIGHT);
    const index = clampIndex(Math.round(fraction * (sections.length - 1)));
    if (index === touchedIndex) return;
    setTouchedIndex(index);
    selectSection(index);
  }

  function handleAdjust({ nativeEvent }: AccessibilityActionEvent): void {
    selectSection(clampIndex(currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)));
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: handleTouch,
    onUpdate: handleTouch,
    onFinalize: () => setTouchedIndex(null),
  });
  const bubbleTop = ((currentIndex + 0.5) / sections.length) * railHeight - BUBBLE_SIZE / 2;

  return (
    <View
      style={[styles.area, { bottom }]}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('crate.letterIndex')}
          aria-valuemin={0}
          aria-valuemax={sections.length - 1}
          aria-valuenow={currentIndex}
          aria-valuetext={currentLetter}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAdjust}
          style={styles.rail}
        >
          {shownSections.map(({ letter }) => (
            <AppText
              key={letter}
              variant="smallLabel"
              color="accent"
              isCentered
              allowFontScaling={false}
              style={styles.letter}
            >
              {letter}
            </AppText>
          ))}
          {touchedIndex !== null && (
            <View style={[styles.bubble, { top: bubbleTop }]}>
              <AppText variant="recordTitle" color="onAccent" allowFontScaling={false}>
                {currentLetter}
              </AppText>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    position: 'absolute',
    top: space.sm,
    end: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  rail: { width: MIN_TARGET_SIZE, paddingStart: space.sm },
  letter: { height: LETTER_HEIGHT, lineHeight: LETTER_HEIGHT, pointerEvents: 'none' },
  bubble: {
    position: 'absolute',
    end: MIN_TARGET_SIZE + space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
