import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { WORKOUT_STRINGS } from '@/constants/strings/workouts';
import type { SqlReader } from '@/database/database';
import {
  deleteWorkoutEntry,
  saveWorkoutEntry,
  selectLastWorkoutEntry,
  selectWorkoutEntries,
  upsertWorkoutEntry,
} from '@/database/repositories/workoutRepository';
import type { LocalDate } from '@/domain/localDate';
import type { WorkoutEntry } from '@/domain/workout';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useUndoableDelete } from './useUndoableDelete';
import { useWrite, type Write } from './useWrite';

const CHANGED_ROOTS = ['workouts', 'statistics'] as const;

export function getWorkoutsQuery(
  reader: SqlReader,
  cleanseId: string,
  date: LocalDate,
): UseQueryOptions<WorkoutEntry[]> {
  return {
    queryKey: createQueryKey('workouts', cleanseId, date),
    queryFn: () => selectWorkoutEntries(reader, cleanseId, date),
  };
}

export function getLastWorkoutQuery(reader: SqlReader): UseQueryOptions<WorkoutEntry | null> {
  return {
    queryKey: createQueryKey('workouts', 'last'),
    queryFn: () => selectLastWorkoutEntry(reader),
  };
}

export function useWorkouts(cleanseId: string, date: LocalDate): WorkoutEntry[] | undefined {
  return useQuery(getWorkoutsQuery(useDatabase(), cleanseId, date)).data;
}

export function useLastWorkout(): WorkoutEntry | null | undefined {
  return useQuery(getLastWorkoutQuery(useDatabase())).data;
}

export function useSaveWorkout(): Write<WorkoutEntry> {
  return useWrite({
    write: (transaction, entry: WorkoutEntry, { currentDate }) =>
      saveWorkoutEntry(transaction, entry, currentDate),
    changedRoots: CHANGED_ROOTS,
  });
}

export function useDeleteWorkout(): Write<WorkoutEntry> {
  return useUndoableDelete<WorkoutEntry>({
    deleteEntry: (transaction, { id }) => deleteWorkoutEntry(transaction, id),
    restoreEntry: upsertWorkoutEntry,
    changedRoots: CHANGED_ROOTS,
    message: WORKOUT_STRINGS.deleted,
  });
}
