import type { MealSlot } from './mealSlot';
import type { RecipeSummary } from './recipeSummary';

export interface PlannedMeal {
  /** Index within the day's menu. */
  position: number;
  slot: MealSlot;
  /** Null when no recipe fits the food preferences. */
  recipe: RecipeSummary | null;
}
