import { convertAmount, getIngredientGrams } from './quantity';

describe('convertAmount', () => {
  test.each([
    [1, 'cup', 'tbsp', 16],
    [6, 'tsp', 'tbsp', 2],
    [2, 'pinch', 'tsp', 0.125],
  ] as const)('converts %d %s to %s', (amount, fromUnit, toUnit, expectedAmount) => {
    expect(convertAmount(amount, fromUnit, toUnit)).toBe(expectedAmount);
  });

  test('throws for units of different families', () => {
    expect(() => convertAmount(1, 'cup', 'g')).toThrow('must be in one unit family');
  });
});

describe('getIngredientGrams', () => {
  const banana = { id: 'banana', gramsPerUnit: { piece: 118 } };

  test('multiplies amount by gramsPerUnit', () => {
    expect(getIngredientGrams(banana, 1.5, 'piece')).toBe(177);
  });

  test('throws for a unit that the ingredient lacks', () => {
    expect(() => getIngredientGrams(banana, 1, 'cup')).toThrow('no gramsPerUnit for unit "cup"');
  });
});
