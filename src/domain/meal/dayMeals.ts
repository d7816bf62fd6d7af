import { sumNutrients, type NutrientTotals } from '@/domain/food/nutrition';
import type { PlannedMeal } from '@/domain/plan/plannedMeal';

import type { LoggedMeal } from './meal';
import { MEAL_SLOTS, type MealSlot } from './mealSlot';

type DayMealRow =
  | { kind: 'logged'; key: string; meal: LoggedMeal }
  | { kind: 'planned'; key: string; meal: PlannedMeal };

interface DayIntake {
  totals: NutrientTotals;
  freeTextMealCount: number;
  hasJuice: boolean;
}

/**
 * A planned meal stays suggested until it is logged. Each other meal in its slot replaces
 * one suggestion, so a slot with two planned recipes keeps the second after the first is eaten.
 */
function getRemainingSuggestions(logged: LoggedMeal[], planned: PlannedMeal[]): PlannedMeal[] {
  const unlogged = planned.filter(
    ({ recipe }) => !logged.some(({ recipeId }) => recipeId === recipe?.id),
  );
  const substituteCount = logged.length - (planned.length - unlogged.length);
  return unlogged.slice(Math.max(substituteCount, 0));
}

/** In slot order. Within a slot, logged meals keep their order and precede the suggestions. */
export function getDayMealRows(
  loggedMeals: readonly LoggedMeal[],
  plannedMeals: readonly PlannedMeal[],
): DayMealRow[] {
  return MEAL_SLOTS.flatMap((slot): DayMealRow[] => {
    const logged = loggedMeals.filter((meal) => meal.slot === slot);
    const planned = plannedMeals.filter((meal) => meal.slot === slot);
    return [
      ...logged.map((meal) => ({ kind: 'logged' as const, key: meal.id, meal })),
      ...getRemainingSuggestions(logged, planned).map((meal) => ({
        kind: 'planned' as const,
        key: `${slot}-${meal.position}`,
        meal,
      })),
    ];
  });
}

export function findFirstEmptySlot(loggedMeals: readonly LoggedMeal[]): MealSlot | undefined {
  return MEAL_SLOTS.find((slot) => !loggedMeals.some((meal) => meal.slot === slot));
}

/** One serving of each eaten recipe. */
export function getDayIntake(loggedMeals: readonly LoggedMeal[]): DayIntake {
  const eatenMeals = loggedMeals.filter(({ eaten }) => eaten);
  const recipes = eatenMeals.flatMap(({ recipe }) => recipe ?? []);
  return {
    totals: sumNutrients(recipes.map(({ nutrition }) => nutrition)),
    freeTextMealCount: eatenMeals.length - recipes.length,
    hasJuice: recipes.some(({ category }) => category === 'juice'),
  };
}
