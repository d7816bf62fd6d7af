import type { Aisle } from '@/domain/food/ingredient';
import { isInRange } from '@/domain/numbers';
import { countCodePoints } from '@/domain/text';
import { collapseWhitespace } from '@/domain/textFolding';

export const MAX_GROCERY_NAME_LENGTH = 60;
const MAX_TYPED_QUANTITY_LENGTH = 40;

export interface GroceryAddition {
  name: string;
  quantity: string | null;
  aisle: Aisle;
  sourceRecipeIds: string[];
}

export interface GroceryItem extends GroceryAddition {
  id: string;
  /** Orders the items by creation. */
  sequenceNumber: number;
  checked: boolean;
  /** ISO 8601 timestamp. */
  createdAt: string;
}

/** The text of the add and edit forms, as typed. */
export interface GroceryInput {
  name: string;
  quantity: string;
}

export function isValidGroceryName(name: string): boolean {
  const nameLength = countCodePoints(collapseWhitespace(name));
  return isInRange(nameLength, { min: 1, max: MAX_GROCERY_NAME_LENGTH });
}

/** Merging has no limit, so an edit may add a typed quantity's length to `storedQuantity`. */
export function getMaxQuantityLength(storedQuantity: string | null): number {
  return MAX_TYPED_QUANTITY_LENGTH + countCodePoints(storedQuantity ?? '');
}

export function isValidGroceryQuantity(quantity: string, storedQuantity: string | null): boolean {
  return countCodePoints(collapseWhitespace(quantity)) <= getMaxQuantityLength(storedQuantity);
}

export function assertGroceryInputIsValid(
  { name, quantity }: GroceryInput,
  storedQuantity: string | null,
): void {
  if (!isValidGroceryName(name)) {
    throw new Error(
      `name must have 1..${MAX_GROCERY_NAME_LENGTH} code points, received ${countCodePoints(name.trim())}`,
    );
  }
  if (!isValidGroceryQuantity(quantity, storedQuantity)) {
    throw new Error(
      `quantity must have at most ${getMaxQuantityLength(storedQuantity)} code points, received ${countCodePoints(quantity)}`,
    );
  }
}
