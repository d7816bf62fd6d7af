import { screen } from '@testing-library/react-native';
import {
  createPreferencesWriter,
  getRecipeUrl,
  PORRIDGE_ID,
  RECIPE_SEARCH_LABEL,
} from '@tests/support/recipeFixtures';
import { renderApp } from '@tests/support/renderApp';
import { enterText, openTab, pressButton, pressControl } from '@tests/support/userActions';

import { updateSettings } from '@/database/repositories/settingsRepository';
import { createDefaultSettings } from '@/domain/settings';

function renderRecipe(recipeId: string, options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ scenario: 'day-1', initialUrl: getRecipeUrl(recipeId), ...options });
}

describe('content', () => {
  test('shows the preparation, steps, equipment and storage', async () => {
    await renderRecipe(PORRIDGE_ID);
    expect(screen.getByText('Entree · 10 min · Start 8 hours ahead')).toBeOnTheScreen();
    expect(screen.getByText(/^Cover the buckwheat/)).toBeOnTheScreen();
    expect(screen.getByText(/^Rinse the soaked buckwheat/)).toBeOnTheScreen();
    expect(screen.getByText('Strainer · Blender')).toBeOnTheScreen();
    expect(screen.getByText(/^Keeps for 24 hours/)).toBeOnTheScreen();
  });

  test('labels the nutrition of a juice as an estimate before straining', async () => {
    await renderRecipe('grapefruit-rosemary-juice');
    expect(
      screen.getByText('Estimate per serving before straining, from USDA data'),
    ).toBeOnTheScreen();
  });

  test('offers ordinary orange in place of grapefruit', async () => {
    await renderRecipe('grapefruit-rosemary-juice');
    expect(screen.getByText(/use ordinary orange instead/)).toBeOnTheScreen();
  });

  test('names the allergens', async () => {
    await renderRecipe('ajo-blanco-with-grapes');
    expect(
      screen.getByText(/^Contains tree nuts and wheat or gluten\. Always check the labels/),
    ).toBeOnTheScreen();
  });

  test('does not call a recipe with no listed allergen safe or allergen-free', async () => {
    await renderRecipe(PORRIDGE_ID);
    expect(screen.getByText(/none of the allergens.*Always check the labels/)).toBeOnTheScreen();
    expect(screen.queryByText(/\bsafe\b|\bfree\b/i)).toBeNull();
  });

  test('gives every reason for a conflict', async () => {
    const prepare = createPreferencesWriter({
      allergens: ['tree_nuts'],
      dislikedIngredientIds: ['grape'],
      equipmentIds: [],
    });
    await renderRecipe('ajo-blanco-with-grapes', { prepare });
    expect(screen.getByText(/Contains tree nuts, which you avoid/)).toBeOnTheScreen();
    expect(screen.getByText(/Uses .*grapes, which you dislike/)).toBeOnTheScreen();
    expect(screen.getByText(/Needs a blender, which you do not have/)).toBeOnTheScreen();
  });

  test('shows the not-found screen for an unknown id', async () => {
    await renderRecipe('unknown');
    expect(screen.getByText('There is nothing here')).toBeOnTheScreen();
  });
});

describe('servings', () => {
  test('the stepper scales the amounts', async () => {
    await renderRecipe(PORRIDGE_ID);
    await pressButton('More servings');
    expect(screen.getByLabelText('2 bananas, ripe')).toBeOnTheScreen();
  });

  test('start at the household size', async () => {
    await renderRecipe(PORRIDGE_ID, { prepare: createPreferencesWriter({ householdSize: 3 }) });
    expect(screen.getByLabelText('3 bananas, ripe')).toBeOnTheScreen();
  });

  test('amounts follow the standard unit system', async () => {
    await renderRecipe(PORRIDGE_ID, {
      prepare: (transaction) =>
        updateSettings(
          transaction,
          { unitSystem: 'standard', onboarded: true },
          createDefaultSettings('metric'),
        ),
    });
    expect(screen.getByLabelText('1 cup raspberries')).toBeOnTheScreen();
  });
});

