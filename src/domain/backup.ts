export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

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

export type RowCounts = Record<UserTableName, number>;

export type FileRefusalCause =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'unrelated'
  | 'damaged'
  | 'newerVersion'
  | 'openCleanseNotNewest';

export type RowRefusalCause =
  'invalidValue' | 'duplicate' | 'unknownCleanse' | 'unknownRecipe' | 'unknownIngredient';

/** Why a file cannot be restored. `rowNumber` starts at 1. */
export type BackupRefusal =
  | { cause: FileRefusalCause }
  | { cause: 'missingTable'; tableName: UserTableName }
  | { cause: RowRefusalCause; tableName: UserTableName; rowNumber: number };
