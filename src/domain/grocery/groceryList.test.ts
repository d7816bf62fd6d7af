import { createGroceryItem } from '@tests/support/groceryFixtures';

import { createGroceryListEntries, formatGroceryListText, groupItemsByAisle } from './groceryList';

const foil = createGroceryItem({ name: 'Foil', quantity: null, aisle: 'other' });
const banana = createGroceryItem({ quantity: '3 + 2' });
const kale = createGroceryItem({ name: 'Kale', quantity: '1 + 300 g', checked: true });

test('groupItemsByAisle returns the non-empty aisles in aisle order', () => {
  expect(groupItemsByAisle([foil, kale, banana])).toEqual([
    { aisle: 'produce', items: [kale, banana] },
    { aisle: 'other', items: [foil] },
  ]);
});

test('formatGroceryListText writes one line per item under its aisle', () => {
  const aisles = { produce: 'Produce', nuts_seeds: 'Nuts', pantry: 'Pantry', other: 'Other' };
  expect(formatGroceryListText([foil, banana, kale], { title: 'Groceries', aisles })).toBe(
    'Groceries\n\nProduce\n☐ Banana: 5\n☑ Kale: 1 + 300 g\n\nOther\n☐ Foil',
  );
});

test('createGroceryListEntries returns a header before the items of each aisle', () => {
  expect(createGroceryListEntries([foil, kale, banana])).toMatchObject([
    { kind: 'aisle', aisle: 'produce', remainingCount: 1 },
    { kind: 'item', item: kale, isFirst: true, isLast: false },
    { kind: 'item', item: banana, isFirst: false, isLast: true },
    { kind: 'aisle', aisle: 'other', remainingCount: 1 },
    { kind: 'item', item: foil, isFirst: true, isLast: true },
  ]);
});
