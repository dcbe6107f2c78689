import type { CoverPattern } from '@/theme/coverArt';

export interface PatternLayer {
  path: string;
  opacity?: number;
  /** Draws the path as a line of this width instead of filling it. */
  strokeWidth?: number;
}

function createCirclePath(x: number, y: number, r: number): string {
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
}

function createBarPath(height: number, index: number): string {
  return `M${8 + index * 12.5} 92h9v${-height}h-9Z`;
}

function createWavePath(y: number): string {
  return `M-5 ${y}q18 -13 36 -1t38 1t38 -5`;
}

function createArchPath(r: number): string {
  return `M${50 - r} 101V78a${r} ${r} 0 0 1 ${2 * r} 0V101`;
}

function createTilePath(x: number, y: number): string {
  return `M${x} ${y}a27 27 0 0 1 27 27h-27Z`;
}

/** SVG paths in a 100 × 100 box. The top 30 units stay free for the artist and the title. */
export const COVER_PATTERNS: Record<CoverPattern, readonly PatternLayer[]> = {
  sun: [
    {
      path: 'M23 61a27 27 0 1 1 54 0ZM23.3 64h53.4l-1.3 5H24.6ZM25.7 72h48.6l-2.9 4.5H28.6ZM31.3 79.5h37.4l-5.3 4H36.6Z',
    },
    { path: 'M30 91h40', strokeWidth: 1.4, opacity: 0.6 },
  ],
  bars: [
    { path: [58, 50, 43, 35, 0, 47, 40].map(createBarPath).join('') },
    { path: createBarPath(55, 4), opacity: 0.45 },
  ],
  dots: [
    {
      path:
        createCirclePath(22, 48, 6) + createCirclePath(78, 48, 10) + createCirclePath(50, 77, 12),
    },
    {
      path:
        createCirclePath(50, 48, 8) + createCirclePath(22, 77, 9) + createCirclePath(78, 77, 13.5),
      opacity: 0.45,
    },
  ],
  rings: [
    { path: [8, 26, 44].map((r) => createCirclePath(64, 79, r)).join(''), strokeWidth: 3.4 },
    {
      path: [17, 35].map((r) => createCirclePath(64, 79, r)).join(''),
      strokeWidth: 3.4,
      opacity: 0.45,
    },
  ],
  peaks: [{ path: 'M38 100 74 50l26 38v12Z', opacity: 0.45 }, { path: 'M0 100 38 34l40 66Z' }],
  waves: [
    { path: [46, 70, 94].map(createWavePath).join(''), strokeWidth: 7 },
    { path: [58, 82].map(createWavePath).join(''), strokeWidth: 7, opacity: 0.45 },
  ],
  arches: [
    { path: [6, 24, 42].map(createArchPath).join(''), strokeWidth: 5 },
    { path: [15, 33].map(createArchPath).join(''), strokeWidth: 5, opacity: 0.45 },
  ],
  tiles: [
    { path: createTilePath(8, 36) + createTilePath(65, 36) + createTilePath(36.5, 65) },
    {
      path: createTilePath(36.5, 36) + createTilePath(8, 65) + createTilePath(65, 65),
      opacity: 0.45,
    },
  ],
};
