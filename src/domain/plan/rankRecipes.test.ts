import { createCatalog, createPlanDay, createPlanRecipe } from '@tests/support/planFixtures';

import { createMealContext } from './mealContext';
import type { PlanRecipe } from './planCatalog';
import type { PlanMeal } from './planMeal';
import { rankAlternatives } from './rankRecipes';

const DAY_RECIPES = [
  createPlanRecipe('breakfast', { slots: ['breakfast'], limitedFoodAmounts: { cinnamon: 0.5 } }),
  createPlanRecipe('lunch'),
  createPlanRecipe('dinner', { slots: ['lunch', 'dinner'], produceIds: ['kale'] }),
];
const DAY = createPlanDay(3, { lunch: 'lunch', breakfast: 'breakfast', dinner: 'dinner' });
const LUNCH: PlanMeal = {
  dayNumber: 3,
  position: 0,
  slot: 'lunch',
  recipeId: 'lunch',
  isUserChoice: false,
};

/** Ranks alternatives to the lunch of day 3. Equal costs are ordered by id. */
function rankIds(candidates: PlanRecipe[], otherDays: PlanMeal[] = [], currentDay = 1): string[] {
  const catalog = createCatalog([...DAY_RECIPES, ...candidates]);
  const context = createMealContext([...DAY, ...otherDays], LUNCH, catalog, currentDay);
  return rankAlternatives(context, catalog).map(({ id }) => id);
}

describe('rankAlternatives', () => {
  test('omits the recipes that the day already has', () => {
    expect(rankIds([])).toEqual([]);
  });

  test.each([
    ['conflicts with the preferences', { fitsPreferences: false }],
    ['suits another slot', { slots: ['snack' as const] }],
    ['is a high-oxalate drink', { isHighOxalateDrink: true }],
    ['would exceed a daily safety limit', { limitedFoodAmounts: { cinnamon: 0.125 } }],
  ])('omits a recipe that %s', (_reason, overrides) => {
    expect(rankIds([createPlanRecipe('a', overrides), createPlanRecipe('b')])).toEqual(['b']);
  });

  test.each([
    ['is further in energy', { nutrition: { energyKcal: 700 } }],
    ['is further in protein', { nutrition: { proteinG: 30 } }],
    ['is in another category', { category: 'soup' as const }],
    ['adds produce to the week', { produceIds: ['fig'] }],
    ['takes the day below its calcium minimum', { nutrition: { calciumMg: 10 } }],
  ])('ranks a recipe lower when it %s', (_reason, overrides) => {
    expect(rankIds([createPlanRecipe('a', overrides), createPlanRecipe('b')])).toEqual(['b', 'a']);
  });

  test('ranks a recipe of the previous day below one from earlier in the week', () => {
    const otherDays = [...createPlanDay(1, { lunch: 'b' }), ...createPlanDay(2, { lunch: 'a' })];
    expect(rankIds([createPlanRecipe('a'), createPlanRecipe('b')], otherDays)).toEqual(['b', 'a']);
  });

  test('prefers a repeat to a day below the energy minimum', () => {
    const light = createPlanRecipe('a', { nutrition: { energyKcal: 399 } });
    const previousDay = createPlanDay(2, { lunch: 'b' });
    expect(rankIds([light, createPlanRecipe('b')], previousDay)).toEqual(['b', 'a']);
  });

  test.each([
    [2, ['a', 'b']],
    [3, ['b', 'a']],
  ])('on day %i, ranks a soaked and an unsoaked recipe for day 3 as %j', (currentDay, expected) => {
    const soaked = createPlanRecipe('a', {
      advancePreparations: [
        { ingredientId: 'cashew', method: 'soak', instruction: 'Soak.', leadMinutes: 480 },
      ],
    });
    expect(rankIds([soaked, createPlanRecipe('b')], [], currentDay)).toEqual(expected);
  });
});
