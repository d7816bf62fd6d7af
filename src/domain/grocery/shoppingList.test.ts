import { ingredientsById } from '@/content/ingredients';

import { createShoppingList, isCheckedByDefault, type ServingIngredient } from './shoppingList';

function createLine(overrides: Partial<ServingIngredient> = {}): ServingIngredient {
  return {
    recipeId: 'soup',
    ingredientId: 'lemon',
    amount: 0.5,
    unit: 'piece',
    isOptional: false,
    ...overrides,
  };
}

function createList(servingIngredients: ServingIngredient[], dislikedIngredientIds: string[] = []) {
  return createShoppingList(
    { soup: 1, salad: 1, wraps: 5 },
    { servingIngredients, ingredientsById, dislikedIngredientIds, unitSystem: 'metric' },
  );
}

test('sums an ingredient across recipes before rounding', () => {
  expect(createList([createLine(), createLine({ recipeId: 'salad' })])).toMatchObject([
    { name: 'Lemon', quantity: '1', aisle: 'produce', sourceRecipeIds: ['soup', 'salad'] },
  ]);
});

test('rounds scaled whole produce up', () => {
  expect(createList([createLine({ recipeId: 'wraps' })])).toMatchObject([{ quantity: '3' }]);
});

test('sums different units of one family', () => {
  const lines = [
    createLine({ ingredientId: 'tahini', amount: 3, unit: 'tsp' }),
    createLine({ ingredientId: 'tahini', amount: 1, unit: 'tbsp', recipeId: 'salad' }),
  ];
  expect(createList(lines)).toMatchObject([{ quantity: '2 tbsp' }]);
});

test('omits a recipe that has no servings', () => {
  expect(createList([createLine({ recipeId: 'juice' })])).toEqual([]);
});

test('sorts by name with the staples last', () => {
  const lines = ['salt', 'tahini', 'miso'].map((ingredientId) =>
    createLine({ ingredientId, unit: 'tsp' }),
  );
  expect(createList(lines).map(({ ingredientId }) => ingredientId)).toEqual([
    'miso',
    'tahini',
    'salt',
  ]);
});

test('omits water', () => {
  expect(createList([createLine({ ingredientId: 'water', unit: 'cup' })])).toEqual([]);
});

test('omits a disliked optional ingredient', () => {
  expect(createList([createLine({ isOptional: true })], ['lemon'])).toEqual([]);
});

test('leaves a staple unchecked', () => {
  const items = createList([createLine({ ingredientId: 'salt', unit: 'tsp' })]);
  expect(items.map(isCheckedByDefault)).toEqual([false]);
});

test('leaves an optional ingredient unchecked', () => {
  expect(createList([createLine({ isOptional: true })]).map(isCheckedByDefault)).toEqual([false]);
});

test('checks an ingredient that one recipe requires and another does not', () => {
  const items = createList([createLine({ isOptional: true }), createLine({ recipeId: 'salad' })]);
  expect(items.map(isCheckedByDefault)).toEqual([true]);
});
