import type { Unit } from '@/domain/quantity/quantity';

import type { Nutrients } from './nutrition';

export const AISLES = ['produce', 'nuts_seeds', 'pantry', 'other'] as const;
export type Aisle = (typeof AISLES)[number];

export const ALLERGENS = [
  'tree_nuts',
  'peanuts',
  'soy',
  'sesame',
  'gluten',
  'coconut',
  'celery',
  'mustard',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export interface Ingredient {
  id: string;
  /** Lower case except for proper nouns. */
  name: string;
  /** Equal to `name` for a mass noun. */
  pluralName: string;
  /** Regional synonyms that search and manual grocery entry recognise. */
  aliases: string[];
  aisle: Aisle;
  allergens: Allergen[];
  /** A long-life item that a kitchen usually holds: salt, oil, vinegar, dried spices. */
  isStaple: boolean;
  /** Metric amounts are millilitres for a liquid and grams otherwise. */
  isLiquid: boolean;
  /** The name that the fruit facts provider is queried with. */
  fruitKey?: string;
  /** Row of the USDA National Nutrient Database (SR28) that `nutrientsPer100g` comes from. */
  ndbNumber: string;
  nutrientsPer100g: Nutrients;
  /** Edible grams per unit. All keys belong to one unit family. */
  gramsPerUnit: Partial<Record<Unit, number>>;
}

export type IngredientsById = ReadonlyMap<string, Ingredient>;

export const WATER_INGREDIENT_ID = 'water';

export function getIngredient(ingredientsById: IngredientsById, ingredientId: string): Ingredient {
  const ingredient = ingredientsById.get(ingredientId);
  if (!ingredient) {
    throw new Error(`ingredientId must be in ingredientsById, received "${ingredientId}"`);
  }
  return ingredient;
}
