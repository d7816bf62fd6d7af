import { recipes } from '@/content/recipes';
import { RECIPE_CATEGORIES } from '@/domain/recipe/recipe';

import { assignSceneStyles, type StyledRecipe } from './sceneStyles';

const styledRecipes = assignSceneStyles(recipes);

function getIdsWithRepeatedSurface(list: StyledRecipe[]): string[] {
  return list
    .filter(({ style }, index) => style.surfaceColor === list[index - 1]?.style.surfaceColor)
    .map(({ recipe }) => recipe.id);
}

describe('assignSceneStyles', () => {
  test('gives neighbours in title order different surface colours', () => {
    expect(getIdsWithRepeatedSurface(styledRecipes)).toEqual([]);
  });

  test.each(RECIPE_CATEGORIES)(
    'gives neighbours in the %s category different surface colours',
    (category) => {
      expect(
        getIdsWithRepeatedSurface(
          styledRecipes.filter(({ recipe }) => recipe.category === category),
        ),
      ).toEqual([]);
    },
  );

  test('does not depend on the order of its input', () => {
    expect(assignSceneStyles([...recipes].reverse())).toEqual(styledRecipes);
  });
});
