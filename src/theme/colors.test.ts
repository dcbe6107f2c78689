import { DARK_COLORS, LIGHT_COLORS, SCRIM_OPACITY } from './colors';

const SURFACES = ['background', 'surface', 'surfaceRaised'] as const;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'favorite',
  'success',
  'error',
] as const;
const EXTREME_COVERS = ['#FFFFFF', '#000000'];

function parseColor(hex: string) {
  return [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255);
}

function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast of `foreground` on `background`, which lies over `cover` at `opacity`. */
function getContrast(foreground: string, background: string, opacity = 1, cover = background) {
  const coverChannels = parseColor(cover);
  const blended = parseColor(background).map(
    (value, index) => value * opacity + coverChannels[index] * (1 - opacity),
  );
  const luminances = [getLuminance(parseColor(foreground)), getLuminance(blended)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  describe.each(SURFACES)('on %s', (surface) => {
    it.each(TEXT_COLORS)('gives %s text 4.5:1', (text) => {
      expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
    });

    it('gives outlines 3:1', () => {
      expect(getContrast(colors.outline, colors[surface])).toBeGreaterThanOrEqual(3);
    });
  });

  it.each([
    ['onAccent', 'accent'],
    ['onAccent', 'error'],
    ['background', 'textPrimary'],
  ] as const)('gives %s text on a control filled with %s 4.5:1', (text, fill) => {
    expect(getContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  describe.each(EXTREME_COVERS)('over a %s cover', (cover) => {
    it('gives the title under the header scrim 4.5:1', () => {
      const contrast = getContrast(
        colors.textPrimary,
        colors.background,
        SCRIM_OPACITY.header,
        cover,
      );

      expect(contrast).toBeGreaterThanOrEqual(4.5);
    });

    it.each(TEXT_COLORS)('gives %s text under the body scrim 4.5:1', (text) => {
      const contrast = getContrast(colors[text], colors.background, SCRIM_OPACITY.body, cover);

      expect(contrast).toBeGreaterThanOrEqual(4.5);
    });
  });
});
