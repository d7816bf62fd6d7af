import { ingredientsById } from '@/content/ingredients';
import { createRecipe } from '@tests/content/createRecipe';

import { getRecipeSafetyNoteIds } from './safetyNotes';

describe('getRecipeSafetyNoteIds', () => {
  test.each([
    ['banana', 'piece', []],
    ['alfalfa-sprout', 'cup', ['sprouts']],
    ['grapefruit', 'piece', ['grapefruit']],
    ['parsley', 'cup', ['vitamin_k']],
    ['parsley', 'tsp', []],
    ['chia-seed', 'tbsp', ['chia']],
    ['flaxseed', 'tbsp', ['flax']],
    ['brazil-nut', 'piece', ['brazil_nut']],
    ['mushroom', 'g', ['raw_mushroom']],
  ] as const)('for optional %s, 1 %s, returns %j', (ingredientId, unit, expectedIds) => {
    const recipe = createRecipe({
      ingredients: [{ ingredientId, amount: 1, unit, isOptional: true }],
    });
    expect(getRecipeSafetyNoteIds(recipe, ingredientsById)).toEqual(expectedIds);
  });

  test('returns unpasteurised_juice for a juice', () => {
    expect(getRecipeSafetyNoteIds(createRecipe({ category: 'juice' }), ingredientsById)).toEqual([
      'unpasteurised_juice',
    ]);
  });

  test('returns oxalate for a drink with beet', () => {
    const recipe = createRecipe({
      category: 'smoothie',
      ingredients: [{ ingredientId: 'beet', amount: 0.5, unit: 'piece' }],
    });
    expect(getRecipeSafetyNoteIds(recipe, ingredientsById)).toEqual(['oxalate']);
  });

  test('returns refrigerated_soaking for a soak preparation', () => {
    const recipe = createRecipe({
      advancePreparations: [
        { ingredientId: 'almond', method: 'soak', instruction: 'Soak.', leadMinutes: 60 },
      ],
    });
    expect(getRecipeSafetyNoteIds(recipe, ingredientsById)).toEqual(['refrigerated_soaking']);
  });
});
