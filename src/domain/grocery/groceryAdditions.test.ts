import { createRecipe } from '@tests/content/createRecipe';
import { createGroceryItem } from '@tests/support/groceryFixtures';

import { ingredients, ingredientsById } from '@/content/ingredients';

import {
  applyGroceryEdit,
  createManualGroceryAddition,
  createRecipeGroceryAdditions,
} from './groceryAdditions';
import { findIngredientByName } from './groceryNames';

describe('createRecipeGroceryAdditions', () => {
  test('scales quantities to servings', () => {
    const recipe = createRecipe({
      id: 'pudding',
      servings: 2,
      ingredients: [{ ingredientId: 'chia-seed', amount: 2, unit: 'tbsp' }],
    });
    expect(createRecipeGroceryAdditions(recipe, 4, 'standard', ingredientsById)).toEqual([
      { name: 'Chia seeds', quantity: '¼ cup', aisle: 'nuts_seeds', sourceRecipeIds: ['pudding'] },
    ]);
  });

  test('omits water', () => {
    const recipe = createRecipe({
      ingredients: [{ ingredientId: 'water', amount: 1, unit: 'cup' }],
    });
    expect(createRecipeGroceryAdditions(recipe, 1, 'metric', ingredientsById)).toEqual([]);
  });
});

describe('createManualGroceryAddition', () => {
  test.each([
    [' BANANAS ', 'Banana', 'produce'],
    ['courgettes', 'Zucchini', 'produce'],
    ['jalapenos', 'Jalapeño', 'produce'],
    ['almond', 'Almonds', 'nuts_seeds'],
    ['sun dried tomato', 'Sun-dried tomatoes', 'pantry'],
    [' kitchen  roll ', 'kitchen roll', 'other'],
    ['🍌', '🍌', 'other'],
  ])('resolves "%s" to %s in %s', (typedName, name, aisle) => {
    expect(
      createManualGroceryAddition({ name: typedName, quantity: '' }, ingredientsById),
    ).toMatchObject({ name, aisle });
  });

  test('stores a blank quantity as null', () => {
    const input = { name: 'Foil', quantity: '  ' };
    expect(createManualGroceryAddition(input, ingredientsById).quantity).toBeNull();
  });

  test('throws for a blank name', () => {
    expect(() => createManualGroceryAddition({ name: ' ', quantity: '' }, ingredientsById)).toThrow(
      'name must have 1..60 code points, received 0',
    );
  });
});

test('applyGroceryEdit moves a renamed item to the aisle of its new name', () => {
  const input = { name: 'cashew', quantity: '200 g' };
  expect(applyGroceryEdit(createGroceryItem(), input, ingredientsById)).toEqual(
    createGroceryItem({ name: 'Cashews', quantity: '200 g', aisle: 'nuts_seeds' }),
  );
});

test('findIngredientByName resolves every catalogue name and alias to its own ingredient', () => {
  const unresolvedNames = ingredients.flatMap((ingredient) =>
    [ingredient.name, ingredient.pluralName, ...ingredient.aliases].filter(
      (name) => findIngredientByName(name, ingredientsById) !== ingredient,
    ),
  );
  expect(unresolvedNames).toEqual([]);
});
