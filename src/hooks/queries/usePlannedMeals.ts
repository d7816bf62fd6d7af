import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { SqlReader } from '@/database/database';
import { selectPlannedMeals } from '@/database/repositories/planRepository';
import type { PlannedMeal } from '@/domain/plan/plannedMeal';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

export function getPlannedMealsQuery(
  reader: SqlReader,
  cleanseId: string | null,
  dayNumber: number,
): UseQueryOptions<PlannedMeal[]> {
  return {
    queryKey: createQueryKey('plan', 'meals', cleanseId, dayNumber),
    queryFn: () => selectPlannedMeals(reader, cleanseId, dayNumber),
  };
}

/** A null `cleanseId` selects the plan for the next cleanse, which has not been started. */
export function usePlannedMeals(
  cleanseId: string | null,
  dayNumber: number,
): PlannedMeal[] | undefined {
  return useQuery(getPlannedMealsQuery(useDatabase(), cleanseId, dayNumber)).data;
}
