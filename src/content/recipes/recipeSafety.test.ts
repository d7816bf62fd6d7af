import { ingredientsById } from '@/content/ingredients';
import { getExceededServingLimitIds } from '@/domain/food/foodLimits';
import { SPROUT_INGREDIENT_IDS } from '@/domain/food/safetyNotes';
import { hasIngredient, RECIPE_CATEGORIES, type Recipe } from '@/domain/recipe/recipe';
import { FORBIDDEN_FOOD_PATTERN } from '@tests/content/forbiddenFoods';
import {
  findInvalidIds,
  findViolations,
  getMaxStorageHours,
  getStepText,
  parseStorageHours,
} from '@tests/content/recipeRules';

const FRIDGE_PATTERN = /fridge|refrigerat/i;
const HEATING_PATTERN =
  /\b(boil|simmer|bake|roast|fry|grill|microwave|oven|dehydrat\w+|ferment)\b/gi;
const HEALTH_CLAIM_PATTERN =
  /\b(detox\w*|toxins?|alkali[sz]\w+|cures?|immun\w+|enzymes?|allergen-free)\b/gi;

function getRecipeText(recipe: Recipe): string {
  return [
    recipe.title,
    recipe.description,
    ...recipe.tags,
    getStepText(recipe),
    recipe.storageNote,
  ].join(' ');
}

function getSoakInstructions(recipe: Recipe): string[] {
  return [
    ...recipe.advancePreparations
      .filter(({ method }) => method === 'soak')
      .map(({ instruction }) => instruction),
    ...recipe.steps.map(({ text }) => text).filter((text) => /\bsoak\b(?! (up|in\.))/i.test(text)),
  ];
}

function soaksAllChia(recipe: Recipe): boolean {
  return (
    !hasIngredient(recipe, ['chia-seed']) ||
    getSoakInstructions(recipe).some((text) => /chia/i.test(text))
  );
}

function declaresAdvanceSoaking(recipe: Recipe): boolean {
  return !/\bsoaked\b/i.test(getStepText(recipe)) || getSoakInstructions(recipe).length > 0;
}

function coresBlendedApples(recipe: Recipe): boolean {
  const blendsApple =
    recipe.equipmentIds.includes('blender') && hasIngredient(recipe, ['apple', 'green-apple']);
  const preparations = recipe.ingredients.map(({ preparation }) => preparation).join(' ');
  return !blendsApple || /\bcore[ds]?\b/i.test(`${preparations} ${getStepText(recipe)}`);
}

function hasStorageInstruction({ storageNote }: Recipe): boolean {
  return parseStorageHours(storageNote).length > 0
    ? FRIDGE_PATTERN.test(storageNote)
    : /at once|straight away|freez/i.test(storageNote);
}

describe.each(RECIPE_CATEGORIES)('%s recipes', (category) => {
  test('stay within the food limits in one serving', () => {
    expect(
      findViolations(category, (recipe) => getExceededServingLimitIds(recipe, ingredientsById)),
    ).toEqual([]);
  });

  test('name no forbidden food in the steps', () => {
    expect(
      findViolations(category, (recipe) => getStepText(recipe).match(FORBIDDEN_FOOD_PATTERN) ?? []),
    ).toEqual([]);
  });

  test('do not heat, dehydrate or ferment', () => {
    expect(
      findViolations(category, (recipe) => getStepText(recipe).match(HEATING_PATTERN) ?? []),
    ).toEqual([]);
  });

  test('make no health claim', () => {
    expect(
      findViolations(category, (recipe) => getRecipeText(recipe).match(HEALTH_CLAIM_PATTERN) ?? []),
    ).toEqual([]);
  });

  test('mark sprouts as optional', () => {
    const invalidIds = findInvalidIds(category, ({ ingredients }) =>
      ingredients.every(
        ({ ingredientId, isOptional }) =>
          isOptional || !SPROUT_INGREDIENT_IDS.includes(ingredientId),
      ),
    );
    expect(invalidIds).toEqual([]);
  });

  test('soak chia', () => {
    expect(findInvalidIds(category, soaksAllChia)).toEqual([]);
  });

  test('have a soak instruction for soaked ingredients', () => {
    expect(findInvalidIds(category, declaresAdvanceSoaking)).toEqual([]);
  });

  test('soak in the fridge', () => {
    expect(
      findViolations(category, (recipe) =>
        getSoakInstructions(recipe).filter((text) => !FRIDGE_PATTERN.test(text)),
      ),
    ).toEqual([]);
  });

  test('core apples before blending', () => {
    expect(findInvalidIds(category, coresBlendedApples)).toEqual([]);
  });

  test('are eaten at once, frozen or refrigerated for a stated time', () => {
    expect(findInvalidIds(category, hasStorageInstruction)).toEqual([]);
  });

  test('are stored no longer than their limit', () => {
    const violations = findViolations(category, (recipe) =>
      parseStorageHours(recipe.storageNote)
        .filter((hours) => hours > getMaxStorageHours(recipe))
        .map((hours) => `${hours} hours, limit ${getMaxStorageHours(recipe)}`),
    );
    expect(violations).toEqual([]);
  });
});
