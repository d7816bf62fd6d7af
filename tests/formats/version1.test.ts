import { readFileSync } from 'node:fs';

import {
  readUserTables,
  restoreBackupText,
  SAMPLE_BACKUP_TEXT,
} from '@tests/support/backupFixtures';
import { createNodeSqliteDriver } from '@tests/support/nodeSqliteDriver';
import { createEmptyDriver, createTestDatabase } from '@tests/support/testDatabase';
import { setTimeZone } from '@tests/support/timeZone';
import Connection from 'better-sqlite3';

import { createDatabase, type Database, type SqlReader } from '@/database/database';
import { migrateDatabase } from '@/database/migrateDatabase';
import { MIGRATIONS, type Migration } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import { USER_TABLE_NAMES } from '@/domain/backup';
import { getLocalDate } from '@/domain/localDate';

import { EXPECTED_VERSION_1_TABLES } from './expectedVersion1Tables';

const DATABASE_IMAGE = readFileSync('tests/fixtures/database-v1.db');
const NOW = new Date('2027-03-09T13:00:00Z');
/** UTC+14 and UTC−11: a date that passed through UTC would shift in one of them. */
const TIME_ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];

/** On a copy in memory, so that no test changes the fixture. */
function createFixtureDriver() {
  return createNodeSqliteDriver(new Connection(DATABASE_IMAGE));
}

function openFixtureDatabase() {
  return openDatabase(createFixtureDriver(), getLocalDate(NOW));
}

async function restoreFixtureBackup() {
  const database = await createTestDatabase();
  await restoreBackupText(database, SAMPLE_BACKUP_TEXT, NOW);
  return database;
}

/** Omits the plans of the active and the next cleanse, which are rebuilt from current content. */
async function readPreservedTables(database: Database) {
  const tables = await readUserTables(database);
  const endedPlan = tables.planned_meal.filter((row) => row.cleanse_id === 'cleanse-1');
  return { ...tables, planned_meal: endedPlan };
}

async function readSchema(reader: SqlReader) {
  return {
    version: await reader.selectRows('PRAGMA user_version'),
    objects: await reader.selectRows('SELECT name, sql FROM sqlite_schema ORDER BY name'),
  };
}

async function buildSchema(migrations: readonly Migration[]) {
  const database = createDatabase(createEmptyDriver());
  await migrateDatabase(database, migrations);
  return readSchema(database);
}

describe.each([
  ['database', openFixtureDatabase],
  ['backup', restoreFixtureBackup],
])('the version 1 %s', (_format, loadFixture) => {
  test.each(TIME_ZONES)('keeps every value in %s', async (timeZone) => {
    setTimeZone(timeZone);

    const database = await loadFixture();

    expect(await readPreservedTables(database)).toEqual(EXPECTED_VERSION_1_TABLES);
  });

  test('has rows in every user table', async () => {
    const tables = await readPreservedTables(await loadFixture());

    expect(USER_TABLE_NAMES.filter((tableName) => tables[tableName].length === 0)).toEqual([]);
  });

  test('violates no foreign key', async () => {
    const database = await loadFixture();

    expect(await database.selectRows('PRAGMA foreign_key_check')).toEqual([]);
  });
});

test('the first migration still builds the schema of the version 1 database', async () => {
  expect(await buildSchema(MIGRATIONS.slice(0, 1))).toEqual(
    await readSchema(createFixtureDriver()),
  );
});

test('opening the version 1 database gives the schema of a fresh install', async () => {
  expect(await readSchema(await openFixtureDatabase())).toEqual(await buildSchema(MIGRATIONS));
});
