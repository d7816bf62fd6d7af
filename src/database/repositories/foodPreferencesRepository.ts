import type { FoodPreferences } from '@/domain/food/foodPreferences';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';
import { insertRows } from '../insertRows';

/** Returns null until the user has saved preferences or dismissed the offer to. */
export async function selectFoodPreferences(reader: SqlReader): Promise<FoodPreferences | null> {
  const row = await selectFirstRow<{ json: string }>(
    reader,
    `SELECT json_object(
       'allergens', json(allergens_json),
       'dislikedIngredientIds', json(disliked_ingredient_ids_json),
       'equipmentIds', json(equipment_ids_json),
       'householdSize', household_size
     ) AS json
     FROM food_preferences`,
  );
  return row && (JSON.parse(row.json) as FoodPreferences);
}

export function upsertFoodPreferences(
  transaction: Transaction,
  preferences: FoodPreferences,
): Promise<void> {
  const row = {
    id: 1,
    allergens_json: JSON.stringify(preferences.allergens),
    disliked_ingredient_ids_json: JSON.stringify(preferences.dislikedIngredientIds),
    equipment_ids_json: JSON.stringify(preferences.equipmentIds),
    household_size: preferences.householdSize,
  };
  return insertRows(transaction, 'food_preferences', [row], 'id');
}
