import type { NumberRange } from './numbers';
import type { UnitSystem } from './settings';

export const WATER_GLASSES_RANGE: NumberRange = { min: 0, max: 40 };
export const WATER_GOAL_RANGE: NumberRange = { min: 1, max: 20 };
export const DEFAULT_WATER_GOAL_GLASSES = 8;

const WATER_CAUTION_THRESHOLD_GLASSES = 12;

/** Display sizes, not a conversion: 8 fl oz is 237 ml. */
const GLASS_SIZES = {
  metric: { amount: 250, unit: 'ml' },
  standard: { amount: 8, unit: 'fl oz' },
} as const;

interface WaterVolume {
  amount: number;
  unit: 'ml' | 'fl oz';
}

export function getWaterVolume(glassCount: number, unitSystem: UnitSystem): WaterVolume {
  const { amount, unit } = GLASS_SIZES[unitSystem];
  return { amount: amount * glassCount, unit };
}

export function needsWaterCaution(glassCount: number): boolean {
  return glassCount > WATER_CAUTION_THRESHOLD_GLASSES;
}
