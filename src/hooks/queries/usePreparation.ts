import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  savePreparationCompletion,
  selectPreparationTasks,
} from '@/database/repositories/preparationRepository';
import type { Cleanse } from '@/domain/cleanse';
import { getPreparationDayNumber, type PreparationTask } from '@/domain/preparation';
import { useCurrentDate } from '@/store/calendarStore';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useWrite, type Write } from './useWrite';

const PREPARATION_KEY = createQueryKey('plan', 'preparation');

/** Empty when tomorrow is not a day of `cleanse`. */
export function useTonightsPreparationTasks(cleanse: Cleanse): PreparationTask[] | undefined {
  const database = useDatabase();
  const dayNumber = getPreparationDayNumber(cleanse, useCurrentDate());
  return useQuery({
    queryKey: [...PREPARATION_KEY, cleanse.id, cleanse.startDate, dayNumber],
    queryFn: () => (dayNumber === null ? [] : selectPreparationTasks(database, cleanse, dayNumber)),
  }).data;
}

/** Refetches only the tasks, as the rest of the plan is unchanged. */
export function useSavePreparationCompletion(): Write<PreparationTask> {
  const queryClient = useQueryClient();
  return useWrite<PreparationTask>({
    write: savePreparationCompletion,
    changedRoots: ['reminders'],
    onCommit: () => queryClient.invalidateQueries({ queryKey: PREPARATION_KEY }),
  });
}
