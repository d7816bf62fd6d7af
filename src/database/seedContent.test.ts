import { editSampleRow, restoreBackupText } from '@tests/support/backupFixtures';
import { createMealEntry } from '@tests/support/entryFactories';
import {
  createEmptyDriver,
  createSeededDriver,
  createTestDatabase,
  openTestDatabase,
} from '@tests/support/testDatabase';

import * as content from '@/content';
import { parseLocalDate } from '@/domain/localDate';

import type { Content } from './contentRows';
import { createDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { insertCleanse } from './repositories/cleanseRepository';
import { selectLoggedMeals, upsertMealEntries } from './repositories/mealRepository';
import { selectRecipe, selectRecipes } from './repositories/recipeRepository';
import { seedContent } from './seedContent';

const DATE = parseLocalDate('2027-03-01');
const RETIRED_ID = 'rainbow-crunch-salad';

const CONTENT_WITHOUT_RECIPE: Content = {
  ...content,
  recipes: content.recipes.filter(({ id }) => id !== RETIRED_ID),
  dayGuidelines: [],
};
const CONTENT_WITH_RETIRED_RECIPE: Content = {
  ...CONTENT_WITHOUT_RECIPE,
  retiredRecipes: content.recipes.filter(({ id }) => id === RETIRED_ID),
};

/** Logs a meal of `RETIRED_ID` against the current content, then seeds `nextContent`. */
async function createUpdatedDatabase(nextContent: Content) {
  const database = await createTestDatabase();
  await database.runTransaction(async (transaction) => {
    await insertCleanse(transaction, { id: 'cleanse-1', startDate: DATE }, new Date(2027, 2, 1));
    await upsertMealEntries(transaction, [
      createMealEntry({ recipeId: RETIRED_ID, freeText: null }),
    ]);
    await seedContent(transaction, nextContent, 'version-2');
  });
  return database;
}

async function createFreshDatabase(initialContent: Content) {
  const database = createDatabase(createEmptyDriver());
  await migrateDatabase(database, MIGRATIONS);
  await database.runTransaction((transaction) =>
    seedContent(transaction, initialContent, 'version-2'),
  );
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

describe.each([
  ['retires', CONTENT_WITH_RETIRED_RECIPE],
  ['omits', CONTENT_WITHOUT_RECIPE],
])('an update that %s a recipe', (_change, nextContent) => {
  test('hides it from the library', async () => {
    expect(await selectRecipes(await createUpdatedDatabase(nextContent))).toHaveLength(195);
  });

  test('keeps the title of its logged meal', async () => {
    const database = await createUpdatedDatabase(nextContent);

    const [meal] = await selectLoggedMeals(database, 'cleanse-1', DATE);

    expect(meal?.recipe?.title).toBe('Rainbow crunch salad');
  });

  test('keeps its ingredients', async () => {
    const currentRecipe = await selectRecipe(await createTestDatabase(), RETIRED_ID);

    const retiredRecipe = await selectRecipe(await createUpdatedDatabase(nextContent), RETIRED_ID);

    expect(retiredRecipe).toEqual(currentRecipe);
  });
});

describe('a fresh install with a retired recipe', () => {
  test('hides it from the library', async () => {
    const database = await createFreshDatabase(CONTENT_WITH_RETIRED_RECIPE);

    expect(await selectRecipes(database)).toHaveLength(195);
  });

  test('stores its ingredients', async () => {
    const database = await createFreshDatabase(CONTENT_WITH_RETIRED_RECIPE);

    expect((await selectRecipe(database, RETIRED_ID))?.ingredients).toHaveLength(13);
  });

  test('restores a backup with a meal that names it', async () => {
    const database = await createFreshDatabase(CONTENT_WITH_RETIRED_RECIPE);
    const changes = { id: 'retired-meal', recipe_id: RETIRED_ID, free_text: null };

    await restoreBackupText(database, editSampleRow('meal_entry', changes), new Date(2027, 2, 9));

    expect(
      await database.selectRows("SELECT recipe_id FROM meal_entry WHERE id = 'retired-meal'"),
    ).toEqual([{ recipe_id: 'rainbow-crunch-salad' }]);
  });
});
