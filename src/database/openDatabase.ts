import { CONTENT_VERSION } from '@/content/version';
import type { LocalDate } from '@/domain/localDate';
import type { SqliteDriver } from '@/services/sqliteDriver';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { replanUpcomingDays } from './planning';
import { seedContent, selectContentVersion } from './seedContent';

/** Configures the connection, then brings the schema and the content up to date. */
export async function openDatabase(
  driver: SqliteDriver,
  currentDate: LocalDate,
): Promise<Database> {
  // secure_delete overwrites deleted rows, so erased data cannot be read back from the file.
  await driver.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const database = createDatabase(driver);
  await migrateDatabase(database, MIGRATIONS);

  if ((await selectContentVersion(database)) !== CONTENT_VERSION) {
    // Imported on demand, so that a launch with current content evaluates none of it.
    const content = await import('@/content');
    await database.runTransaction(async (transaction) => {
      await seedContent(transaction, content, CONTENT_VERSION);
      // A planned recipe may have been retired, or have gained an excluded allergen.
      await replanUpcomingDays(transaction, currentDate);
    });
  }
  return database;
}
