import { AISLES, type Aisle } from '@/domain/food/ingredient';
import { getQuantityTotal } from '@/domain/quantity/quantityTotal';

import type { GroceryItem } from './grocery';

interface AisleGroup<Item> {
  aisle: Aisle;
  items: Item[];
}

export type GroceryListEntry =
  | { kind: 'aisle'; key: string; aisle: Aisle; remainingCount: number }
  | { kind: 'item'; key: string; item: GroceryItem; isFirst: boolean; isLast: boolean };

interface GroceryTextLabels {
  title: string;
  aisles: Record<Aisle, string>;
}

/** Omits empty aisles and keeps the order of `items`, so that checking an item never moves it. */
export function groupItemsByAisle<Item extends { aisle: Aisle }>(
  items: readonly Item[],
): AisleGroup<Item>[] {
  return AISLES.map((aisle) => ({
    aisle,
    items: items.filter((item) => item.aisle === aisle),
  })).filter((group) => group.items.length > 0);
}

export function countCheckedItems(items: readonly GroceryItem[]): number {
  return items.filter((item) => item.checked).length;
}

/** Flattens the aisles for a virtualised list: each aisle's header, then its items. */
export function createGroceryListEntries(items: readonly GroceryItem[]): GroceryListEntry[] {
  return groupItemsByAisle(items).flatMap(({ aisle, items: aisleItems }): GroceryListEntry[] => [
    {
      kind: 'aisle',
      key: `aisle:${aisle}`,
      aisle,
      remainingCount: aisleItems.length - countCheckedItems(aisleItems),
    },
    ...aisleItems.map((item, index) => ({
      kind: 'item' as const,
      key: `item:${item.id}`,
      item,
      isFirst: index === 0,
      isLast: index === aisleItems.length - 1,
    })),
  ]);
}

/** The total of a merged quantity, or its text when the terms cannot be added. */
export function formatGroceryQuantity(quantity: string): string {
  return getQuantityTotal(quantity) ?? quantity;
}

function formatItemLine({ name, quantity, checked }: GroceryItem): string {
  const line = `${checked ? '☑' : '☐'} ${name}`;
  return quantity === null ? line : `${line}: ${formatGroceryQuantity(quantity)}`;
}

export function formatGroceryListText(
  items: readonly GroceryItem[],
  labels: GroceryTextLabels,
): string {
  const sections = groupItemsByAisle(items).map((group) =>
    [labels.aisles[group.aisle], ...group.items.map(formatItemLine)].join('\n'),
  );
  return [labels.title, ...sections].join('\n\n');
}
