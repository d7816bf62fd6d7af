import type { RecipeCategory } from './recipe';
import type { RecipeSummary } from './recipeSummary';

interface RecipeFilter {
  /** Null accepts every category. */
  category: RecipeCategory | null;
  /** Null accepts every recipe. */
  favouriteRecipeIds: ReadonlySet<string> | null;
  conflictingRecipeIds: ReadonlySet<string>;
  includesConflicting: boolean;
}

export interface FilteredRecipes<Item> {
  recipes: Item[];
  /** The matches that conflict with the food preferences, whether or not `recipes` has them. */
  conflictCount: number;
}

/** Keeps the order of `recipes`. */
export function filterRecipes<Item extends Pick<RecipeSummary, 'id' | 'category'>>(
  recipes: readonly Item[],
  { category, favouriteRecipeIds, conflictingRecipeIds, includesConflicting }: RecipeFilter,
): FilteredRecipes<Item> {
  const matches = recipes.filter(
    (recipe) =>
      (category === null || recipe.category === category) &&
      (favouriteRecipeIds === null || favouriteRecipeIds.has(recipe.id)),
  );
  const fitting = matches.filter(({ id }) => !conflictingRecipeIds.has(id));
  return {
    recipes: includesConflicting ? matches : fitting,
    conflictCount: matches.length - fitting.length,
  };
}
