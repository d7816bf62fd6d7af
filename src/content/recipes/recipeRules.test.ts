import { createRecipe } from '@tests/content/createRecipe';
import {
  findAmounts,
  getUnlistedIngredientTerms,
  getUnnamedIngredientIds,
  parseStorageHours,
} from '@tests/content/recipeRules';

describe('getUnnamedIngredientIds', () => {
  test.each([
    ['Add the hemp.', 'hemp-seed', []],
    ['Add the jalapenos.', 'jalapeno', []],
    ['Add the cherries.', 'cherry', []],
    ['Add the courgettes.', 'zucchini', []],
    ['Add the pepper.', 'red-bell-pepper', []],
    ['Add the oil.', 'olive-oil', []],
    ['Add the olive oil.', 'black-olive', ['black-olive']],
    ['Add the pineapple.', 'apple', ['apple']],
  ])('for "%s" and %s returns %j', (text, ingredientId, expectedIds) => {
    const recipe = createRecipe({ steps: [{ text, ingredientIds: [ingredientId] }] });
    expect(getUnnamedIngredientIds(recipe)).toEqual(expectedIds);
  });
});

test('getUnlistedIngredientTerms returns a food that the recipe does not list', () => {
  const recipe = createRecipe({
    steps: [{ text: 'Add the banana, water and lime.', ingredientIds: [] }],
  });
  expect(getUnlistedIngredientTerms(recipe)).toEqual(['lime']);
});

test('getUnlistedIngredientTerms ignores ordinary words that are part of an alias', () => {
  const recipe = createRecipe({
    steps: [{ text: 'Shape the green paste into rounds.', ingredientIds: [] }],
  });
  expect(getUnlistedIngredientTerms(recipe)).toEqual([]);
});

test.each([
  ['Blend for 30 to 45 seconds.', []],
  ['Cut into 1 cm dice.', []],
  ['Roll into 12 balls.', ['12']],
  ['Add two tablespoons.', ['two', 'tablespoons']],
])('findAmounts for "%s" returns %j', (text, expectedAmounts) => {
  expect(findAmounts(text)).toEqual(expectedAmounts);
});

test('parseStorageHours ignores the freezer duration', () => {
  expect(parseStorageHours('Keeps 2 days in the fridge. Freeze for 1 month.')).toEqual([48]);
});
