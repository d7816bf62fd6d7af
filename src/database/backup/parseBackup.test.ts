import {
  createSampleBackup,
  editSampleRow,
  replaceSampleTable,
  SAMPLE_BACKUP_TEXT,
} from '@tests/support/backupFixtures';
import * as fc from 'fast-check';

import { USER_TABLE_NAMES, type UserTableName } from '@/domain/backup';

import { parseBackup } from './parseBackup';

const CONTENT_IDS = {
  recipe: new Set(['kiwi-greens-smoothie']),
  ingredient: new Set(['banana', 'cucumber']),
};

function getRefusal(text: string) {
  const result = parseBackup(text, CONTENT_IDS);
  return result.isValid ? null : result.refusal;
}

function editEnvelope(changes: object): string {
  return JSON.stringify({ ...createSampleBackup(), ...changes });
}

describe('a re-saved file', () => {
  test.each([
    ['a byte order mark', `\uFEFF${SAMPLE_BACKUP_TEXT}`],
    ['CRLF line ends', SAMPLE_BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(createSampleBackup(), null, '\t')],
    ['no whitespace', JSON.stringify(createSampleBackup())],
    ['escaped non-ASCII text', SAMPLE_BACKUP_TEXT.replace('ñ', '\\u00f1')],
  ])('gives the same backup with %s', (_name, text) => {
    expect(parseBackup(text, CONTENT_IDS)).toEqual({ isValid: true, backup: createSampleBackup() });
  });
});

describe('values that the app can write', () => {
  test.each<[string, UserTableName, object]>([
    ['44 lb', 'weight_entry', { weight_kg: 44 * 0.45359237 }],
    ['300 kg', 'weight_entry', { weight_kg: 300 }],
    ['a future weight', 'weight_entry', { date: '2031-01-01' }],
    ['41 emoji', 'meal_entry', { recipe_id: null, free_text: '🥑'.repeat(41) }],
    ['a note of 500 emoji', 'check_in', { note: '🥑'.repeat(500) }],
    ['a meal after the date of abandoning', 'meal_entry', { cleanse_id: 'cleanse-1' }],
    ['a long merged quantity', 'grocery_item', { quantity: `${'2 + '.repeat(200)}2` }],
    ['a plan for the next cleanse', 'planned_meal', { cleanse_id: null, recipe_id: null }],
  ])('accepts %s', (_name, tableName, changes) => {
    expect(getRefusal(editSampleRow(tableName, changes))).toBeNull();
  });
});

describe('refusal of the file', () => {
  test.each([
    ['no content', '', 'empty'],
    ['only whitespace', '\uFEFF \r\n', 'empty'],
    ['a CSV file', 'Date,Weight\r\n2027-03-01,70', 'unrelated'],
    ['a JSON array', '[1, 2]', 'unrelated'],
    ['other JSON', '{"version": 7}', 'unrelated'],
    ['a newer version', editEnvelope({ version: 2, tables: 'reshaped' }), 'newerVersion'],
    ['version 0', editEnvelope({ version: 0 }), 'damaged'],
    ['no export time', editEnvelope({ exportedAt: undefined }), 'damaged'],
    ['an unknown table', editEnvelope({ tables: { recipe: [] } }), 'damaged'],
    [
      'an open cleanse before a newer one',
      editSampleRow('cleanse', { sequence_number: 3 }),
      'openCleanseNotNewest',
    ],
    [
      'two open cleanses',
      editSampleRow('cleanse', { status: 'planned', ended_at: null, abandoned_date: null }),
      'openCleanseNotNewest',
    ],
  ])('refuses %s', (_name, text, expectedCause) => {
    expect(getRefusal(text)).toEqual({ cause: expectedCause });
  });

  test('refuses a file that is cut at any index as damaged', () => {
    const endIndex = fc.integer({ min: 1, max: SAMPLE_BACKUP_TEXT.trim().length - 1 });
    const property = fc.property(endIndex, (index) => {
      expect(getRefusal(SAMPLE_BACKUP_TEXT.slice(0, index))).toEqual({ cause: 'damaged' });
    });

    fc.assert(property, { seed: 28 });
  });

  test('refuses a file with no settings row', () => {
    expect(getRefusal(replaceSampleTable('settings', []))).toEqual({
      cause: 'missingTable',
      tableName: 'settings',
    });
  });
});

