import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** In points at the default text size. The smallest phone has 568. */
const MIN_UNCROWDED_HEIGHT = 480;

const MIN_LARGE_FONT_SCALE = 1.6;

/** The system's text size, 1 by default. A context costs less than a subscription in each text. */
export const FontScaleContext = createContext(1);

/** True when a line of text needs the width that a decoration beside it takes. */
export function useIsTextLarge(): boolean {
  return use(FontScaleContext) >= MIN_LARGE_FONT_SCALE;
}

/** True when the text is so large for the window that fixed bars would leave no room to scroll. */
export function useIsCrowded(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return fontScale > 1 && height / fontScale < MIN_UNCROWDED_HEIGHT;
}
