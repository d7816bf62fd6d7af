import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { WEIGHT_STRINGS } from '@/constants/strings/weight';
import type { SqlReader } from '@/database/database';
import {
  deleteWeightEntry,
  saveWeightEntry,
  selectLatestWeightEntry,
  selectWeightEntryOnDate,
  upsertWeightEntry,
} from '@/database/repositories/weightRepository';
import type { LocalDate } from '@/domain/localDate';
import type { WeightEntry } from '@/domain/weight/weight';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useUndoableDelete } from './useUndoableDelete';
import { useWrite, type Write } from './useWrite';

const CHANGED_ROOTS = ['weights', 'statistics'] as const;

export function getLatestWeightQuery(
  reader: SqlReader,
  date: LocalDate,
): UseQueryOptions<WeightEntry | null> {
  return {
    queryKey: createQueryKey('weights', 'latest', date),
    queryFn: () => selectLatestWeightEntry(reader, date),
  };
}

/** The entry on `date`, or else the nearest earlier one. */
export function useLatestWeight(date: LocalDate): WeightEntry | null | undefined {
  return useQuery(getLatestWeightQuery(useDatabase(), date)).data;
}

/** Returns an uncached lookup, for the check that precedes a save. */
export function useWeightLookup(): (date: LocalDate) => Promise<WeightEntry | null> {
  const database = useDatabase();
  return (date) => selectWeightEntryOnDate(database, date);
}

export function useSaveWeight(): Write<WeightEntry> {
  return useWrite({
    write: (transaction, entry: WeightEntry, { currentDate }) =>
      saveWeightEntry(transaction, entry, currentDate),
    changedRoots: CHANGED_ROOTS,
  });
}

export function useDeleteWeight(): Write<WeightEntry> {
  return useUndoableDelete<WeightEntry>({
    deleteEntry: (transaction, { id }) => deleteWeightEntry(transaction, id),
    restoreEntry: upsertWeightEntry,
    changedRoots: CHANGED_ROOTS,
    message: WEIGHT_STRINGS.deleted,
  });
}
