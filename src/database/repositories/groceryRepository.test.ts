import {
  createGroceryAddition,
  createGroceryContext,
  createGroceryItem,
} from '@tests/support/groceryFixtures';
import { createTestDatabase } from '@tests/support/testDatabase';
import * as fc from 'fast-check';

import { ingredientsById } from '@/content/ingredients';
import type { GroceryAddition, GroceryItem } from '@/domain/grocery/grocery';
import { createManualGroceryAddition } from '@/domain/grocery/groceryAdditions';
import type { GroceryItemContext, GroceryReceipt } from '@/domain/grocery/groceryMerge';
import { createIntegerSequence } from '@/domain/numbers';

import type { Database } from '../database';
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
  type GroceryEdit,
} from './groceryRepository';

const checkedBanana = createGroceryItem({ id: 'c', sequenceNumber: 1, checked: true });
const banana = createGroceryItem({ id: 'b', sequenceNumber: 2, sourceRecipeIds: ['smoothie'] });
const checkedKale = createGroceryItem({ id: 'a', sequenceNumber: 3, name: 'Kale', checked: true });
const storedItems = [checkedBanana, banana, checkedKale];

let database: Database;
let context: GroceryItemContext;

beforeEach(async () => {
  database = await createTestDatabase();
  context = createGroceryContext();
});

function storeItems(items: GroceryItem[]): Promise<void> {
  return database.runTransaction((transaction) => upsertGroceryItems(transaction, items));
}

function addItems(additions: GroceryAddition[]): Promise<GroceryReceipt> {
  return database.runTransaction((transaction) => addGroceryItems(transaction, additions, context));
}

function editItem(edit: GroceryEdit): Promise<void> {
  return database.runTransaction((transaction) =>
    editGroceryItem(transaction, edit, ingredientsById),
  );
}

test('merges a recipe banana into a manual "Bananas"', async () => {
  await addItems([
    createManualGroceryAddition({ name: 'Bananas', quantity: '3' }, ingredientsById),
  ]);
  await addItems([createGroceryAddition({ quantity: '2', sourceRecipeIds: ['smoothie'] })]);

  expect(await selectGroceryItems(database)).toEqual([
    createGroceryItem({ id: 'item-1', quantity: '3 + 2', sourceRecipeIds: ['smoothie'] }),
  ]);
});

test('lists items in the order of addition after the clock moves back', async () => {
  await addItems([createGroceryAddition({ name: 'Kale' })]);
  context.now = new Date('2027-02-01T09:00:00.000Z');

  await addItems([createGroceryAddition({ name: 'Lime' })]);

  expect(await selectGroceryItems(database)).toMatchObject([{ name: 'Kale' }, { name: 'Lime' }]);
});

test('restores a deleted item before an item that was added since', async () => {
  await addItems([createGroceryAddition({ name: 'Kale' })]);
  const deletedItems = await database.runTransaction(deleteAllGroceryItems);
  await addItems([createGroceryAddition({ name: 'Lime' })]);

  await storeItems(deletedItems);

  expect(await selectGroceryItems(database)).toMatchObject([{ name: 'Kale' }, { name: 'Lime' }]);
});

test('stores SQL syntax in a name as text', async () => {
  await addItems([createGroceryAddition({ name: `'); DROP TABLE grocery_item; --` })]);

  expect(await selectGroceryItems(database)).toMatchObject([
    { name: `'); DROP TABLE grocery_item; --` },
  ]);
});

test('adds 500 items with one write statement', async () => {
  const additions = createIntegerSequence(1, 500).map((itemNumber) =>
    createGroceryAddition({ name: `Item ${itemNumber}` }),
  );
  const runStatement = jest.fn();

  await database.runTransaction((transaction) =>
    addGroceryItems(
      { ...transaction, runStatement: runStatement.mockImplementation(transaction.runStatement) },
      additions,
      context,
    ),
  );

  expect(runStatement).toHaveBeenCalledTimes(1);
});

test('does not merge on uncheck', async () => {
  await storeItems([checkedBanana, banana]);

  await database.runTransaction((transaction) =>
    setGroceryItemChecked(transaction, { id: 'c', checked: false }),
  );

  expect(await selectGroceryItems(database)).toEqual([
    { ...checkedBanana, checked: false },
    banana,
  ]);
});

test('does not merge on rename', async () => {
  await storeItems([banana, { ...checkedKale, checked: false }]);

  await editItem({ id: 'a', name: 'bananas', quantity: '4' });

  expect(await selectGroceryItems(database)).toMatchObject([
    { name: 'Banana', quantity: '1' },
    { name: 'Banana', quantity: '4' },
  ]);
});

test('rejects an edit of a missing item', async () => {
  await expect(editItem({ id: 'missing', name: 'Kale', quantity: '' })).rejects.toThrow(
    'edit.id must be in grocery_item, received "missing"',
  );
});

test('deletes only the item with itemId', async () => {
  await storeItems(storedItems);

  await database.runTransaction((transaction) => deleteGroceryItem(transaction, 'b'));

  expect(await selectGroceryItems(database)).toEqual([checkedBanana, checkedKale]);
});

describe.each([
  ['deleteCheckedGroceryItems', deleteCheckedGroceryItems, [banana]],
  ['deleteAllGroceryItems', deleteAllGroceryItems, []],
])('%s', (_name, deleteItems, expectedItems) => {
  beforeEach(() => storeItems(storedItems));

  test('leaves the expected items', async () => {
    await database.runTransaction(deleteItems);

    expect(await selectGroceryItems(database)).toEqual(expectedItems);
  });

  test('returns items that restore the same ids, fields and order', async () => {
    await storeItems(await database.runTransaction(deleteItems));

    expect(await selectGroceryItems(database)).toEqual(storedItems);
  });
});

test('reverting any addition restores the previous list', async () => {
  const additionLists = fc.array(
    fc.record<GroceryAddition>({
      name: fc.constantFrom('Banana', 'banana', 'Kale', 'Lime', 'Foil'),
      quantity: fc.constantFrom(null, '1', '½ cup', '1 + 1'),
      aisle: fc.constant('produce'),
      sourceRecipeIds: fc.subarray(['smoothie', 'salad']),
    }),
  );
  await fc.assert(
    fc.asyncProperty(additionLists, additionLists, async (earlierAdditions, additions) => {
      await database.runTransaction(deleteAllGroceryItems);
      await storeItems(storedItems);
      await addItems(earlierAdditions);
      const expectedItems = await selectGroceryItems(database);

      const receipt = await addItems(additions);
      await database.runTransaction((transaction) => revertGroceryAddition(transaction, receipt));

      expect(await selectGroceryItems(database)).toEqual(expectedItems);
    }),
    { seed: 1 },
  );
});
