import { useQuery } from '@tanstack/react-query';

import { selectCleanses, selectNewestCleanse } from '@/database/repositories/cleanseRepository';
import { isCleanseOpen, type Cleanse } from '@/domain/cleanse';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

export const NEWEST_CLEANSE_KEY = createQueryKey('cleanses', 'newest');

/** Null when no cleanse exists. Launch loads it before the first screen renders. */
export function useNewestCleanse(): Cleanse | null {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: NEWEST_CLEANSE_KEY,
    queryFn: () => selectNewestCleanse(database),
    gcTime: Infinity,
  });
  return data ?? null;
}

/** Newest first. */
export function useCleanses(): Cleanse[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('cleanses', 'all'),
    queryFn: () => selectCleanses(database),
  }).data;
}

/** The planned or active cleanse. With none, the plan that is shown is the next cleanse's. */
export function useOpenCleanse(): Cleanse | null {
  const cleanse = useNewestCleanse();
  return cleanse && isCleanseOpen(cleanse) ? cleanse : null;
}
