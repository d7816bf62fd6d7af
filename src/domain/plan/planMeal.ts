import { CLEANSE_DAY_NUMBERS, getCleanseDayNumber, type Cleanse } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import type { MealSlot } from '@/domain/meal/mealSlot';

export interface PlanMeal {
  dayNumber: number;
  /** Index within the day's menu. */
  position: number;
  slot: MealSlot;
  /** Null when no recipe fits the food preferences. */
  recipeId: string | null;
  isUserChoice: boolean;
}

type PlanMealAddress = Pick<PlanMeal, 'dayNumber' | 'position'>;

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

export interface MealChoice extends PlanMealAddress {
  recipeId: string;
}

export function applyMealChoice(meals: readonly PlanMeal[], choice: MealChoice): PlanMeal[] {
  return meals.map((meal) =>
    isSamePlanMeal(meal, choice)
      ? { ...meal, recipeId: choice.recipeId, isUserChoice: true }
      : meal,
  );
}

function serializeDay(plan: readonly PlanMeal[], dayNumber: number): string {
  const meals = getMealsOfDay(plan, dayNumber);
  return JSON.stringify(meals.map((meal) => [meal.slot, meal.recipeId, meal.isUserChoice]));
}

/** Every meal of each day on which `plan` differs from `previousPlan`. */
export function getChangedDayMeals(
  previousPlan: readonly PlanMeal[],
  plan: readonly PlanMeal[],
): PlanMeal[] {
  return CLEANSE_DAY_NUMBERS.filter(
    (dayNumber) => serializeDay(previousPlan, dayNumber) !== serializeDay(plan, dayNumber),
  ).flatMap((dayNumber) => getMealsOfDay(plan, dayNumber));
}
