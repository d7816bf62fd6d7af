import { getIngredientGrams } from '@/domain/quantity/quantity';
import type { Recipe, RecipeIngredient } from '@/domain/recipe/recipe';

import { getIngredient, type IngredientsById } from './ingredient';

const NUTRIENT_KEYS = [
  'energyKcal',
  'proteinG',
  'fatG',
  'carbohydrateG',
  'fiberG',
  'sugarG',
  'calciumMg',
  'ironMg',
  'magnesiumMg',
  'potassiumMg',
  'sodiumMg',
  'zincMg',
  'seleniumUg',
  'vitaminCMg',
  'folateUg',
  'vitaminARaeUg',
  'vitaminKUg',
  'vitaminB12Ug',
  'vitaminDUg',
] as const;
export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

/** A total is a lower bound when one of its ingredients has no value for the nutrient. */
export type NutrientTotals = Record<NutrientKey, number>;

/** An absent key means that USDA has no value, not that the value is zero. */
export type Nutrients = Partial<NutrientTotals> &
  Pick<
    NutrientTotals,
    'energyKcal' | 'proteinG' | 'fatG' | 'carbohydrateG' | 'calciumMg' | 'ironMg'
  >;

const KCAL_PER_FAT_GRAM = 9;

function createTotals(getValue: (key: NutrientKey) => number): NutrientTotals {
  return Object.fromEntries(NUTRIENT_KEYS.map((key) => [key, getValue(key)])) as NutrientTotals;
}

export function sumNutrients(items: readonly Nutrients[]): NutrientTotals {
  return createTotals((key) => items.reduce((total, item) => total + (item[key] ?? 0), 0));
}

export function getServingNutrition(
  recipeIngredients: readonly RecipeIngredient[],
  servings: number,
  ingredientsById: IngredientsById,
): NutrientTotals {
  return sumNutrients(
    recipeIngredients.map(({ ingredientId, amount, unit }) => {
      const ingredient = getIngredient(ingredientsById, ingredientId);
      const servingGrams = getIngredientGrams(ingredient, amount, unit) / servings;
      return createTotals((key) => ((ingredient.nutrientsPer100g[key] ?? 0) * servingGrams) / 100);
    }),
  );
}

/** Per serving, without optional ingredients. For a juice the values are before straining. */
export function getRecipeNutrition(
  recipe: Pick<Recipe, 'ingredients' | 'servings'>,
  ingredientsById: IngredientsById,
): NutrientTotals {
  const requiredIngredients = recipe.ingredients.filter(({ isOptional }) => !isOptional);
  return getServingNutrition(requiredIngredients, recipe.servings, ingredientsById);
}

/** The fraction of `energyKcal` that comes from fat; 0 when `energyKcal` is 0. */
export function getFatEnergyShare({
  energyKcal,
  fatG,
}: Pick<Nutrients, 'energyKcal' | 'fatG'>): number {
  return energyKcal === 0 ? 0 : (fatG * KCAL_PER_FAT_GRAM) / energyKcal;
}
