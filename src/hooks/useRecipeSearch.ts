import type { IngredientsById } from '@/domain/food/ingredient';
import {
  createRecipeSearchIndex,
  searchRecipes,
  type RecipeSearchIndex,
} from '@/domain/recipe/recipeSearch';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';

import { useIngredientsById, useRecipes } from './queries/useRecipes';
import { useConflictingRecipeIds } from './useConflictingRecipeIds';

interface RecipeSearch {
  /** Every match, including those in `conflictingRecipeIds`. */
  recipes: StoredRecipe[];
  /** The recipes that conflict with the food preferences. */
  conflictingRecipeIds: ReadonlySet<string>;
}

const searchIndexesByRecipes = new WeakMap<StoredRecipe[], RecipeSearchIndex>();

/** Built on the first keystroke of any search field, then shared by all of them. */
function getSearchIndex(
  recipes: StoredRecipe[],
  ingredientsById: IngredientsById,
): RecipeSearchIndex {
  const index =
    searchIndexesByRecipes.get(recipes) ?? createRecipeSearchIndex(recipes, ingredientsById);
  searchIndexesByRecipes.set(recipes, index);
  return index;
}

/** Undefined while loading. */
export function useRecipeSearch(query: string): RecipeSearch | undefined {
  const recipes = useRecipes();
  const ingredientsById = useIngredientsById();
  const conflictingRecipeIds = useConflictingRecipeIds();

  if (!recipes || !ingredientsById || !conflictingRecipeIds) return undefined;
  const matches =
    query.trim() === '' ? recipes : searchRecipes(getSearchIndex(recipes, ingredientsById), query);
  return { recipes: matches, conflictingRecipeIds };
}
