import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

/** Select expression for a `RecipeSummary`; NULL when an outer join found no `recipe` row. */
export const RECIPE_SUMMARY_COLUMN = `
  CASE WHEN recipe.id IS NOT NULL THEN json_object(
    'id', recipe.id, 'title', recipe.title, 'category', recipe.category,
    'prepMinutes', recipe.prep_minutes, 'nutrition', json(recipe.nutrition_json)
  ) END AS recipeJson`;

export interface RecipeSummaryColumn {
  recipeJson: string | null;
}

export function parseRecipeSummary(recipeJson: string | null): RecipeSummary | null {
  return recipeJson === null ? null : (JSON.parse(recipeJson) as RecipeSummary);
}
