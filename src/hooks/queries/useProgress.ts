import { keepPreviousData, skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { selectCleanseStatistics } from '@/database/repositories/statisticsRepository';
import {
  selectWeightEntries,
  selectWeightHistory,
  type WeightHistory,
  type WeightHistoryRequest,
} from '@/database/repositories/weightHistoryRepository';
import type { Cleanse } from '@/domain/cleanse';
import type { CleanseStatistics } from '@/domain/cleanseStatistics';
import type { DateRange } from '@/domain/localDate';
import { createWeighIns, type WeighIn } from '@/domain/weight/weightSeries';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

export type { WeightHistory };

/**
 * A hidden screen is unsubscribed, so a write only marks its data stale, and it reloads on focus.
 * The previous data stays on screen while a changed key loads.
 */
function useFocusedQuery<Data extends object>(options: UseQueryOptions<Data>): Data | undefined {
  const isFocused = useIsFocused();
  return useQuery({ ...options, subscribed: isFocused, placeholderData: keepPreviousData }).data;
}

/** Stays undefined without a `cleanse`. */
export function useCleanseStatistics(cleanse: Cleanse | null): CleanseStatistics | undefined {
  const database = useDatabase();
  const statistics = useFocusedQuery({
    queryKey: [...createQueryKey('statistics', 'cleanse'), cleanse],
    queryFn: cleanse ? () => selectCleanseStatistics(database, cleanse) : skipToken,
  });
  return cleanse ? statistics : undefined;
}

export function useWeightHistory(request: WeightHistoryRequest): WeightHistory | undefined {
  const database = useDatabase();
  return useFocusedQuery({
    queryKey: [...createQueryKey('weights', 'history'), request],
    queryFn: () => selectWeightHistory(database, request),
  });
}

/** Newest first. */
export function useWeighIns(dateRange: DateRange): WeighIn[] | undefined {
  const database = useDatabase();
  return useFocusedQuery({
    queryKey: createQueryKey('weights', 'list', dateRange.startDate, dateRange.endDate),
    queryFn: async () => createWeighIns(await selectWeightEntries(database, dateRange)),
  });
}
