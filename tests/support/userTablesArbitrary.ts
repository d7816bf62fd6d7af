import * as fc from 'fast-check';

import type { TableRow } from '@/database/insertRows';
import type { UserTables } from '@/database/userTables';
import { AISLES, ALLERGENS } from '@/domain/food/ingredient';
import { addDaysToDate, parseLocalDate } from '@/domain/localDate';
import { MEAL_SLOTS } from '@/domain/meal/mealSlot';
import { REMINDER_KINDS } from '@/domain/reminder';
import { THEME_PREFERENCES, UNIT_SYSTEMS } from '@/domain/settings';
import { STORED_WEIGHT_KG_RANGE } from '@/domain/weight/weight';
import { WORKOUT_TYPES } from '@/domain/workout';
import type { SqlValue } from '@/services/sqliteDriver';

import { createSampleBackup } from './backupFixtures';

type Columns = Record<string, fc.Arbitrary<SqlValue>>;

const RECIPE_IDS = ['kiwi-greens-smoothie', 'mango-collard-smoothie'];
const INGREDIENT_IDS = ['banana', 'cucumber'];
const { cleanse: SAMPLE_CLEANSES, fruit_facts_cache: SAMPLE_FRUITS } = createSampleBackup().tables;

const createInteger = (min: number, max: number): fc.Arbitrary<number> => fc.integer({ min, max });

/** Any code point but NUL, including controls, quotes and those outside the basic plane. */
function createText(maxLength: number): fc.Arbitrary<string> {
  return fc
    .string({ unit: 'binary', minLength: 1, maxLength, size: 'max' })
    .filter((text) => !text.includes('\0'));
}

function createJsonList(values: readonly string[]): fc.Arbitrary<string> {
  return fc.subarray([...values]).map((list) => JSON.stringify(list));
}

/** Rows differ in `uniqueColumn`, and have distinct ids where the table has an `id`. */
function createRows(columns: Columns, uniqueColumn: string): fc.Arbitrary<TableRow[]> {
  const row = fc.record(columns, { noNullPrototype: true });
  return fc.uniqueArray(row, { selector: (candidate) => candidate[uniqueColumn], maxLength: 6 });
}

const id = fc.noBias(fc.uuid());
const singletonId = fc.constant(1);
const flag = createInteger(0, 1);
const date = createInteger(0, 7300).map((dayCount) =>
  addDaysToDate(parseLocalDate('2017-01-01'), dayCount),
);
const time = fc.constantFrom('00:00', '08:05', '23:59');
const timestamp = date.map((value) => `${value}T12:00:00.000Z`);
const note = fc.option(createText(500));
const slot = fc.constantFrom(...MEAL_SLOTS);
const dayNumber = createInteger(1, 28);
const recipeId = fc.constantFrom(...RECIPE_IDS);
const cleanseId = fc.constantFrom('cleanse-1', 'cleanse-2');
const mealColumns = { id, cleanse_id: cleanseId, date, slot, time, eaten: flag };

/** User tables that satisfy the database schema, with values across each column's range. */
export const userTablesArbitrary: fc.Arbitrary<UserTables> = fc.record({
  settings: fc.tuple(
    fc.record({
      id: singletonId,
      unit_system: fc.constantFrom(...UNIT_SYSTEMS),
      water_goal_glasses: createInteger(1, 20),
      onboarded: fc.constant(1),
      theme: fc.constantFrom(...THEME_PREFERENCES),
      // What Settings holds once the export in backupFile.test.ts has been shared.
      last_backup_at: fc.constant('2027-03-09T13:00:00.000Z'),
    }),
  ),
  // The newest cleanse is active on the date of that export, so restoring keeps its status.
  cleanse: timestamp.map((createdAt) =>
    SAMPLE_CLEANSES.map((row) => ({ ...row, created_at: createdAt })),
  ),
  meal_entry: fc
    .tuple(
      createRows({ ...mealColumns, recipe_id: recipeId, free_text: fc.constant(null) }, 'id'),
      createRows({ ...mealColumns, recipe_id: fc.constant(null), free_text: createText(80) }, 'id'),
    )
    .map((groups) => groups.flat()),
  workout_entry: createRows(
    {
      id,
      sequence_number: fc.nat(),
      cleanse_id: cleanseId,
      date,
      type: fc.constantFrom(...WORKOUT_TYPES),
      minutes: createInteger(1, 600),
      note,
    },
    'id',
  ),
  water_log: createRows({ date, glasses: createInteger(0, 40) }, 'date'),
  weight_entry: createRows(
    { id, date, weight_kg: fc.double({ ...STORED_WEIGHT_KG_RANGE, noNaN: true }), note },
    'date',
  ),
  check_in: createRows({ date, energy_level: createInteger(1, 5), note }, 'date'),
  favourite: createRows({ recipe_id: recipeId, created_at: timestamp }, 'recipe_id'),
  fruit_facts_cache: fc.subarray(SAMPLE_FRUITS),
  grocery_item: createRows(
    {
      id,
      sequence_number: fc.nat(),
      name: createText(60),
      quantity: fc.option(createText(200)),
      aisle: fc.constantFrom(...AISLES),
      source_recipe_ids_json: createJsonList(RECIPE_IDS),
      checked: flag,
      created_at: timestamp,
    },
    'sequence_number',
  ),
  planned_meal: createRows(
    {
      cleanse_id: fc.option(cleanseId),
      day_number: dayNumber,
      position: createInteger(0, 5),
      slot,
      recipe_id: fc.option(recipeId),
      is_user_choice: flag,
    },
    'day_number',
  ),
  food_preferences: createRows(
    {
      id: singletonId,
      allergens_json: createJsonList(ALLERGENS),
      disliked_ingredient_ids_json: createJsonList(INGREDIENT_IDS),
      equipment_ids_json: createJsonList(['blender', 'mandoline']),
      household_size: createInteger(1, 6),
    },
    'id',
  ),
  shopped_day: createRows(
    {
      cleanse_id: fc.option(cleanseId),
      day_number: dayNumber,
      servings_json: fc
        .dictionary(recipeId, createInteger(1, 12), { maxKeys: 2 })
        .map((servings) => JSON.stringify(servings)),
    },
    'day_number',
  ),
  completed_preparation: createRows(
    { date, recipe_id: recipeId, ingredient_id: fc.constantFrom(...INGREDIENT_IDS) },
    'date',
  ),
  reminder: createRows(
    { kind: fc.constantFrom(...REMINDER_KINDS), is_enabled: flag, time },
    'kind',
  ),
});
