import type { NumberRange } from '@/domain/numbers';
import type { Recipe, RecipeEquipmentId } from '@/domain/recipe/recipe';

import { getRecipeAllergens } from './allergens';
import type { Allergen, IngredientsById } from './ingredient';

/** Every kitchen is assumed to have the other equipment: a knife, grater, peeler and strainer. */
export const OWNABLE_EQUIPMENT_IDS = [
  'blender',
  'food-processor',
  'spiraliser',
  'mandoline',
] as const satisfies RecipeEquipmentId[];
export type OwnableEquipmentId = (typeof OWNABLE_EQUIPMENT_IDS)[number];

export const HOUSEHOLD_SIZE_RANGE: NumberRange = { min: 1, max: 6 };

export interface FoodPreferences {
  allergens: Allergen[];
  dislikedIngredientIds: string[];
  /** The equipment that the user owns. */
  equipmentIds: OwnableEquipmentId[];
  householdSize: number;
}

/** Conflicts with no recipe. */
export const DEFAULT_FOOD_PREFERENCES: FoodPreferences = {
  allergens: [],
  dislikedIngredientIds: [],
  equipmentIds: [...OWNABLE_EQUIPMENT_IDS],
  householdSize: 1,
};

export interface RecipeConflicts {
  allergens: Allergen[];
  dislikedIngredientIds: string[];
  missingEquipmentIds: OwnableEquipmentId[];
}

type ConflictSubject = Pick<Recipe, 'ingredients' | 'equipmentIds'>;

/** An optional ingredient conflicts as an allergen, but not as a dislike: it can be left out. */
export function getRecipeConflicts(
  recipe: ConflictSubject,
  preferences: FoodPreferences,
  ingredientsById: IngredientsById,
): RecipeConflicts {
  const recipeAllergens =
    preferences.allergens.length > 0 ? getRecipeAllergens(recipe, ingredientsById) : [];
  return {
    allergens: recipeAllergens.filter((allergen) => preferences.allergens.includes(allergen)),
    dislikedIngredientIds: preferences.dislikedIngredientIds.filter((dislikedId) =>
      recipe.ingredients.some((line) => line.ingredientId === dislikedId && !line.isOptional),
    ),
    missingEquipmentIds: OWNABLE_EQUIPMENT_IDS.filter(
      (id) => recipe.equipmentIds.includes(id) && !preferences.equipmentIds.includes(id),
    ),
  };
}

export function fitsPreferences(
  recipe: ConflictSubject,
  preferences: FoodPreferences,
  ingredientsById: IngredientsById,
): boolean {
  const conflicts = getRecipeConflicts(recipe, preferences, ingredientsById);
  return Object.values(conflicts).every((ids: string[]) => ids.length === 0);
}
