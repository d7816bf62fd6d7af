import { createMealEntry } from '@tests/support/entryFactories';
import { createTestDatabase } from '@tests/support/testDatabase';

import { parseLocalDate } from '@/domain/localDate';
import type { MealEntry } from '@/domain/meal/meal';

import type { Database } from '../database';
import { insertCleanse } from './cleanseRepository';
import { saveMealEntry, selectLoggedMeals } from './mealRepository';

const START_DATE = parseLocalDate('2027-03-01');

let database: Database;

function saveMeal(fields: Partial<MealEntry>) {
  return database.runTransaction((transaction) =>
    saveMealEntry(transaction, createMealEntry(fields), parseLocalDate('2027-03-09')),
  );
}

beforeEach(async () => {
  database = await createTestDatabase();
  await database.runTransaction((transaction) =>
    insertCleanse(transaction, { id: 'cleanse-1', startDate: START_DATE }, new Date(2027, 2, 9)),
  );
});

test('sorts the meals of a day by time', async () => {
  await saveMeal({ id: 'late', time: '13:00' });
  await saveMeal({ id: 'early', time: '09:05' });

  const meals = await selectLoggedMeals(database, 'cleanse-1', START_DATE);

  expect(meals.map(({ id }) => id)).toEqual(['early', 'late']);
});

test.each(['2027-02-28', '2027-03-10'])('rejects %s, outside days 1 to 9', async (date) => {
  await expect(saveMeal({ date: parseLocalDate(date) })).rejects.toThrow('must be on day 1..9');
});

test.each([
  ['neither a recipe nor text', { freeText: null }],
  ['both a recipe and text', { recipeId: 'rainbow-crunch-salad' }],
  ['81 characters', { freeText: 'a'.repeat(81) }],
  ['an invalid time', { time: '7:5' }],
])('rejects a meal with %s', async (_description, fields) => {
  await expect(saveMeal(fields)).rejects.toThrow('CHECK');
});

test('rejects an unknown recipe', async () => {
  await expect(saveMeal({ recipeId: 'unknown', freeText: null })).rejects.toThrow('FOREIGN KEY');
});
