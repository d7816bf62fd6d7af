import { screen } from '@testing-library/react-native';
import { planRecipes } from '@tests/support/kitchenFixtures';
import { renderApp } from '@tests/support/renderApp';
import { enterText, pressButton, pressControl } from '@tests/support/userActions';

import { selectFoodPreferences } from '@/database/repositories/foodPreferencesRepository';

const PREFERENCES_SCREEN = { scenario: 'day-1', initialUrl: '/(today)/food-preferences' } as const;

test('a dismissed offer does not return after a relaunch', async () => {
  const app = await renderApp({ scenario: 'day-1' });
  await pressButton('Not now');
  await app.relaunch();
  expect(screen.queryByText('Make the plan yours')).toBeNull();
});

test('excluding an allergen replaces a meal on Today, with no save step', async () => {
  await renderApp({
    scenario: 'day-1',
    prepare: (transaction) => planRecipes(transaction, 1, ['ajo-blanco-with-grapes']),
  });
  expect(screen.getByText('Ajo blanco with grapes')).toBeOnTheScreen();
  await pressButton('Set food preferences');
  await pressControl('checkbox', /^Tree nuts/);
  await pressButton('Back');
  expect(screen.getByText('Day 1 of 28')).toBeOnTheScreen();
  expect(screen.queryByText('Ajo blanco with grapes')).toBeNull();
});

test('stores each kind of preference', async () => {
  const { database } = await renderApp(PREFERENCES_SCREEN);
  await pressButton('More people');
  await pressControl('checkbox', /^Sesame/);
  await pressControl('checkbox', /^Mandoline/);
  await pressButton('Add a food');
  await enterText('Search ingredients', 'Rocket');
  await pressControl('checkbox', /rocket/i);
  expect(await selectFoodPreferences(database)).toEqual({
    allergens: ['sesame'],
    dislikedIngredientIds: ['arugula'],
    equipmentIds: ['blender', 'food-processor', 'spiraliser'],
    householdSize: 2,
  });
});

test('removes a dislike by its chip', async () => {
  const { database } = await renderApp(PREFERENCES_SCREEN);
  await pressButton('Add a food');
  await pressControl('checkbox', /^Banana/);
  await pressButton('Done');
  await pressButton('Banana, remove');
  expect(await selectFoodPreferences(database)).toMatchObject({ dislikedIngredientIds: [] });
});

test('updates the count of recipes that fit', async () => {
  await renderApp(PREFERENCES_SCREEN);
  expect(screen.getByText('196 of 196 recipes fit')).toBeOnTheScreen();
  await pressControl('checkbox', /^Tree nuts/);
  expect(screen.getByText(/^1[0-8]\d of 196 recipes fit$/)).toBeOnTheScreen();
});

test('a failed replan stores nothing and shows the stored choice again', async () => {
  const { database, driver } = await renderApp({
    ...PREFERENCES_SCREEN,
    services: { logError: jest.fn() },
  });
  driver.injectFailure((sql) => sql.includes('INSERT INTO planned_meal'));
  await pressControl('checkbox', /^Tree nuts/);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Tree nuts/ })).not.toBeChecked();
  expect(await selectFoodPreferences(database)).toBeNull();
});
