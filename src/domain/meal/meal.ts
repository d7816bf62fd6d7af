import { getLocalDate, type LocalDate } from '@/domain/localDate';
import { getLocalTime, type LocalTime } from '@/domain/localTime';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

import type { MealSlot } from './mealSlot';

export const MAX_MEAL_TEXT_LENGTH = 80;

const TYPICAL_MEAL_TIMES: Record<MealSlot, LocalTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '16:00',
  dinner: '19:00',
};

/** Exactly one of `recipeId` and `freeText` is set. */
export interface MealEntry {
  id: string;
  cleanseId: string;
  date: LocalDate;
  slot: MealSlot;
  recipeId: string | null;
  freeText: string | null;
  time: LocalTime;
  eaten: boolean;
}

export interface LoggedMeal extends MealEntry {
  recipe: RecipeSummary | null;
}

export function getMealTitle(meal: LoggedMeal): string {
  return meal.recipe?.title ?? meal.freeText ?? '';
}

/** The current time for a meal logged today; the slot's typical time on a past date. */
export function getDefaultMealTime(slot: MealSlot, date: LocalDate, now: Date): LocalTime {
  return date === getLocalDate(now) ? getLocalTime(now) : TYPICAL_MEAL_TIMES[slot];
}

export function getMealSlotAtTime(time: LocalTime): MealSlot {
  if (time < '11:00') return 'breakfast';
  if (time < '15:00') return 'lunch';
  return time < '17:30' ? 'snack' : 'dinner';
}
