import { createGroceryAddition, createGroceryContext } from '@tests/support/groceryFixtures';
import { createTestDatabase } from '@tests/support/testDatabase';
import * as fc from 'fast-check';

import { ingredientsById } from '@/content/ingredients';
import { recipes } from '@/content/recipes';
import { OWNABLE_EQUIPMENT_IDS, type FoodPreferences } from '@/domain/food/foodPreferences';
import { ALLERGENS, getIngredient } from '@/domain/food/ingredient';
import { getShoppingDays, sumServings } from '@/domain/grocery/shoppingDays';
import { createShoppingList, type ShoppingItem } from '@/domain/grocery/shoppingList';
import { parseLocalDate } from '@/domain/localDate';
import { createIntegerSequence, sumValues } from '@/domain/numbers';
import {
  convertAmount,
  getIngredientGrams,
  getUnitFamily,
  type Unit,
} from '@/domain/quantity/quantity';
import { parseQuantity } from '@/domain/quantity/quantityParsing';
import type { UnitSystem } from '@/domain/settings';

import type { Database } from '../database';
import { replanUpcomingDays } from '../planning';
import { upsertFoodPreferences } from './foodPreferencesRepository';
import { selectGroceryItems } from './groceryRepository';
import { addPlanToGroceryList, revertPlanAddition, selectShoppingPlan } from './shoppingRepository';

function addDay(database: Database, dayNumber: number, context = createGroceryContext()) {
  const addition = {
    cleanseId: null,
    days: [{ dayNumber, servings: { soup: 1 } }],
    items: [createGroceryAddition()],
  };
  return database.runTransaction((transaction) =>
    addPlanToGroceryList(transaction, addition, context),
  );
}

async function selectAddedDayNumbers(database: Database) {
  const { shoppedDays } = await selectShoppingPlan(database, null);
  return shoppedDays.map(({ dayNumber }) => dayNumber);
}

describe('addPlanToGroceryList', () => {
  test('merges into an unchecked item of the same name', async () => {
    const database = await createTestDatabase();
    await addDay(database, 1);
    await addDay(database, 2);
    expect(await selectGroceryItems(database)).toMatchObject([{ quantity: '1 + 1' }]);
  });

  test('marks a day once when it is added twice', async () => {
    const database = await createTestDatabase();
    await addDay(database, 1);
    await addDay(database, 1);
    expect(await selectAddedDayNumbers(database)).toEqual([1]);
  });

  test('marks no day when the grocery write fails', async () => {
    const database = await createTestDatabase();
    const context = { ...createGroceryContext(), now: new Date(Number.NaN) };
    await expect(addDay(database, 1, context)).rejects.toThrow('Invalid time value');
    expect(await selectAddedDayNumbers(database)).toEqual([]);
  });

  test('is reverted without unmarking earlier days', async () => {
    const database = await createTestDatabase();
    await addDay(database, 1);
    const receipt = await addDay(database, 2);
    await database.runTransaction((transaction) => revertPlanAddition(transaction, receipt));
    expect(await selectAddedDayNumbers(database)).toEqual([1]);
  });
});

describe('the shopping list of any preferences and days', () => {
  /** `gramsPerUnit` is rounded to three decimals, so two units of one ingredient differ slightly. */
  const UNIT_ROUNDING_TOLERANCE = 0.002;

  const requestArbitrary = fc.record({
    preferences: fc.record<FoodPreferences>({
      allergens: fc.subarray([...ALLERGENS]),
      dislikedIngredientIds: fc.subarray([...ingredientsById.keys()], { maxLength: 4 }),
      equipmentIds: fc.subarray([...OWNABLE_EQUIPMENT_IDS]),
      householdSize: fc.integer({ min: 1, max: 6 }),
    }),
    dayNumbers: fc.subarray(createIntegerSequence(1, 28), { minLength: 1 }),
    unitSystem: fc.constantFrom<UnitSystem>('metric', 'standard'),
  });
  const requests = fc.sample(requestArbitrary, { seed: 20270301, numRuns: 25 });

  async function buildList({ preferences, dayNumbers, unitSystem }: (typeof requests)[number]) {
    const database = await createTestDatabase();
    await database.runTransaction(async (transaction) => {
      await upsertFoodPreferences(transaction, preferences);
      await replanUpcomingDays(transaction, parseLocalDate('2027-03-01'));
    });
    const plan = await selectShoppingPlan(database, null);
    const servings = getShoppingDays(plan, preferences.householdSize, 1)
      .filter(({ dayNumber }) => dayNumbers.includes(dayNumber))
      .map(({ servingsToAdd }) => servingsToAdd);
    const context = { ...plan, ...preferences, ingredientsById, unitSystem };
    return {
      items: createShoppingList(sumServings(servings), context),
      meals: plan.meals.filter(({ dayNumber }) => dayNumbers.includes(dayNumber)),
    };
  }

  /** Every volume goes through one unit, so that both sides use the same density. */
  function getGrams(ingredientId: string, amount: number, unit: Unit): number {
    const ingredient = getIngredient(ingredientsById, ingredientId);
    const commonUnit = getUnitFamily(unit) === 'volume' ? 'tbsp' : unit;
    return getIngredientGrams(ingredient, convertAmount(amount, unit, commonUnit), commonUnit);
  }

  /** Reads the displayed text back, so that the check includes rounding and unit conversion. */
  function getListedGrams(items: ShoppingItem[], ingredientId: string): number {
    const item = items.find((candidate) => candidate.ingredientId === ingredientId);
    const quantity = item && parseQuantity(item.quantity);
    if (!quantity) return 0;
    if (quantity.family === 'weight') return quantity.amount;
    return getGrams(ingredientId, quantity.amount, quantity.family === 'count' ? 'piece' : 'tsp');
  }

  /** Computed from the authored recipes, independently of the database and the list. */
  function getNeededGrams(
    meals: { recipeId: string }[],
    ingredientId: string,
    { householdSize, dislikedIngredientIds }: FoodPreferences,
  ): number {
    const lineGrams = meals
      .flatMap(({ recipeId }) => recipes.filter(({ id }) => id === recipeId))
      .flatMap((recipe) =>
        recipe.ingredients
          .filter((line) => line.ingredientId === ingredientId)
          .filter((line) => !(line.isOptional && dislikedIngredientIds.includes(ingredientId)))
          .map((line) => getGrams(ingredientId, line.amount, line.unit) / recipe.servings),
      );
    return sumValues(lineGrams) * householdSize;
  }

  test.each(requests)('covers the sum of its recipes (sample %#)', async (request) => {
    const { items, meals } = await buildList(request);
    const shortIngredientIds = [...ingredientsById.keys()].filter(
      (id) =>
        getListedGrams(items, id) * (1 + UNIT_ROUNDING_TOLERANCE) <
        getNeededGrams(meals, id, request.preferences),
    );
    expect(shortIngredientIds.filter((id) => id !== 'water')).toEqual([]);
  });

  test.each(requests.slice(0, 10))('has no excluded allergen (sample %#)', async (request) => {
    const { items } = await buildList(request);
    const excludedAllergens = items
      .flatMap(({ ingredientId }) => getIngredient(ingredientsById, ingredientId).allergens)
      .filter((allergen) => request.preferences.allergens.includes(allergen));
    expect(excludedAllergens).toEqual([]);
  });
});
