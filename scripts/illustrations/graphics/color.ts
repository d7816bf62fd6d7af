/** Colours are `#RRGGBB` strings throughout. */
type Channels = [red: number, green: number, blue: number];

export interface Pigment {
  color: string;
  weight: number;
}

export const WHITE = '#FFFFFF';
export const SHADOW_COLOR = '#24100E';

export function parseColor(color: string): Channels {
  if (!/^#[0-9A-F]{6}$/i.test(color)) throw new Error(`color must be #RRGGBB, received ${color}`);
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function createColor(getChannel: (channelIndex: 0 | 1 | 2) => number): string {
  const digits = ([0, 1, 2] as const).map((channelIndex) =>
    Math.round(Math.min(255, Math.max(0, getChannel(channelIndex))))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

export function blendColors(startColor: string, endColor: string, fraction: number): string {
  const start = parseColor(startColor);
  const end = parseColor(endColor);
  return createColor((index) => start[index] + (end[index] - start[index]) * fraction);
}

/** Blends towards a warm white, which keeps greens fresh where pure white would grey them. */
export function lightenColor(color: string, fraction: number): string {
  return blendColors(color, '#FFFDE8', fraction);
}

/** Darkens the weaker channels most, so that a shadow gains saturation. */
export function darkenColor(color: string, fraction: number): string {
  const channels = parseColor(color);
  return createColor(
    (index) => 255 * (channels[index] / 255) ** (1 + fraction) * (1 - fraction * 0.75),
  );
}

/** Lightens for a positive `amount` and darkens for a negative one. */
export function shadeColor(color: string, amount: number): string {
  return amount > 0 ? lightenColor(color, amount) : darkenColor(color, -amount);
}

export function saturateColor(color: string, factor: number): string {
  const channels = parseColor(color);
  const grey = getLuminance(color) * 255;
  return createColor((index) => grey + (channels[index] - grey) * factor);
}

/** Perceived brightness in 0..1. */
export function getLuminance(color: string): number {
  const [red, green, blue] = parseColor(color);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}

/** Euclidean RGB distance, in 0..442. */
export function getColorDistance(firstColor: string, secondColor: string): number {
  const first = parseColor(firstColor);
  const second = parseColor(secondColor);
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

/** Subtractive mixing: absorbances add, so each channel is the weighted geometric mean. */
export function mixPigments(pigments: readonly Pigment[]): string {
  const totalWeight = pigments.reduce((sum, { weight }) => sum + weight, 0);
  if (totalWeight <= 0)
    throw new Error(`pigments must have a positive total weight, received ${totalWeight}`);
  return createColor((index) =>
    pigments.reduce(
      (product, { color, weight }) =>
        product * Math.max(parseColor(color)[index], 1) ** (weight / totalWeight),
      1,
    ),
  );
}
