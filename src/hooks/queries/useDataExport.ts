import { BACKUP_STRINGS } from '@/constants/strings/backup';
import type { CsvOptions } from '@/database/backup/csvFile';
import type { Database } from '@/database/database';
import { getLocalDate } from '@/domain/localDate';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import type { TextFile } from '@/services/fileTransfer';
import { dismissErrorSnackbar, showSnackbar } from '@/store/snackbarStore';

import { useDatabase } from '../useDatabase';
import { useServices } from '../useServices';
import { useUnitSystem, useUpdateSettings } from './useSettings';

/** Each function resolves once the share sheet has closed, or after showing an error. */
interface DataExport {
  exportBackup: () => Promise<void>;
  exportCsv: () => Promise<void>;
}

// The export modules are imported on demand, so that launch evaluates none of them.
async function readBackupFile(database: Database, now: Date): Promise<TextFile> {
  const { createBackupFile } = await import('@/database/backup/backupFile');
  return database.runTransaction((transaction) => createBackupFile(transaction, now));
}

async function readCsvFile(database: Database, options: CsvOptions): Promise<TextFile | null> {
  const { createCsvFile } = await import('@/database/backup/csvFile');
  return database.runTransaction((transaction) => createCsvFile(transaction, options));
}

export function useDataExport(): DataExport {
  const database = useDatabase();
  const unitSystem = useUnitSystem();
  const updateSettings = useUpdateSettings();
  const { clock, fileTransfer, region } = useServices();
  const reportFailure = useErrorReporter(BACKUP_STRINGS.exportFailed);

  async function shareBackup(): Promise<void> {
    const now = clock.getCurrentTime();
    await fileTransfer.shareFile(await readBackupFile(database, now));
    await updateSettings({ lastBackupAt: now.toISOString() });
  }

  async function shareCsv(): Promise<void> {
    const currentDate = getLocalDate(clock.getCurrentTime());
    const options = { currentDate, unitSystem, localeTag: region.localeTag };
    const file = await readCsvFile(database, options);
    dismissErrorSnackbar();
    if (file) await fileTransfer.shareFile(file);
    else showSnackbar({ text: BACKUP_STRINGS.nothingToExport });
  }

  return {
    exportBackup: () => shareBackup().catch(reportFailure),
    exportCsv: () => shareCsv().catch(reportFailure),
  };
}
