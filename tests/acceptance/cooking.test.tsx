import { screen } from '@testing-library/react-native';
import { getRecipeUrl, PORRIDGE_ID } from '@tests/support/recipeFixtures';
import { renderApp } from '@tests/support/renderApp';
import { pressButton } from '@tests/support/userActions';

describe('opened from a recipe at two servings', () => {
  beforeEach(async () => {
    await renderApp({ scenario: 'day-1', initialUrl: getRecipeUrl(PORRIDGE_ID) });
    await pressButton('More servings');
    await pressButton('Cooking mode');
  });

  test('starts with the advance preparation', () => {
    expect(
      screen.getByRole('heading', { name: 'Before you start · 8 hours ahead' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous step' })).toBeDisabled();
  });

  test('shows only the scaled ingredients of the current step', async () => {
    await pressButton('Next step');
    await pressButton('Next step');
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 bananas, ripe')).toBeOnTheScreen();
    expect(screen.queryByText('Maple syrup')).toBeNull();
  });

  test('"Previous" returns to the preceding step', async () => {
    await pressButton('Next step');
    await pressButton('Next step');
    await pressButton('Previous step');
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('"Finish" returns to the recipe with its servings', async () => {
    await pressButton('Next step');
    await pressButton('Next step');
    await pressButton('Next step');
    await pressButton('Finish');
    expect(screen.getByRole('button', { name: 'Log as meal' })).toBeOnTheScreen();
    expect(screen.getByText('2 servings')).toBeOnTheScreen();
  });
});

test("uses the recipe's own servings when the link has an invalid number", async () => {
  await renderApp({ scenario: 'day-1', initialUrl: `/cooking/${PORRIDGE_ID}?servings=-3` });
  expect(screen.getByText('1 serving')).toBeOnTheScreen();
});

test('"Close" opens the recipe when there is no earlier screen', async () => {
  await renderApp({ scenario: 'day-1', initialUrl: `/cooking/${PORRIDGE_ID}` });
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Log as meal' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Recipes' })).toBeSelected();
});

test('shows the not-found screen for an unknown id', async () => {
  await renderApp({ scenario: 'day-1', initialUrl: '/cooking/unknown' });
  expect(screen.getByText('There is nothing here')).toBeOnTheScreen();
});
