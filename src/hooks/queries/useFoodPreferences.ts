import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { SqlReader } from '@/database/database';
import { selectFoodPreferences } from '@/database/repositories/foodPreferencesRepository';
import { DEFAULT_FOOD_PREFERENCES, type FoodPreferences } from '@/domain/foodPreferences';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

export function getFoodPreferencesQuery(
  reader: SqlReader,
): UseQueryOptions<FoodPreferences | null> {
  return {
    queryKey: createQueryKey('foodPreferences'),
    queryFn: () => selectFoodPreferences(reader),
    gcTime: Infinity,
  };
}

/** Undefined while loading, so that no conflicting recipe is shown in the meantime. */
export function useFoodPreferences(): FoodPreferences | undefined {
  const { data } = useQuery(getFoodPreferencesQuery(useDatabase()));
  return data === null ? DEFAULT_FOOD_PREFERENCES : data;
}
