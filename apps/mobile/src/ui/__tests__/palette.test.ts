import { DARK_PALETTE, LIGHT_PALETTE, TONE_COLORS } from '../palette';

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const CONTAINERS = Object.values(TONE_COLORS).map(tone => tone.container);

const combineColors = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));

const TEXT_PAIRS = [
  ...combineColors(['text', 'muted', 'primary'], [...SURFACES, ...CONTAINERS]),
  ...combineColors(['urgent', 'pending', 'correct'], SURFACES),
  ...Object.values(TONE_COLORS).map(({ content, container }) => [content, container]),
  ['onPrimary', 'primary'],
  ['onUrgent', 'urgent'],
  // The toast.
  ['background', 'text'],
  ['primaryContainer', 'text'],
];
const OUTLINE_PAIRS = combineColors(['outline'], SURFACES);

/** Relative luminance as WCAG 2.2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(palette, pairs, minRatio: number) {
  return pairs.filter(pair => {
    const [darker, lighter] = pair
      .map(name => computeLuminance(palette[name]))
      .sort((left, right) => left - right);
    return (lighter + 0.05) / (darker + 0.05) < minRatio;
  });
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test('gives text a contrast of 4.5', () =>
    expect(findLowContrastPairs(palette, TEXT_PAIRS, 4.5)).toEqual([]));
  test('gives outlines a contrast of 3', () =>
    expect(findLowContrastPairs(palette, OUTLINE_PAIRS, 3)).toEqual([]));
});
