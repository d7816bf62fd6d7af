import { planRecipes, SOAKED_RECIPE_ID } from '@tests/support/reminderFixtures';
import { createTestDatabase } from '@tests/support/testDatabase';

import { parseLocalDate } from '@/domain/localDate';

import { insertCleanse } from './cleanseRepository';
import { savePreparationCompletion, selectPreparationTasks } from './preparationRepository';
import { selectReminders, selectUnpreparedDayNumbers, updateReminder } from './reminderRepository';

const TWO_TASK_RECIPE_ID = 'peach-ginger-buckwheat-cereal';

/** Plans `recipeId` on days 10 and 11, and completes the first `completedCount` tasks of day 10. */
async function getUnpreparedDayNumbers(recipeId: string | null, completedCount: number) {
  const database = await createTestDatabase();
  return database.runTransaction(async (transaction) => {
    const cleanse = await insertCleanse(
      transaction,
      { id: 'cleanse', startDate: parseLocalDate('2027-03-01') },
      new Date('2027-03-09T13:00'),
    );
    await planRecipes(transaction, 10, [recipeId]);
    await planRecipes(transaction, 11, [recipeId]);
    const tasks = await selectPreparationTasks(transaction, cleanse, 10);
    for (const task of tasks.slice(0, completedCount)) {
      await savePreparationCompletion(transaction, { ...task, isCompleted: true });
    }
    return selectUnpreparedDayNumbers(transaction, cleanse);
  });
}

describe('selectReminders', () => {
  test('returns every kind disabled when no row exists', async () => {
    expect(await selectReminders(await createTestDatabase())).toEqual([
      { kind: 'guideline', isEnabled: false, time: '08:00' },
      { kind: 'water', isEnabled: false, time: '15:00' },
      { kind: 'preparation', isEnabled: false, time: '20:00' },
    ]);
  });
});

describe('updateReminder', () => {
  test('keeps the fields and the kinds that a change omits', async () => {
    const database = await createTestDatabase();
    await database.runTransaction(async (transaction) => {
      await updateReminder(transaction, { kind: 'water', time: '11:30' });
      await updateReminder(transaction, { kind: 'water', isEnabled: true });
    });
    expect(await selectReminders(database)).toEqual([
      { kind: 'guideline', isEnabled: false, time: '08:00' },
      { kind: 'water', isEnabled: true, time: '11:30' },
      { kind: 'preparation', isEnabled: false, time: '20:00' },
    ]);
  });
});

describe('selectUnpreparedDayNumbers', () => {
  test('includes a day with one of two tasks completed', async () => {
    expect(await getUnpreparedDayNumbers(TWO_TASK_RECIPE_ID, 1)).toContain(10);
  });

  test('omits a day with every task completed', async () => {
    expect(await getUnpreparedDayNumbers(TWO_TASK_RECIPE_ID, 2)).not.toContain(10);
  });

  test('includes another day of a recipe whose task is completed for day 10', async () => {
    expect(await getUnpreparedDayNumbers(SOAKED_RECIPE_ID, 1)).toContain(11);
  });

  test('omits a day with no recipe', async () => {
    expect(await getUnpreparedDayNumbers(null, 0)).not.toContain(10);
  });
});
