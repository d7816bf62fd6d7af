import { dayGuidelines, ingredients, recipes } from '@/content';
import type { FoodPreferences } from '@/domain/food/foodPreferences';
import type { PlanMeal } from '@/domain/plan/planMeal';

import { getOpenCleanse } from './cleanseModel';
import type { Model } from './model';
import { getDayNumber } from './modelDates';

export interface ModelPlanMeal extends PlanMeal {
  /** Null for the next cleanse. */
  cleanseId: string | null;
}

export const OWNABLE_EQUIPMENT = ['blender', 'food-processor', 'spiraliser', 'mandoline'] as const;
export const INGREDIENTS_BY_ID = new Map(ingredients.map((entry) => [entry.id, entry]));
const RECIPES_BY_ID = new Map(recipes.map((recipe) => [recipe.id, recipe]));

export function isRecipeAllowed(recipeId: string, preferences: FoodPreferences | null): boolean {
  const recipe = RECIPES_BY_ID.get(recipeId);
  if (!recipe || !preferences) return recipe !== undefined;
  const hasConflictingIngredient = recipe.ingredients.some(
    ({ ingredientId, isOptional }) =>
      (!isOptional && preferences.dislikedIngredientIds.includes(ingredientId)) ||
      preferences.allergens.some((allergen) =>
        INGREDIENTS_BY_ID.get(ingredientId)?.allergens.includes(allergen),
      ),
  );
  const needsMissingEquipment = OWNABLE_EQUIPMENT.some(
    (id) => recipe.equipmentIds.includes(id) && !preferences.equipmentIds.includes(id),
  );
  return !hasConflictingIngredient && !needsMissingEquipment;
}

/** A day that is not stored has its authored menu. */
export function getDayMeals(
  { planMeals }: Model,
  cleanseId: string | null,
  dayNumber: number,
): ModelPlanMeal[] {
  const meals = planMeals.filter(
    (meal) => meal.cleanseId === cleanseId && meal.dayNumber === dayNumber,
  );
  if (meals.length > 0) return meals;
  return (dayGuidelines[dayNumber - 1]?.meals ?? []).map(({ slot, recipeId }, position) => ({
    cleanseId,
    dayNumber,
    position,
    slot,
    recipeId,
    isUserChoice: false,
  }));
}

export function replaceDayMeals({ planMeals }: Model, meals: ModelPlanMeal[]): ModelPlanMeal[] {
  const otherMeals = planMeals.filter(
    ({ cleanseId, dayNumber }) =>
      cleanseId !== meals[0]?.cleanseId || dayNumber !== meals[0].dayNumber,
  );
  return [...otherMeals, ...meals];
}

/** True for today and later days of the open cleanse, and for every day of the next cleanse. */
export function isUpcomingDay(
  { cleanseId, dayNumber }: Pick<ModelPlanMeal, 'cleanseId' | 'dayNumber'>,
  model: Model,
  today: string,
): boolean {
  if (cleanseId === null) return true;
  const cleanse = getOpenCleanse(model);
  return cleanseId === cleanse?.id && dayNumber >= getDayNumber(cleanse.startDate, today);
}
