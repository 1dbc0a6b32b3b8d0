import { darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const surfaces = ['page', 'card', 'inset', 'tonalSurface'];
const textColors = ['text', 'secondaryText', 'accent', 'danger', 'warning'];
const colorPairs = [
  ...textColors.flatMap((text) => surfaces.map((surface) => [text, surface])),
  ...['accent', 'danger', 'warning', 'neutral'].map((tone) => [tone, `${tone}Tint`]),
  ['accent', 'tabIndicator'],
  ['onFill', 'accentFill'],
  ['onFill', 'dangerFill'],
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps all %s text at a contrast of 4.5 or more', (_scheme, colors) => {
  const failingPairs = colorPairs.filter(
    ([text, surface]) => computeContrast(colors[text], colors[surface]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
