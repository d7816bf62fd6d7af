import { loadScenario } from '@dev/scenarios';
import {
  readUserTables,
  restoreBackupText,
  SAMPLE_BACKUP_TEXT,
} from '@tests/support/backupFixtures';
import type { InstrumentedDriver } from '@tests/support/instrumentedDriver';
import {
  createEmptyDriver,
  createSeededDriver,
  openTestDatabase,
} from '@tests/support/testDatabase';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { eraseUserTables } from './userTables';

const NOW = new Date('2027-03-09T13:00');

/**
 * Runs `operation` with a failure at its first statement, then at its second, and so on until it
 * succeeds. Returns the distinct states that the failures left.
 */
async function failEachStatement(
  driver: InstrumentedDriver,
  operation: () => Promise<unknown>,
  readState: () => Promise<unknown>,
) {
  const states = new Set<string>();
  for (let failureCount = 0; ; failureCount += 1) {
    driver.statements.length = 0;
    driver.injectFailure(() => driver.statements.length === failureCount + 1);
    const [result] = await Promise.allSettled([operation()]);
    driver.injectFailure(null);
    if (result.status === 'fulfilled') {
      expect(failureCount).toBe(driver.statements.length);
      return [...states].map((state) => JSON.parse(state) as unknown);
    }
    expect(String(result.reason)).toContain('injected failure');
    states.add(JSON.stringify(await readState()));
  }
}

async function createLoggedDatabase() {
  const driver = await createSeededDriver();
  const database = await openTestDatabase(driver);
  await loadScenario(database, 'day-9', NOW);
  return { driver, database, expectedTables: await readUserTables(database) };
}

async function readSchema(database: Database) {
  return {
    version: await database.selectRows('PRAGMA user_version'),
    objects: await database.selectRows('SELECT sql FROM sqlite_schema'),
  };
}

test('a failure at any statement of restore leaves the previous data whole', async () => {
  const { driver, database, expectedTables } = await createLoggedDatabase();

  const states = await failEachStatement(
    driver,
    () => restoreBackupText(database, SAMPLE_BACKUP_TEXT, NOW),
    () => readUserTables(database),
  );

  expect(states).toEqual([expectedTables]);
});

test('a failure at any statement of erase leaves the previous data whole', async () => {
  const { driver, database, expectedTables } = await createLoggedDatabase();

  const states = await failEachStatement(
    driver,
    () => database.runTransaction(eraseUserTables),
    () => readUserTables(database),
  );

  expect(states).toEqual([expectedTables]);
});

test('a failure at any statement of the first migration leaves an empty database', async () => {
  const driver = createEmptyDriver();
  const database = createDatabase(driver);

  const states = await failEachStatement(
    driver,
    () => migrateDatabase(database, MIGRATIONS.slice(0, 1)),
    () => readSchema(database),
  );

  expect(states).toEqual([{ version: [{ user_version: 0 }], objects: [] }]);
});

test('a failure at any statement of a later migration leaves the schema and data whole', async () => {
  const { driver, database, expectedTables } = await createLoggedDatabase();
  const expectedSchema = await readSchema(database);
  const migration = [
    'ALTER TABLE weight_entry DROP COLUMN note',
    'UPDATE weight_entry SET weight_kg = 50',
    'DROP TABLE water_log',
  ];

  const states = await failEachStatement(
    driver,
    () => migrateDatabase(database, [...MIGRATIONS, migration]),
    async () => [await readSchema(database), await readUserTables(database)],
  );

  expect(states).toEqual([[expectedSchema, expectedTables]]);
});
