import { useWindowDimensions } from 'react-native';

import { useListWidth } from '@/components/tablet/paneWidths';
import type { CrateView } from '@/stores/crateStores';
import { SCREEN_MARGIN, space } from '@/theme/layout';

export const TILE_GAP = space.md;
const MIN_COVER_SIZE = 96;
const MIN_COLUMN_COUNT = 2;
const LETTER_INDEX_MARGIN = 36;
const ROW_HEIGHT = 72;
const TILE_TEXT_HEIGHT = 60;

export interface ListLayout {
  columnCount: number;
  /** The size of a tile's cover. */
  coverSize: number;
  estimatedItemHeight: number;
  padding: { paddingStart: number; paddingEnd: number };
}

/** Larger text gets fewer, wider columns, so that titles and badges stay readable. */
export function useListLayout(view: CrateView, hasLetterIndex: boolean): ListLayout {
  const { fontScale } = useWindowDimensions();
  const endMargin = hasLetterIndex ? LETTER_INDEX_MARGIN : SCREEN_MARGIN;
  const contentWidth = useListWidth() - SCREEN_MARGIN - endMargin + TILE_GAP;
  const minTileWidth = MIN_COVER_SIZE * Math.max(1, fontScale) + TILE_GAP;
  const gridColumnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / minTileWidth));
  const coverSize = Math.floor(contentWidth / gridColumnCount) - TILE_GAP;

  const isGrid = view === 'grid';
  const itemInset = isGrid ? TILE_GAP / 2 : space.sm;
  return {
    columnCount: isGrid ? gridColumnCount : 1,
    coverSize,
    estimatedItemHeight: isGrid ? coverSize + TILE_TEXT_HEIGHT : ROW_HEIGHT,
    padding: { paddingStart: SCREEN_MARGIN - itemInset, paddingEnd: endMargin - itemInset },
  };
}
