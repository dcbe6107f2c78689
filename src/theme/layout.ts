export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { cover: 8, card: 12, sheet: 24, full: 999 } as const;

export const SCREEN_MARGIN = 20;
export const MIN_TARGET_SIZE = 44;
/** Forms, sheets and running text stay this narrow in a wide window. */
export const MAX_CONTENT_WIDTH = 600;
