import {
  getCleanseDayNumber,
  isCleanseDayNumber,
  isCleanseOpen,
  type Cleanse,
} from '@/domain/cleanse';
import type { Ingredient } from '@/domain/food/ingredient';
import type { LocalDate } from '@/domain/localDate';
import type { Unit } from '@/domain/quantity/quantity';
import type { AdvancePreparation } from '@/domain/recipe/recipe';

export interface PreparationTask extends Pick<AdvancePreparation, 'method' | 'instruction'> {
  /** The date on which the recipe is eaten; the task is due on the evening before. */
  mealDate: LocalDate;
  recipeId: string;
  recipeTitle: string;
  ingredient: Ingredient;
  amountPerPerson: number;
  unit: Unit;
  isCompleted: boolean;
}

export interface RecipePreparation extends Omit<PreparationTask, 'amountPerPerson'> {
  amountPerServing: number;
}

/** Returns the cleanse day that follows `eveningDate`, or null when there is none. */
export function getPreparationDayNumber(cleanse: Cleanse, eveningDate: LocalDate): number | null {
  const dayNumber = getCleanseDayNumber(cleanse.startDate, eveningDate) + 1;
  return isCleanseOpen(cleanse) && isCleanseDayNumber(dayNumber) ? dayNumber : null;
}

/** Tasks are in meal order. A recipe that is planned twice has one task for both servings. */
export function getPreparationTasks(
  plannedRecipeIds: readonly string[],
  preparations: readonly RecipePreparation[],
): PreparationTask[] {
  return [...new Set(plannedRecipeIds)].flatMap((recipeId) => {
    const mealCount = plannedRecipeIds.filter((plannedId) => plannedId === recipeId).length;
    return preparations
      .filter((preparation) => preparation.recipeId === recipeId)
      .map(({ amountPerServing, ...task }) => ({
        ...task,
        amountPerPerson: amountPerServing * mealCount,
      }));
  });
}
