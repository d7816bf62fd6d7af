import * as fc from 'fast-check';

import { ingredients, ingredientsById } from '@/content/ingredients';
import { getIngredient, type Ingredient } from '@/domain/food/ingredient';
import { UNIT_SYSTEMS } from '@/domain/settings';

import { convertAmount, getIngredientGrams, type Unit } from './quantity';
import {
  formatIngredientPhrase,
  formatIngredientQuantity,
  formatShoppingQuantity,
} from './quantityFormat';
import { parseQuantity } from './quantityParsing';

const measures = fc.record({
  measure: fc.constantFrom(
    ...ingredients.flatMap((ingredient) =>
      (Object.keys(ingredient.gramsPerUnit) as Unit[]).map((unit) => ({ ingredient, unit })),
    ),
  ),
  amount: fc
    .tuple(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 96 }))
    .map(([numerator, denominator]) => numerator / denominator),
  unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
});

/** Returns the amount that `text` states divided by `amount`; NaN when `text` is not a quantity. */
function getStatedRatio(text: string, ingredient: Ingredient, amount: number, unit: Unit): number {
  const quantity = parseQuantity(text);
  if (!quantity) return NaN;
  if (quantity.family === 'count') return quantity.amount / amount;
  return quantity.family === 'weight'
    ? quantity.amount / getIngredientGrams(ingredient, amount, unit)
    : quantity.amount / convertAmount(amount, unit, 'tsp');
}

describe('formatIngredientQuantity', () => {
  test.each([
    ['cashew', (1 / 3) * 3, 'cup', 'standard', '1 cup'],
    ['cashew', 1.5, 'cup', 'standard', '1½ cups'],
    ['cashew', 3 / 8, 'cup', 'standard', '6 tbsp'],
    ['cashew', 1 / 8, 'cup', 'standard', '2 tbsp'],
    ['tahini', 4, 'tbsp', 'standard', '¼ cup'],
    ['tahini', 6, 'tsp', 'standard', '2 tbsp'],
    ['tahini', 4, 'tsp', 'standard', '4 tsp'],
    ['tahini', 0.5, 'tbsp', 'standard', '1½ tsp'],
    ['salt', 1 / 32, 'tsp', 'standard', '1 pinch'],
    ['salt', 2, 'pinch', 'standard', '2 pinches'],
    ['salt', 4, 'pinch', 'metric', '¼ tsp'],
    ['banana', 0.1 + 0.2, 'piece', 'metric', '⅓'],
    ['banana', 0.01, 'piece', 'metric', '⅛'],
    ['broccoli', 200, 'g', 'standard', '7 oz'],
    ['broccoli', 450, 'g', 'standard', '1 lb'],
    ['broccoli', 1250, 'g', 'metric', '1.25 kg'],
    ['cashew', 0.5, 'cup', 'metric', '65 g'],
    ['coconut-water', 1, 'cup', 'metric', '240 ml'],
    ['coconut-water', 5, 'cup', 'metric', '1.2 l'],
    ['olive-oil', 2, 'tbsp', 'metric', '2 tbsp'],
    ['dill', 0.25, 'cup', 'metric', '4 tbsp'],
  ] as const)('formats %s %d %s in %s as %s', (ingredientId, amount, unit, system, expected) => {
    const ingredient = getIngredient(ingredientsById, ingredientId);
    expect(formatIngredientQuantity(ingredient, amount, unit, system)).toBe(expected);
  });

  test('never returns float noise, zero or a blank', () => {
    fc.assert(
      fc.property(measures, ({ measure: { ingredient, unit }, amount, unitSystem }) => {
        expect(formatIngredientQuantity(ingredient, amount, unit, unitSystem)).toMatch(
          /^([1-9]\d*[⅛¼⅓½⅔¾]?|[⅛¼⅓½⅔¾]|[1-9]\d*\.\d\d?(?= (kg|l)$))( [a-z]+)?$/,
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('formatIngredientPhrase', () => {
  test.each([
    ['chia-seed', 0.5, 'cup', '½ cup chia seeds'],
    ['garlic-clove', 1, 'piece', '1 garlic clove'],
    ['celery-stalk', 2, 'piece', '2 celery stalks'],
    ['lemon', 0.5, 'piece', '½ lemon'],
    ['lemon', 1.01, 'piece', '1 lemon'],
    ['lemon', 1.5, 'piece', '1½ lemons'],
  ] as const)('formats %s %d %s as %s', (ingredientId, amount, unit, expected) => {
    const ingredient = getIngredient(ingredientsById, ingredientId);
    expect(formatIngredientPhrase(ingredient, amount, unit, 'standard')).toBe(expected);
  });
});

describe('formatShoppingQuantity', () => {
  test.each([
    ['lemon', 2.25, 'piece', 'metric', '3'],
    ['lemon', 3.0000000000000004, 'piece', 'metric', '3'],
    ['broccoli', 201, 'g', 'metric', '205 g'],
    ['spinach', 21, 'cup', 'standard', '22½ oz'],
    ['coconut-water', 2, 'cup', 'standard', '16 fl oz'],
    ['cumin', 2, 'tsp', 'metric', '2 tsp'],
  ] as const)('formats %s %d %s in %s as %s', (ingredientId, amount, unit, system, expected) => {
    const ingredient = getIngredient(ingredientsById, ingredientId);
    expect(formatShoppingQuantity(ingredient, amount, unit, system)).toBe(expected);
  });

  test('never states less than amount', () => {
    fc.assert(
      fc.property(measures, ({ measure: { ingredient, unit }, amount, unitSystem }) => {
        const text = formatShoppingQuantity(ingredient, amount, unit, unitSystem);
        expect(getStatedRatio(text, ingredient, amount, unit)).toBeGreaterThan(1 - 1e-6);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
