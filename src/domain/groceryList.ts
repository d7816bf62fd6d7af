import type { GroceryItem } from './grocery';
import { AISLES, type Aisle } from './ingredient';
import { getQuantityTotal } from './quantityTotal';

export interface AisleGroup<Item> {
  aisle: Aisle;
  items: Item[];
}

export interface GroceryTextLabels {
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

function formatItemLine({ name, quantity, checked }: GroceryItem): string {
  const line = `${checked ? '☑' : '☐'} ${name}`;
  return quantity === null ? line : `${line}: ${getQuantityTotal(quantity) ?? quantity}`;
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
