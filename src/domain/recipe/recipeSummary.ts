import type { NutrientTotals } from '@/domain/food/nutrition';

import type { Recipe } from './recipe';

/** The fields that a list row needs. */
export interface RecipeSummary extends Pick<Recipe, 'id' | 'title' | 'category' | 'prepMinutes'> {
  /** Per serving, derived from the ingredients when the content is seeded. */
  nutrition: NutrientTotals;
}

/** A whole recipe as the database returns it. */
export type StoredRecipe = Omit<Recipe, 'illustration'> & RecipeSummary;

export type RecipeTitlesById = ReadonlyMap<string, string>;
