import type { LocalDate } from '@/domain/localDate';
import { clampToRange, parseDecimalInput, type NumberRange } from '@/domain/numbers';
import type { UnitSystem } from '@/domain/settings';

const KILOGRAMS_PER_POUND = 0.45359237;

export const WEIGHT_UNITS = { standard: 'lb', metric: 'kg' } as const;

export const WEIGHT_INPUT_RANGES: Record<UnitSystem, NumberRange> = {
  standard: { min: 44, max: 660 },
  metric: { min: 20, max: 300 },
};

/** The union of both input ranges: 44 lb is 19.96 kg, below the metric minimum. */
export const STORED_WEIGHT_KG_RANGE: NumberRange = {
  min: convertToKilograms(WEIGHT_INPUT_RANGES.standard.min, 'standard'),
  max: WEIGHT_INPUT_RANGES.metric.max,
};

export interface WeightEntry {
  id: string;
  date: LocalDate;
  weightKg: number;
  note: string | null;
}

type WeightInputResult =
  | { isValid: true; weightKg: number }
  | { isValid: false; reason: 'notANumber' | 'belowMinimum' | 'aboveMaximum' };

export function convertToKilograms(weight: number, unitSystem: UnitSystem): number {
  return unitSystem === 'metric' ? weight : weight * KILOGRAMS_PER_POUND;
}

export function convertFromKilograms(weightKg: number, unitSystem: UnitSystem): number {
  return unitSystem === 'metric' ? weightKg : weightKg / KILOGRAMS_PER_POUND;
}

export function parseWeightInput(text: string, unitSystem: UnitSystem): WeightInputResult {
  const weight = parseDecimalInput(text);
  const { min, max } = WEIGHT_INPUT_RANGES[unitSystem];
  if (weight === null) return { isValid: false, reason: 'notANumber' };
  if (weight < min) return { isValid: false, reason: 'belowMinimum' };
  if (weight > max) return { isValid: false, reason: 'aboveMaximum' };
  return { isValid: true, weightKg: convertToKilograms(weight, unitSystem) };
}

/** Rounds to 0.1, with halves away from zero. */
function formatTenths(value: number): string {
  // toPrecision removes binary representation error: 70.05 * 10 is 700.4999999999999.
  return (Math.round(Number((value * 10).toPrecision(10))) / 10).toFixed(1);
}

/** Returns the number alone, such as "154.3". */
export function formatWeightValue(weightKg: number, unitSystem: UnitSystem): string {
  return formatTenths(convertFromKilograms(weightKg, unitSystem));
}

export function formatWeight(weightKg: number, unitSystem: UnitSystem): string {
  return `${formatWeightValue(weightKg, unitSystem)} ${WEIGHT_UNITS[unitSystem]}`;
}

/** Returns a signed number alone, such as "−2.4"; a change that rounds to zero has no sign. */
export function formatWeightChange(changeKg: number, unitSystem: UnitSystem): string {
  const magnitude = formatWeightValue(Math.abs(changeKg), unitSystem);
  if (magnitude === '0.0') return magnitude;
  return `${changeKg < 0 ? '−' : '+'}${magnitude}`;
}

/** Converts a typed value between units; text that is not a number is returned unchanged. */
export function convertWeightInput(
  text: string,
  sourceUnitSystem: UnitSystem,
  targetUnitSystem: UnitSystem,
): string {
  const weight = parseDecimalInput(text);
  if (weight === null || sourceUnitSystem === targetUnitSystem) return text;
  return formatWeightValue(convertToKilograms(weight, sourceUnitSystem), targetUnitSystem);
}

/**
 * Parses a field that opened on `storedWeightKg`. Text that still shows that value keeps it
 * exactly: it is not replaced by its rounded display value, nor rejected in the other unit's range.
 */
export function parseWeightEdit(
  text: string,
  unitSystem: UnitSystem,
  storedWeightKg: number | undefined,
): WeightInputResult {
  const isUnchanged =
    storedWeightKg !== undefined &&
    parseDecimalInput(text) === Number(formatWeightValue(storedWeightKg, unitSystem));
  return isUnchanged
    ? { isValid: true, weightKg: storedWeightKg }
    : parseWeightInput(text, unitSystem);
}

/** Moves a typed weight by `stepCount` tenths, within the input range. */
export function stepWeightInput(text: string, stepCount: number, unitSystem: UnitSystem): string {
  const weight = parseDecimalInput(text);
  if (weight === null) return text;
  return formatTenths(clampToRange(weight + stepCount / 10, WEIGHT_INPUT_RANGES[unitSystem]));
}
