import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '../useDatabase';
import { useServices } from '../useServices';
import { loadFruitFacts, type LoadedFacts } from './loadFruitFacts';
import { createQueryKey } from './queryKeys';

interface FruitFactsQuery {
  /** Undefined while loading, and null when the facts are unavailable. */
  result: LoadedFacts | null | undefined;
  reload: () => Promise<unknown>;
}

/** Unmounting the caller aborts the query's signal. */
export function useFruitFacts(fruitKey: string): FruitFactsQuery {
  const database = useDatabase();
  const services = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: createQueryKey('fruitFacts', fruitKey),
    queryFn: ({ signal }) => loadFruitFacts(database, services, fruitKey, signal),
    // SQLite is the cache. A result kept in memory would outlive its 30 days, or repeat a failure.
    gcTime: 0,
  });
  return { result: isFetching ? undefined : data, reload: refetch };
}
