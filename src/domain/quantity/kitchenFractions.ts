export type Rounding = 'nearest' | 'up';

const FRACTION_VALUES_BY_GLYPH: Readonly<Record<string, number>> = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};

const KITCHEN_FRACTIONS = [0, ...Object.values(FRACTION_VALUES_BY_GLYPH), 1];

/** Absorbs floating-point error, so that 3.0000000000000004 does not round up to 4. */
const EPSILON = 1e-9;

/** Returns a positive multiple of `step`. */
export function roundToStep(value: number, step: number, rounding: Rounding): number {
  const stepCount =
    rounding === 'up' ? Math.ceil(value / step - EPSILON) : Math.round(value / step);
  return Math.max(stepCount, 1) * step;
}

/** Returns a positive whole number, kitchen fraction, or sum of the two. */
export function roundToKitchenFraction(value: number, rounding: Rounding): number {
  const minimum = rounding === 'up' ? value - EPSILON : 0;
  return KITCHEN_FRACTIONS.map((fraction) => Math.floor(value) + fraction)
    .filter((candidate) => candidate > 0 && candidate >= minimum)
    .reduce((closest, candidate) =>
      Math.abs(candidate - value) <= Math.abs(closest - value) ? candidate : closest,
    );
}

/** Formats the nearest kitchen fraction, such as "1½". */
export function formatKitchenFraction(value: number): string {
  const roundedValue = roundToKitchenFraction(value, 'nearest');
  const wholePart = Math.floor(roundedValue);
  const [glyph = ''] =
    Object.entries(FRACTION_VALUES_BY_GLYPH).find(
      ([, fraction]) => Math.abs(wholePart + fraction - roundedValue) < EPSILON,
    ) ?? [];
  return wholePart === 0 ? glyph : `${wholePart}${glyph}`;
}
