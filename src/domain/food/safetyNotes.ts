import { hasIngredient, type Recipe } from '@/domain/recipe/recipe';

import { FOOD_LIMITS, isHighOxalateDrink } from './foodLimits';
import type { IngredientsById } from './ingredient';
import { getServingNutrition } from './nutrition';

export const SPROUT_INGREDIENT_IDS = ['alfalfa-sprout'];

const SAFETY_NOTE_IDS = [
  'sprouts',
  'unpasteurised_juice',
  'grapefruit',
  'vitamin_k',
  'oxalate',
  'chia',
  'flax',
  'brazil_nut',
  'raw_mushroom',
  'refrigerated_soaking',
] as const;
export type SafetyNoteId = (typeof SAFETY_NOTE_IDS)[number];

// The FDA Daily Value.
const VITAMIN_K_NOTE_THRESHOLD_UG = 120;

/** Includes optional ingredients. The result is in the order of `SAFETY_NOTE_IDS`. */
export function getRecipeSafetyNoteIds(
  recipe: Pick<Recipe, 'category' | 'ingredients' | 'servings' | 'advancePreparations'>,
  ingredientsById: IngredientsById,
): SafetyNoteId[] {
  const { vitaminKUg } = getServingNutrition(recipe.ingredients, recipe.servings, ingredientsById);
  const isApplicable: Record<SafetyNoteId, boolean> = {
    sprouts: hasIngredient(recipe, SPROUT_INGREDIENT_IDS),
    unpasteurised_juice: recipe.category === 'juice',
    grapefruit: hasIngredient(recipe, ['grapefruit']),
    vitamin_k: vitaminKUg >= VITAMIN_K_NOTE_THRESHOLD_UG,
    oxalate: isHighOxalateDrink(recipe),
    chia: hasIngredient(recipe, ['chia-seed']),
    flax: hasIngredient(recipe, FOOD_LIMITS.flax.ingredientIds),
    brazil_nut: hasIngredient(recipe, FOOD_LIMITS.brazil_nut.ingredientIds),
    raw_mushroom: hasIngredient(recipe, FOOD_LIMITS.mushroom.ingredientIds),
    refrigerated_soaking: recipe.advancePreparations.some(({ method }) => method === 'soak'),
  };
  return SAFETY_NOTE_IDS.filter((noteId) => isApplicable[noteId]);
}
