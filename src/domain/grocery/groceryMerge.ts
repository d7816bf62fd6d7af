import { trimToNull } from '@/domain/text';

import type { GroceryAddition, GroceryItem } from './grocery';
import { getGroceryMergeKey } from './groceryNames';

const QUANTITY_SEPARATOR = ' + ';

export interface GroceryChange {
  /** Null when the addition created the item. */
  previousItem: GroceryItem | null;
  item: GroceryItem;
}

/** One change for each item that an addition created or merged into. */
export type GroceryReceipt = readonly GroceryChange[];

export interface GroceryItemContext {
  now: Date;
  createId: () => string;
}

interface GroceryReversal {
  updatedItems: GroceryItem[];
  deletedItemIds: string[];
}

function joinQuantities(...quantities: (string | null)[]): string | null {
  return trimToNull(quantities.filter((text) => text?.trim()).join(QUANTITY_SEPARATOR));
}

function mergeIntoItem(item: GroceryItem, addition: GroceryAddition): GroceryItem {
  return {
    ...item,
    quantity: joinQuantities(item.quantity, addition.quantity),
    sourceRecipeIds: [...new Set([...item.sourceRecipeIds, ...addition.sourceRecipeIds])],
  };
}

/** Merges each addition into the first unchecked match in `items`, which is sorted oldest first. */
export function mergeGroceryAdditions(
  items: readonly GroceryItem[],
  additions: readonly GroceryAddition[],
  { now, createId, lastSequenceNumber }: GroceryItemContext & { lastSequenceNumber: number },
): GroceryReceipt {
  const oldestItemsByKey = new Map<string, GroceryItem>();
  for (const item of items.filter(({ checked }) => !checked)) {
    const key = getGroceryMergeKey(item.name);
    if (!oldestItemsByKey.has(key)) oldestItemsByKey.set(key, item);
  }
  let sequenceNumber = lastSequenceNumber;

  function createEmptyItem({ name, aisle }: GroceryAddition): GroceryItem {
    sequenceNumber += 1;
    return {
      id: createId(),
      sequenceNumber,
      name,
      quantity: null,
      aisle,
      sourceRecipeIds: [],
      checked: false,
      createdAt: now.toISOString(),
    };
  }

  const changesByKey = new Map<string, GroceryChange>();
  for (const addition of additions) {
    const key = getGroceryMergeKey(addition.name);
    const previousItem = oldestItemsByKey.get(key) ?? null;
    const targetItem = changesByKey.get(key)?.item ?? previousItem ?? createEmptyItem(addition);
    changesByKey.set(key, { previousItem, item: mergeIntoItem(targetItem, addition) });
  }
  return [...changesByKey.values()];
}

/** True when `currentItem` differs from `item` by later merges at most. */
function isUnedited(currentItem: GroceryItem, item: GroceryItem): boolean {
  const hasSameLeadingTerms =
    item.quantity === null ||
    currentItem.quantity === item.quantity ||
    (currentItem.quantity ?? '').startsWith(item.quantity + QUANTITY_SEPARATOR);
  return !currentItem.checked && currentItem.name === item.name && hasSameLeadingTerms;
}

function subtractChange(currentItem: GroceryItem, change: GroceryChange): GroceryItem {
  const { previousItem, item } = change;
  const laterTermsIndex = item.quantity ? item.quantity.length + QUANTITY_SEPARATOR.length : 0;
  const laterQuantity = currentItem.quantity?.slice(laterTermsIndex) ?? null;
  return {
    ...currentItem,
    quantity: joinQuantities(previousItem?.quantity ?? null, laterQuantity),
    sourceRecipeIds: currentItem.sourceRecipeIds.filter(
      (recipeId) =>
        previousItem?.sourceRecipeIds.includes(recipeId) ||
        !item.sourceRecipeIds.includes(recipeId),
    ),
  };
}

/**
 * Removes what `receipt` added and keeps later merges. An item that was edited, checked or deleted
 * since is left as it is.
 */
export function getGroceryReversal(
  items: readonly GroceryItem[],
  receipt: GroceryReceipt,
): GroceryReversal {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const reversal: GroceryReversal = { updatedItems: [], deletedItemIds: [] };
  for (const change of receipt) {
    const currentItem = itemsById.get(change.item.id);
    if (!currentItem || !isUnedited(currentItem, change.item)) continue;
    const revertedItem = subtractChange(currentItem, change);
    const isEmpty = revertedItem.quantity === null && revertedItem.sourceRecipeIds.length === 0;
    if (change.previousItem === null && isEmpty) reversal.deletedItemIds.push(revertedItem.id);
    else reversal.updatedItems.push(revertedItem);
  }
  return reversal;
}
