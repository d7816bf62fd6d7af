import { useMemo } from 'react';

import { fitsPreferences } from '@/domain/food/foodPreferences';

import { useFoodPreferences } from './queries/useFoodPreferences';
import { useIngredientsById, useRecipes } from './queries/useRecipes';

/** The recipes that conflict with the food preferences. Undefined while loading. */
export function useConflictingRecipeIds(): ReadonlySet<string> | undefined {
  const recipes = useRecipes();
  const ingredientsById = useIngredientsById();
  const preferences = useFoodPreferences();

  return useMemo(() => {
    if (!recipes || !ingredientsById || !preferences) return undefined;
    const conflicting = recipes.filter(
      (recipe) => !fitsPreferences(recipe, preferences, ingredientsById),
    );
    return new Set(conflicting.map(({ id }) => id));
  }, [recipes, ingredientsById, preferences]);
}
