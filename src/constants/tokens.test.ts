import { THEME_COLORS, type ColorToken } from './tokens';

const SURFACES: ColorToken[] = ['background', 'backgroundGradientStart', 'card', 'control'];
const TEXT_COLORS: ColorToken[] = [
  'text',
  'textSecondary',
  'textTertiary',
  'accent',
  'success',
  'water',
  'workout',
  'favourite',
  'error',
];
const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACES.map((surface): [ColorToken, ColorToken] => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryGradientEnd'],
  ['onTint', 'water'],
  ['onTint', 'error'],
  ['onSpeechBubbleSecondary', 'speechBubble'],
  ['onSnackbarAccent', 'snackbar'],
  ['textTertiary', 'tabBar'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  const getChannel = (index: number) => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('gives %s a contrast of 4.5 on %s', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
