import { convertAmount, getIngredientGrams, type Unit } from '@/domain/quantity/quantity';
import { hasIngredient, isDrink, type Recipe } from '@/domain/recipe/recipe';

import { getIngredient, type IngredientsById } from './ingredient';

export const LIMITED_FOOD_IDS = [
  'brazil_nut',
  'nori',
  'flax',
  'oxalate_leaves',
  'beet',
  'cinnamon',
  'nutmeg',
  'mushroom',
] as const;
export type LimitedFoodId = (typeof LIMITED_FOOD_IDS)[number];
export type LimitedFoodAmounts = Record<LimitedFoodId, number>;

interface FoodLimit {
  ingredientIds: string[];
  /** The unit of the maximums, and of this food's value in `LimitedFoodAmounts`. */
  unit: Unit;
  maxPerServing?: number;
  maxPerDrink?: number;
  maxPerDay?: number;
}

export const FOOD_LIMITS: Record<LimitedFoodId, FoodLimit> = {
  brazil_nut: { ingredientIds: ['brazil-nut'], unit: 'piece', maxPerServing: 1, maxPerDay: 2 },
  nori: { ingredientIds: ['nori-sheet'], unit: 'piece', maxPerServing: 2 },
  flax: { ingredientIds: ['flaxseed'], unit: 'tbsp', maxPerServing: 1, maxPerDay: 2 },
  oxalate_leaves: {
    ingredientIds: ['spinach', 'chard'],
    unit: 'g',
    maxPerDrink: 30,
    maxPerDay: 60,
  },
  beet: { ingredientIds: ['beet'], unit: 'piece', maxPerDrink: 1 / 2 },
  cinnamon: { ingredientIds: ['cinnamon'], unit: 'tsp', maxPerDay: 1 / 2 },
  nutmeg: { ingredientIds: ['nutmeg'], unit: 'tsp', maxPerServing: 1 / 8 },
  mushroom: { ingredientIds: ['mushroom'], unit: 'g', maxPerServing: 70 },
};

const OXALATE_INGREDIENT_IDS = [
  ...FOOD_LIMITS.oxalate_leaves.ingredientIds,
  ...FOOD_LIMITS.beet.ingredientIds,
];

// Absorbs floating-point error in sums of thirds.
const LIMIT_TOLERANCE = 1e-9;

/** Per serving, optional ingredients included, each in the unit of its `FOOD_LIMITS` entry. */
export function getLimitedFoodAmounts(
  recipe: Pick<Recipe, 'ingredients' | 'servings'>,
  ingredientsById: IngredientsById,
): LimitedFoodAmounts {
  const entries = LIMITED_FOOD_IDS.map((foodId) => {
    const limit = FOOD_LIMITS[foodId];
    const recipeAmount = recipe.ingredients
      .filter(({ ingredientId }) => limit.ingredientIds.includes(ingredientId))
      .map(({ ingredientId, amount, unit }) =>
        limit.unit === 'g'
          ? getIngredientGrams(getIngredient(ingredientsById, ingredientId), amount, unit)
          : convertAmount(amount, unit, limit.unit),
      )
      .reduce((total, amount) => total + amount, 0);
    return [foodId, recipeAmount / recipe.servings];
  });
  return Object.fromEntries(entries) as LimitedFoodAmounts;
}

function exceedsLimit(amount: number, maximum = Infinity): boolean {
  return amount > maximum + LIMIT_TOLERANCE;
}

/** The foods of which one serving exceeds a serving, drink or daily limit. */
export function getExceededServingLimitIds(
  recipe: Pick<Recipe, 'category' | 'ingredients' | 'servings'>,
  ingredientsById: IngredientsById,
): LimitedFoodId[] {
  const amounts = getLimitedFoodAmounts(recipe, ingredientsById);
  return LIMITED_FOOD_IDS.filter((foodId) => {
    const { maxPerServing, maxPerDrink, maxPerDay } = FOOD_LIMITS[foodId];
    const maximums = [maxPerServing, maxPerDay, isDrink(recipe) ? maxPerDrink : undefined];
    return maximums.some((maximum) => exceedsLimit(amounts[foodId], maximum));
  });
}

/** `servingAmounts` holds one `getLimitedFoodAmounts` result for each serving of the day. */
export function getExceededDailyLimitIds(
  servingAmounts: readonly LimitedFoodAmounts[],
): LimitedFoodId[] {
  return LIMITED_FOOD_IDS.filter((foodId) => {
    const dailyAmount = servingAmounts.reduce((total, amounts) => total + amounts[foodId], 0);
    return exceedsLimit(dailyAmount, FOOD_LIMITS[foodId].maxPerDay);
  });
}

/** A plan must not have such drinks on consecutive days. */
export function isHighOxalateDrink(recipe: Pick<Recipe, 'category' | 'ingredients'>): boolean {
  return isDrink(recipe) && hasIngredient(recipe, OXALATE_INGREDIENT_IDS);
}
