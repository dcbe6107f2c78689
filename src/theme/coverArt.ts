export interface CoverPalette {
  ground: string;
  figure: string;
}

const PALETTES: readonly [CoverPalette, ...CoverPalette[]] = [
  { ground: '#12355B', figure: '#FF8A55' },
  { ground: '#0B6E6B', figure: '#F4F1DE' },
  { ground: '#EAE2D2', figure: '#B81D33' },
  { ground: '#1B1424', figure: '#C58BFF' },
  { ground: '#861A14', figure: '#F7BC2B' },
  { ground: '#17603A', figure: '#FFD847' },
  { ground: '#F2B5D4', figure: '#2E2A6B' },
  { ground: '#DBC8A2', figure: '#2F4A63' },
  { ground: '#0B3D2E', figure: '#9BE564' },
  { ground: '#F4A259', figure: '#4A1F70' },
  { ground: '#1F4F94', figure: '#FFD9A8' },
  { ground: '#222222', figure: '#F1F0EB' },
  { ground: '#F5D547', figure: '#1C1C28' },
  { ground: '#A8DADC', figure: '#1D3557' },
];

const PATTERNS = ['sun', 'bars', 'dots', 'rings', 'peaks', 'waves', 'arches', 'tiles'] as const;

export type CoverPattern = (typeof PATTERNS)[number];

export interface CoverArt extends CoverPalette {
  pattern: CoverPattern;
}

/** FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Chooses the placeholder of a record from its id, so that every device shows the same one. */
export function getCoverArt(recordId: string): CoverArt {
  const hash = hashText(recordId);
  return {
    ...(PALETTES[(hash >>> 16) % PALETTES.length] ?? PALETTES[0]),
    pattern: PATTERNS[(hash >>> 8) % PATTERNS.length] ?? PATTERNS[0],
  };
}
