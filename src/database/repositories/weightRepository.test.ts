import { createWeightEntry } from '@tests/support/entryFactories';
import { createTestDatabase } from '@tests/support/testDatabase';

import { parseLocalDate } from '@/domain/localDate';
import { convertToKilograms, type WeightEntry } from '@/domain/weight/weight';

import type { Database } from '../database';
import { saveWeightEntry, selectLatestWeightEntry } from './weightRepository';

let database: Database;

function saveWeight(entry: WeightEntry, currentDate = '2027-03-09') {
  return database.runTransaction((transaction) =>
    saveWeightEntry(transaction, entry, parseLocalDate(currentDate)),
  );
}

function selectStoredWeights() {
  return database.selectRows('SELECT date, weight_kg, note FROM weight_entry ORDER BY date');
}

beforeEach(async () => {
  database = await createTestDatabase();
});

test.each([
  [44, 19.95806428],
  [660, 299.3709642],
])('stores %i lb as %d kg', async (pounds, expectedWeightKg) => {
  await saveWeight(createWeightEntry('2027-03-01', convertToKilograms(pounds, 'standard')));

  expect(await selectStoredWeights()).toMatchObject([
    { weight_kg: expect.closeTo(expectedWeightKg, 8) },
  ]);
});

test('keeps the note of a replaced entry', async () => {
  await saveWeight(createWeightEntry('2027-03-01', 70, 'After a run'));

  await saveWeight({ ...createWeightEntry('2027-03-01', 69), id: 'replacement' });

  expect(await selectStoredWeights()).toEqual([
    { date: '2027-03-01', weight_kg: 69, note: 'After a run' },
  ]);
});

test('prefers the note of the replacing entry', async () => {
  await saveWeight(createWeightEntry('2027-03-01', 70, 'Old'));

  await saveWeight({ ...createWeightEntry('2027-03-01', 69, 'New'), id: 'replacement' });

  expect(await selectStoredWeights()).toMatchObject([{ note: 'New' }]);
});

test('clears the note of an edited entry', async () => {
  await saveWeight(createWeightEntry('2027-03-01', 70, 'Old'));

  await saveWeight(createWeightEntry('2027-03-01', 70));

  expect(await selectStoredWeights()).toMatchObject([{ note: null }]);
});

test('rejects a future date', async () => {
  await expect(saveWeight(createWeightEntry('2027-03-10', 70))).rejects.toThrow(
    'must not be after',
  );
});

test('edits an entry that a clock change left in the future', async () => {
  await saveWeight(createWeightEntry('2027-03-09', 70));

  await saveWeight(createWeightEntry('2027-03-09', 71), '2027-03-08');

  expect(await selectStoredWeights()).toMatchObject([{ weight_kg: 71 }]);
});

test('finds the nearest earlier entry for a date with none', async () => {
  await saveWeight(createWeightEntry('2027-03-01', 70));
  await saveWeight(createWeightEntry('2027-03-08', 68));

  const entry = await selectLatestWeightEntry(database, parseLocalDate('2027-03-05'));

  expect(entry?.weightKg).toBe(70);
});