describe('"Log as meal"', () => {
  const SELECT_MEALS = 'SELECT date, recipe_id FROM meal_entry';

  test('saves the recipe on the current date', async () => {
    const { database } = await renderRecipe(PORRIDGE_ID);
    await pressButton('Log as meal');
    await pressButton('Save meal');
    expect(await database.selectRows(SELECT_MEALS)).toEqual([
      { date: '2027-03-09', recipe_id: PORRIDGE_ID },
    ]);
  });

  test.each(['not-started', 'completed', 'abandoned'] as const)(
    'explains why and opens no sheet in the %s scenario',
    async (scenario) => {
      await renderRecipe(PORRIDGE_ID, { scenario });
      await pressButton('Log as meal');
      expect(screen.getByText('Start a cleanse to log meals')).toBeOnTheScreen();
      expect(screen.queryByText('Save meal')).toBeNull();
    },
  );

  test('works after starting a cleanse from the prompt', async () => {
    const { database } = await renderRecipe(PORRIDGE_ID, { scenario: 'not-started' });
    await pressButton('Log as meal');
    await pressButton('Start a cleanse');
    await pressButton('Start cleanse');
    await pressButton('Log as meal');
    await pressButton('Save meal');
    expect(await database.selectRows(SELECT_MEALS)).toHaveLength(1);
  });

  test('says when a planned cleanse starts', async () => {
    await renderRecipe(PORRIDGE_ID, { scenario: 'planned' });
    await pressButton('Log as meal');
    expect(screen.getByText(/^Your cleanse starts on Friday,? 12 March\./)).toBeOnTheScreen();
  });

  test('offers the plan before a planned cleanse starts', async () => {
    await renderRecipe(PORRIDGE_ID, { scenario: 'planned' });
    await pressButton('Log as meal');
    await pressButton('Plan this recipe');
    expect(screen.getByRole('heading', { name: 'Add to your plan' })).toBeOnTheScreen();
  });

  test('removing a favourite keeps the recipe of a logged meal', async () => {
    const { database } = await renderRecipe(PORRIDGE_ID);
    await pressControl('checkbox', /^Favourite: Raspberry/);
    await pressButton('Log as meal');
    await pressButton('Save meal');
    await pressControl('checkbox', /^Favourite: Raspberry/);
    expect(await database.selectRows('SELECT * FROM favourite')).toEqual([]);
    expect(await database.selectRows(SELECT_MEALS)).toMatchObject([{ recipe_id: PORRIDGE_ID }]);
  });
});

describe('Back', () => {
  test('returns to the list with its search', async () => {
    await renderApp({ scenario: 'day-1' });
    await openTab('Recipes');
    await enterText(RECIPE_SEARCH_LABEL, 'porridge');
    await pressButton(/^Raspberry buckwheat porridge/);
    await pressButton('Back');
    expect(screen.getByLabelText(RECIPE_SEARCH_LABEL)).toHaveDisplayValue('porridge');
  });

  test('returns to a guideline within the Today tab', async () => {
    await renderApp({ scenario: 'day-1', initialUrl: '/(today)/guideline/1' });
    await pressButton(/, Breakfast, /);
    expect(screen.getByRole('heading', { name: 'Ingredients' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /, Breakfast, / })).toBeOnTheScreen();
  });
});

test('acceptance check 7: two recipes with banana give one unchecked item with joined quantities', async () => {
  await renderRecipe(PORRIDGE_ID);
  await pressButton('More servings');
  await pressButton('Add to grocery list');
  await pressButton('Back');
  await enterText(RECIPE_SEARCH_LABEL, 'banana halva');
  await pressButton(/^Banana halva muesli/);
  await pressButton('Add to grocery list');
  await openTab('Grocery');
  expect(screen.getByRole('checkbox', { name: /^Bananas?, / })).not.toBeChecked();
  expect(screen.getByText('2 + 1')).toBeOnTheScreen();
});
