import type { GroceryAddition, GroceryItem } from '@/domain/grocery/grocery';
import type { GroceryItemContext } from '@/domain/grocery/groceryMerge';

const CREATED_AT = '2027-03-01T09:00:00.000Z';

export function createGroceryAddition(overrides: Partial<GroceryAddition> = {}): GroceryAddition {
  return { name: 'Banana', quantity: '1', aisle: 'produce', sourceRecipeIds: [], ...overrides };
}

export function createGroceryItem(overrides: Partial<GroceryItem> = {}): GroceryItem {
  return {
    ...createGroceryAddition(),
    id: 'stored',
    sequenceNumber: 1,
    checked: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Creates the ids "item-1", "item-2" and so on. */
export function createGroceryContext(): GroceryItemContext {
  let idCount = 0;
  return { now: new Date(CREATED_AT), createId: () => `item-${++idCount}` };
}
