import { CONTENT_VERSION } from '@/content/version';
import { getLocalDate } from '@/domain/localDate';
import type { TextFile } from '@/services/fileTransfer';

import type { Transaction } from '../database';
import { replanUpcomingDays } from '../planning';
import { synchronizeCleanseStatus } from '../repositories/cleanseRepository';
import { replaceUserTables, selectUserTables, type UserTables } from '../userTables';

export const BACKUP_FORMAT = 'upbeet-backup';
/** Increases with any change to a user table's columns; older versions must keep restoring. */
export const BACKUP_VERSION = 1;

export interface Backup {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  /** ISO 8601 timestamp. */
  exportedAt: string;
  /** Of the recipes and menus with which the plan was built. */
  contentVersion: string;
  tables: UserTables;
}

export async function createBackupFile(transaction: Transaction, now: Date): Promise<TextFile> {
  const exportedAt = now.toISOString();
  const tables = await selectUserTables(transaction);
  // The stored value changes only after sharing, but a restored phone must show this export.
  const settings = tables.settings.map((row) => ({ ...row, last_backup_at: exportedAt }));
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    contentVersion: CONTENT_VERSION,
    tables: { ...tables, settings },
  };
  return {
    name: `${BACKUP_FORMAT}-${getLocalDate(now)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(backup),
  };
}

/** `backup` must come from `parseBackup`. Its newest cleanse gets the status that `now` implies. */
export async function restoreBackup(
  transaction: Transaction,
  backup: Backup,
  now: Date,
): Promise<void> {
  await replaceUserTables(transaction, backup.tables);
  await synchronizeCleanseStatus(transaction, now);
  if (backup.contentVersion !== CONTENT_VERSION) {
    // A planned recipe may since have been retired, or have gained an allergen.
    await replanUpcomingDays(transaction, getLocalDate(now));
  }
}
