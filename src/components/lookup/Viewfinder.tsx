import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DARK_COLORS, SCRIM_OPACITY } from '@/theme/colors';
import { radius, SCREEN_MARGIN, space } from '@/theme/layout';

const MAX_FRAME_WIDTH = 300;
const FRAME_ASPECT_RATIO = 1.8;
/** The same above and below, which keeps the frame at the centre of the camera's picture. */
const MIN_BAND_HEIGHT = 124;

interface ViewfinderProps {
  header: ReactNode;
  /** Shown under the frame. */
  children: ReactNode;
}

function Scrim(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, styles.scrim]} />;
}

/** Lies over the camera's picture and dims all of it but the frame. */
export function Viewfinder({ header, children }: ViewfinderProps): ReactElement {
  const frameWidth = Math.min(MAX_FRAME_WIDTH, useWindowDimensions().width - 4 * SCREEN_MARGIN);
  return (
    <>
      <View style={styles.band}>
        <Scrim />
        <View style={styles.header}>{header}</View>
      </View>
      <View aria-hidden style={styles.row}>
        <View style={[styles.side, styles.scrim]} />
        <View style={[styles.window, { width: frameWidth }]}>
          <View style={styles.corners} />
          <View style={[StyleSheet.absoluteFill, styles.frame]} />
        </View>
        <View style={[styles.side, styles.scrim]} />
      </View>
      <View style={styles.band}>
        <Scrim />
        <View style={styles.caption}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: DARK_COLORS.background, opacity: SCRIM_OPACITY.header },
  band: { flexGrow: 1 },
  header: { minHeight: MIN_BAND_HEIGHT },
  row: { flexDirection: 'row', pointerEvents: 'none' },
  side: { flex: 1 },
  window: { aspectRatio: FRAME_ASPECT_RATIO, overflow: 'hidden' },
  // A thick rounded border outside the window dims the corners that the frame leaves open.
  corners: {
    position: 'absolute',
    inset: -radius.card,
    borderWidth: radius.card,
    borderRadius: 2 * radius.card,
    borderColor: DARK_COLORS.background,
    opacity: SCRIM_OPACITY.header,
  },
  frame: { borderWidth: 3, borderRadius: radius.card, borderColor: DARK_COLORS.accent },
  caption: {
    minHeight: MIN_BAND_HEIGHT,
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: space.md,
    paddingBottom: radius.sheet + space.sm,
  },
});
