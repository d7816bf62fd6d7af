import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { MEAL_STRINGS } from '@/constants/strings/meals';
import type { SqlReader } from '@/database/database';
import {
  deleteMealEntry,
  saveMealEntry,
  selectLoggedMeals,
  selectRecentMeals,
  upsertMealEntries,
} from '@/database/repositories/mealRepository';
import type { LocalDate } from '@/domain/localDate';
import type { LoggedMeal, MealEntry } from '@/domain/meal/meal';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useUndoableDelete } from './useUndoableDelete';
import { useWrite, type Write } from './useWrite';

const CHANGED_ROOTS = ['meals', 'statistics'] as const;

export function getLoggedMealsQuery(
  reader: SqlReader,
  cleanseId: string,
  date: LocalDate,
): UseQueryOptions<LoggedMeal[]> {
  return {
    queryKey: createQueryKey('meals', cleanseId, date),
    queryFn: () => selectLoggedMeals(reader, cleanseId, date),
  };
}

export function useLoggedMeals(cleanseId: string, date: LocalDate): LoggedMeal[] | undefined {
  return useQuery(getLoggedMealsQuery(useDatabase(), cleanseId, date)).data;
}

export function useRecentMeals(cleanseId: string): LoggedMeal[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('meals', cleanseId, 'recent'),
    queryFn: () => selectRecentMeals(database, cleanseId),
  }).data;
}

export function useSaveMeal(): Write<MealEntry> {
  return useWrite({
    write: (transaction, entry: MealEntry, { currentDate }) =>
      saveMealEntry(transaction, entry, currentDate),
    changedRoots: CHANGED_ROOTS,
  });
}

export function useDeleteMeal(): Write<MealEntry> {
  return useUndoableDelete<MealEntry>({
    deleteEntry: (transaction, { id }) => deleteMealEntry(transaction, id),
    restoreEntry: (transaction, entry) => upsertMealEntries(transaction, [entry]),
    changedRoots: CHANGED_ROOTS,
    message: MEAL_STRINGS.deleted,
  });
}
