import Connection from 'better-sqlite3';

import type { Database } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import { parseLocalDate } from '@/domain/localDate';
import type { SqliteDriver } from '@/services/sqliteDriver';

import { createInstrumentedDriver, type InstrumentedDriver } from './instrumentedDriver';
import { createNodeSqliteDriver } from './nodeSqliteDriver';

let seededImage: Buffer | undefined;

export function openTestDatabase(driver: SqliteDriver): Promise<Database> {
  return openDatabase(driver, parseLocalDate('2027-03-09'));
}

/** A driver for an in-memory database with no tables, as on a fresh install. */
export function createEmptyDriver(): InstrumentedDriver {
  return createInstrumentedDriver(createNodeSqliteDriver(new Connection(':memory:')));
}

/** A driver for an in-memory database that is already migrated and seeded. */
export async function createSeededDriver(): Promise<InstrumentedDriver> {
  if (!seededImage) {
    const connection = new Connection(':memory:');
    await openTestDatabase(createNodeSqliteDriver(connection));
    seededImage = connection.serialize();
  }
  return createInstrumentedDriver(createNodeSqliteDriver(new Connection(seededImage)));
}

export async function createTestDatabase(): Promise<Database> {
  return openTestDatabase(await createSeededDriver());
}
