import { USER_TABLE_NAMES, type BackupRefusal, type RowCounts } from '@/domain/backup';

import type { SqlReader } from '../database';
import { countUserRows } from '../userTables';
import type { Backup } from './backupFile';
import { parseBackup, selectContentIds } from './parseBackup';

export type RestorePreview =
  | { isValid: true; backup: Backup; backupCounts: RowCounts; storedCounts: RowCounts }
  | { isValid: false; refusal: BackupRefusal };

/** Returns what `fileText` holds and what it would replace, or why it cannot be restored. */
export async function previewRestore(reader: SqlReader, fileText: string): Promise<RestorePreview> {
  const result = parseBackup(fileText, await selectContentIds(reader));
  if (!result.isValid) return result;
  const backupCounts = Object.fromEntries(
    USER_TABLE_NAMES.map((tableName) => [tableName, result.backup.tables[tableName].length]),
  ) as RowCounts;
  return { ...result, backupCounts, storedCounts: await countUserRows(reader) };
}
