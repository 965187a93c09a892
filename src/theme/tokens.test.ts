import { gradients, palette } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2's relative luminance. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateLowestContrast(textColor: string, backgroundColors: readonly string[]) {
  const ratios = backgroundColors.map(
    color => (calculateLuminance(textColor) + 0.05) / (calculateLuminance(color) + 0.05),
  );
  return Math.min(...ratios.map(ratio => Math.max(ratio, 1 / ratio)));
}

test.each(['contentMuted', 'contentFaint', 'brandBright', 'xp', 'ticket', 'success', 'danger'])(
  '%s text has enough contrast on the canvas and on a card',
  colorName => {
    const contrast = calculateLowestContrast(palette[colorName], [palette.canvas, palette.surface]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

test.each([
  ['onXp', 'xpButton'],
  ['content', 'brandButton'],
  ['brandPale', 'violet'],
  ['success', 'violet'],
  ['brandPale', 'podium'],
  ['content', 'prize'],
  ['content', 'pink'],
  ['content', 'teal'],
  ['content', 'blue'],
  ['content', 'orange'],
])('%s text has enough contrast on the whole %s gradient', (colorName, gradientName) => {
  const contrast = calculateLowestContrast(palette[colorName], gradients[gradientName]);

  expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
