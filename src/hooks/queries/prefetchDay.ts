import type { QueryClient } from '@tanstack/react-query';

import type { SqlReader } from '@/database/database';
import { getCleanseDayDate, type Cleanse } from '@/domain/cleanse';

import { getCheckInQuery } from './useCheckIns';
import { getGuidelineHeadingsQuery } from './useGuidelines';
import { getLoggedMealsQuery } from './useMeals';
import { getPlannedMealsQuery } from './usePlannedMeals';
import { getWaterQuery } from './useWater';
import { getLatestWeightQuery } from './useWeights';
import { getLastWorkoutQuery, getWorkoutsQuery } from './useWorkouts';

/** Loads what a day shows, so that the day appears complete in one render. */
export async function prefetchDay(
  queryClient: QueryClient,
  reader: SqlReader,
  cleanse: Cleanse,
  dayNumber: number,
): Promise<void> {
  const date = getCleanseDayDate(cleanse.startDate, dayNumber);
  await Promise.all([
    queryClient.prefetchQuery(getGuidelineHeadingsQuery(reader)),
    queryClient.prefetchQuery(getWaterQuery(reader, date)),
    queryClient.prefetchQuery(getWorkoutsQuery(reader, cleanse.id, date)),
    queryClient.prefetchQuery(getLastWorkoutQuery(reader)),
    queryClient.prefetchQuery(getLatestWeightQuery(reader, date)),
    queryClient.prefetchQuery(getLoggedMealsQuery(reader, cleanse.id, date)),
    queryClient.prefetchQuery(getPlannedMealsQuery(reader, cleanse.id, dayNumber)),
    queryClient.prefetchQuery(getCheckInQuery(reader, date)),
  ]);
}
