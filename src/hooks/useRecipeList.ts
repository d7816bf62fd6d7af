import type { RecipeCategory } from '@/domain/recipe/recipe';
import { filterRecipes, type FilteredRecipes } from '@/domain/recipe/recipeFilter';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

import { useFavouriteRecipeIds } from './queries/useFavourites';
import { useRecipeSearch } from './useRecipeSearch';

export interface RecipeListFilters {
  query: string;
  category: RecipeCategory | null;
  isFavouritesOnly: boolean;
  includesConflicting: boolean;
}

export interface RecipeListResult extends FilteredRecipes<RecipeSummary> {
  conflictingRecipeIds: ReadonlySet<string>;
  /** True when the favourites filter is on and the user has no favourite. */
  lacksFavourites: boolean;
}

/** Undefined while loading. */
export function useRecipeList(filters: RecipeListFilters): RecipeListResult | undefined {
  const { query, category, isFavouritesOnly, includesConflicting } = filters;
  const search = useRecipeSearch(query);
  const favouriteRecipeIds = useFavouriteRecipeIds(isFavouritesOnly);
  if (!search || favouriteRecipeIds === undefined) return undefined;

  const { recipes, conflictingRecipeIds } = search;
  const filter = { category, favouriteRecipeIds, conflictingRecipeIds, includesConflicting };
  return {
    ...filterRecipes(recipes, filter),
    conflictingRecipeIds,
    lacksFavourites: favouriteRecipeIds?.size === 0,
  };
}
