import { screen } from '@testing-library/react-native';
import {
  createPreferencesWriter,
  RECIPE_LIST_URL,
  RECIPE_SEARCH_LABEL,
} from '@tests/support/recipeFixtures';
import { renderApp } from '@tests/support/renderApp';
import { enterText, openTab, pressButton, pressControl } from '@tests/support/userActions';

const LIST_OPTIONS = { scenario: 'not-started', initialUrl: RECIPE_LIST_URL } as const;
const SHAKE_HEART = 'Favourite: Apple pie shake';

test('lists every recipe with its category and prep minutes', async () => {
  await renderApp(LIST_OPTIONS);
  expect(screen.getByText('196 raw recipes')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Apple crumble buckwheat bowl, Entree, 10 min' }),
  ).toBeOnTheScreen();
});

test('acceptance check 8: the Smoothies chip and the search "zzz" show "No recipes match"', async () => {
  await renderApp({ scenario: 'day-1' });
  await openTab('Recipes');
  await pressControl('radio', 'Smoothies');
  await enterText(RECIPE_SEARCH_LABEL, 'zzz');
  expect(screen.getByText('No recipes match')).toBeOnTheScreen();
});

test('combines the search with the category', async () => {
  await renderApp(LIST_OPTIONS);
  await enterText(RECIPE_SEARCH_LABEL, ' APPLES ');
  await pressControl('radio', 'Smoothies');
  expect(screen.getByText('Apple pie shake')).toBeOnTheScreen();
  expect(screen.queryByText('Apple crumble buckwheat bowl')).toBeNull();
});

test('"See all recipes" clears the search and the category', async () => {
  await renderApp(LIST_OPTIONS);
  await pressControl('radio', 'Soups');
  await enterText(RECIPE_SEARCH_LABEL, 'zzz');
  await pressButton('See all recipes');
  expect(screen.getByText('196 raw recipes')).toBeOnTheScreen();
});

describe('favourites', () => {
  test('the filter has its own empty state', async () => {
    await renderApp(LIST_OPTIONS);
    await pressControl('checkbox', 'Favourites only');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test('the filter lists only favourites after a relaunch', async () => {
    const app = await renderApp(LIST_OPTIONS);
    await pressControl('checkbox', SHAKE_HEART);
    await app.relaunch();
    await openTab('Recipes');
    await pressControl('checkbox', 'Favourites only');
    expect(screen.getByText('1 favourite')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: SHAKE_HEART })).toBeChecked();
  });

  test('undo restores a favourite that was removed from the filtered list', async () => {
    await renderApp(LIST_OPTIONS);
    await pressControl('checkbox', SHAKE_HEART);
    await pressControl('checkbox', 'Favourites only');
    await pressControl('checkbox', SHAKE_HEART);
    expect(screen.queryByText('Apple pie shake')).toBeNull();
    await pressButton('Undo');
    expect(screen.getByText('Apple pie shake')).toBeOnTheScreen();
  });

  test('a favourite set on the detail screen shows in the list', async () => {
    await renderApp(LIST_OPTIONS);
    await pressButton(/^Apple pie shake/);
    await pressControl('checkbox', SHAKE_HEART);
    await pressButton('Back');
    expect(screen.getByRole('checkbox', { name: SHAKE_HEART })).toBeChecked();
  });

  test('a failed write leaves the heart unchecked and shows an error', async () => {
    const app = await renderApp(LIST_OPTIONS);
    app.driver.injectFailure((sql) => sql.includes('INTO favourite'));
    await pressControl('checkbox', SHAKE_HEART);
    expect(screen.getByRole('checkbox', { name: SHAKE_HEART })).not.toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('a new favourite does not re-render another row', async () => {
    await renderApp(LIST_OPTIONS);
    const otherHeart = { name: 'Favourite: Apple crumble buckwheat bowl' };
    const previousProps = screen.getByRole('checkbox', otherHeart).props;
    await pressControl('checkbox', SHAKE_HEART);
    expect(screen.getByRole('checkbox', otherHeart).props === previousProps).toBe(true);
  });
});

describe('with tree nuts excluded', () => {
  beforeEach(async () => {
    await renderApp({
      ...LIST_OPTIONS,
      prepare: createPreferencesWriter({ allergens: ['tree_nuts'] }),
    });
    await enterText(RECIPE_SEARCH_LABEL, 'ajo blanco');
  });

  test('hides and counts a conflicting match', () => {
    expect(screen.queryByText('Ajo blanco with grapes')).toBeNull();
    expect(screen.getByText('1 recipe hidden by your food preferences')).toBeOnTheScreen();
  });

  test('"Show" lists the recipe, marked as conflicting', async () => {
    await pressButton('Show hidden recipes');
    expect(
      screen.getByRole('button', { name: /^Ajo blanco.*Conflicts with your preferences$/ }),
    ).toBeOnTheScreen();
  });
});
