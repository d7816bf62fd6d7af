import { CONTENT_TABLES_SQL } from './version1/contentTables';
import { GROCERY_TABLES_SQL } from './version1/groceryTables';
import { KITCHEN_TABLES_SQL } from './version1/kitchenTables';
import { LOG_TABLES_SQL } from './version1/logTables';
import { PLAN_TABLES_SQL } from './version1/planTables';
import { RECIPE_TABLES_SQL } from './version1/recipeTables';
import { REMINDER_TABLES_SQL } from './version1/reminderTables';

/** SQL scripts that commit together. */
export type Migration = readonly string[];

/**
 * The migration at index N produces schema version N + 1. Limits are literals in the SQL, since a
 * released migration must not change when a constant does.
 */
export const MIGRATIONS: readonly Migration[] = [
  [
    CONTENT_TABLES_SQL,
    LOG_TABLES_SQL,
    RECIPE_TABLES_SQL,
    GROCERY_TABLES_SQL,
    PLAN_TABLES_SQL,
    KITCHEN_TABLES_SQL,
    REMINDER_TABLES_SQL,
  ],
];
