import { FOOD_LIMITS } from '@/domain/food/foodLimits';
import { getIngredient } from '@/domain/food/ingredient';
import { SPROUT_INGREDIENT_IDS } from '@/domain/food/safetyNotes';
import { getUnitFamily, UNITS } from '@/domain/quantity/quantity';
import { FORBIDDEN_FOOD_PATTERN } from '@tests/content/forbiddenFoods';
import { findDuplicates } from '@tests/content/recipeRules';

import { ingredients, ingredientsById } from '.';

const allNames = ingredients.flatMap(({ name, pluralName, aliases }) => [
  ...new Set([name, pluralName, ...aliases]),
]);

describe('the ingredient catalogue', () => {
  test('has unique ids', () => {
    expect(findDuplicates(ingredients.map(({ id }) => id))).toEqual([]);
  });

  test('maps each name and alias to one ingredient', () => {
    expect(findDuplicates(allNames.map((name) => name.toLowerCase()))).toEqual([]);
  });

  test('has one unit family for each ingredient', () => {
    const invalidIngredients = ingredients.filter(
      ({ gramsPerUnit }) =>
        new Set(UNITS.filter((unit) => gramsPerUnit[unit]).map(getUnitFamily)).size !== 1,
    );
    expect(invalidIngredients).toEqual([]);
  });

  test('has no forbidden food', () => {
    expect(allNames.join(', ').match(FORBIDDEN_FOOD_PATTERN)).toBeNull();
  });

  test('has every ingredient that a safety rule refers to', () => {
    const referencedIds = [
      ...SPROUT_INGREDIENT_IDS,
      ...Object.values(FOOD_LIMITS).flatMap(({ ingredientIds }) => ingredientIds),
    ];
    expect(referencedIds.filter((id) => !ingredientsById.has(id))).toEqual([]);
  });

  test('omits a nutrient that USDA has no value for', () => {
    expect(getIngredient(ingredientsById, 'chia-seed').nutrientsPer100g).not.toHaveProperty(
      'sugarG',
    );
  });

  test.each([
    ['banana', 'banana'],
    ['kiwi', 'kiwifruit'],
    ['green-apple', 'apple'],
    ['grapefruit', 'grapefruit'],
    ['tomato', undefined],
    ['raisin', undefined],
  ])('gives %s the fruitKey %s', (id, expectedFruitKey) => {
    expect(getIngredient(ingredientsById, id).fruitKey).toBe(expectedFruitKey);
  });
});
