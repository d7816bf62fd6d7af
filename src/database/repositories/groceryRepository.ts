import type { IngredientsById } from '@/domain/food/ingredient';
import type { GroceryAddition, GroceryInput, GroceryItem } from '@/domain/grocery/grocery';
import { applyGroceryEdit } from '@/domain/grocery/groceryAdditions';
import {
  getGroceryReversal,
  mergeGroceryAdditions,
  type GroceryItemContext,
  type GroceryReceipt,
} from '@/domain/grocery/groceryMerge';
import type { SqlValue } from '@/services/sqliteDriver';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';
import { insertRows } from '../insertRows';

interface GroceryItemRow extends Omit<GroceryItem, 'checked' | 'sourceRecipeIds'> {
  checked: number;
  sourceRecipeIdsJson: string;
}

export interface GroceryEdit extends GroceryInput {
  id: string;
}

export type GroceryCheck = Pick<GroceryItem, 'id' | 'checked'>;

const GROCERY_COLUMNS = `id, sequence_number AS sequenceNumber, name, quantity, aisle,
  source_recipe_ids_json AS sourceRecipeIdsJson, checked, created_at AS createdAt`;

function parseGroceryItem({
  checked,
  sourceRecipeIdsJson,
  ...fields
}: GroceryItemRow): GroceryItem {
  return {
    ...fields,
    checked: checked === 1,
    sourceRecipeIds: JSON.parse(sourceRecipeIdsJson) as string[],
  };
}

/** `condition` is interpolated into SQL, so it must come from the code. */
async function selectItemsWhere(
  reader: SqlReader,
  condition: string,
  parameters?: SqlValue[],
): Promise<GroceryItem[]> {
  const rows = await reader.selectRows<GroceryItemRow>(
    `SELECT ${GROCERY_COLUMNS} FROM grocery_item WHERE ${condition} ORDER BY sequence_number`,
    parameters,
  );
  return rows.map(parseGroceryItem);
}

async function deleteItemsWhere(
  transaction: Transaction,
  condition: string,
  parameters?: SqlValue[],
): Promise<GroceryItem[]> {
  const items = await selectItemsWhere(transaction, condition, parameters);
  await transaction.runStatement(`DELETE FROM grocery_item WHERE ${condition}`, parameters);
  return items;
}

/** The highest number that any item has had, deleted items included. */
async function selectLastSequenceNumber(reader: SqlReader): Promise<number> {
  const row = await selectFirstRow<{ seq: number }>(
    reader,
    "SELECT seq FROM sqlite_sequence WHERE name = 'grocery_item'",
  );
  return row?.seq ?? 0;
}

/** Oldest first. */
export function selectGroceryItems(reader: SqlReader): Promise<GroceryItem[]> {
  return selectItemsWhere(reader, 'TRUE');
}

/** Writes `items` as they are, without merging; this also restores deleted items. */
export function upsertGroceryItems(
  transaction: Transaction,
  items: readonly GroceryItem[],
): Promise<void> {
  const rows = items.map((item) => ({
    id: item.id,
    sequence_number: item.sequenceNumber,
    name: item.name,
    quantity: item.quantity,
    aisle: item.aisle,
    source_recipe_ids_json: JSON.stringify(item.sourceRecipeIds),
    checked: Number(item.checked),
    created_at: item.createdAt,
  }));
  return insertRows(transaction, 'grocery_item', rows, 'id');
}

export async function addGroceryItems(
  transaction: Transaction,
  additions: readonly GroceryAddition[],
  context: GroceryItemContext,
): Promise<GroceryReceipt> {
  const items = await selectGroceryItems(transaction);
  const lastSequenceNumber = await selectLastSequenceNumber(transaction);
  const receipt = mergeGroceryAdditions(items, additions, { ...context, lastSequenceNumber });
  const changedItems = receipt.map(({ item }) => item);
  await upsertGroceryItems(transaction, changedItems);
  return receipt;
}

export async function revertGroceryAddition(
  transaction: Transaction,
  receipt: GroceryReceipt,
): Promise<void> {
  const reversal = getGroceryReversal(await selectGroceryItems(transaction), receipt);
  await upsertGroceryItems(transaction, reversal.updatedItems);
  await transaction.runStatement(
    'DELETE FROM grocery_item WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(reversal.deletedItemIds)],
  );
}

export async function editGroceryItem(
  transaction: Transaction,
  edit: GroceryEdit,
  ingredientsById: IngredientsById,
): Promise<void> {
  const [item] = await selectItemsWhere(transaction, 'id = ?', [edit.id]);
  if (!item) throw new Error(`edit.id must be in grocery_item, received "${edit.id}"`);
  await upsertGroceryItems(transaction, [applyGroceryEdit(item, edit, ingredientsById)]);
}

export function setGroceryItemChecked(
  transaction: Transaction,
  { id, checked }: GroceryCheck,
): Promise<void> {
  return transaction.runStatement('UPDATE grocery_item SET checked = ? WHERE id = ?', [
    Number(checked),
    id,
  ]);
}

/** Returns the deleted item, or no item when `itemId` was already deleted. */
export function deleteGroceryItem(
  transaction: Transaction,
  itemId: string,
): Promise<GroceryItem[]> {
  return deleteItemsWhere(transaction, 'id = ?', [itemId]);
}

/** Returns the deleted items. */
export function deleteCheckedGroceryItems(transaction: Transaction): Promise<GroceryItem[]> {
  return deleteItemsWhere(transaction, 'checked');
}

/** Returns the deleted items. */
export function deleteAllGroceryItems(transaction: Transaction): Promise<GroceryItem[]> {
  return deleteItemsWhere(transaction, 'TRUE');
}
