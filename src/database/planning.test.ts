import {
  AUTHORED_MENU,
  createContentCatalog,
  createPreferences,
} from '@tests/support/planFixtures';
import { createTestDatabase } from '@tests/support/testDatabase';

import * as content from '@/content';
import type { FoodPreferences } from '@/domain/food/foodPreferences';
import { parseLocalDate } from '@/domain/localDate';
import { hasFittingRecipe } from '@/domain/plan/planCatalog';
import { applyMealChoice, getMealsOfDay, type PlanMeal } from '@/domain/plan/planMeal';
import { createDefaultSettings } from '@/domain/settings';

import { startCleanse } from './cleanseLifecycle';
import type { Database } from './database';
import {
  choosePlanMeal,
  replanUpcomingDays,
  resetPlanDay,
  restorePlanDay,
  type PlanDaySnapshot,
} from './planning';
import { abandonOpenCleanse } from './repositories/cleanseRepository';
import { upsertFoodPreferences } from './repositories/foodPreferencesRepository';
import { selectPlanMeals } from './repositories/planRepository';
import { seedContent } from './seedContent';

/** Day 9 of a cleanse that starts on 1 March. */
const NOW = new Date(2027, 2, 9, 12);
const CURRENT_DATE = parseLocalDate('2027-03-09');
const NO_TREE_NUTS: Partial<FoodPreferences> = { allergens: ['tree_nuts'] };
const NUT_FREE_CHOICE = { dayNumber: 10, position: 1, recipeId: 'garden-gazpacho' };
const ALMOND_CHOICE = { dayNumber: 10, position: 1, recipeId: 'ajo-blanco-with-grapes' };
const nutFreeCatalog = createContentCatalog(NO_TREE_NUTS);

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function startTestCleanse(id = 'first'): Promise<void> {
  await database.runTransaction((transaction) =>
    startCleanse(
      transaction,
      { startDate: parseLocalDate('2027-03-01'), unitSystem: 'metric', startingWeightKg: null },
      { now: NOW, createId: () => id, settings: createDefaultSettings('metric') },
    ),
  );
}

function abandonCleanse(): Promise<void> {
  return database.runTransaction((transaction) => abandonOpenCleanse(transaction, NOW));
}

function savePreferences(overrides: Partial<FoodPreferences>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await upsertFoodPreferences(transaction, createPreferences(overrides));
    await replanUpcomingDays(transaction, CURRENT_DATE);
  });
}

function chooseMeal(choice: typeof NUT_FREE_CHOICE): Promise<PlanDaySnapshot> {
  return database.runTransaction((transaction) =>
    choosePlanMeal(transaction, choice, CURRENT_DATE),
  );
}

async function selectNutConflicts(cleanseId: string | null): Promise<PlanMeal[]> {
  const plan = await selectPlanMeals(database, cleanseId);
  return plan.filter((meal) => !hasFittingRecipe(meal, nutFreeCatalog));
}

describe('the next cleanse’s plan', () => {
  test('is the authored menu on a fresh install', async () => {
    expect(await selectPlanMeals(database, null)).toEqual(AUTHORED_MENU);
  });

  test('passes to the cleanse that starts, with the user’s choices', async () => {
    await chooseMeal(NUT_FREE_CHOICE);
    await startTestCleanse();
    expect(await selectPlanMeals(database, 'first')).toEqual(
      applyMealChoice(AUTHORED_MENU, NUT_FREE_CHOICE),
    );
  });

  test('has none of the choices that passed to a cleanse', async () => {
    await chooseMeal(NUT_FREE_CHOICE);
    await startTestCleanse();
    expect(await selectPlanMeals(database, null)).toEqual(AUTHORED_MENU);
  });

  test('passes its shopped days to the cleanse that starts', async () => {
    await database.runTransaction((transaction) =>
      transaction.runStatement("INSERT INTO shopped_day VALUES (NULL, 1, '{}')"),
    );
    await startTestCleanse();
    expect(await database.selectRows('SELECT cleanse_id FROM shopped_day')).toEqual([
      { cleanse_id: 'first' },
    ]);
  });

  test('gives a cleanse that starts in the past 28 days that fit', async () => {
    await savePreferences(NO_TREE_NUTS);
    await startTestCleanse();
    expect(await selectNutConflicts('first')).toEqual([]);
  });

  test('fits preferences that were saved before the last cleanse', async () => {
    await savePreferences(NO_TREE_NUTS);
    await startTestCleanse();
    await abandonCleanse();
    expect(await selectNutConflicts(null)).toEqual([]);
  });

  test('fits preferences that were saved during the last cleanse', async () => {
    await startTestCleanse();
    await savePreferences(NO_TREE_NUTS);
    await abandonCleanse();
    expect(await selectNutConflicts(null)).toEqual([]);
  });
});

describe('during a cleanse', () => {
  beforeEach(() => startTestCleanse());

  test('new preferences leave conflicts on past days only', async () => {
    await savePreferences(NO_TREE_NUTS);
    expect(await selectNutConflicts('first')).toEqual(
      AUTHORED_MENU.filter((meal) => meal.dayNumber < 9 && !hasFittingRecipe(meal, nutFreeCatalog)),
    );
  });

  test('removing a restriction restores the authored menu', async () => {
    await savePreferences(NO_TREE_NUTS);
    await savePreferences({});
    expect(await selectPlanMeals(database, 'first')).toEqual(AUTHORED_MENU);
  });

  test('a new household size changes no meal', async () => {
    await savePreferences(NO_TREE_NUTS);
    await chooseMeal(NUT_FREE_CHOICE);
    const expectedPlan = await selectPlanMeals(database, 'first');
    await savePreferences({ ...NO_TREE_NUTS, householdSize: 4 });
    expect(await selectPlanMeals(database, 'first')).toEqual(expectedPlan);
  });

  test('a content update replaces a retired recipe on an upcoming day', async () => {
    const retiredId = 'grapefruit-rosemary-juice';
    await chooseMeal({ dayNumber: 10, position: 3, recipeId: retiredId });
    const recipes = content.recipes.filter(({ id }) => id !== retiredId);
    await database.runTransaction(async (transaction) => {
      await seedContent(transaction, { ...content, recipes }, 'version-2');
      await replanUpcomingDays(transaction, CURRENT_DATE);
    });
    expect(await selectPlanMeals(database, 'first')).toEqual(AUTHORED_MENU);
  });

  test('a choice for a past day is rejected', async () => {
    await expect(chooseMeal({ ...NUT_FREE_CHOICE, dayNumber: 8 })).rejects.toThrow(
      'dayNumber must be at least 9, received 8',
    );
  });

  test('a choice with an excluded allergen is rejected', async () => {
    await savePreferences(NO_TREE_NUTS);
    await expect(chooseMeal(ALMOND_CHOICE)).rejects.toThrow('must fit the food preferences');
  });

  test('a reset returns the day to the default plan', async () => {
    await chooseMeal(NUT_FREE_CHOICE);
    await database.runTransaction((transaction) => resetPlanDay(transaction, 10, CURRENT_DATE));
    expect(await selectPlanMeals(database, 'first')).toEqual(AUTHORED_MENU);
  });

  test('an undo does not restore a recipe that has since been excluded', async () => {
    await chooseMeal(ALMOND_CHOICE);
    const snapshot = await chooseMeal(NUT_FREE_CHOICE);
    await savePreferences(NO_TREE_NUTS);
    await database.runTransaction((transaction) =>
      restorePlanDay(transaction, snapshot, CURRENT_DATE),
    );
    expect(getMealsOfDay(await selectNutConflicts('first'), 10)).toEqual([]);
  });
});
