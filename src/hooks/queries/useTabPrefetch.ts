import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDatabase } from '../useDatabase';
import { getCleansesQuery } from './useCleanses';
import { getGroceryItemsQuery } from './useGrocery';
import { getIngredientsQuery, getRecipesQuery, getRecipeTitlesQuery } from './useRecipes';

/** Keeps the reads out of the first paint of Today. */
const PREFETCH_DELAY_MS = 600;

/** Loads the other tabs' data after launch, so that a first visit renders no empty screen first. */
export function useTabPrefetch(): void {
  const database = useDatabase();
  const queryClient = useQueryClient();

  useEffect(() => {
    const timer = setTimeout(() => {
      void queryClient.prefetchQuery(getRecipesQuery(database));
      void queryClient.prefetchQuery(getIngredientsQuery(database));
      void queryClient.prefetchQuery(getRecipeTitlesQuery(database));
      void queryClient.prefetchQuery(getGroceryItemsQuery(database));
      void queryClient.prefetchQuery(getCleansesQuery(database));
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, queryClient]);
}
