import { subDays } from 'date-fns/subDays';

import { upsertCachedFacts } from '@/database/repositories/fruitFactsRepository';

import { MANGO_FACTS } from '../fakes/fakeFruitFacts';
import type { ScenarioContext } from './scenarioContext';

export function writeStaleFruitFacts({ transaction, now }: ScenarioContext): Promise<void> {
  const fetchedAt = subDays(now, 45);
  return upsertCachedFacts(transaction, 'mango', { facts: MANGO_FACTS, fetchedAt });
}
