import { loadScenario } from '@dev/scenarios';
import { createTestDatabase } from '@tests/support/testDatabase';

import type { Cleanse } from '@/domain/cleanse';

import type { Database } from '../database';
import { selectNewestCleanse } from './cleanseRepository';
import { selectWeightHistory } from './weightHistoryRepository';

let database: Database;
let cleanse: Cleanse | null;

beforeAll(async () => {
  database = await createTestDatabase();
  await loadScenario(database, 'ten-years', new Date('2027-03-09T13:00'));
  cleanse = await selectNewestCleanse(database);
}, 60_000);

test('reads only the 9 days of the cleanse and the 14 before, out of ten years', async () => {
  const request = { cleanse, isLatestCleanse: true, selection: null };
  expect((await selectWeightHistory(database, request)).samples).toHaveLength(23);
});

test('reads every weight for allTime', async () => {
  const selection = { range: 'allTime', totalEntryCount: 3675 } as const;
  const request = { cleanse, isLatestCleanse: true, selection };
  expect((await selectWeightHistory(database, request)).samples).toHaveLength(3675);
});

test('returns the two newest entries for the list', async () => {
  const request = { cleanse, isLatestCleanse: true, selection: null };
  const { recentWeighIns } = await selectWeightHistory(database, request);
  expect(recentWeighIns.map(({ entry }) => entry.date)).toEqual(['2027-03-09', '2027-03-08']);
});
