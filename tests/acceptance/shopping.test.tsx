import { act, screen } from '@testing-library/react-native';
import { planRecipes, saveHouseholdSize } from '@tests/support/kitchenFixtures';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import { openTab, pressButton, pressControl, settleApp } from '@tests/support/userActions';
import { router } from 'expo-router';

import {
  deleteAllGroceryItems,
  selectGroceryItems,
} from '@/database/repositories/groceryRepository';

const ADD_BUTTON = /^Add \d+ items? to my list/;

/** On day 28, whose only meal has bananas, tahini, sesame seeds and three staples, for two. */
function renderFinalDay(initialUrl = '/(today)/shopping') {
  return renderApp({
    scenario: 'day-28',
    initialUrl,
    services: { logError: jest.fn() },
    async prepare(transaction) {
      await deleteAllGroceryItems(transaction);
      await saveHouseholdSize(transaction, 2);
      await planRecipes(transaction, 28, ['tahini-banana-soft-serve']);
    },
  });
}

async function openShopping() {
  act(() => router.navigate('/shopping'));
  await settleApp();
}

async function selectGroceryLines({ database }: TestApp) {
  return (await selectGroceryItems(database)).map(({ name, quantity }) => `${name}: ${quantity}`);
}

test('adds the scaled ingredients without the staples, and opens the Grocery tab', async () => {
  const app = await renderFinalDay();
  await pressButton(ADD_BUTTON);
  expect(await selectGroceryLines(app)).toEqual([
    'Banana: 3',
    'Sesame seeds: 2 tsp',
    'Tahini: 3 tbsp',
  ]);
  expect(screen.getByRole('tab', { name: /^Grocery/ })).toBeSelected();
});

test('adds a ticked staple and leaves out an unticked ingredient', async () => {
  const app = await renderFinalDay();
  await pressControl('checkbox', /^Banana/);
  await pressControl('checkbox', /^Maple syrup/);
  await pressButton(ADD_BUTTON);
  expect(await selectGroceryLines(app)).toEqual([
    'Sesame seeds: 2 tsp',
    'Tahini: 3 tbsp',
    'Maple syrup: 2 tsp',
  ]);
});

test('leaves the Today tab on its first screen', async () => {
  await renderFinalDay();
  await pressButton(ADD_BUTTON);
  await openTab('Today');
  expect(screen.getByText('Day 28 of 28')).toBeOnTheScreen();
});

test('returns to the list when opened from the Grocery tab', async () => {
  await renderFinalDay('/(grocery)/shopping');
  await pressButton(ADD_BUTTON);
  expect(screen.getByRole('heading', { name: /^Grocery/ })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

test('lands on the list when the Grocery tab was left on another screen', async () => {
  await renderFinalDay('/(grocery)/recipe/tahini-banana-soft-serve');
  await openTab('Today');
  await openShopping();
  await pressButton(ADD_BUTTON);
  expect(screen.getByRole('heading', { name: /^Grocery/ })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

test('a second visit marks the added day and offers nothing to add', async () => {
  await renderFinalDay();
  await pressButton(ADD_BUTTON);
  await openShopping();
  expect(screen.getByRole('checkbox', { name: /^Day 28,.*Already added/ })).not.toBeChecked();
  expect(screen.getByText('Every day is already added')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: ADD_BUTTON })).toBeNull();
});

test('an added day can be added again after the list is cleared', async () => {
  const app = await renderFinalDay();
  await pressButton(ADD_BUTTON);
  await app.database.runTransaction(deleteAllGroceryItems);
  await openShopping();
  await pressControl('checkbox', /^Day 28,/);
  await pressButton(ADD_BUTTON);
  expect(await selectGroceryLines(app)).toContain('Banana: 3');
});

test('undo removes the items and unmarks the day', async () => {
  const app = await renderFinalDay();
  await pressButton(ADD_BUTTON);
  await pressButton('Undo');
  await openShopping();
  expect(await selectGroceryLines(app)).toEqual([]);
  expect(screen.getByRole('checkbox', { name: /^Day 28,/ })).toBeChecked();
});

test('after the household grows, only the extra serving is added', async () => {
  const app = await renderFinalDay();
  await pressButton(ADD_BUTTON);
  await openShopping();
  await pressButton('Food preferences');
  await pressButton('More people');
  await pressButton('Back');
  await pressButton(ADD_BUTTON);
  expect(await selectGroceryLines(app)).toContain('Banana: 3 + 2');
});

test('a failed write keeps the screen and its ticks', async () => {
  const { driver } = await renderFinalDay();
  await pressControl('checkbox', /^Banana/);
  driver.injectFailure((sql) => sql.includes('INSERT INTO grocery_item'));
  await pressButton(ADD_BUTTON);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Banana/ })).not.toBeChecked();
});

test('asks for days when none is selected', async () => {
  await renderFinalDay();
  await pressControl('checkbox', /^Day 28,/);
  expect(screen.getByText('No days chosen')).toBeOnTheScreen();
});

test.each([
  ['', 'Days 9–15'],
  ['?week=2', 'Days 9–14'],
  ['?week=4', 'Days 22–28'],
  ['?week=5', 'There is nothing here'],
])('on day 9, /shopping%s shows "%s"', async (query, expectedHeading) => {
  await renderApp({ scenario: 'day-9', initialUrl: `/(today)/shopping${query}` });
  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});
