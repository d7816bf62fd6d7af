import { parseFacts, type FetchedFacts } from '@/domain/food/fruitFacts';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';
import { insertRows } from '../insertRows';

/** A row whose payload is not valid counts as absent, so that the next response replaces it. */
export async function selectCachedFacts(
  reader: SqlReader,
  fruitKey: string,
): Promise<FetchedFacts | null> {
  const row = await selectFirstRow<{ payload: string; fetchedAt: string }>(
    reader,
    'SELECT payload, fetched_at AS fetchedAt FROM fruit_facts_cache WHERE fruit_key = ?',
    [fruitKey],
  );
  const facts = row && parseFacts(JSON.parse(row.payload));
  return row && facts && { facts, fetchedAt: new Date(row.fetchedAt) };
}

export function upsertCachedFacts(
  transaction: Transaction,
  fruitKey: string,
  { facts, fetchedAt }: FetchedFacts,
): Promise<void> {
  const row = {
    fruit_key: fruitKey,
    payload: JSON.stringify(facts),
    fetched_at: fetchedAt.toISOString(),
  };
  return insertRows(transaction, 'fruit_facts_cache', [row], 'fruit_key');
}
