import { DARK_COLORS, LIGHT_COLORS, TONES, type ColorName } from '../colors';

/** The relative luminance of WCAG 2. */
function calculateLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(startIndex => {
    const channel = parseInt(color.slice(startIndex, startIndex + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['secondaryText', 'background'],
  ['secondaryText', 'card'],
  ['action', 'background'],
  ['danger', 'card'],
  ['onAction', 'action'],
  ['onAction', 'danger'],
  ['onFeatureCardSecondary', 'featureCard'],
  ...Object.values(TONES).flatMap(({ foreground, background }): [ColorName, ColorName][] => [
    [foreground, background],
    ['secondaryText', background],
  ]),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['chartBar', 'successFill', 'action'] as const)(
    'has a contrast of at least 3 for a %s bar on a card',
    barColor => {
      expect(calculateContrast(colors[barColor], colors.card)).toBeGreaterThanOrEqual(3);
    },
  );
});
