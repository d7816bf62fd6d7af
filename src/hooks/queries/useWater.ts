import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import type { SqlReader } from '@/database/database';
import {
  changeWaterGlasses,
  selectWaterGlasses,
  type WaterChange,
} from '@/database/repositories/waterRepository';
import type { LocalDate } from '@/domain/localDate';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useWrite, type Write } from './useWrite';

export function getWaterQuery(reader: SqlReader, date: LocalDate): UseQueryOptions<number> {
  return {
    queryKey: createQueryKey('water', date),
    queryFn: () => selectWaterGlasses(reader, date),
  };
}

export function useWaterGlasses(date: LocalDate): number | undefined {
  return useQuery(getWaterQuery(useDatabase(), date)).data;
}

export function useChangeWater(): Write<WaterChange> {
  const queryClient = useQueryClient();
  return useWrite({
    write: (transaction, change: WaterChange, { currentDate }) =>
      changeWaterGlasses(transaction, change, currentDate),
    changedRoots: ['statistics'],
    onCommit: (glassCount, { date }) => {
      queryClient.setQueryData(createQueryKey('water', date), glassCount);
    },
  });
}
