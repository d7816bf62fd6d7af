import {
  createGroceryAddition,
  createGroceryContext,
  createGroceryItem,
} from '@tests/support/groceryFixtures';

import type { GroceryAddition, GroceryItem } from './grocery';
import { getGroceryReversal, mergeGroceryAdditions } from './groceryMerge';

function getChangedItems(items: GroceryItem[], ...additions: Partial<GroceryAddition>[]) {
  return mergeGroceryAdditions(items, additions.map(createGroceryAddition), {
    ...createGroceryContext(),
    lastSequenceNumber: items.length,
  }).map(({ item }) => item);
}

describe('mergeGroceryAdditions', () => {
  test('joins quantities with " + "', () => {
    expect(getChangedItems([createGroceryItem({ quantity: '3' })], { quantity: '2' })).toEqual([
      createGroceryItem({ quantity: '3 + 2' }),
    ]);
  });

  test('lists each source recipe once', () => {
    const items = [createGroceryItem({ sourceRecipeIds: ['a', 'b'] })];
    expect(getChangedItems(items, { sourceRecipeIds: ['b', 'c'] })).toMatchObject([
      { sourceRecipeIds: ['a', 'b', 'c'] },
    ]);
  });

  test('compares names trimmed and case-folded', () => {
    expect(getChangedItems([createGroceryItem()], { name: ' BANANA ' })).toMatchObject([
      { id: 'stored', name: 'Banana' },
    ]);
  });

  test('merges into the oldest unchecked match', () => {
    const items = [
      createGroceryItem({ id: 'older', quantity: '2' }),
      createGroceryItem({ id: 'newer', quantity: '1' }),
    ];
    expect(getChangedItems(items, { quantity: '3' })).toMatchObject([
      { id: 'older', quantity: '2 + 3' },
    ]);
  });

  test('creates an item when the only match is checked', () => {
    expect(getChangedItems([createGroceryItem({ checked: true })], {})).toEqual([
      createGroceryItem({ id: 'item-1', sequenceNumber: 2 }),
    ]);
  });

  test('omits empty quantities', () => {
    const items = [createGroceryItem({ quantity: null })];
    expect(getChangedItems(items, { quantity: '2' }, { quantity: '' })).toMatchObject([
      { quantity: '2' },
    ]);
  });

  test('merges additions of one name with each other', () => {
    expect(getChangedItems([], { quantity: '1' }, { quantity: '2' })).toMatchObject([
      { id: 'item-1', quantity: '1 + 2' },
    ]);
  });
});

describe('getGroceryReversal', () => {
  const previousItem = createGroceryItem({ quantity: '3', sourceRecipeIds: ['a'] });
  const item = createGroceryItem({ quantity: '3 + 2', sourceRecipeIds: ['a', 'b'] });
  const remergedItem = createGroceryItem({
    quantity: '3 + 2 + 7',
    sourceRecipeIds: ['a', 'b', 'c'],
  });

  test('restores a merged item', () => {
    expect(getGroceryReversal([item], [{ previousItem, item }])).toEqual({
      updatedItems: [previousItem],
      deletedItemIds: [],
    });
  });

  test('deletes a created item', () => {
    expect(getGroceryReversal([item], [{ previousItem: null, item }])).toEqual({
      updatedItems: [],
      deletedItemIds: ['stored'],
    });
  });

  test('keeps a later merge into a merged item', () => {
    expect(getGroceryReversal([remergedItem], [{ previousItem, item }]).updatedItems).toEqual([
      createGroceryItem({ quantity: '3 + 7', sourceRecipeIds: ['a', 'c'] }),
    ]);
  });

  test('keeps a later merge into a created item', () => {
    expect(getGroceryReversal([remergedItem], [{ previousItem: null, item }]).updatedItems).toEqual(
      [createGroceryItem({ quantity: '7', sourceRecipeIds: ['c'] })],
    );
  });

  test.each([
    ['renamed', [{ ...item, name: 'Plantain' }]],
    ['given another quantity', [{ ...item, quantity: '3 + 25' }]],
    ['checked', [{ ...item, checked: true }]],
    ['deleted', []],
  ])('leaves an item that was %s since', (_description, items) => {
    expect(getGroceryReversal(items, [{ previousItem, item }])).toEqual({
      updatedItems: [],
      deletedItemIds: [],
    });
  });
});
