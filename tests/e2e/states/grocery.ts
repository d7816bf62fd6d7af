import type { Page } from '@playwright/test';

import { dragByTouch, fillField, getControl, tapButton } from '../support/preview';
import { scrollToText, type ScreenState } from '../support/screenState';

const LONGEST_NAME = 'Unsweetened organic coconut flakes from the corner shop, big';
const LONGEST_QUANTITY = 'two large bags or four small ones please';

const EMPTY_LIST = { scenario: 'day-1', path: '/grocery' } as const;
const SHORT_LIST = { scenario: 'day-9', path: '/grocery' } as const;

async function typeItem(page: Page, name: string, quantity: string): Promise<void> {
  await fillField(page, 'Add an item', name);
  await fillField(page, 'Quantity (optional)', quantity);
}

async function addItem(page: Page, name: string, quantity: string): Promise<void> {
  await typeItem(page, name, quantity);
  await tapButton(page, 'Add to list');
  await page.getByText(/^(Added|Merged) /).waitFor();
}

export const GROCERY_STATES: ScreenState[] = [
  { name: 'grocery-empty', ...EMPTY_LIST },
  { name: 'grocery-list', ...SHORT_LIST },
  {
    name: 'grocery-list-end',
    ...SHORT_LIST,
    reach: (page) => scrollToText(page, 'In your basket'),
  },
  { name: 'grocery-large-list', scenario: 'ten-years', path: '/grocery' },
  { name: 'grocery-typing', ...SHORT_LIST, reach: (page) => typeItem(page, 'Lemons', '') },
  { name: 'grocery-merged', ...SHORT_LIST, reach: (page) => addItem(page, 'bananas', '3') },
  {
    name: 'grocery-invalid-name',
    ...SHORT_LIST,
    async reach(page) {
      await typeItem(page, `${LONGEST_NAME}ger`, '2');
      await tapButton(page, 'Add to list');
    },
  },
  {
    name: 'grocery-longest-item',
    ...EMPTY_LIST,
    reach: (page) => addItem(page, LONGEST_NAME, LONGEST_QUANTITY),
  },
  {
    name: 'grocery-all-checked',
    ...EMPTY_LIST,
    async reach(page) {
      await addItem(page, 'Lemons', '4');
      await getControl(page, 'checkbox', /^Lemon/).tap();
    },
  },
  {
    name: 'grocery-deleted',
    ...SHORT_LIST,
    reach: (page) => dragByTouch(page.getByRole('checkbox').first(), -150, 0),
  },
  { name: 'grocery-edit-sheet', ...SHORT_LIST, reach: (page) => tapButton(page, 'Edit Banana') },
  {
    name: 'grocery-edit-invalid',
    ...SHORT_LIST,
    async reach(page) {
      await tapButton(page, 'Edit Banana');
      await fillField(page, 'Name', '');
      await tapButton(page, 'Save item');
    },
  },
  { name: 'grocery-options', ...SHORT_LIST, reach: (page) => tapButton(page, 'List options') },
  {
    name: 'grocery-clear-all',
    ...SHORT_LIST,
    async reach(page) {
      await tapButton(page, 'List options');
      await tapButton(page, /^Clear all/);
    },
  },
];
