import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTextLarge } from '@/components/ui/fontScale';

import { useHasSidebar } from './useHasSidebar';

const MIN_EXPANDED_WINDOW_WIDTH = 1024;
const COMPACT_WIDTHS = { sidebar: 96, list: 320 };
const EXPANDED_WIDTHS = { sidebar: 260, list: 380 };
const LARGE_TEXT_WIDTHS = { sidebar: 320, list: 380 };

/** True where the sidebar must shrink to a rail, as on a tablet in portrait. */
export function useIsSidebarCompact(): boolean {
  return useWindowDimensions().width < MIN_EXPANDED_WINDOW_WIDTH;
}

export function usePaneWidths(): { sidebar: number; list: number } {
  const expandedWidths = useIsTextLarge() ? LARGE_TEXT_WIDTHS : EXPANDED_WIDTHS;
  return useIsSidebarCompact() ? COMPACT_WIDTHS : expandedWidths;
}

/** The width inside the `Screen` of a `ListDetailLayout`'s list, known before the first layout. */
export function useListWidth(): number {
  const { width: windowWidth } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { list: paneWidth } = usePaneWidths();
  return (useHasSidebar() ? paneWidth : windowWidth) - 2 * Math.max(left, right);
}
