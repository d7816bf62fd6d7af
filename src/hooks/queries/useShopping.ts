import { useQuery } from '@tanstack/react-query';

import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import { SHOPPING_STRINGS } from '@/constants/strings/shopping';
import {
  addPlanToGroceryList,
  revertPlanAddition,
  selectShoppingPlan,
  type PlanAddition,
  type PlanAdditionReceipt,
  type StoredShoppingPlan,
} from '@/database/repositories/shoppingRepository';
import { showSnackbar } from '@/store/snackbarStore';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';
import { useWrite, type Write } from './useWrite';

const CHANGED_ROOTS = ['grocery', 'plan'] as const;

/** A null `cleanseId` selects the plan for the next cleanse. */
export function useShoppingPlan(cleanseId: string | null): StoredShoppingPlan | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('plan', 'shopping', cleanseId),
    queryFn: () => selectShoppingPlan(database, cleanseId),
    // The default days depend on this data, so a later visit must not start from a stale copy.
    gcTime: 0,
  }).data;
}

/** `onAdded` runs after the commit and before the plan is read again. */
export function useAddPlanToGroceryList(onAdded: () => void): Write<PlanAddition> {
  const revertAddition = useWrite<PlanAdditionReceipt>({
    write: revertPlanAddition,
    changedRoots: CHANGED_ROOTS,
  });
  return useWrite<PlanAddition, PlanAdditionReceipt>({
    write: addPlanToGroceryList,
    changedRoots: CHANGED_ROOTS,
    onCommit: (receipt) => {
      const itemCount = receipt.groceryReceipt.length;
      const text = itemCount > 0 ? GROCERY_STRINGS.added(itemCount) : SHOPPING_STRINGS.markedAdded;
      showSnackbar({ text, undo: () => revertAddition(receipt) });
      onAdded();
    },
  });
}
