import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { CHECK_IN_STRINGS } from '@/constants/strings/checkIn';
import type { SqlReader } from '@/database/database';
import {
  deleteCheckIn,
  saveCheckIn,
  selectCheckIn,
  upsertCheckIns,
  type CheckInChange,
} from '@/database/repositories/checkInRepository';
import type { CheckIn } from '@/domain/checkIn';
import type { LocalDate } from '@/domain/localDate';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useUndoableDelete } from './useUndoableDelete';
import { useWrite, type Write } from './useWrite';

const CHANGED_ROOTS = ['checkIns', 'statistics'] as const;

export function getCheckInQuery(
  reader: SqlReader,
  date: LocalDate,
): UseQueryOptions<CheckIn | null> {
  return {
    queryKey: createQueryKey('checkIns', date),
    queryFn: () => selectCheckIn(reader, date),
  };
}

export function useCheckIn(date: LocalDate): CheckIn | null | undefined {
  return useQuery(getCheckInQuery(useDatabase(), date)).data;
}

export function useSaveCheckIn(): Write<CheckInChange> {
  return useWrite({
    write: (transaction, change: CheckInChange, { currentDate }) =>
      saveCheckIn(transaction, change, currentDate),
    changedRoots: CHANGED_ROOTS,
  });
}

export function useDeleteCheckIn(): Write<CheckIn> {
  return useUndoableDelete<CheckIn>({
    deleteEntry: (transaction, { date }) => deleteCheckIn(transaction, date),
    restoreEntry: (transaction, checkIn) => upsertCheckIns(transaction, [checkIn]),
    changedRoots: CHANGED_ROOTS,
    message: CHECK_IN_STRINGS.removed,
  });
}
