import { BANANA_FACTS, BLUEBERRY_FACTS } from '@dev/fakes/fakeFruitFacts';
import * as fc from 'fast-check';

import { ingredientsById } from '@/content/ingredients';

import { correctFacts, isCacheEntryFresh, parseFacts, type Facts } from './fruitFacts';
import { getIngredient } from './ingredient';

function createFacts(nutritions: Partial<Record<keyof Facts['nutritions'], unknown>>): Facts {
  return { ...BANANA_FACTS, nutritions: { ...BANANA_FACTS.nutritions, ...nutritions } } as Facts;
}

describe('parseFacts', () => {
  test('trims the names', () => {
    expect(parseFacts({ ...BANANA_FACTS, family: ' Ebenaceae' })?.family).toBe('Ebenaceae');
  });

  test('drops unused fields', () => {
    expect(parseFacts({ ...BANANA_FACTS, id: 1, order: 'Zingiberales' })).toEqual(BANANA_FACTS);
  });

  test('accepts zero as a value', () => {
    expect(parseFacts(createFacts({ protein: 0 }))?.nutritions.protein).toBe(0);
  });

  test.each([
    ['an array', [BANANA_FACTS]],
    ['an error object', { error: 'Not found' }],
    ['a blank genus', { ...BANANA_FACTS, genus: ' ' }],
    ['an oversized family', { ...BANANA_FACTS, family: 'a'.repeat(81) }],
    ['a missing amount', createFacts({ fat: undefined })],
    ['an amount as text', createFacts({ fat: '0.2' })],
    ['a negative amount', createFacts({ fat: -1 })],
  ])('returns null for %s', (_description, value) => {
    expect(parseFacts(value)).toBeNull();
  });

  test('returns null for arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => parseFacts(value) === null),
      { seed: 28 },
    );
  });
});

describe('isCacheEntryFresh', () => {
  test.each([
    ['2027-03-01T11:59:59.999Z', false],
    ['2027-03-01T12:00:00.000Z', true],
    ['2027-03-31T11:59:59.999Z', true],
    ['2027-03-31T12:00:00.000Z', false],
  ])('at %s returns %s for an entry of 2027-03-01 12:00', (now, expectedResult) => {
    expect(isCacheEntryFresh(new Date('2027-03-01T12:00Z'), new Date(now))).toBe(expectedResult);
  });
});

describe('correctFacts', () => {
  const blueberry = { ...getIngredient(ingredientsById, 'blueberry'), fruitKey: 'blueberry' };
  const fruitOf100Kcal = {
    fruitKey: 'banana',
    nutrientsPer100g: {
      energyKcal: 100,
      proteinG: 1,
      fatG: 2,
      carbohydrateG: 3,
      calciumMg: 0,
      ironMg: 0,
    },
  };

  test('replaces the blueberry row with USDA values and the correct taxonomy', () => {
    expect(correctFacts(BLUEBERRY_FACTS, blueberry)).toEqual({
      family: 'Ericaceae',
      genus: 'Vaccinium',
      isTaxonomyCorrected: true,
      nutritions: { calories: 57, fat: 0.33, sugar: 9.96, carbohydrates: 14.49, protein: 0.74 },
      nutritionSource: 'usda',
    });
  });

  test('keeps a plausible row', () => {
    expect(correctFacts(BANANA_FACTS, fruitOf100Kcal)).toEqual({
      family: 'Musaceae',
      genus: 'Musa',
      isTaxonomyCorrected: false,
      nutritions: { calories: 96, fat: 0.2, sugar: 17.2, carbohydrates: 22, protein: 1 },
      nutritionSource: 'provider',
    });
  });

  test.each([
    [59, 'usda'],
    [60, 'provider'],
    [140, 'provider'],
    [141, 'usda'],
  ])('for %d kcal against 100 kcal uses the source %s', (calories, expectedSource) => {
    expect(correctFacts(createFacts({ calories }), fruitOf100Kcal).nutritionSource).toBe(
      expectedSource,
    );
  });

  test('returns null, not zero, for sugar that USDA has no value for', () => {
    expect(correctFacts(createFacts({ calories: 10 }), fruitOf100Kcal).nutritions.sugar).toBeNull();
  });
});

describe('fruitKey', () => {
  test.each([
    ['kiwi', 'kiwifruit'],
    ['green-apple', 'apple'],
    ['grapefruit', 'grapefruit'],
    ['tomato', undefined],
    ['dried-apricot', undefined],
  ])('of ingredient %s is %s', (ingredientId, expectedKey) => {
    expect(getIngredient(ingredientsById, ingredientId).fruitKey).toBe(expectedKey);
  });
});