describe.each(USER_TABLE_NAMES)('refusal in %s', (tableName) => {
  test('refuses a missing table', () => {
    const text = replaceSampleTable(tableName, undefined);

    expect(getRefusal(text)).toEqual({ cause: 'missingTable', tableName });
  });

  test('refuses a repeated row', () => {
    const [row] = createSampleBackup().tables[tableName];
    const text = replaceSampleTable(tableName, [row, row]);

    expect(getRefusal(text)).toEqual({ cause: 'duplicate', tableName, rowNumber: 2 });
  });

  test('refuses an unknown column', () => {
    const text = editSampleRow(tableName, { 'extra) VALUES (1); --': 1 });

    expect(getRefusal(text)).toEqual({ cause: 'invalidValue', tableName, rowNumber: 1 });
  });
});

describe('refusal of a row', () => {
  test.each<[UserTableName, object, string]>([
    ['settings', { water_goal_glasses: 21 }, 'invalidValue'],
    ['settings', { last_backup_at: 'yesterday' }, 'invalidValue'],
    ['cleanse', { ended_at: null }, 'invalidValue'],
    ['cleanse', { abandoned_date: null }, 'invalidValue'],
    ['meal_entry', { date: '2027-02-30' }, 'invalidValue'],
    ['meal_entry', { time: '24:00' }, 'invalidValue'],
    ['meal_entry', { free_text: 'beside a recipe' }, 'invalidValue'],
    ['meal_entry', { recipe_id: null, free_text: 'a'.repeat(81) }, 'invalidValue'],
    ['meal_entry', { recipe_id: null, free_text: '\0a' }, 'invalidValue'],
    ['workout_entry', { minutes: 1.5 }, 'invalidValue'],
    ['workout_entry', { note: undefined }, 'invalidValue'],
    ['water_log', { glasses: 41 }, 'invalidValue'],
    ['weight_entry', { weight_kg: 19.9 }, 'invalidValue'],
    ['check_in', { energy_level: 0 }, 'invalidValue'],
    ['fruit_facts_cache', { payload: '{"name":"Banana"}' }, 'invalidValue'],
    ['grocery_item', { source_recipe_ids_json: '[' }, 'invalidValue'],
    ['food_preferences', { allergens_json: '["pollen"]' }, 'invalidValue'],
    ['shopped_day', { servings_json: '[]' }, 'invalidValue'],
    ['meal_entry', { cleanse_id: 'absent' }, 'unknownCleanse'],
    ['planned_meal', { cleanse_id: 'absent' }, 'unknownCleanse'],
    ['favourite', { recipe_id: 'absent' }, 'unknownRecipe'],
    ['grocery_item', { source_recipe_ids_json: '["absent"]' }, 'unknownRecipe'],
    ['shopped_day', { servings_json: '{"absent":1}' }, 'unknownRecipe'],
    ['completed_preparation', { ingredient_id: 'absent' }, 'unknownIngredient'],
    ['food_preferences', { disliked_ingredient_ids_json: '["absent"]' }, 'unknownIngredient'],
  ])('refuses %s with %j as %s', (tableName, changes, cause) => {
    const text = editSampleRow(tableName, changes);

    expect(getRefusal(text)).toEqual({ cause, tableName, rowNumber: 1 });
  });

  test('refuses two weights on one date', () => {
    const [row] = createSampleBackup().tables.weight_entry;
    const text = replaceSampleTable('weight_entry', [row, { ...row, id: 'weight-2' }]);

    expect(getRefusal(text)).toMatchObject({ cause: 'duplicate', rowNumber: 2 });
  });
});
