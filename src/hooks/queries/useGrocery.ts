import { useQuery, useQueryClient } from '@tanstack/react-query';

import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import type { Transaction } from '@/database/database';
import {
  addGroceryItems,
  deleteAllGroceryItems,
  deleteCheckedGroceryItems,
  deleteGroceryItem,
  editGroceryItem,
  revertGroceryAddition,
  selectGroceryItems,
  setGroceryItemChecked,
  upsertGroceryItems,
  type GroceryCheck,
  type GroceryEdit,
} from '@/database/repositories/groceryRepository';
import { selectIngredientsById } from '@/database/repositories/recipeRepository';
import type { GroceryAddition, GroceryInput, GroceryItem } from '@/domain/grocery/grocery';
import { createManualGroceryAddition } from '@/domain/grocery/groceryAdditions';
import { createGroceryListEntries, type GroceryListEntry } from '@/domain/grocery/groceryList';
import type { GroceryChange, GroceryReceipt } from '@/domain/grocery/groceryMerge';
import { showSnackbar } from '@/store/snackbarStore';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useWrite, type Write } from './useWrite';

const CHANGED_ROOTS = ['grocery'] as const;
const ITEMS_QUERY_KEY = createQueryKey('grocery', 'items');

function useItemsQuery<Result>(select?: (items: GroceryItem[]) => Result): Result | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: ITEMS_QUERY_KEY,
    queryFn: () => selectGroceryItems(database),
    select,
  }).data;
}

/** Oldest first. */
export function useGroceryItems(): GroceryItem[] | undefined {
  return useItemsQuery<GroceryItem[]>();
}

/** An unchanged entry keeps its identity, so that a tick renders no other cell of the list. */
export function useGroceryListEntries(): GroceryListEntry[] | undefined {
  return useItemsQuery(createGroceryListEntries);
}

export function useAddGroceryItems(): Write<readonly GroceryAddition[]> {
  const revertAddition = useWrite<GroceryReceipt>({
    write: revertGroceryAddition,
    changedRoots: CHANGED_ROOTS,
  });
  return useWrite<readonly GroceryAddition[], GroceryReceipt>({
    write: addGroceryItems,
    changedRoots: CHANGED_ROOTS,
    onCommit: (receipt) =>
      showSnackbar({
        text: GROCERY_STRINGS.added(receipt.length),
        undo: () => revertAddition(receipt),
      }),
  });
}

/** Shows no snackbar, which would cover the field while several items are typed in a row. */
export function useAddManualGroceryItem(
  onAdded: (change: GroceryChange) => void,
): Write<GroceryInput> {
  return useWrite<GroceryInput, GroceryReceipt>({
    write: async (transaction, input, context) => {
      const addition = createManualGroceryAddition(input, await selectIngredientsById(transaction));
      return addGroceryItems(transaction, [addition], context);
    },
    changedRoots: CHANGED_ROOTS,
    onCommit: (receipt) => receipt.forEach((change) => onAdded(change)),
  });
}

export function useEditGroceryItem(): Write<GroceryEdit> {
  return useWrite<GroceryEdit>({
    write: async (transaction, edit) =>
      editGroceryItem(transaction, edit, await selectIngredientsById(transaction)),
    changedRoots: CHANGED_ROOTS,
  });
}

/** Updates the cached list without a refetch; every other item keeps its identity. */
export function useSetGroceryItemChecked(): Write<GroceryCheck> {
  const queryClient = useQueryClient();
  return useWrite<GroceryCheck>({
    write: setGroceryItemChecked,
    changedRoots: [],
    onCommit: (_result, { id, checked }) => {
      queryClient.setQueryData<GroceryItem[]>(ITEMS_QUERY_KEY, (items) =>
        items?.map((item) => (item.id === id ? { ...item, checked } : item)),
      );
    },
  });
}

function useUndoableGroceryDelete<Input = void>(
  deleteItems: (transaction: Transaction, input: Input) => Promise<GroceryItem[]>,
  getMessage: (itemCount: number) => string,
): Write<Input> {
  const restoreItems = useWrite<GroceryItem[]>({
    write: upsertGroceryItems,
    changedRoots: CHANGED_ROOTS,
  });
  return useWrite<Input, GroceryItem[]>({
    write: deleteItems,
    changedRoots: CHANGED_ROOTS,
    onCommit: (items) => {
      if (items.length === 0) return;
      showSnackbar({ text: getMessage(items.length), undo: () => restoreItems(items) });
    },
  });
}

/** The input is the item's id. */
export function useDeleteGroceryItem(): Write<string> {
  return useUndoableGroceryDelete(deleteGroceryItem, () => GROCERY_STRINGS.deleted);
}

export function useClearCheckedGroceryItems(): Write {
  return useUndoableGroceryDelete(deleteCheckedGroceryItems, GROCERY_STRINGS.cleared);
}

export function useClearAllGroceryItems(): Write {
  return useUndoableGroceryDelete(deleteAllGroceryItems, GROCERY_STRINGS.cleared);
}
