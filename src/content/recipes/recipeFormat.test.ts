import { ingredientsById } from '@/content/ingredients';
import { RECIPE_CATEGORIES } from '@/domain/recipe/recipe';
import {
  findAmounts,
  findDuplicates,
  findInvalidIds,
  findViolations,
  getIngredientIds,
  getStepText,
  getUnlistedIngredientTerms,
  getUnnamedIngredientIds,
  hasKitchenAmount,
} from '@tests/content/recipeRules';

import { recipes } from '.';

const REGIONAL_ALIAS_PATTERN =
  /\b(rocket|courgettes?|beetroots?|pak choi|(?<!ground )coriander)\b/gi;

describe.each(RECIPE_CATEGORIES)('%s recipes', (category) => {
  test('have kebab-case ids', () => {
    expect(findInvalidIds(category, ({ id }) => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  test('have ids that no other recipe has', () => {
    const duplicateIds = findDuplicates(recipes.map(({ id }) => id));
    expect(findInvalidIds(category, ({ id }) => !duplicateIds.includes(id))).toEqual([]);
  });

  test('have titles that no other recipe has', () => {
    const duplicateTitles = findDuplicates(recipes.map(({ title }) => title.toLowerCase()));
    expect(
      findInvalidIds(category, ({ title }) => !duplicateTitles.includes(title.toLowerCase())),
    ).toEqual([]);
  });

  test('have titles of at most 32 characters', () => {
    expect(findInvalidIds(category, ({ title }) => /^.{1,32}$/.test(title))).toEqual([]);
  });

  test('have one-sentence descriptions', () => {
    expect(findInvalidIds(category, ({ description }) => /^[^.!?]+\.$/.test(description))).toEqual(
      [],
    );
  });

  test('have at least one slot', () => {
    expect(findInvalidIds(category, ({ slots }) => slots.length > 0)).toEqual([]);
  });

  test('have lower-case tags', () => {
    expect(findInvalidIds(category, ({ tags }) => /^\P{Lu}+$/u.test(tags.join('')))).toEqual([]);
  });

  test.each(['servings', 'prepMinutes'] as const)('have a positive integer as %s', (field) => {
    expect(
      findInvalidIds(category, (recipe) => Number.isInteger(recipe[field]) && recipe[field] > 0),
    ).toEqual([]);
  });

  test('list each ingredient once', () => {
    expect(findViolations(category, (recipe) => findDuplicates(getIngredientIds(recipe)))).toEqual(
      [],
    );
  });

  test('use catalogue ingredients in a unit of their family', () => {
    const violations = findViolations(category, ({ ingredients }) =>
      ingredients
        .filter(({ ingredientId, unit }) => !ingredientsById.get(ingredientId)?.gramsPerUnit[unit])
        .map(({ ingredientId, unit }) => `${ingredientId} in ${unit}`),
    );
    expect(violations).toEqual([]);
  });

  test('have amounts that are kitchen fractions', () => {
    const violations = findViolations(category, ({ ingredients }) =>
      ingredients.filter((line) => !hasKitchenAmount(line)).map(({ ingredientId }) => ingredientId),
    );
    expect(violations).toEqual([]);
  });

  test('have 3 to 7 steps', () => {
    expect(findInvalidIds(category, ({ steps }) => steps.length >= 3 && steps.length <= 7)).toEqual(
      [],
    );
  });

  test('have every ingredient in the ingredientIds of a step', () => {
    const violations = findViolations(category, (recipe) =>
      getIngredientIds(recipe).filter(
        (id) => !recipe.steps.some(({ ingredientIds }) => ingredientIds.includes(id)),
      ),
    );
    expect(violations).toEqual([]);
  });

  test('name each of the ingredientIds of a step in its text', () => {
    expect(findViolations(category, getUnnamedIngredientIds)).toEqual([]);
  });

  test('name no unlisted ingredient in the steps', () => {
    expect(findViolations(category, getUnlistedIngredientTerms)).toEqual([]);
  });

  test('use the ingredient list’s name in the steps, not a regional alias', () => {
    expect(
      findViolations(category, (recipe) => getStepText(recipe).match(REGIONAL_ALIAS_PATTERN) ?? []),
    ).toEqual([]);
  });

  test('have no amounts in the steps', () => {
    expect(findViolations(category, (recipe) => findAmounts(getStepText(recipe)))).toEqual([]);
  });

  test('refer only to their own ingredients in steps, preparations and the illustration', () => {
    const violations = findViolations(category, (recipe) =>
      [
        ...recipe.steps.flatMap(({ ingredientIds }) => ingredientIds),
        ...recipe.advancePreparations.map(({ ingredientId }) => ingredientId),
        ...recipe.illustration.baseIngredientIds,
        ...recipe.illustration.toppingIngredientIds,
      ].filter((id) => !getIngredientIds(recipe).includes(id)),
    );
    expect(violations).toEqual([]);
  });

  test('have an illustration base', () => {
    expect(
      findInvalidIds(category, ({ illustration }) => illustration.baseIngredientIds.length > 0),
    ).toEqual([]);
  });
});
