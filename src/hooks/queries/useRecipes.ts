import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { SqlReader } from '@/database/database';
import {
  selectIngredientsById,
  selectRecipe,
  selectRecipes,
  selectRecipeTitles,
} from '@/database/repositories/recipeRepository';
import type { IngredientsById } from '@/domain/food/ingredient';
import type { RecipeTitlesById, StoredRecipe } from '@/domain/recipe/recipeSummary';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

export function getRecipesQuery(reader: SqlReader): UseQueryOptions<StoredRecipe[]> {
  return {
    queryKey: createQueryKey('content', 'recipes'),
    queryFn: () => selectRecipes(reader),
    gcTime: Infinity,
  };
}

/** Every recipe that is not retired, sorted by title. */
export function useRecipes(): StoredRecipe[] | undefined {
  return useQuery(getRecipesQuery(useDatabase())).data;
}

export function useRecipe(recipeId: string): StoredRecipe | null | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'recipe', recipeId),
    queryFn: () => selectRecipe(database, recipeId),
  }).data;
}

export function getRecipeTitlesQuery(reader: SqlReader): UseQueryOptions<RecipeTitlesById> {
  return {
    queryKey: createQueryKey('content', 'recipeTitles'),
    queryFn: () => selectRecipeTitles(reader),
  };
}

export function useRecipeTitles(): RecipeTitlesById | undefined {
  return useQuery(getRecipeTitlesQuery(useDatabase())).data;
}

export function getIngredientsQuery(reader: SqlReader): UseQueryOptions<IngredientsById> {
  return {
    queryKey: createQueryKey('content', 'ingredients'),
    queryFn: () => selectIngredientsById(reader),
    gcTime: Infinity,
  };
}

export function useIngredientsById(): IngredientsById | undefined {
  return useQuery(getIngredientsQuery(useDatabase())).data;
}
