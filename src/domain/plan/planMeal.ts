import { getCleanseDayNumber, type Cleanse } from '../cleanse';
import type { LocalDate } from '../localDate';
import type { MealSlot } from '../mealSlot';

export interface PlanMeal {
  dayNumber: number;
  /** Index within the day's menu. */
  position: number;
  slot: MealSlot;
  /** Null when no recipe fits the food preferences. */
  recipeId: string | null;
  isUserChoice: boolean;
}

export type PlanMealAddress = Pick<PlanMeal, 'dayNumber' | 'position'>;

export function isSamePlanMeal(first: PlanMealAddress, second: PlanMealAddress): boolean {
  return first.dayNumber === second.dayNumber && first.position === second.position;
}

export function getMealsOfDay<Meal extends Pick<PlanMeal, 'dayNumber'>>(
  meals: readonly Meal[],
  dayNumber: number,
): Meal[] {
  return meals.filter((meal) => meal.dayNumber === dayNumber);
}

/** The current day counts as upcoming. A null `cleanse` stands for the next cleanse. */
export function getFirstUpcomingDayNumber(
  cleanse: Pick<Cleanse, 'startDate'> | null,
  currentDate: LocalDate,
): number {
  return cleanse ? Math.max(getCleanseDayNumber(cleanse.startDate, currentDate), 1) : 1;
}
