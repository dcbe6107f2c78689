import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DISC_OVERHANG } from '@/components/ui/CoverWithDisc';
import { SCREEN_MARGIN, space } from '@/theme/layout';

const MIN_COVER_SIZE = 88;

interface DrawStageProps {
  maxCoverSize: number;
  isCompact: boolean;
  renderCover: (size: number) => ReactNode;
  /** Reports the y of the cover's lower edge in the stage's parent. */
  onCoverLayout: (bottom: number) => void;
  /** The text under the cover. */
  children: ReactNode;
}

/** Gives the cover the height that the text leaves, so that a short screen shrinks it first. */
export function DrawStage({
  maxCoverSize,
  isCompact,
  renderCover,
  onCoverLayout,
  children,
}: DrawStageProps): ReactElement {
  const window = useWindowDimensions();
  const [area, setArea] = useState({ width: window.width - 2 * SCREEN_MARGIN, height: Infinity });
  const maxHeight = Math.floor(Math.min(maxCoverSize, area.width / (1 + DISC_OVERHANG)));

  return (
    <>
      <View style={isCompact ? styles.compactGap : styles.gap} />
      <View
        style={[styles.coverArea, { maxHeight }]}
        onLayout={({ nativeEvent: { layout } }) => {
          setArea({ width: layout.width, height: layout.height });
          onCoverLayout(layout.y + layout.height);
        }}
      >
        <View style={styles.cover}>
          {renderCover(Math.floor(Math.min(maxHeight, area.height)))}
        </View>
      </View>
      <View style={[styles.text, { marginTop: isCompact ? space.md : space.xxl }]}>{children}</View>
      <View style={isCompact ? styles.compactGap : styles.gap} />
    </>
  );
}

const styles = StyleSheet.create({
  gap: { flexGrow: 1, minHeight: space.lg },
  compactGap: { flexGrow: 1, minHeight: space.sm },
  // Above the text, which the cover crosses while it is swiped down.
  coverArea: {
    zIndex: 1,
    flexGrow: 1000,
    minHeight: MIN_COVER_SIZE,
    marginHorizontal: SCREEN_MARGIN,
  },
  cover: { position: 'absolute', inset: 0, alignItems: 'center' },
  text: { marginHorizontal: SCREEN_MARGIN },
});
