import { createEmptyDriver } from '@tests/support/testDatabase';

import { createDatabase } from './database';
import { migrateDatabase, NewerSchemaError } from './migrateDatabase';

const VERSION_1 = ['CREATE TABLE note (text TEXT)', "INSERT INTO note VALUES ('kept')"];
const VERSION_2 = ['ALTER TABLE note ADD COLUMN author TEXT'];
const FAILING_VERSION_2 = ['DELETE FROM note', 'INSERT INTO missing_table VALUES (1)'];

async function createVersion1Database() {
  const database = createDatabase(createEmptyDriver());
  await migrateDatabase(database, [VERSION_1]);
  return database;
}

test('applies only the pending migrations', async () => {
  const database = await createVersion1Database();

  await migrateDatabase(database, [VERSION_1, VERSION_2]);

  expect(await database.selectRows('SELECT * FROM note')).toEqual([{ text: 'kept', author: null }]);
});

test('keeps the old version and its rows after a failure in mid-migration', async () => {
  const database = await createVersion1Database();

  await expect(migrateDatabase(database, [VERSION_1, FAILING_VERSION_2])).rejects.toThrow(
    'missing_table',
  );

  expect(
    await database.selectRows('SELECT text, user_version FROM note, pragma_user_version'),
  ).toEqual([{ text: 'kept', user_version: 1 }]);
});

test('refuses a database from a newer version', async () => {
  const database = await createVersion1Database();

  await expect(migrateDatabase(database, [])).rejects.toThrow(NewerSchemaError);
});
