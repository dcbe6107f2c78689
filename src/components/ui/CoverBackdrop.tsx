import { Image } from 'expo-image';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { SCRIM_OPACITY } from '@/theme/colors';
import { getCoverArt } from '@/theme/coverArt';
import { useTheme } from '@/theme/useTheme';

import { useCoverUri, type CoverRecord } from './CoverImage';

const FADE_OUT_HEIGHT = 96;
const BLUR_RADIUS = 60;

interface CoverBackdropProps {
  record: CoverRecord;
  /** The y of the cover's lower edge. Above it only primary text is readable; below it, any. */
  coverBottom: number;
}

/** The record's cover, blurred behind the top of a screen and fading into the background. */
export function CoverBackdrop({ record, coverBottom }: CoverBackdropProps): ReactElement {
  const { background } = useTheme().colors;
  const uri = useCoverUri(record);
  const { ground, figure } = getCoverArt(record.id);
  const gradientId = useId();
  const height = coverBottom + FADE_OUT_HEIGHT;
  const bodyOffset = coverBottom / height;

  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <View style={styles.picture}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={`${gradientId}glow`} cx="45%" cy="58%" r="62%">
              <Stop offset={0.2} stopColor={figure} />
              <Stop offset={1} stopColor={ground} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId}glow)`} />
        </Svg>
        {uri !== null && (
          <Image source={{ uri }} blurRadius={BLUR_RADIUS} style={styles.blurredCover} />
        )}
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={`${gradientId}scrim`} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset={bodyOffset * 0.45}
              stopColor={background}
              stopOpacity={SCRIM_OPACITY.header}
            />
            <Stop offset={bodyOffset} stopColor={background} stopOpacity={SCRIM_OPACITY.body} />
            <Stop offset={0.98} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId}scrim)`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // It ends under the opaque part of the scrim, so that rounding leaves no line at the edge.
  picture: { flex: 1, marginBottom: 2, overflow: 'hidden' },
  // Larger than the backdrop, because a blur fades out at the image's edges.
  blurredCover: { position: 'absolute', inset: -BLUR_RADIUS },
});
