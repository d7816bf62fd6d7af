import { CLEANSE_DAY_NUMBERS } from '@/domain/cleanse';

import { createMealContext } from './mealContext';
import { getMissedEssentialLimitIds } from './menuRules';
import { getMealRecipes, hasFittingRecipe, type PlanCatalog } from './planCatalog';
import { getMealsOfDay, isSamePlanMeal, type PlanMeal } from './planMeal';
import { findClosestFit } from './rankRecipes';

function replaceMeals(
  plan: readonly PlanMeal[],
  meals: readonly PlanMeal[],
  catalog: PlanCatalog,
): readonly PlanMeal[] {
  return meals.reduce((currentPlan, meal) => {
    // The choice must not depend on the current date, so only day 1 cannot be prepared ahead.
    const context = createMealContext(currentPlan, meal, catalog, 1);
    const recipeId = findClosestFit(context, catalog)?.id ?? null;
    return currentPlan.map((otherMeal) =>
      isSamePlanMeal(otherMeal, meal) ? { ...meal, recipeId, isUserChoice: false } : otherMeal,
    );
  }, plan);
}

function meetsEssentialLimits(meals: readonly PlanMeal[], catalog: PlanCatalog): boolean {
  const recipes = getMealRecipes(meals, catalog);
  return recipes.length === meals.length && getMissedEssentialLimitIds(recipes).length === 0;
}

function replaceDayConflicts(
  plan: readonly PlanMeal[],
  dayNumber: number,
  catalog: PlanCatalog,
): readonly PlanMeal[] {
  const conflicts = getMealsOfDay(plan, dayNumber).filter(
    (meal) => !hasFittingRecipe(meal, catalog),
  );
  const draft = replaceMeals(plan, conflicts, catalog);
  // In the first pass, a conflict that is not yet replaced stands in for its replacement. A second
  // pass corrects the choices that relied on it.
  return meetsEssentialLimits(getMealsOfDay(draft, dayNumber), catalog)
    ? draft
    : replaceMeals(draft, conflicts, catalog);
}

function replaceConflicts(
  plan: readonly PlanMeal[],
  dayNumbers: readonly number[],
  catalog: PlanCatalog,
): readonly PlanMeal[] {
  return dayNumbers.reduce(
    (currentPlan, dayNumber) => replaceDayConflicts(currentPlan, dayNumber, catalog),
    plan,
  );
}

/** The authored `menu` with each conflict replaced. Equal arguments give an equal plan. */
export function buildDefaultPlan(
  menu: readonly PlanMeal[],
  catalog: PlanCatalog,
): readonly PlanMeal[] {
  return replaceConflicts(menu, CLEANSE_DAY_NUMBERS, catalog);
}

interface PlanUpdate {
  storedPlan: readonly PlanMeal[];
  defaultPlan: readonly PlanMeal[];
  firstUpcomingDayNumber: number;
}

/**
 * Past days are kept. An upcoming day with a user's choice that still fits keeps every meal that
 * fits. Any other upcoming day is taken from `defaultPlan`.
 */
export function updatePlan(
  { storedPlan, defaultPlan, firstUpcomingDayNumber }: PlanUpdate,
  catalog: PlanCatalog,
): readonly PlanMeal[] {
  const editedDayNumbers = CLEANSE_DAY_NUMBERS.filter(
    (dayNumber) =>
      dayNumber >= firstUpcomingDayNumber &&
      getMealsOfDay(storedPlan, dayNumber).some(
        (meal) => meal.isUserChoice && hasFittingRecipe(meal, catalog),
      ),
  );
  const plan = CLEANSE_DAY_NUMBERS.flatMap((dayNumber) => {
    const isKept = dayNumber < firstUpcomingDayNumber || editedDayNumbers.includes(dayNumber);
    return getMealsOfDay(isKept ? storedPlan : defaultPlan, dayNumber);
  });
  return replaceConflicts(plan, editedDayNumbers, catalog);
}
