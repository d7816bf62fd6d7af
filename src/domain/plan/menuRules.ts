import { getFatEnergyShare, type NutrientKey } from '@/domain/food/nutrition';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

/** For one serving of each of a day's recipes. */
export const DAY_LIMITS = {
  minEnergyKcal: 1600,
  maxEnergyKcal: 2200,
  minProteinG: 50,
  minFiberG: 28,
  minCalciumMg: 500,
  minIronMg: 14,
  maxSodiumMg: 2300,
  maxFatEnergyShare: 0.55,
  maxPrepMinutes: 60,
};
export type DayLimitId = keyof typeof DAY_LIMITS;

/** The planner gives up variety to keep these, and a swap that misses one gets a note. */
export const ESSENTIAL_DAY_LIMIT_IDS = [
  'minEnergyKcal',
  'maxEnergyKcal',
  'minProteinG',
] as const satisfies DayLimitId[];
export type EssentialDayLimitId = (typeof ESSENTIAL_DAY_LIMIT_IDS)[number];

export const MAX_WEEKLY_PRODUCE_COUNT = 40;
export const MAX_WEEKLY_RECIPE_USE_COUNT = 2;

type DayRecipe = Pick<RecipeSummary, 'category' | 'prepMinutes' | 'nutrition'>;

function sumNutrient(recipes: readonly DayRecipe[], key: NutrientKey): number {
  return recipes.reduce((total, { nutrition }) => total + nutrition[key], 0);
}

function getShortfall(value: number, minimum: number): number {
  return Math.max(1 - value / minimum, 0);
}

function getExcess(value: number, maximum: number): number {
  return Math.max(value / maximum - 1, 0);
}

/**
 * How far the day is outside each limit, as a fraction of the limit; 0 when it holds. A juice's
 * values are before straining, so they count toward the maximums only.
 */
export function getDayDeviations(recipes: readonly DayRecipe[]): Record<DayLimitId, number> {
  const unstrained = recipes.filter(({ category }) => category !== 'juice');
  const energyKcal = sumNutrient(recipes, 'energyKcal');
  const fatEnergyShare = getFatEnergyShare({
    energyKcal: sumNutrient(unstrained, 'energyKcal'),
    fatG: sumNutrient(recipes, 'fatG'),
  });
  const prepMinutes = recipes.reduce((total, recipe) => total + recipe.prepMinutes, 0);
  return {
    minEnergyKcal: getShortfall(sumNutrient(unstrained, 'energyKcal'), DAY_LIMITS.minEnergyKcal),
    maxEnergyKcal: getExcess(energyKcal, DAY_LIMITS.maxEnergyKcal),
    minProteinG: getShortfall(sumNutrient(unstrained, 'proteinG'), DAY_LIMITS.minProteinG),
    minFiberG: getShortfall(sumNutrient(unstrained, 'fiberG'), DAY_LIMITS.minFiberG),
    minCalciumMg: getShortfall(sumNutrient(unstrained, 'calciumMg'), DAY_LIMITS.minCalciumMg),
    minIronMg: getShortfall(sumNutrient(unstrained, 'ironMg'), DAY_LIMITS.minIronMg),
    maxSodiumMg: getExcess(sumNutrient(recipes, 'sodiumMg'), DAY_LIMITS.maxSodiumMg),
    maxFatEnergyShare: getExcess(fatEnergyShare, DAY_LIMITS.maxFatEnergyShare),
    maxPrepMinutes: getExcess(prepMinutes, DAY_LIMITS.maxPrepMinutes),
  };
}

export function getMissedEssentialLimitIds(recipes: readonly DayRecipe[]): EssentialDayLimitId[] {
  const deviations = getDayDeviations(recipes);
  return ESSENTIAL_DAY_LIMIT_IDS.filter((limitId) => deviations[limitId] > 0);
}
