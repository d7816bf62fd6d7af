import { ingredientsById } from '@/content/ingredients';
import { createRecipe } from '@tests/content/createRecipe';

import {
  getExceededDailyLimitIds,
  getExceededServingLimitIds,
  getLimitedFoodAmounts,
  getRecipeSafetyNoteIds,
} from './foodSafety';

describe('getRecipeSafetyNoteIds', () => {
  it.each([
    ['banana', 'piece', []],
    ['alfalfa-sprout', 'cup', ['sprouts']],
    ['grapefruit', 'piece', ['grapefruit']],
    ['parsley', 'cup', ['vitamin_k']],
    ['parsley', 'tsp', []],
    ['chia-seed', 'tbsp', ['chia']],
    ['flaxseed', 'tbsp', ['flax']],
    ['brazil-nut', 'piece', ['brazil_nut']],
    ['mushroom', 'g', ['raw_mushroom']],
  ] as const)('for optional %s, 1 %s, returns %j', (ingredientId, unit, expectedIds) => {
    const recipe = createRecipe({
      ingredients: [{ ingredientId, amount: 1, unit, isOptional: true }],
    });
    expect(getRecipeSafetyNoteIds(recipe, ingredientsById)).toEqual(expectedIds);
  });

  it('returns unpasteurised_juice for a juice', () => {
    expect(getRecipeSafetyNoteIds(createRecipe({ category: 'juice' }), ingredientsById)).toEqual([
      'unpasteurised_juice',
    ]);
  });

  it('returns oxalate for a drink with beet', () => {
    const recipe = createRecipe({
      category: 'smoothie',
      ingredients: [{ ingredientId: 'beet', amount: 0.5, unit: 'piece' }],
    });
    expect(getRecipeSafetyNoteIds(recipe, ingredientsById)).toEqual(['oxalate']);
  });

  it('returns refrigerated_soaking for a soak preparation', () => {
    const recipe = createRecipe({
      advancePreparations: [
        { ingredientId: 'almond', method: 'soak', instruction: 'Soak.', leadMinutes: 60 },
      ],
    });
    expect(getRecipeSafetyNoteIds(recipe, ingredientsById)).toEqual(['refrigerated_soaking']);
  });
});

describe('food limits', () => {
  const leafRecipe = createRecipe({
    servings: 2,
    ingredients: [
      { ingredientId: 'spinach', amount: 2, unit: 'cup' },
      { ingredientId: 'chard', amount: 1, unit: 'cup' },
    ],
  });
  const leafAmounts = getLimitedFoodAmounts(leafRecipe, ingredientsById);

  it('combines spinach and chard in grams per serving', () => {
    expect(leafAmounts.oxalate_leaves).toBe(48);
  });

  it.each([
    ['smoothie', ['oxalate_leaves']],
    ['salad', []],
  ] as const)('for 48 g of leaves in a %s reports %j', (category, expectedIds) => {
    expect(getExceededServingLimitIds({ ...leafRecipe, category }, ingredientsById)).toEqual(
      expectedIds,
    );
  });

  it.each([
    [3, []],
    [4, ['flax']],
  ])('for %d tsp of flaxseed reports %j', (amount, expectedIds) => {
    const recipe = createRecipe({
      ingredients: [{ ingredientId: 'flaxseed', amount, unit: 'tsp' }],
    });
    expect(getExceededServingLimitIds(recipe, ingredientsById)).toEqual(expectedIds);
  });

  it('adds the servings of a day', () => {
    expect(getExceededDailyLimitIds([leafAmounts, leafAmounts])).toEqual(['oxalate_leaves']);
  });
});
