import { createTestDatabase } from '@tests/support/testDatabase';

import { parseLocalDate } from '@/domain/localDate';

import type { Database } from '../database';
import { changeWaterGlasses, selectWaterGlasses } from './waterRepository';

const DATE = parseLocalDate('2027-03-09');

let database: Database;

function addGlasses(glassDelta: number, date = DATE) {
  return database.runTransaction((transaction) =>
    changeWaterGlasses(transaction, { date, glassDelta }, DATE),
  );
}

beforeEach(async () => {
  database = await createTestDatabase();
});

test('counts three concurrent increments', async () => {
  await Promise.all([addGlasses(1), addGlasses(1), addGlasses(1)]);

  expect(await selectWaterGlasses(database, DATE)).toBe(3);
});

test('stops at 0', async () => {
  expect(await addGlasses(-1)).toBe(0);
});

test('stops at 40', async () => {
  await addGlasses(40);

  expect(await addGlasses(1)).toBe(40);
});

test('rejects a future date', async () => {
  await expect(addGlasses(1, parseLocalDate('2027-03-10'))).rejects.toThrow('must not be after');
});
