import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import type { SqlReader } from '@/database/database';
import {
  savePreparationCompletion,
  selectPreparationTasks,
} from '@/database/repositories/preparationRepository';
import type { Cleanse } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import { getPreparationDayNumber, type PreparationTask } from '@/domain/plan/preparation';
import { useCurrentDate } from '@/store/calendarStore';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useWrite, type Write } from './useWrite';

const PREPARATION_KEY = createQueryKey('plan', 'preparation');

export function getPreparationTasksQuery(
  reader: SqlReader,
  cleanse: Cleanse,
  eveningDate: LocalDate,
): UseQueryOptions<PreparationTask[]> {
  const dayNumber = getPreparationDayNumber(cleanse, eveningDate);
  return {
    queryKey: [...PREPARATION_KEY, cleanse.id, cleanse.startDate, dayNumber],
    queryFn: () => (dayNumber === null ? [] : selectPreparationTasks(reader, cleanse, dayNumber)),
  };
}

/** Empty when tomorrow is not a day of `cleanse`. */
export function useTonightsPreparationTasks(cleanse: Cleanse): PreparationTask[] | undefined {
  return useQuery(getPreparationTasksQuery(useDatabase(), cleanse, useCurrentDate())).data;
}

/** Refetches only the tasks, as the rest of the plan is unchanged. */
export function useSavePreparationCompletion(): Write<PreparationTask> {
  const queryClient = useQueryClient();
  return useWrite<PreparationTask>({
    write: savePreparationCompletion,
    changedRoots: [],
    onCommit: () => queryClient.invalidateQueries({ queryKey: PREPARATION_KEY }),
  });
}
