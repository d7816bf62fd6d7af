import { recipes } from '@/content/recipes';

import { PRESENTATIONS } from './index';

describe('PRESENTATIONS', () => {
  test('has only ids of recipes as keys', () => {
    const recipeIds = recipes.map(({ id }) => id);

    expect(Object.keys(PRESENTATIONS).filter((id) => !recipeIds.includes(id))).toEqual([]);
  });

  test('names only ingredients that the recipe contains', () => {
    const unknownIngredients = recipes.flatMap(({ id, ingredients }) => {
      const { mixtureIds = [], preparations = {} } = PRESENTATIONS[id] ?? {};
      return [...mixtureIds, ...Object.keys(preparations)]
        .filter((namedId) => !ingredients.some(({ ingredientId }) => ingredientId === namedId))
        .map((namedId) => `${id}: ${namedId}`);
    });

    expect(unknownIngredients).toEqual([]);
  });
});
