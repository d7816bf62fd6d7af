import { useQuery } from '@tanstack/react-query';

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

/** Every recipe that is not retired, sorted by title. */
export function useRecipes(): StoredRecipe[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'recipes'),
    queryFn: () => selectRecipes(database),
    gcTime: Infinity,
  }).data;
}

export function useRecipe(recipeId: string): StoredRecipe | null | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'recipe', recipeId),
    queryFn: () => selectRecipe(database, recipeId),
  }).data;
}

export function useRecipeTitles(): RecipeTitlesById | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'recipeTitles'),
    queryFn: () => selectRecipeTitles(database),
  }).data;
}

export function useIngredientsById(): IngredientsById | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'ingredients'),
    queryFn: () => selectIngredientsById(database),
    gcTime: Infinity,
  }).data;
}
