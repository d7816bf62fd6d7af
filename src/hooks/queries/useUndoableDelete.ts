import type { Transaction } from '@/database/database';
import { showSnackbar } from '@/store/snackbarStore';

import type { QueryRoot } from './queryKeys';
import { useWrite, type Write } from './useWrite';

interface UndoableDeleteOptions<Entry> {
  deleteEntry: (transaction: Transaction, entry: Entry) => Promise<void>;
  restoreEntry: (transaction: Transaction, entry: Entry) => Promise<void>;
  changedRoots: readonly QueryRoot[];
  message: string;
}

/** Commits the delete at once, then offers to restore the entry with the same id and fields. */
export function useUndoableDelete<Entry>({
  deleteEntry,
  restoreEntry,
  changedRoots,
  message,
}: UndoableDeleteOptions<Entry>): Write<Entry> {
  const undoDelete = useWrite<Entry>({
    write: restoreEntry,
    changedRoots,
  });
  return useWrite<Entry>({
    write: deleteEntry,
    changedRoots,
    onCommit: (_result, entry) => showSnackbar({ text: message, undo: () => undoDelete(entry) }),
  });
}
