import { useState } from 'react';

import type { RestorePreview } from '@/database/backup/previewRestore';
import type { SqlReader } from '@/database/database';
import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup';
import type { FileTransfer } from '@/services/fileTransfer';
import { dismissErrorSnackbar } from '@/store/snackbarStore';

import { useDatabase } from './useDatabase';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

export type { RestorePreview };

interface BackupPicker {
  /** The result for the last picked file, until it is dismissed. */
  preview: RestorePreview | null;
  isPending: boolean;
  pickBackup: () => void;
  dismissPreview: () => void;
}

/** Returns null when the picker is cancelled. */
async function pickAndPreviewBackup(
  fileTransfer: FileTransfer,
  reader: SqlReader,
): Promise<RestorePreview | null> {
  const result = await fileTransfer.pickTextFile(MAX_BACKUP_BYTE_COUNT);
  if (result.status === 'cancelled') return null;
  if (result.status === 'tooLarge') return { isValid: false, refusal: { cause: 'tooLarge' } };
  // Imported on demand, so that Welcome evaluates no backup schema.
  const { previewRestore } = await import('@/database/backup/previewRestore');
  return previewRestore(reader, result.text);
}

export function useBackupPicker(): BackupPicker {
  const database = useDatabase();
  const { fileTransfer, logError } = useServices();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [isPending, setIsPending] = useState(false);

  function refuseAsUnreadable(error: unknown): RestorePreview {
    logError(error);
    return { isValid: false, refusal: { cause: 'unreadable' } };
  }

  const pickBackup = useExclusiveAction(async () => {
    dismissErrorSnackbar();
    setIsPending(true);
    const newPreview = await pickAndPreviewBackup(fileTransfer, database).catch(refuseAsUnreadable);
    setIsPending(false);
    if (newPreview) setPreview(newPreview);
  });

  return { preview, isPending, pickBackup, dismissPreview: () => setPreview(null) };
}
