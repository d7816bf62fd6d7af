import { fitsPreferences, type FoodPreferences } from '@/domain/food/foodPreferences';
import {
  getLimitedFoodAmounts,
  isHighOxalateDrink,
  type LimitedFoodAmounts,
} from '@/domain/food/foodLimits';
import { getIngredient, type IngredientsById } from '@/domain/food/ingredient';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';

import type { PlanMeal } from './planMeal';

/** A recipe with the derived values that planning reads many times. */
export interface PlanRecipe extends StoredRecipe {
  limitedFoodAmounts: LimitedFoodAmounts;
  isHighOxalateDrink: boolean;
  produceIds: string[];
  fitsPreferences: boolean;
}

/** By recipe id. A retired recipe is absent. */
export type PlanCatalog = ReadonlyMap<string, PlanRecipe>;

export function createPlanCatalog(
  recipes: readonly StoredRecipe[],
  ingredientsById: IngredientsById,
  preferences: FoodPreferences,
): PlanCatalog {
  const planRecipes = recipes.map((recipe) => ({
    ...recipe,
    limitedFoodAmounts: getLimitedFoodAmounts(recipe, ingredientsById),
    isHighOxalateDrink: isHighOxalateDrink(recipe),
    produceIds: recipe.ingredients
      .map(({ ingredientId }) => ingredientId)
      .filter((ingredientId) => getIngredient(ingredientsById, ingredientId).aisle === 'produce'),
    fitsPreferences: fitsPreferences(recipe, preferences, ingredientsById),
  }));
  return new Map(planRecipes.map((recipe) => [recipe.id, recipe]));
}

export function findMealRecipe(
  { recipeId }: Pick<PlanMeal, 'recipeId'>,
  catalog: PlanCatalog,
): PlanRecipe | undefined {
  return recipeId === null ? undefined : catalog.get(recipeId);
}

export function getMealRecipes(meals: readonly PlanMeal[], catalog: PlanCatalog): PlanRecipe[] {
  return meals.flatMap((meal) => findMealRecipe(meal, catalog) ?? []);
}

/** False for an empty slot, a retired recipe and a recipe that conflicts with the preferences. */
export function hasFittingRecipe(meal: Pick<PlanMeal, 'recipeId'>, catalog: PlanCatalog): boolean {
  return findMealRecipe(meal, catalog)?.fitsPreferences ?? false;
}
