import type { Transaction } from '@/database/database';
import { upsertFoodPreferences } from '@/database/repositories/foodPreferencesRepository';
import { DEFAULT_FOOD_PREFERENCES, type FoodPreferences } from '@/domain/food/foodPreferences';

export const PORRIDGE_ID = 'raspberry-buckwheat-porridge';
export const RECIPE_LIST_URL = '/(recipes)/recipes';
export const RECIPE_SEARCH_LABEL = 'Search a dish or an ingredient';

export function getRecipeUrl(recipeId: string): string {
  return `/(recipes)/recipe/${recipeId}`;
}

/** Returns a `prepare` callback for `renderApp`. */
export function createPreferencesWriter(
  changes: Partial<FoodPreferences>,
): (transaction: Transaction) => Promise<void> {
  return (transaction) =>
    upsertFoodPreferences(transaction, { ...DEFAULT_FOOD_PREFERENCES, ...changes });
}
