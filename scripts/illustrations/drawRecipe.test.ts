import { recipes } from '@/content/recipes';
import { ILLUSTRATION_FORMS, type IllustrationForm } from '@/domain/recipe/recipe';

import { drawRecipe } from './drawRecipe';
import { getCyclicItem } from './graphics/random';
import { assignSceneStyles, type StyledRecipe } from './sceneStyles';

const styledRecipes = assignSceneStyles(recipes);

function getFirstOfForm(form: IllustrationForm): StyledRecipe {
  return getCyclicItem(
    styledRecipes.filter(({ recipe }) => recipe.illustration.form === form),
    0,
  );
}

describe('drawRecipe', () => {
  test.each(ILLUSTRATION_FORMS)('returns the same SVG on every call for the %s form', (form) => {
    expect(drawRecipe(getFirstOfForm(form))).toBe(drawRecipe(getFirstOfForm(form)));
  });

  test('returns a different SVG when only the recipe id differs', () => {
    const { recipe, style } = getFirstOfForm('soup');

    expect(drawRecipe({ recipe: { ...recipe, id: 'first-id' }, style })).not.toBe(
      drawRecipe({ recipe: { ...recipe, id: 'second-id' }, style }),
    );
  });

  test('writes only finite numbers for every recipe', () => {
    const invalidRecipes = styledRecipes.filter((styledRecipe) =>
      /NaN|Infinity|undefined/.test(drawRecipe(styledRecipe)),
    );

    expect(invalidRecipes.map(({ recipe }) => recipe.id)).toEqual([]);
  });
});
