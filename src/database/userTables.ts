import type { Transaction } from './database';

/** Every table that holds user data. A table follows the tables that it refers to. */
export const USER_TABLE_NAMES = [
  'settings',
  'cleanse',
  'meal_entry',
  'workout_entry',
  'water_log',
  'weight_entry',
  'check_in',
  'favourite',
  'fruit_facts_cache',
  'grocery_item',
  'planned_meal',
  'food_preferences',
  'shopped_day',
  'completed_preparation',
  'reminder',
] as const;

export type UserTableName = (typeof USER_TABLE_NAMES)[number];

export async function eraseUserTables(transaction: Transaction): Promise<void> {
  for (const tableName of [...USER_TABLE_NAMES].reverse()) {
    await transaction.runStatement(`DELETE FROM ${tableName}`);
  }
}
