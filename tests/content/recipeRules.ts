import { ingredientsById } from '@/content/ingredients';
import { recipes } from '@/content/recipes';
import { getIngredient, WATER_INGREDIENT_ID } from '@/domain/food/ingredient';
import {
  hasIngredient,
  isDrink,
  type Recipe,
  type RecipeCategory,
  type RecipeIngredient,
} from '@/domain/recipe/recipe';

import { findIngredientMentions } from './ingredientMentions';

export function getCategoryRecipes(category: RecipeCategory): Recipe[] {
  return recipes.filter((recipe) => recipe.category === category);
}

export function findInvalidIds(
  category: RecipeCategory,
  isValid: (recipe: Recipe) => boolean,
): string[] {
  return getCategoryRecipes(category)
    .filter((recipe) => !isValid(recipe))
    .map(({ id }) => id);
}

/** Returns one "recipe id: violation" line for each value that `getViolations` returns. */
export function findViolations(
  category: RecipeCategory,
  getViolations: (recipe: Recipe) => string[],
): string[] {
  return getCategoryRecipes(category).flatMap((recipe) =>
    getViolations(recipe).map((violation) => `${recipe.id}: ${violation}`),
  );
}

export function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

export function getIngredientIds(recipe: Recipe): string[] {
  return recipe.ingredients.map(({ ingredientId }) => ingredientId);
}

export function getStepText(recipe: Recipe): string {
  return recipe.steps.map(({ text }) => text).join(' ');
}

export function getUnnamedIngredientIds(recipe: Recipe): string[] {
  return recipe.steps.flatMap(({ text, ingredientIds }) => {
    const mentionedIds = findIngredientMentions(text).flatMap(({ candidateIds }) => candidateIds);
    return ingredientIds.filter((id) => !mentionedIds.includes(id));
  });
}

/** Water is exempt, because steps also rinse and soak in it. */
export function getUnlistedIngredientTerms(recipe: Recipe): string[] {
  const allowedIds = [...getIngredientIds(recipe), WATER_INGREDIENT_ID];
  return findIngredientMentions(getStepText(recipe))
    .filter(({ candidateIds }) => !candidateIds.some((id) => allowedIds.includes(id)))
    .map(({ term }) => term);
}

const NUMBER = String.raw`(?:\d+(?:\.\d+)?|[¼½¾⅓⅔⅛]|\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)\b)`;
const DURATION_OR_SIZE = new RegExp(
  String.raw`${NUMBER}(?:\s*(?:to|or|by|-|–)\s*${NUMBER})?[\s-]*(?:more )?(?:second|minute|hour|day|time|mm|cm|millimetre|centimetre|inch|°)`,
  'gi',
);
const AMOUNT = new RegExp(
  String.raw`${NUMBER}|\b(?:tablespoons?|teaspoons?|tbsp|tsp|grams?|ml|ounces?|(?:a|one) cup of)\b`,
  'gi',
);

/** Durations and cut sizes do not change with the serving count, so they are not amounts. */
export function findAmounts(text: string): string[] {
  return text.replace(DURATION_OR_SIZE, '').match(AMOUNT) ?? [];
}

const KITCHEN_FRACTIONS = [0, 1 / 8, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4];

export function hasKitchenAmount({ amount, unit }: RecipeIngredient): boolean {
  const fractions = unit === 'g' || unit === 'pinch' ? [0] : KITCHEN_FRACTIONS;
  return amount > 0 && fractions.some((fraction) => Math.abs((amount % 1) - fraction) < 1e-9);
}

function getNonStapleIds(recipe: Recipe): string[] {
  return getIngredientIds(recipe).filter((id) => !getIngredient(ingredientsById, id).isStaple);
}

/** Intersection over union of the non-staple ingredients. */
export function getSimilarity(first: Recipe, second: Recipe): number {
  const [firstIds, secondIds] = [getNonStapleIds(first), getNonStapleIds(second)];
  return (
    firstIds.filter((id) => secondIds.includes(id)).length /
    new Set([...firstIds, ...secondIds]).size
  );
}

const HOURS_PER_UNIT: Record<string, number> = { hour: 1, day: 24, week: 168, month: 720 };

/** The durations of `storageNote` in hours, without the sentences about freezing. */
export function parseStorageHours(storageNote: string): number[] {
  return storageNote
    .split(/[.;]/)
    .filter((sentence) => !/freez|frozen/i.test(sentence))
    .flatMap((sentence) => [...sentence.matchAll(/(\d+) (hour|day|week|month)/g)])
    .map(([, count, unit = '']) => Number(count) * (HOURS_PER_UNIT[unit] ?? NaN));
}

export function getMaxStorageHours(recipe: Recipe): number {
  if (isDrink(recipe) || hasIngredient(recipe, ['coconut-water'])) return 24;
  const hasMelon = hasIngredient(recipe, ['cantaloupe', 'honeydew-melon', 'watermelon']);
  if (recipe.category !== 'snack' || recipe.illustration.form === 'dip' || hasMelon) return 48;
  const hasProduce = getIngredientIds(recipe).some(
    (id) => getIngredient(ingredientsById, id).aisle === 'produce',
  );
  return hasProduce ? 72 : 14 * 24;
}
