import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { VinylRecord } from '@/domain/record';
import { getCoverUri } from '@/services/covers/CoverLibrary';
import { useStores } from '@/stores/hooks';
import { radius } from '@/theme/layout';

import { PlaceholderCover } from './PlaceholderCover';

const FADE_DURATION_MS = 150;

export type CoverRecord = Pick<
  VinylRecord,
  'id' | 'artist' | 'title' | 'coverUrl' | 'customCoverHash'
>;

export function useCoverUri(record: CoverRecord): string | null {
  const { covers } = useStores();
  return useStore(covers.store, () => getCoverUri(covers, record));
}

/** Decorative. The placeholder lies underneath, so it shows while the image loads or if it fails. */
export function CoverImage({ record, size }: { record: CoverRecord; size: number }): ReactElement {
  const uri = useCoverUri(record);
  const isReducedMotion = useReducedMotion();
  return (
    <View aria-hidden style={[styles.cover, { width: size, height: size }]}>
      <PlaceholderCover record={record} size={size} />
      {uri !== null && (
        <Image
          source={{ uri }}
          recyclingKey={record.id}
          cachePolicy="memory-disk"
          transition={isReducedMotion ? 0 : FADE_DURATION_MS}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.cover, overflow: 'hidden', pointerEvents: 'none' },
});
