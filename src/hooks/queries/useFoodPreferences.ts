import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { SqlReader } from '@/database/database';
import { replanUpcomingDays } from '@/database/planning';
import {
  selectFoodPreferences,
  upsertFoodPreferences,
} from '@/database/repositories/foodPreferencesRepository';
import { DEFAULT_FOOD_PREFERENCES, type FoodPreferences } from '@/domain/food/foodPreferences';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useWrite, type Write } from './useWrite';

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

/** False while loading, so that the offer never flashes for a user who has answered it. */
export function useIsPreferencesPromptPending(): boolean {
  return useQuery(getFoodPreferencesQuery(useDatabase())).data === null;
}

/** Stores the defaults, which leave the plan as it is. Saved preferences are kept. */
export function useDismissPreferencesPrompt(): Write {
  return useWrite({
    write: async (transaction) => {
      if (await selectFoodPreferences(transaction)) return;
      await upsertFoodPreferences(transaction, DEFAULT_FOOD_PREFERENCES);
    },
    changedRoots: ['foodPreferences'],
  });
}

/** Stores the preferences and fits the upcoming days of the plan to them. */
export function useSaveFoodPreferences(): Write<FoodPreferences> {
  return useWrite<FoodPreferences>({
    write: async (transaction, preferences, { currentDate }) => {
      await upsertFoodPreferences(transaction, preferences);
      await replanUpcomingDays(transaction, currentDate);
    },
    changedRoots: ['foodPreferences', 'plan'],
  });
}
