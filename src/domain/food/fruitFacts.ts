import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod/v3';

import type { Ingredient } from './ingredient';

export const FRUIT_FACTS_TIMEOUT_MS = 8000;
const MAX_CACHE_AGE_MS = 30 * millisecondsInDay;
/** Relative to the USDA figure. The provider's correct rows are within 30%. */
const MAX_CALORIE_DEVIATION = 0.4;
const MAX_NAME_LENGTH = 80;

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const amountSchema = z.number().finite().nonnegative();

const factsSchema = z.object({
  name: nameSchema,
  family: nameSchema,
  genus: nameSchema,
  /** Per 100 g: `calories` in kcal, the others in grams. */
  nutritions: z.object({
    calories: amountSchema,
    fat: amountSchema,
    sugar: amountSchema,
    carbohydrates: amountSchema,
    protein: amountSchema,
  }),
});

export type Facts = z.infer<typeof factsSchema>;
export type FruitNutrientKey = keyof Facts['nutritions'];
type Taxonomy = Pick<Facts, 'family' | 'genus'>;

export interface FetchedFacts {
  facts: Facts;
  fetchedAt: Date;
}

export interface CorrectedFacts extends Taxonomy {
  /** Null where USDA has no value. */
  nutritions: Record<FruitNutrientKey, number | null>;
  nutritionSource: 'provider' | 'usda';
  isTaxonomyCorrected: boolean;
}

export type FruitIngredient = Ingredient & { fruitKey: string };

/** The provider's blueberry row repeats its strawberry row. */
const TAXONOMY_CORRECTIONS: Partial<Record<string, Taxonomy>> = {
  blueberry: { family: 'Ericaceae', genus: 'Vaccinium' },
};

export function isFruitIngredient(ingredient: Ingredient): ingredient is FruitIngredient {
  return ingredient.fruitKey !== undefined;
}

/** Trims the names and drops unused fields. Returns null when `value` has another shape. */
export function parseFacts(value: unknown): Facts | null {
  return factsSchema.safeParse(value).data ?? null;
}

/** A negative age means that the clock has changed, so the real age is unknown. */
export function isCacheEntryFresh(fetchedAt: Date, now: Date): boolean {
  const ageMs = now.getTime() - fetchedAt.getTime();
  return ageMs >= 0 && ageMs < MAX_CACHE_AGE_MS;
}

/** Replaces the values of a wrong provider row with those of the ingredient's USDA row. */
export function correctFacts(
  facts: Facts,
  { fruitKey, nutrientsPer100g: usda }: Pick<FruitIngredient, 'fruitKey' | 'nutrientsPer100g'>,
): CorrectedFacts {
  const { family, genus } = TAXONOMY_CORRECTIONS[fruitKey] ?? facts;
  const taxonomy = {
    family,
    genus,
    isTaxonomyCorrected: family !== facts.family || genus !== facts.genus,
  };
  const deviation = Math.abs(facts.nutritions.calories - usda.energyKcal) / usda.energyKcal;
  if (deviation <= MAX_CALORIE_DEVIATION) {
    return { ...taxonomy, nutritions: facts.nutritions, nutritionSource: 'provider' };
  }
  const nutritions = {
    calories: usda.energyKcal,
    fat: usda.fatG,
    sugar: usda.sugarG ?? null,
    carbohydrates: usda.carbohydrateG,
    protein: usda.proteinG,
  };
  return { ...taxonomy, nutritions, nutritionSource: 'usda' };
}
