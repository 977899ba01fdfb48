import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['accent', 'matched', 'missing', 'extra', 'unknown', 'warning'];

const TEXT_PAIRS = [
  ...['text', 'textMuted', ...TONES].flatMap(color => [
    [color, 'background'],
    [color, 'surface'],
    [color, 'surfaceRaised'],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Tint`],
    ['textMuted', `${tone}Tint`],
  ]),
  ...['onPanel', 'onPanelMuted', 'panelAccent'].map(color => [color, 'panel']),
  ['textMuted', 'surfaceAlt'],
  ['onAccent', 'accent'],
  ['onAccent', 'missing'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
const getLuminance = color => {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = colors => {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives text a contrast of 4.5:1 in the %s scheme', (_, colors) => {
  const weakPairs = TEXT_PAIRS.filter(
    pair => getContrastRatio(pair.map(name => colors[name])) < MIN_CONTRAST_RATIO
  );

  expect(weakPairs).toEqual([]);
});
