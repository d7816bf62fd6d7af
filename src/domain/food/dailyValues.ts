import type { NutrientKey } from './nutrition';

export interface DailyValue {
  amount: number;
  unit: 'kcal' | 'g' | 'mg' | 'µg';
}

/** Total sugar has no Daily Value; FDA's 50 g applies to added sugar only. */
export type DailyValueKey = Exclude<NutrientKey, 'sugarG'>;

/**
 * FDA label references (2016 rule) for ages four and over on a 2,000 kcal diet, not personal
 * targets. `sodiumMg` is an upper limit.
 */
export const DAILY_VALUES: Record<DailyValueKey, DailyValue> = {
  energyKcal: { amount: 2000, unit: 'kcal' },
  proteinG: { amount: 50, unit: 'g' },
  fatG: { amount: 78, unit: 'g' },
  carbohydrateG: { amount: 275, unit: 'g' },
  fiberG: { amount: 28, unit: 'g' },
  calciumMg: { amount: 1300, unit: 'mg' },
  ironMg: { amount: 18, unit: 'mg' },
  magnesiumMg: { amount: 420, unit: 'mg' },
  potassiumMg: { amount: 4700, unit: 'mg' },
  sodiumMg: { amount: 2300, unit: 'mg' },
  zincMg: { amount: 11, unit: 'mg' },
  seleniumUg: { amount: 55, unit: 'µg' },
  vitaminCMg: { amount: 90, unit: 'mg' },
  folateUg: { amount: 400, unit: 'µg' },
  vitaminARaeUg: { amount: 900, unit: 'µg' },
  vitaminKUg: { amount: 120, unit: 'µg' },
  vitaminB12Ug: { amount: 2.4, unit: 'µg' },
  vitaminDUg: { amount: 20, unit: 'µg' },
};

/** Iodine has no `NutrientKey` because the USDA data has no iodine values. */
export const IODINE_DAILY_VALUE: DailyValue = { amount: 150, unit: 'µg' };
