import { createSampleBackup } from '@tests/support/backupFixtures';
import { createTestDatabase } from '@tests/support/testDatabase';

import { USER_TABLE_NAMES } from '@/domain/backup';

import { TABLE_RULES } from './tableRules';

const CONTENT_TABLE_NAMES = [
  'article',
  'content_version',
  'day_guideline',
  'equipment_item',
  'ingredient',
  'menu_meal',
  'recipe',
  'recipe_ingredient',
];

async function selectValues(sql: string, ...parameters: string[]): Promise<string[]> {
  const database = await createTestDatabase();
  const rows = await database.selectRows<{ value: string }>(sql, parameters);
  return rows.map(({ value }) => value).sort();
}

test('every table that is not content is a user table, and so is backed up and erased', async () => {
  const tableNames = await selectValues(
    "SELECT name AS value FROM sqlite_schema WHERE type = 'table' AND name <> 'sqlite_sequence'",
  );

  expect(tableNames).toEqual([...USER_TABLE_NAMES, ...CONTENT_TABLE_NAMES].sort());
});

describe.each(USER_TABLE_NAMES)('%s', (tableName) => {
  const { rowSchema, uniqueKeys, references = {} } = TABLE_RULES[tableName];

  test('has a schema for exactly its columns', async () => {
    const columns = await selectValues('SELECT name AS value FROM pragma_table_info(?)', tableName);

    expect(Object.keys(rowSchema.shape).sort()).toEqual(columns);
  });

  test('declares each foreign key', async () => {
    const foreignKeys = await selectValues(
      `SELECT "from" || ',' || "table" AS value FROM pragma_foreign_key_list(?)`,
      tableName,
    );

    expect(Object.entries(references).map(String)).toEqual(expect.arrayContaining(foreignKeys));
  });

  test('declares each unique index that covers all rows', async () => {
    const indexColumns = await selectValues(
      `SELECT (SELECT group_concat(name) FROM pragma_index_info(list.name)) AS value
       FROM pragma_index_list(?) AS list WHERE "unique" AND NOT partial`,
      tableName,
    );

    expect(uniqueKeys.map(String)).toEqual(expect.arrayContaining(indexColumns));
  });

  test('declares its primary key', async () => {
    const columns = await selectValues(
      'SELECT name AS value FROM pragma_table_info(?) WHERE pk > 0',
      tableName,
    );

    // A table without a primary key has no such columns.
    expect([[], ...uniqueKeys.map((key) => [...key].sort())]).toContainEqual(columns);
  });

  test('has a row in the sample backup', () => {
    expect(createSampleBackup().tables[tableName]).not.toHaveLength(0);
  });
});
