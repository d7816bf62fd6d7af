import { selectFirstRow, type Database } from './database';
import type { Migration } from './migrations';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`schema version ${storedVersion} exceeds the supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies each pending migration in one transaction with its version number. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const row = await selectFirstRow<{ user_version: number }>(database, 'PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }

  for (const [offset, scripts] of migrations.slice(storedVersion).entries()) {
    await database.runTransaction(async (transaction) => {
      for (const script of scripts) await transaction.executeScript(script);
      await transaction.executeScript(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
