import { AUTHORED_MENU, createContentCatalog } from '@tests/support/planFixtures';

import { CLEANSE_DAY_NUMBERS, CLEANSE_WEEK_NUMBERS, getCleanseWeekNumber } from '@/domain/cleanse';
import { getExceededDailyLimitIds } from '@/domain/food/foodLimits';
import { sumNutrients } from '@/domain/food/nutrition';
import { SPROUT_INGREDIENT_IDS } from '@/domain/food/safetyNotes';
import { MEAL_SLOTS } from '@/domain/meal/mealSlot';
import { getDayNotes } from '@/domain/plan/dayNotes';
import {
  DAY_LIMITS,
  getDayDeviations,
  MAX_WEEKLY_PRODUCE_COUNT,
  MAX_WEEKLY_RECIPE_USE_COUNT,
  type DayLimitId,
} from '@/domain/plan/menuRules';
import { findMealRecipe, getMealRecipes, type PlanRecipe } from '@/domain/plan/planCatalog';
import { getMealsOfDay } from '@/domain/plan/planMeal';
import { needsOnlyBasicEquipment } from '@/domain/recipe/recipe';

import { dayMenus } from './menus';

const catalog = createContentCatalog();

function getDayRecipes(dayNumber: number): PlanRecipe[] {
  return getMealRecipes(getMealsOfDay(AUTHORED_MENU, dayNumber), catalog);
}

function getWeekRecipes(weekNumber: number): PlanRecipe[] {
  const meals = AUTHORED_MENU.filter((meal) => getCleanseWeekNumber(meal.dayNumber) === weekNumber);
  return getMealRecipes(meals, catalog);
}

function findDays(predicate: (recipes: PlanRecipe[], dayNumber: number) => boolean): number[] {
  return CLEANSE_DAY_NUMBERS.filter((dayNumber) => predicate(getDayRecipes(dayNumber), dayNumber));
}

function findRecipeIds(
  recipes: PlanRecipe[],
  predicate: (recipe: PlanRecipe) => boolean,
): string[] {
  return recipes.filter(predicate).map(({ id }) => id);
}

describe('the daily menus', () => {
  test('cover 28 days', () => {
    expect(dayMenus).toHaveLength(28);
  });

  test('name only existing recipes, each in a slot that it suits', () => {
    const invalidMeals = AUTHORED_MENU.filter(
      (meal) => !findMealRecipe(meal, catalog)?.slots.includes(meal.slot),
    );
    expect(invalidMeals).toEqual([]);
  });

  test('fill all four slots, in slot order', () => {
    const slotOrders = dayMenus.map((meals) => [...new Set(meals.map(({ slot }) => slot))]);
    expect(slotOrders).toEqual(CLEANSE_DAY_NUMBERS.map(() => MEAL_SLOTS));
  });

  test('have four or five different recipes a day', () => {
    expect(findDays((recipes) => recipes.length > 5 || new Set(recipes).size < 4)).toEqual([]);
  });

  test.each(Object.keys(DAY_LIMITS) as DayLimitId[])('keep %s on every day', (limitId) => {
    expect(findDays((recipes) => getDayDeviations(recipes)[limitId] > 0)).toEqual([]);
  });

  test('have the 45 to 70 g of fibre that the guideline of day 2 states', () => {
    const dayNumbers = findDays((recipes) => {
      const unstrained = recipes.filter(({ category }) => category !== 'juice');
      const fiberG = Math.round(sumNutrients(unstrained.map(({ nutrition }) => nutrition)).fiberG);
      return fiberG < 45 || fiberG > 70;
    });
    expect(dayNumbers).toEqual([]);
  });

  test('keep the daily food safety limits', () => {
    const exceededFoodIds = CLEANSE_DAY_NUMBERS.flatMap((dayNumber) =>
      getExceededDailyLimitIds(getDayRecipes(dayNumber).map((recipe) => recipe.limitedFoodAmounts)),
    );
    expect(exceededFoodIds).toEqual([]);
  });

  test('have no high-oxalate drinks on consecutive days', () => {
    const dayNumbers = CLEANSE_DAY_NUMBERS.filter(
      (dayNumber) => getDayNotes(AUTHORED_MENU, dayNumber, catalog).hasConsecutiveOxalateDrinks,
    );
    expect(dayNumbers).toEqual([]);
  });

  test('never repeat a recipe on consecutive days', () => {
    const dayNumbers = findDays((recipes, dayNumber) =>
      recipes.some((recipe) => getDayRecipes(dayNumber + 1).includes(recipe)),
    );
    expect(dayNumbers).toEqual([]);
  });

  test('need no advance preparation for day 1', () => {
    expect(getDayRecipes(1).flatMap((recipe) => recipe.advancePreparations)).toEqual([]);
  });

  test('need only basic equipment in week 1', () => {
    expect(findRecipeIds(getWeekRecipes(1), (recipe) => !needsOnlyBasicEquipment(recipe))).toEqual(
      [],
    );
  });

  test('never require grapefruit or sprouts, which some people must avoid', () => {
    const avoidedIds = ['grapefruit', ...SPROUT_INGREDIENT_IDS];
    const recipeIds = findRecipeIds(getMealRecipes(AUTHORED_MENU, catalog), ({ ingredients }) =>
      ingredients.some((line) => avoidedIds.includes(line.ingredientId) && !line.isOptional),
    );
    expect(recipeIds).toEqual([]);
  });
});

describe.each(CLEANSE_WEEK_NUMBERS)('the menus of week %i', (weekNumber) => {
  const recipes = getWeekRecipes(weekNumber);
  const produceIds = recipes.flatMap((recipe) => [...new Set(recipe.produceIds)]);

  test('need at most 40 distinct produce items', () => {
    expect(new Set(produceIds).size).toBeLessThanOrEqual(MAX_WEEKLY_PRODUCE_COUNT);
  });

  test('use at least two thirds of their produce items in more than one recipe', () => {
    const reusedIds = produceIds.filter((id, index) => produceIds.indexOf(id) !== index);
    expect(new Set(reusedIds).size / new Set(produceIds).size).toBeGreaterThanOrEqual(2 / 3);
  });

  test('use a recipe at most twice', () => {
    const overusedIds = findRecipeIds(
      recipes,
      (recipe) => recipes.filter((other) => other === recipe).length > MAX_WEEKLY_RECIPE_USE_COUNT,
    );
    expect(overusedIds).toEqual([]);
  });
});
