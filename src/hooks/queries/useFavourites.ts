import { useQuery } from '@tanstack/react-query';

import {
  selectFavouriteRecipeIds,
  setFavourite,
  type FavouriteChange,
} from '@/database/repositories/favouriteRepository';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useWrite, type Write } from './useWrite';

/** The caller re-renders only when the result of `select` changes. */
function useFavouriteSelection<Selection>(
  select: (recipeIds: ReadonlySet<string>) => Selection,
): Selection | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('favourites'),
    queryFn: () => selectFavouriteRecipeIds(database),
    select,
    gcTime: Infinity,
  }).data;
}

export function useIsFavourite(recipeId: string): boolean {
  return useFavouriteSelection((recipeIds) => recipeIds.has(recipeId)) ?? false;
}

/** Null unless `isEnabled`, so that a new favourite does not re-render an unfiltered list. */
export function useFavouriteRecipeIds(isEnabled: boolean): ReadonlySet<string> | null | undefined {
  return useFavouriteSelection((recipeIds) => (isEnabled ? recipeIds : null));
}

export function useSetFavourite(): Write<FavouriteChange> {
  return useWrite<FavouriteChange>({
    write: (transaction, change, { now }) => setFavourite(transaction, change, now),
    changedRoots: ['favourites'],
  });
}
