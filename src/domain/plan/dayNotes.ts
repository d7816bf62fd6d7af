import { getExceededDailyLimitIds, type LimitedFoodId } from '@/domain/food/foodLimits';

import { getMissedEssentialLimitIds, type EssentialDayLimitId } from './menuRules';
import { getMealRecipes, type PlanCatalog } from './planCatalog';
import { getMealsOfDay, type PlanMeal } from './planMeal';

export interface DayNotes {
  missedLimitIds: EssentialDayLimitId[];
  exceededFoodIds: LimitedFoodId[];
  hasConsecutiveOxalateDrinks: boolean;
}

/** What the user should know about a planned day. Every list is empty for an authored menu. */
export function getDayNotes(
  plan: readonly PlanMeal[],
  dayNumber: number,
  catalog: PlanCatalog,
): DayNotes {
  function hasOxalateDrink(dayOffset: number): boolean {
    const meals = getMealsOfDay(plan, dayNumber + dayOffset);
    return getMealRecipes(meals, catalog).some((recipe) => recipe.isHighOxalateDrink);
  }

  const recipes = getMealRecipes(getMealsOfDay(plan, dayNumber), catalog);
  return {
    missedLimitIds: getMissedEssentialLimitIds(recipes),
    exceededFoodIds: getExceededDailyLimitIds(recipes.map((recipe) => recipe.limitedFoodAmounts)),
    hasConsecutiveOxalateDrinks: hasOxalateDrink(0) && (hasOxalateDrink(-1) || hasOxalateDrink(1)),
  };
}
