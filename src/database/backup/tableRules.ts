import { z } from 'zod/v3';

import type { UserTableName } from '@/domain/backup';
import { ENERGY_LEVELS } from '@/domain/checkIn';
import { CLEANSE_STATUSES } from '@/domain/cleanse';
import { HOUSEHOLD_SIZE_RANGE, OWNABLE_EQUIPMENT_IDS } from '@/domain/food/foodPreferences';
import { parseFacts } from '@/domain/food/fruitFacts';
import { AISLES, ALLERGENS } from '@/domain/food/ingredient';
import { MAX_GROCERY_NAME_LENGTH } from '@/domain/grocery/grocery';
import { MAX_MEAL_TEXT_LENGTH } from '@/domain/meal/meal';
import { MEAL_SLOTS } from '@/domain/meal/mealSlot';
import { REMINDER_KINDS } from '@/domain/reminder';
import { THEME_PREFERENCES, UNIT_SYSTEMS } from '@/domain/settings';
import { WATER_GLASSES_RANGE, WATER_GOAL_RANGE } from '@/domain/water';
import { STORED_WEIGHT_KG_RANGE } from '@/domain/weight/weight';
import { WORKOUT_MINUTES_RANGE, WORKOUT_TYPES } from '@/domain/workout';
import type { SqlValue } from '@/services/sqliteDriver';

import type { TableRow } from '../insertRows';
import {
  booleanSchema,
  createIntegerSchema,
  createJsonSchema,
  createListSchema,
  createTextSchema,
  dateSchema,
  dayNumberSchema,
  idSchema,
  indexSchema,
  nonEmptyTextSchema,
  noteSchema,
  singletonIdSchema,
  timeSchema,
  timestampSchema,
} from './columnSchemas';

export type ReferencedTableName = 'cleanse' | 'recipe' | 'ingredient';

export interface TableRules {
  rowSchema: z.ZodObject<Record<string, z.ZodType<SqlValue>>, 'strict'>;
  /** A rule between the columns of one row. */
  isRowConsistent?: (row: TableRow) => boolean;
  /** Sets of columns on which no two rows may agree. NULL equals NULL. */
  uniqueKeys: string[][];
  /** Column name to the table of its id. A `_json` column holds ids as its elements or keys. */
  references?: Record<string, ReferencedTableName>;
  isRowRequired?: boolean;
}

const servingsSchema = z.record(z.string(), z.number().positive());

/**
 * No rule compares a date with today or with its cleanse's window: a clock or timezone change can
 * leave a stored entry outside both.
 */
