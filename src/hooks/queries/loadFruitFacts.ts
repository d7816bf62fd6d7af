import type { Database } from '@/database/database';
import { selectCachedFacts, upsertCachedFacts } from '@/database/repositories/fruitFactsRepository';
import {
  FRUIT_FACTS_TIMEOUT_MS,
  isCacheEntryFresh,
  type Facts,
  type FetchedFacts,
} from '@/domain/food/fruitFacts';
import type { Services } from '@/services/services';

export interface LoadedFacts extends FetchedFacts {
  /** True for an expired cache entry that could not be refreshed. */
  isStale: boolean;
}

type FruitFactsServices = Pick<Services, 'fruitFacts' | 'clock' | 'logError'>;

/** Resolves to null on a failure, and after `FRUIT_FACTS_TIMEOUT_MS` without a response. */
async function requestFacts(
  { fruitFacts, logError }: FruitFactsServices,
  fruitKey: string,
): Promise<Facts | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FRUIT_FACTS_TIMEOUT_MS);
  });
  try {
    return await Promise.race([fruitFacts.get(fruitKey), timeout]);
  } catch (error) {
    logError(error);
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Returns a fresh cache entry, else the provider's response, else a stale entry, else null.
 * Nothing is cached once `signal` has aborted: the user may have erased all data since then.
 */
export async function loadFruitFacts(
  database: Database,
  services: FruitFactsServices,
  fruitKey: string,
  signal: AbortSignal,
): Promise<LoadedFacts | null> {
  const { clock, logError } = services;
  const cached = await selectCachedFacts(database, fruitKey);
  if (cached && isCacheEntryFresh(cached.fetchedAt, clock.getCurrentTime())) {
    return { ...cached, isStale: false };
  }

  const facts = await requestFacts(services, fruitKey);
  if (!facts) return cached && { ...cached, isStale: true };

  const fetched = { facts, fetchedAt: clock.getCurrentTime() };
  await database
    .runTransaction(async (transaction) => {
      if (!signal.aborted) await upsertCachedFacts(transaction, fruitKey, fetched);
    })
    .catch(logError);
  return { ...fetched, isStale: false };
}
