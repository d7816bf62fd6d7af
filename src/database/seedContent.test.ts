import { createMealEntry } from '@tests/support/entryFactories';
import {
  createEmptyDriver,
  createSeededDriver,
  createTestDatabase,
  openTestDatabase,
} from '@tests/support/testDatabase';

import * as content from '@/content';
import { parseLocalDate } from '@/domain/localDate';

import { createDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { insertCleanse } from './repositories/cleanseRepository';
import { selectLoggedMeals, upsertMealEntries } from './repositories/mealRepository';
import { selectRecipe, selectRecipes } from './repositories/recipeRepository';
import { seedContent } from './seedContent';

const DATE = parseLocalDate('2027-03-01');
const RETIRED_ID = 'rainbow-crunch-salad';

async function createDatabaseWithRetiredRecipe() {
  const database = await createTestDatabase();
  const recipes = content.recipes.filter(({ id }) => id !== RETIRED_ID);
  await database.runTransaction(async (transaction) => {
    await insertCleanse(transaction, { id: 'cleanse-1', startDate: DATE }, new Date(2027, 2, 1));
    await upsertMealEntries(transaction, [
      createMealEntry({ recipeId: RETIRED_ID, freeText: null }),
    ]);
    await seedContent(transaction, { ...content, recipes, dayGuidelines: [] }, 'version-2');
  });
  return database;
}

async function recordSeedingStatements() {
  const driver = createEmptyDriver();
  await migrateDatabase(createDatabase(driver), MIGRATIONS);
  const migrationStatementCount = driver.statements.length;
  await openTestDatabase(driver);
  return driver.statements.slice(migrationStatementCount);
}

test('seeds in one transaction', async () => {
  const statements = await recordSeedingStatements();

  expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
});

test('seeds in at most 150 statements', async () => {
  expect((await recordSeedingStatements()).length).toBeLessThanOrEqual(150);
});

test('stores all 196 recipes', async () => {
  expect(await selectRecipes(await createTestDatabase())).toHaveLength(196);
});

test('writes nothing when the stored version is current', async () => {
  const driver = await createSeededDriver();

  await openTestDatabase(driver);

  expect(driver.statements).not.toContain('BEGIN IMMEDIATE');
});

test('hides a retired recipe from the library', async () => {
  expect(await selectRecipes(await createDatabaseWithRetiredRecipe())).toHaveLength(195);
});

test('keeps the title of a meal whose recipe is retired', async () => {
  const database = await createDatabaseWithRetiredRecipe();

  const [meal] = await selectLoggedMeals(database, 'cleanse-1', DATE);

  expect(meal?.recipe?.title).toBe('Rainbow crunch salad');
});

test('keeps the ingredients of a retired recipe', async () => {
  const currentRecipe = await selectRecipe(await createTestDatabase(), RETIRED_ID);

  const retiredRecipe = await selectRecipe(await createDatabaseWithRetiredRecipe(), RETIRED_ID);

  expect(retiredRecipe).toEqual(currentRecipe);
});
