import { readFileSync } from 'node:fs';

import { restoreBackup, type Backup } from '@/database/backup/backupFile';
import { parseBackup, selectContentIds } from '@/database/backup/parseBackup';
import type { Database, Transaction } from '@/database/database';
import { selectUserTables, type UserTables } from '@/database/userTables';
import type { UserTableName } from '@/domain/backup';

/** A version 1 file with a row in every table. Its newest cleanse starts on 2027-03-04. */
export const SAMPLE_BACKUP_TEXT = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

export function createSampleBackup(): Backup {
  return JSON.parse(SAMPLE_BACKUP_TEXT) as Backup;
}

/** Returns the sample file with one table replaced; undefined omits the table. */
export function replaceSampleTable(tableName: UserTableName, rows: unknown): string {
  const backup = createSampleBackup();
  return JSON.stringify({ ...backup, tables: { ...backup.tables, [tableName]: rows } });
}

/** Returns the sample file with `changes` applied to the first row of one table. */
export function editSampleRow(tableName: UserTableName, changes: object): string {
  const [firstRow, ...otherRows] = createSampleBackup().tables[tableName];
  return replaceSampleTable(tableName, [{ ...firstRow, ...changes }, ...otherRows]);
}

export async function parseValidBackup(transaction: Transaction, text: string): Promise<Backup> {
  const result = parseBackup(text, await selectContentIds(transaction));
  if (!result.isValid) {
    throw new Error(`text must be a valid backup, received ${JSON.stringify(result.refusal)}`);
  }
  return result.backup;
}

export function restoreBackupText(database: Database, text: string, now: Date): Promise<void> {
  return database.runTransaction(async (transaction) =>
    restoreBackup(transaction, await parseValidBackup(transaction, text), now),
  );
}

export function readUserTables(database: Database): Promise<UserTables> {
  return database.runTransaction(selectUserTables);
}
