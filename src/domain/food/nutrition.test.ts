import { ingredientsById } from '@/content/ingredients';
import { createRecipe } from '@tests/content/createRecipe';

import { getFatEnergyShare, getRecipeNutrition, sumNutrients } from './nutrition';

describe('getRecipeNutrition', () => {
  test('divides by servings', () => {
    expect(
      getRecipeNutrition(createRecipe({ servings: 2 }), ingredientsById).energyKcal,
    ).toBeCloseTo(52.51);
  });

  test('excludes optional ingredients', () => {
    const recipe = createRecipe({
      ingredients: [{ ingredientId: 'almond', amount: 1, unit: 'cup', isOptional: true }],
    });
    expect(getRecipeNutrition(recipe, ingredientsById).energyKcal).toBe(0);
  });

  test('throws for an unknown ingredientId', () => {
    expect(() => getRecipeNutrition(createRecipe(), new Map())).toThrow('received "banana"');
  });
});

test('sumNutrients adds the values that are present', () => {
  const nutrients = {
    energyKcal: 10,
    proteinG: 1,
    fatG: 0,
    carbohydrateG: 2,
    calciumMg: 3,
    ironMg: 0,
  };
  expect(sumNutrients([nutrients, { ...nutrients, fiberG: 4 }])).toMatchObject({
    energyKcal: 20,
    fiberG: 4,
    sugarG: 0,
  });
});

test.each([
  [180, 10, 0.5],
  [0, 0, 0],
])('getFatEnergyShare for %d kcal and %d g fat is %d', (energyKcal, fatG, expectedShare) => {
  expect(getFatEnergyShare({ energyKcal, fatG })).toBe(expectedShare);
});
