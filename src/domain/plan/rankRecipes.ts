import { getExceededDailyLimitIds } from '@/domain/food/foodLimits';
import { sumValues } from '@/domain/numbers';

import type { MealContext } from './mealContext';
import {
  ESSENTIAL_DAY_LIMIT_IDS,
  getDayDeviations,
  MAX_WEEKLY_RECIPE_USE_COUNT,
} from './menuRules';
import type { PlanCatalog, PlanRecipe } from './planCatalog';

/** The recipe with the lowest total is the closest fit. Only the ratios between costs matter. */
const COSTS = {
  perEnergyKcal: 0.01,
  perProteinG: 0.1,
  otherCategory: 1,
  perPlanUse: 1,
  perWeekUse: 1.5,
  perNewProduce: 1,
  missedPreparation: 15,
  repeatRule: 30,
  missedLimit: 3,
  missedEssentialLimit: 1000,
};

interface CostedRecipe {
  recipe: PlanRecipe;
  cost: number;
}

function getDifferenceCost(recipe: PlanRecipe, { replacedRecipe }: MealContext): number {
  if (!replacedRecipe) return 0;
  const { energyKcal, proteinG } = replacedRecipe.nutrition;
  return (
    Math.abs(recipe.nutrition.energyKcal - energyKcal) * COSTS.perEnergyKcal +
    Math.abs(recipe.nutrition.proteinG - proteinG) * COSTS.perProteinG +
    (recipe.category === replacedRecipe.category ? 0 : COSTS.otherCategory)
  );
}

function getRepetitionCost(recipe: PlanRecipe, context: MealContext): number {
  const weekUseCount = context.weekUseCounts.get(recipe.id) ?? 0;
  return (
    (context.planUseCounts.get(recipe.id) ?? 0) * COSTS.perPlanUse +
    weekUseCount * COSTS.perWeekUse +
    (weekUseCount >= MAX_WEEKLY_RECIPE_USE_COUNT ? COSTS.repeatRule : 0) +
    (context.adjacentDayRecipes.includes(recipe) ? COSTS.repeatRule : 0)
  );
}

function getEffortCost(recipe: PlanRecipe, context: MealContext): number {
  const newProduceIds = recipe.produceIds.filter((id) => !context.weekProduceIds.has(id));
  const missesPreparation = !context.canPrepareAhead && recipe.advancePreparations.length > 0;
  return (
    newProduceIds.length * COSTS.perNewProduce + (missesPreparation ? COSTS.missedPreparation : 0)
  );
}

/** A missed limit counts as 1, plus the fraction by which it is missed. */
function weighDeviations(deviations: readonly number[]): number {
  return sumValues(deviations.map((deviation) => (deviation > 0 ? 1 + deviation : 0)));
}

function getDayLimitCost(recipe: PlanRecipe, { dayRecipes }: MealContext): number {
  const deviations = getDayDeviations([...dayRecipes, recipe]);
  const essentialDeviations = ESSENTIAL_DAY_LIMIT_IDS.map((limitId) => deviations[limitId]);
  return (
    weighDeviations(Object.values(deviations)) * COSTS.missedLimit +
    weighDeviations(essentialDeviations) * COSTS.missedEssentialLimit
  );
}

/** An excess that the day's other recipes cause by themselves does not count against `recipe`. */
function addsToExceededLimit(recipe: PlanRecipe, { dayRecipes }: MealContext): boolean {
  const amounts = [...dayRecipes, recipe].map(({ limitedFoodAmounts }) => limitedFoodAmounts);
  return getExceededDailyLimitIds(amounts).some((foodId) => recipe.limitedFoodAmounts[foodId] > 0);
}

function compareCosts(first: CostedRecipe, second: CostedRecipe): number {
  return first.cost - second.cost || (first.recipe.id < second.recipe.id ? -1 : 1);
}

/**
 * Sorted by cost, without the cost of day limits. High-oxalate drinks are left out, so that they
 * stay on the non-consecutive days that the authored menus give them.
 */
function getCandidates(context: MealContext, catalog: PlanCatalog): CostedRecipe[] {
  return [...catalog.values()]
    .filter(
      (recipe) =>
        recipe.fitsPreferences &&
        recipe.slots.includes(context.slot) &&
        !recipe.isHighOxalateDrink &&
        !context.dayRecipes.includes(recipe),
    )
    .map((recipe) => ({
      recipe,
      cost:
        getDifferenceCost(recipe, context) +
        getRepetitionCost(recipe, context) +
        getEffortCost(recipe, context),
    }))
    .sort(compareCosts);
}

/** The recipes that could replace `context.replacedRecipe`, closest fit first. */
export function rankAlternatives(context: MealContext, catalog: PlanCatalog): PlanRecipe[] {
  return getCandidates(context, catalog)
    .filter(({ recipe }) => recipe !== context.replacedRecipe)
    .filter(({ recipe }) => !addsToExceededLimit(recipe, context))
    .map(({ recipe, cost }) => ({ recipe, cost: cost + getDayLimitCost(recipe, context) }))
    .sort(compareCosts)
    .map(({ recipe }) => recipe);
}

/** Ranks as `rankAlternatives` does, but evaluates the day limits for as few recipes as it can. */
export function findClosestFit(context: MealContext, catalog: PlanCatalog): PlanRecipe | undefined {
  let closestFit: CostedRecipe | undefined;
  for (const { recipe, cost } of getCandidates(context, catalog)) {
    if (closestFit && cost >= closestFit.cost) break;
    if (addsToExceededLimit(recipe, context)) continue;
    const totalCost = cost + getDayLimitCost(recipe, context);
    if (!closestFit || totalCost < closestFit.cost) closestFit = { recipe, cost: totalCost };
  }
  return closestFit?.recipe;
}
