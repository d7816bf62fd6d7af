import { ALLERGEN_LABELS, EQUIPMENT_LABELS } from '@/constants/strings/common';
import { RECIPE_STRINGS } from '@/constants/strings/recipes';
import type { RecipeConflicts } from '@/domain/food/foodPreferences';
import { getIngredient, type IngredientsById } from '@/domain/food/ingredient';

const STRINGS = RECIPE_STRINGS.conflict;

/** One sentence for each kind of conflict; empty when the recipe fits the preferences. */
export function describeConflicts(
  conflicts: RecipeConflicts,
  ingredientsById: IngredientsById,
): string[] {
  const allergens = conflicts.allergens.map((allergen) => ALLERGEN_LABELS[allergen]);
  const dislikes = conflicts.dislikedIngredientIds.map(
    (id) => getIngredient(ingredientsById, id).pluralName,
  );
  const equipment = conflicts.missingEquipmentIds.map((id) => EQUIPMENT_LABELS[id]);
  return [
    allergens.length > 0 && STRINGS.allergens(allergens),
    dislikes.length > 0 && STRINGS.dislikes(dislikes),
    equipment.length > 0 && STRINGS.equipment(equipment),
  ].filter((reason) => reason !== false);
}
