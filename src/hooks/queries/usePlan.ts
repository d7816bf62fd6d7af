import { useQuery } from '@tanstack/react-query';

import {
  selectPlanMeals,
  selectPlannedDayMeals,
  type PlannedDayMeal,
} from '@/database/repositories/planRepository';
import { CLEANSE_DAY_COUNT } from '@/domain/cleanse';
import type { PlanMeal } from '@/domain/plan/planMeal';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

/** All 28 days, sorted by day and position. A null `cleanseId` selects the next cleanse's plan. */
export function usePlanMeals(cleanseId: string | null): PlanMeal[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('plan', 'allMeals', cleanseId),
    queryFn: () => selectPlanMeals(database, cleanseId),
  }).data;
}

/** As `usePlanMeals`, with a summary of each recipe in place of its id. */
export function usePlannedDayMeals(cleanseId: string | null): PlannedDayMeal[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('plan', 'summaries', cleanseId),
    queryFn: () => selectPlannedDayMeals(database, cleanseId, 1, CLEANSE_DAY_COUNT),
  }).data;
}
