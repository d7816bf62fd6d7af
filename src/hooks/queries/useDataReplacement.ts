import { useQueryClient } from '@tanstack/react-query';

import { BACKUP_STRINGS } from '@/constants/strings/backup';
import type { Backup } from '@/database/backup/backupFile';
import type { Transaction } from '@/database/database';
import { eraseUserTables } from '@/database/userTables';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import { showSnackbar } from '@/store/snackbarStore';

import { useDatabase } from '../useDatabase';
import { useServices } from '../useServices';
import type { SheetController } from '../useSheet';
import { loadAppState } from './loadAppState';
import { useWrite, type Write, type WriteContext } from './useWrite';

/** Closes `sheet` first, since the new state may unmount the screen that presents it. */
function useReloadApp(sheet: SheetController): () => Promise<void> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const services = useServices();
  return async () => {
    await sheet.close();
    await loadAppState({ database, queryClient }, services);
  };
}

export function useEraseAllData(sheet: SheetController): Write {
  const { fileTransfer } = useServices();
  const reportCacheFailure = useErrorReporter(BACKUP_STRINGS.erase.cacheNotCleared);
  const reloadApp = useReloadApp(sheet);

  return useWrite({
    write: eraseUserTables,
    changedRoots: [],
    async onCommit() {
      await reloadApp();
      await fileTransfer.deleteCachedFiles().catch(reportCacheFailure);
    },
  });
}

async function writeBackup(
  transaction: Transaction,
  backup: Backup,
  { now }: WriteContext,
): Promise<void> {
  const { restoreBackup } = await import('@/database/backup/backupFile');
  await restoreBackup(transaction, backup, now);
}

export function useRestoreBackup(sheet: SheetController): Write<Backup> {
  const reloadApp = useReloadApp(sheet);
  return useWrite({
    write: writeBackup,
    changedRoots: [],
    async onCommit() {
      await reloadApp();
      showSnackbar({ text: BACKUP_STRINGS.restore.done });
    },
  });
}
