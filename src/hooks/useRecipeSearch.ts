import { useMemo } from 'react';

import { fitsPreferences } from '@/domain/foodPreferences';
import { createRecipeSearchIndex, searchRecipes } from '@/domain/recipeSearch';
import type { StoredRecipe } from '@/domain/recipeSummary';

import { useFoodPreferences } from './queries/useFoodPreferences';
import { useIngredientsById, useRecipes } from './queries/useRecipes';

interface RecipeSearch {
  /** Every match, including those in `conflictingRecipeIds`. */
  recipes: StoredRecipe[];
  /** The recipes that conflict with the food preferences. */
  conflictingRecipeIds: ReadonlySet<string>;
}

/** Undefined while loading. The index is built only once there is a query. */
export function useRecipeSearch(query: string): RecipeSearch | undefined {
  const recipes = useRecipes();
  const ingredientsById = useIngredientsById();
  const preferences = useFoodPreferences();
  const hasQuery = query.trim() !== '';

  const index = useMemo(() => {
    if (!hasQuery || !recipes || !ingredientsById) return undefined;
    return createRecipeSearchIndex(recipes, ingredientsById);
  }, [hasQuery, recipes, ingredientsById]);

  const conflictingRecipeIds = useMemo(() => {
    if (!recipes || !ingredientsById || !preferences) return undefined;
    const conflicting = recipes.filter(
      (recipe) => !fitsPreferences(recipe, preferences, ingredientsById),
    );
    return new Set(conflicting.map(({ id }) => id));
  }, [recipes, ingredientsById, preferences]);

  if (!recipes || !conflictingRecipeIds) return undefined;
  return { recipes: index ? searchRecipes(index, query) : recipes, conflictingRecipeIds };
}
