import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 720;
/** A phone in landscape is wide enough, but keeps its tab bar. */
const MIN_WINDOW_HEIGHT = 480;

/** True in a window with room for the sidebar, a list and a record side by side. */
export function useHasSidebar(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH && height >= MIN_WINDOW_HEIGHT;
}