export const TABLE_RULES: Record<UserTableName, TableRules> = {
  settings: {
    rowSchema: z.strictObject({
      id: singletonIdSchema,
      unit_system: z.enum(UNIT_SYSTEMS),
      water_goal_glasses: createIntegerSchema(WATER_GOAL_RANGE),
      // Export is reachable only after onboarding.
      onboarded: z.literal(1),
      theme: z.enum(THEME_PREFERENCES),
      last_backup_at: timestampSchema.nullable(),
    }),
    uniqueKeys: [['id']],
    isRowRequired: true,
  },
  cleanse: {
    rowSchema: z.strictObject({
      id: idSchema,
      sequence_number: indexSchema,
      start_date: dateSchema,
      status: z.enum(CLEANSE_STATUSES),
      created_at: timestampSchema,
      ended_at: timestampSchema.nullable(),
      abandoned_date: dateSchema.nullable(),
    }),
    isRowConsistent: (row) =>
      (row.ended_at === null) === (row.status === 'planned' || row.status === 'active') &&
      (row.abandoned_date !== null) === (row.status === 'abandoned'),
    uniqueKeys: [['id'], ['sequence_number']],
  },
  meal_entry: {
    rowSchema: z.strictObject({
      id: idSchema,
      cleanse_id: idSchema,
      date: dateSchema,
      slot: z.enum(MEAL_SLOTS),
      recipe_id: idSchema.nullable(),
      free_text: createTextSchema(MAX_MEAL_TEXT_LENGTH).nullable(),
      time: timeSchema,
      eaten: booleanSchema,
    }),
    isRowConsistent: (row) => (row.recipe_id === null) !== (row.free_text === null),
    uniqueKeys: [['id']],
    references: { cleanse_id: 'cleanse', recipe_id: 'recipe' },
  },
  workout_entry: {
    rowSchema: z.strictObject({
      id: idSchema,
      sequence_number: indexSchema,
      cleanse_id: idSchema,
      date: dateSchema,
      type: z.enum(WORKOUT_TYPES),
      minutes: createIntegerSchema(WORKOUT_MINUTES_RANGE),
      note: noteSchema,
    }),
    uniqueKeys: [['id']],
    references: { cleanse_id: 'cleanse' },
  },
  water_log: {
    rowSchema: z.strictObject({
      date: dateSchema,
      glasses: createIntegerSchema(WATER_GLASSES_RANGE),
    }),
    uniqueKeys: [['date']],
  },
  weight_entry: {
    rowSchema: z.strictObject({
      id: idSchema,
      date: dateSchema,
      weight_kg: z.number().gte(STORED_WEIGHT_KG_RANGE.min).lte(STORED_WEIGHT_KG_RANGE.max),
      note: noteSchema,
    }),
    uniqueKeys: [['id'], ['date']],
  },
  check_in: {
    rowSchema: z.strictObject({
      date: dateSchema,
      energy_level: z
        .number()
        .refine((level) => ENERGY_LEVELS.some((validLevel) => validLevel === level)),
      note: noteSchema,
    }),
    uniqueKeys: [['date']],
  },
  favourite: {
    rowSchema: z.strictObject({ recipe_id: idSchema, created_at: timestampSchema }),
    uniqueKeys: [['recipe_id']],
    references: { recipe_id: 'recipe' },
  },
  fruit_facts_cache: {
    rowSchema: z.strictObject({
      fruit_key: idSchema,
      payload: createJsonSchema((value) => parseFacts(value) !== null),
      fetched_at: timestampSchema,
    }),
    uniqueKeys: [['fruit_key']],
  },
  grocery_item: {
    rowSchema: z.strictObject({
      id: idSchema,
      sequence_number: indexSchema,
      name: createTextSchema(MAX_GROCERY_NAME_LENGTH),
      quantity: nonEmptyTextSchema.nullable(),
      aisle: z.enum(AISLES),
      source_recipe_ids_json: createListSchema(),
      checked: booleanSchema,
      created_at: timestampSchema,
    }),
    uniqueKeys: [['id'], ['sequence_number']],
    references: { source_recipe_ids_json: 'recipe' },
  },
  planned_meal: {
    rowSchema: z.strictObject({
      cleanse_id: idSchema.nullable(),
      day_number: dayNumberSchema,
      position: indexSchema,
      slot: z.enum(MEAL_SLOTS),
      recipe_id: idSchema.nullable(),
      is_user_choice: booleanSchema,
    }),
    uniqueKeys: [['cleanse_id', 'day_number', 'position']],
    references: { cleanse_id: 'cleanse', recipe_id: 'recipe' },
  },
  food_preferences: {
    rowSchema: z.strictObject({
      id: singletonIdSchema,
      allergens_json: createListSchema(ALLERGENS),
      disliked_ingredient_ids_json: createListSchema(),
      equipment_ids_json: createListSchema(OWNABLE_EQUIPMENT_IDS),
      household_size: createIntegerSchema(HOUSEHOLD_SIZE_RANGE),
    }),
    uniqueKeys: [['id']],
    references: { disliked_ingredient_ids_json: 'ingredient' },
  },
  shopped_day: {
    rowSchema: z.strictObject({
      cleanse_id: idSchema.nullable(),
      day_number: dayNumberSchema,
      servings_json: createJsonSchema((value) => servingsSchema.safeParse(value).success),
    }),
    uniqueKeys: [['cleanse_id', 'day_number']],
    references: { cleanse_id: 'cleanse', servings_json: 'recipe' },
  },
  completed_preparation: {
    rowSchema: z.strictObject({ date: dateSchema, recipe_id: idSchema, ingredient_id: idSchema }),
    uniqueKeys: [['date', 'recipe_id', 'ingredient_id']],
    references: { recipe_id: 'recipe', ingredient_id: 'ingredient' },
  },
  reminder: {
    rowSchema: z.strictObject({
      kind: z.enum(REMINDER_KINDS),
      is_enabled: booleanSchema,
      time: timeSchema,
    }),
    uniqueKeys: [['kind']],
  },
};
