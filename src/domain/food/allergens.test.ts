import { ingredientsById } from '@/content/ingredients';
import { createRecipe } from '@tests/content/createRecipe';

import { getRecipeAllergens } from './allergens';

describe('getRecipeAllergens', () => {
  test('returns each allergen once, in the order of ALLERGENS', () => {
    const recipe = createRecipe({
      ingredients: [
        { ingredientId: 'tahini', amount: 1, unit: 'tbsp' },
        { ingredientId: 'miso', amount: 1, unit: 'tbsp' },
        { ingredientId: 'tamari', amount: 1, unit: 'tbsp' },
      ],
    });
    expect(getRecipeAllergens(recipe, ingredientsById)).toEqual(['soy', 'sesame']);
  });

  test('includes optional ingredients', () => {
    const recipe = createRecipe({
      ingredients: [{ ingredientId: 'oat', amount: 1, unit: 'cup', isOptional: true }],
    });
    expect(getRecipeAllergens(recipe, ingredientsById)).toEqual(['gluten']);
  });
});
