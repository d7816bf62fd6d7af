import { getDefaultServings, parseServings, scaleIngredients } from './servings';

test.each([
  [1, 4],
  [2, 2],
  [6, 6],
])('a household of %d opens a recipe for 4 at %d servings', (householdSize, expectedServings) => {
  expect(getDefaultServings({ servings: 4 }, householdSize)).toBe(expectedServings);
});

test.each([
  ['1', 1],
  ['12', 12],
  ['0', null],
  ['13', null],
  ['1.5', null],
  ['two', null],
  [undefined, null],
])('parseServings(%p) returns %p', (text, expectedServings) => {
  expect(parseServings(text)).toBe(expectedServings);
});

test('scaleIngredients scales from the servings that the recipe makes', () => {
  const line = { ingredientId: 'banana', amount: 3, unit: 'piece', preparation: 'ripe' } as const;
  expect(scaleIngredients({ servings: 2, ingredients: [line] }, 3)).toEqual([
    { ...line, amount: 4.5 },
  ]);
});
