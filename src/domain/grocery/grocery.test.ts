import { isValidGroceryName, isValidGroceryQuantity } from './grocery';

test.each([
  ['three spaces', '   ', false],
  ['60 emoji', '🍌'.repeat(60), true],
  ['61 letters', 'a'.repeat(61), false],
  ['60 letters between spaces', ` ${'a'.repeat(60)} `, true],
])('validates a name of %s', (_description, name, expectedValidity) => {
  expect(isValidGroceryName(name)).toBe(expectedValidity);
});

test.each([
  [0, true],
  [40, true],
  [41, false],
])('validates a typed quantity of %d characters', (length, expectedValidity) => {
  expect(isValidGroceryQuantity('1'.repeat(length), null)).toBe(expectedValidity);
});

test('accepts an edit of a merged quantity that is longer than the typed limit', () => {
  const mergedQuantity = `${'2 tbsp + '.repeat(50)}1 tsp`;
  expect(isValidGroceryQuantity(`${mergedQuantity} + 1 cup`, mergedQuantity)).toBe(true);
});
