import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { VinylRecord } from '@/domain/record';
import { getCoverArt } from '@/theme/coverArt';
import { FONT_FAMILIES } from '@/theme/typography';

import { COVER_PATTERNS } from './coverPatterns';

/** Below this size the lettering would be too small to read. */
const MIN_LETTERED_SIZE = 80;

interface PlaceholderCoverProps {
  record: Pick<VinylRecord, 'id' | 'artist' | 'title'>;
  size: number;
}

export function PlaceholderCover({ record, size }: PlaceholderCoverProps): ReactElement {
  const { ground, figure, pattern } = getCoverArt(record.id);
  return (
    <View style={{ width: size, height: size, backgroundColor: ground }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {COVER_PATTERNS[pattern].map(({ path, opacity, strokeWidth }) => (
          <Path
            key={path}
            d={path}
            opacity={opacity}
            fill={strokeWidth ? 'none' : figure}
            stroke={strokeWidth ? figure : 'none'}
            strokeWidth={strokeWidth}
          />
        ))}
      </Svg>
      {size >= MIN_LETTERED_SIZE && (
        <View style={[StyleSheet.absoluteFill, { padding: size * 0.07 }]}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.artist, { color: figure, fontSize: size * 0.068 }]}
          >
            {record.artist}
          </Text>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.title, { color: figure, fontSize: size * 0.056 }]}
          >
            {record.title}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artist: { fontFamily: FONT_FAMILIES['700'], textTransform: 'uppercase' },
  title: { fontFamily: FONT_FAMILIES['400'] },
});
