import { planRecipes } from '@tests/support/kitchenFixtures';
import { createTestDatabase } from '@tests/support/testDatabase';

import { recipes } from '@/content/recipes';
import { parseLocalDate } from '@/domain/localDate';

import { insertCleanse } from './cleanseRepository';
import { savePreparationCompletion, selectPreparationTasks } from './preparationRepository';

const CLEANSE = { id: 'cleanse', startDate: parseLocalDate('2027-03-01') };
/** Two servings from three frozen bananas. */
const SOFT_SERVE_ID = 'tahini-banana-soft-serve';

async function createPlannedDatabase(recipeIds: string[]) {
  const database = await createTestDatabase();
  await database.runTransaction(async (transaction) => {
    await insertCleanse(transaction, CLEANSE, new Date('2027-03-01T12:00'));
    await planRecipes(transaction, 2, recipeIds);
    await planRecipes(transaction, 3, recipeIds);
  });
  return database;
}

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
  expect(await selectPreparationTasks(database, CLEANSE, 2)).toMatchObject([{ isCompleted: true }]);
  expect(await selectPreparationTasks(database, CLEANSE, 3)).toMatchObject([
    { isCompleted: false },
  ]);
});
