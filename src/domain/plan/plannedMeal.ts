import type { MealSlot } from '@/domain/meal/mealSlot';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

export interface PlannedMeal {
  /** Index within the day's menu. */
  position: number;
  slot: MealSlot;
  /** Null when no recipe fits the food preferences. */
  recipe: RecipeSummary | null;
}
