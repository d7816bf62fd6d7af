import { ingredientsById } from '@/content/ingredients';
import { createRecipe } from '@tests/content/createRecipe';

import {
  getExceededDailyLimitIds,
  getExceededServingLimitIds,
  getLimitedFoodAmounts,
} from './foodLimits';

describe('food limits', () => {
  const leafRecipe = createRecipe({
    servings: 2,
    ingredients: [
      { ingredientId: 'spinach', amount: 2, unit: 'cup' },
      { ingredientId: 'chard', amount: 1, unit: 'cup' },
    ],
  });
  const leafAmounts = getLimitedFoodAmounts(leafRecipe, ingredientsById);

  test('combines spinach and chard in grams per serving', () => {
    expect(leafAmounts.oxalate_leaves).toBe(48);
  });

  test.each([
    ['smoothie', ['oxalate_leaves']],
    ['salad', []],
  ] as const)('for 48 g of leaves in a %s reports %j', (category, expectedIds) => {
    expect(getExceededServingLimitIds({ ...leafRecipe, category }, ingredientsById)).toEqual(
      expectedIds,
    );
  });

  test.each([
    [3, []],
    [4, ['flax']],
  ])('for %d tsp of flaxseed reports %j', (amount, expectedIds) => {
    const recipe = createRecipe({
      ingredients: [{ ingredientId: 'flaxseed', amount, unit: 'tsp' }],
    });
    expect(getExceededServingLimitIds(recipe, ingredientsById)).toEqual(expectedIds);
  });

  test('adds the servings of a day', () => {
    expect(getExceededDailyLimitIds([leafAmounts, leafAmounts])).toEqual(['oxalate_leaves']);
  });
});
