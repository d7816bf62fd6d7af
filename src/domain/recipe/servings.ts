import { isInRange, type NumberRange } from '@/domain/numbers';

import type { Recipe, RecipeIngredient } from './recipe';

export const SERVINGS_RANGE: NumberRange = { min: 1, max: 12 };

export function getDefaultServings(
  recipe: Pick<Recipe, 'servings'>,
  householdSize: number,
): number {
  return householdSize > 1 ? householdSize : recipe.servings;
}

/** Returns null unless `text` is an integer in `SERVINGS_RANGE`. */
export function parseServings(text: string | undefined): number | null {
  const servings = Number(text);
  return Number.isInteger(servings) && isInRange(servings, SERVINGS_RANGE) ? servings : null;
}

export function scaleIngredients(
  recipe: Pick<Recipe, 'ingredients' | 'servings'>,
  servings: number,
): RecipeIngredient[] {
  return recipe.ingredients.map((line) => ({
    ...line,
    amount: (line.amount * servings) / recipe.servings,
  }));
}
