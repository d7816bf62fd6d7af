import { planRecipes, SOAKED_RECIPE_ID } from '@tests/support/kitchenFixtures';
import { createTestDatabase } from '@tests/support/testDatabase';

import { recipes } from '@/content/recipes';
import { parseLocalDate } from '@/domain/localDate';

import { insertCleanse } from './cleanseRepository';
import {
  savePreparationCompletion,
  selectPreparationTasks,
  selectUnpreparedDayNumbers,
} from './preparationRepository';

const CLEANSE = { id: 'cleanse', startDate: parseLocalDate('2027-03-01') };
/** Two servings from three frozen bananas. */
const SOFT_SERVE_ID = 'tahini-banana-soft-serve';
const TWO_TASK_RECIPE_ID = 'peach-ginger-buckwheat-cereal';

async function createPlannedDatabase(recipeIds: (string | null)[]) {
  const database = await createTestDatabase();
  await database.runTransaction(async (transaction) => {
    await insertCleanse(transaction, CLEANSE, new Date('2027-03-01T12:00'));
    await planRecipes(transaction, 2, recipeIds);
    await planRecipes(transaction, 3, recipeIds);
  });
  return database;
}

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

describe('selectPreparationTasks', () => {
  test('returns the amount for one serving', async () => {
    const database = await createPlannedDatabase([SOFT_SERVE_ID]);
    expect(await selectPreparationTasks(database, CLEANSE, 2)).toMatchObject([
      {
        mealDate: '2027-03-02',
        method: 'freeze',
        ingredient: { id: 'banana' },
        amountPerPerson: 1.5,
        isCompleted: false,
      },
    ]);
  });

  test('returns one task for a recipe that is planned twice', async () => {
    const database = await createPlannedDatabase([SOFT_SERVE_ID, SOFT_SERVE_ID]);
    expect(await selectPreparationTasks(database, CLEANSE, 2)).toMatchObject([
      { amountPerPerson: 3 },
    ]);
  });

  test('returns every advance preparation of every recipe, in meal order', async () => {
    const database = await createPlannedDatabase(recipes.map(({ id }) => id));
    const tasks = await selectPreparationTasks(database, CLEANSE, 2);
    expect(tasks.map((task) => task.instruction)).toEqual(
      recipes.flatMap((recipe) => recipe.advancePreparations).map((task) => task.instruction),
    );
  });

  test('completes a task for its own date only', async () => {
    const database = await createPlannedDatabase([SOFT_SERVE_ID]);
    for (const task of await selectPreparationTasks(database, CLEANSE, 2)) {
      await database.runTransaction((transaction) =>
        savePreparationCompletion(transaction, { ...task, isCompleted: true }),
      );
    }
    expect(await selectPreparationTasks(database, CLEANSE, 2)).toMatchObject([
      { isCompleted: true },
    ]);
    expect(await selectPreparationTasks(database, CLEANSE, 3)).toMatchObject([
      { isCompleted: false },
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
