import { getCleanseWeekNumber } from '@/domain/cleanse';
import type { MealSlot } from '@/domain/meal/mealSlot';

import { findMealRecipe, type PlanCatalog, type PlanRecipe } from './planCatalog';
import { isSamePlanMeal, type PlanMeal } from './planMeal';

/** A plan relative to one of its meals. No field but `replacedRecipe` includes the meal itself. */
export interface MealContext {
  slot: MealSlot;
  replacedRecipe: PlanRecipe | undefined;
  dayRecipes: PlanRecipe[];
  adjacentDayRecipes: PlanRecipe[];
  weekUseCounts: ReadonlyMap<string, number>;
  planUseCounts: ReadonlyMap<string, number>;
  weekProduceIds: ReadonlySet<string>;
  /** False when the evening before the meal has passed or precedes the cleanse. */
  canPrepareAhead: boolean;
}

function countRecipeUses(recipes: readonly PlanRecipe[]): Map<string, number> {
  const useCounts = new Map<string, number>();
  for (const { id } of recipes) useCounts.set(id, (useCounts.get(id) ?? 0) + 1);
  return useCounts;
}

export function createMealContext(
  plan: readonly PlanMeal[],
  meal: PlanMeal,
  catalog: PlanCatalog,
  firstUpcomingDayNumber: number,
): MealContext {
  const weekNumber = getCleanseWeekNumber(meal.dayNumber);
  const dayRecipes: PlanRecipe[] = [];
  const adjacentDayRecipes: PlanRecipe[] = [];
  const weekRecipes: PlanRecipe[] = [];
  const planRecipes: PlanRecipe[] = [];

  for (const otherMeal of plan) {
    const recipe = findMealRecipe(otherMeal, catalog);
    if (!recipe || isSamePlanMeal(otherMeal, meal)) continue;
    const dayDistance = Math.abs(otherMeal.dayNumber - meal.dayNumber);
    if (dayDistance === 0) dayRecipes.push(recipe);
    if (dayDistance === 1) adjacentDayRecipes.push(recipe);
    if (getCleanseWeekNumber(otherMeal.dayNumber) === weekNumber) weekRecipes.push(recipe);
    planRecipes.push(recipe);
  }

  return {
    slot: meal.slot,
    replacedRecipe: findMealRecipe(meal, catalog),
    dayRecipes,
    adjacentDayRecipes,
    weekUseCounts: countRecipeUses(weekRecipes),
    planUseCounts: countRecipeUses(planRecipes),
    weekProduceIds: new Set(
      weekRecipes.flatMap((recipe) => (recipe.fitsPreferences ? recipe.produceIds : [])),
    ),
    canPrepareAhead: meal.dayNumber > firstUpcomingDayNumber,
  };
}
