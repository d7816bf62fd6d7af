import { writeWeights } from '@tests/support/progressFixtures';
import { createTestDatabase } from '@tests/support/testDatabase';

import { sumDailyMeasure } from '@/domain/cleanseStatistics';
import { parseLocalDate } from '@/domain/localDate';

import type { Database } from '../database';
import {
  abandonOpenCleanse,
  insertCleanse,
  selectCleanse,
  synchronizeCleanseStatus,
} from './cleanseRepository';
import { selectCleanseStatistics } from './statisticsRepository';

let database: Database;

function startCleanse(id: string, date: string) {
  return database.runTransaction((transaction) =>
    insertCleanse(transaction, { id, startDate: parseLocalDate(date) }, new Date(`${date}T12:00`)),
  );
}

function abandonCleanse(date: string) {
  return database.runTransaction((transaction) =>
    abandonOpenCleanse(transaction, new Date(`${date}T12:00`)),
  );
}

function executeScript(sql: string) {
  return database.runTransaction((transaction) => transaction.executeScript(sql));
}

async function selectStatistics(cleanseId: string) {
  return selectCleanseStatistics(database, await selectCleanse(database, cleanseId));
}

beforeEach(async () => {
  database = await createTestDatabase();
  await startCleanse('first', '2027-03-01');
});

test('the window ends on day 28 when completion is detected months later', async () => {
  await database.runTransaction((transaction) =>
    synchronizeCleanseStatus(transaction, new Date('2027-09-01T12:00')),
  );
  await database.runTransaction((transaction) =>
    writeWeights(transaction, { '2027-03-01': 70, '2027-03-28': 68, '2027-03-29': 60 }),
  );
  expect((await selectStatistics('first')).weightChangeKg).toBe(-2);
});

test('a weight before the start is not part of the change', async () => {
  await database.runTransaction((transaction) =>
    writeWeights(transaction, { '2027-02-22': 72, '2027-03-01': 70 }),
  );
  expect((await selectStatistics('first')).weightChangeKg).toBeNull();
});

test('the window of an abandoned cleanse ends on the date of abandoning', async () => {
  await abandonCleanse('2027-03-06');
  await executeScript("INSERT INTO water_log VALUES ('2027-03-06', 5), ('2027-03-07', 8)");
  expect(sumDailyMeasure((await selectStatistics('first')).days, 'glassCount')).toBe(5);
});

describe('after abandoning and restarting on one day', () => {
  beforeEach(async () => {
    await executeScript(`
      INSERT INTO water_log VALUES ('2027-03-06', 5);
      INSERT INTO workout_entry VALUES ('workout', 1, 'first', '2027-03-06', 'walk', 30, NULL);
      INSERT INTO meal_entry VALUES ('meal', 'first', '2027-03-06', 'lunch', NULL, 'Salad', '12:00', 1);`);
    await abandonCleanse('2027-03-06');
    await startCleanse('second', '2027-03-06');
  });

  test('the old cleanse keeps its water, meal and workout', async () => {
    expect((await selectStatistics('first')).days[5]).toEqual({
      dayNumber: 6,
      eatenMealCount: 1,
      eatenSlotCount: 1,
      glassCount: 5,
      workoutMinutes: 30,
    });
  });

  test('the new cleanse has the water only', async () => {
    expect((await selectStatistics('second')).days[0]).toEqual({
      dayNumber: 1,
      eatenMealCount: 0,
      eatenSlotCount: 0,
      glassCount: 5,
      workoutMinutes: 0,
    });
  });
});

test('counts eaten meals, and each of their slots once', async () => {
  await executeScript(`INSERT INTO meal_entry VALUES
    ('a', 'first', '2027-03-01', 'snack', NULL, 'Apple', '10:00', 1),
    ('b', 'first', '2027-03-01', 'snack', NULL, 'Pear', '16:00', 1),
    ('c', 'first', '2027-03-01', 'dinner', NULL, 'Salad', '19:00', 0)`);
  expect((await selectStatistics('first')).days[0]).toMatchObject({
    eatenMealCount: 2,
    eatenSlotCount: 1,
  });
});
