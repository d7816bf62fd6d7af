import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { SqlReader } from '@/database/database';
import {
  selectGuideline,
  selectGuidelineHeadings,
} from '@/database/repositories/guidelineRepository';
import type { GuidelineHeading, GuidelineText } from '@/domain/guideline';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

export function getGuidelineHeadingsQuery(reader: SqlReader): UseQueryOptions<GuidelineHeading[]> {
  return {
    queryKey: createQueryKey('content', 'guidelines'),
    queryFn: () => selectGuidelineHeadings(reader),
    gcTime: Infinity,
  };
}

/** Day N is at index N - 1. */
export function useGuidelineHeadings(): GuidelineHeading[] | undefined {
  return useQuery(getGuidelineHeadingsQuery(useDatabase())).data;
}

export function useGuideline(dayNumber: number): GuidelineText | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'guideline', dayNumber),
    queryFn: () => selectGuideline(database, dayNumber),
  }).data;
}
