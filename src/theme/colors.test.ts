import { accentColors, darkColors, getMoodColor, getSeverityColor, lightColors } from './colors';
import { darkSceneColors, lightSceneColors } from './sceneColors';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(colors, pairs) {
  return pairs.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );
}

const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'primary', 'error'];
const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceVariant', 'errorContainer', 'sceneWall'].flatMap(
    (background) => TEXT_COLORS.map((text) => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onRewardContainer', 'rewardContainer'],
  ['onTabBar', 'tabBar'],
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('has a text contrast of at least 4.5 in the %s theme', (_name, colors) => {
  expect(listLowContrastPairs(colors, TEXT_PAIRS)).toEqual([]);
});

it('has a text contrast of at least 4.5 on the accent card', () => {
  const pairs = TEXT_COLORS.map((text) => [text, 'primaryContainer']);

  expect(listLowContrastPairs(accentColors, pairs)).toEqual([]);
});

it('has a text contrast of at least 4.5 on every severity and mood colour', () => {
  const contrasts = [1, 2, 3, 4, 5]
    .flatMap((rating) => [getSeverityColor(rating), getMoodColor(rating)])
    .map((color) => calculateContrast(lightColors.onPastel, color));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each([
  ['light', lightColors, lightSceneColors],
  ['dark', darkColors, darkSceneColors],
])('has a countdown contrast of at least 4.5 in every %s scene', (_name, colors, sceneColors) => {
  const contrasts = Object.values(sceneColors).map(({ ground, onGround }) =>
    calculateContrast(colors[onGround], ground),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
