import { useWindowDimensions } from 'react-native';

import { useListWidth } from '@/components/tablet/paneWidths';
import type { CrateView } from '@/stores/crateStores';
import { SCREEN_MARGIN, space } from '@/theme/layout';

export const TILE_GAP = space.md;
const MIN_COVER_SIZE = 96;

/** What the letter index needs beyond the screen's margin. */
const LETTER_INDEX_INSET = 16;
const ROW_HEIGHT = 72;
const TILE_TEXT_HEIGHT = 60;

export interface ListLayout {
  columnCount: number;
  /** The size of a tile's cover. */
  coverSize: number;
  estimatedItemHeight: number;
  /** With an item's own padding, it makes up the screen's margin. */
  paddingHorizontal: number;
  endInset: number;
}

/** Larger text gets fewer, wider columns, so that titles and badges stay readable. */
export function useListLayout(view: CrateView, hasLetterIndex: boolean): ListLayout {
  const { fontScale } = useWindowDimensions();
  const endInset = hasLetterIndex ? LETTER_INDEX_INSET : 0;
  const contentWidth = useListWidth() - 2 * SCREEN_MARGIN - endInset + TILE_GAP;
  const minTileWidth = MIN_COVER_SIZE * Math.max(1, fontScale) + TILE_GAP;
  const gridColumnCount = Math.max(1, Math.floor(contentWidth / minTileWidth));
  const coverSize = Math.floor(contentWidth / gridColumnCount) - TILE_GAP;

  const isGrid = view === 'grid';
  return {
    columnCount: isGrid ? gridColumnCount : 1,
    coverSize,
    estimatedItemHeight: isGrid ? coverSize + TILE_TEXT_HEIGHT : ROW_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN - (isGrid ? TILE_GAP / 2 : space.sm),
    endInset,
  };
}
