import { screen, within } from '@testing-library/react-native';
import { createPreferences } from '@tests/support/planFixtures';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import { enterText, pressButton, pressControl } from '@tests/support/userActions';

import { ingredientsById } from '@/content/ingredients';
import type { Transaction } from '@/database/database';
import { replanUpcomingDays } from '@/database/planning';
import { upsertFoodPreferences } from '@/database/repositories/foodPreferencesRepository';
import type { FoodPreferences } from '@/domain/food/foodPreferences';
import { parseLocalDate } from '@/domain/localDate';

/** In no authored menu, because it has grapefruit. */
const JUICE_TITLE = 'Pink grapefruit and rosemary';
const JUICE_URL = '/(recipes)/recipe/grapefruit-rosemary-juice';
const CHOSEN_BREAKFAST = new RegExp(`^${JUICE_TITLE}, Breakfast · your choice`);

function openOnDay9(
  initialUrl: string,
  preferences: Partial<FoodPreferences> = {},
): Promise<TestApp> {
  async function prepare(transaction: Transaction): Promise<void> {
    await upsertFoodPreferences(transaction, createPreferences(preferences));
    await replanUpcomingDays(transaction, parseLocalDate('2027-03-09'));
  }
  return renderApp({ scenario: 'day-9', prepare, initialUrl });
}

async function openBreakfastSwap(): Promise<void> {
  const [breakfastSwap] = screen.getAllByRole('button', { name: /^Swap / });
  await pressButton(String(breakfastSwap?.props.accessibilityLabel));
}

async function swapBreakfastForJuice(): Promise<void> {
  await openBreakfastSwap();
  await enterText('Search recipes', 'grapefruit rosemary');
  await pressButton(new RegExp(`^${JUICE_TITLE}`));
}

function selectChoices({ database }: TestApp): Promise<unknown[]> {
  return database.selectRows(
    'SELECT day_number, slot, recipe_id FROM planned_meal WHERE is_user_choice',
  );
}

describe('a plan day', () => {
  test('offers twelve alternatives for a meal', async () => {
    await openOnDay9('/(today)/plan-day/10');
    await openBreakfastSwap();
    expect(screen.getAllByRole('button', { name: /kcal · \d+ g protein$/ })).toHaveLength(12);
  });

  test('shows a meal that is swapped from search as the user’s choice', async () => {
    await openOnDay9('/(today)/plan-day/10');
    await swapBreakfastForJuice();
    expect(screen.getByRole('button', { name: CHOSEN_BREAKFAST })).toBeVisible();
  });

  test('notes when a swap takes the day below the energy minimum', async () => {
    await openOnDay9('/(today)/plan-day/23');
    await swapBreakfastForJuice();
    expect(screen.getByText(/less than 1,600 kcal/)).toBeVisible();
  });

  test('undoes a swap', async () => {
    const app = await openOnDay9('/(today)/plan-day/10');
    await swapBreakfastForJuice();
    await pressButton('Undo');
    expect(await selectChoices(app)).toEqual([]);
  });

  test('resets a swapped day', async () => {
    await openOnDay9('/(today)/plan-day/10');
    await swapBreakfastForJuice();
    await pressButton('Reset this day');
    expect(screen.queryByRole('button', { name: CHOSEN_BREAKFAST })).toBeNull();
  });

  test('hides a conflicting recipe from search, and says so', async () => {
    await openOnDay9('/(today)/plan-day/10', { dislikedIngredientIds: ['grapefruit'] });
    await openBreakfastSwap();
    await enterText('Search recipes', 'grapefruit rosemary');
    expect(screen.getByText('1 recipe hidden by your food preferences')).toBeVisible();
    expect(screen.queryByText(JUICE_TITLE)).toBeNull();
  });

  test('says so in each slot when nothing fits', async () => {
    await openOnDay9('/(today)/plan-day/23', {
      dislikedIngredientIds: [...ingredientsById.keys()],
    });
    expect(screen.getAllByText('No recipe fits your preferences')).toHaveLength(4);
  });

  test('is read-only once it has passed', async () => {
    await openOnDay9('/(today)/plan-day/9');
    await pressButton('Previous day');
    expect(screen.getByText('This day has passed, so its plan stays as it was.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Swap / })).toBeNull();
  });

  test('does not exist beyond day 28', async () => {
    await openOnDay9('/(today)/plan-day/29');
    expect(screen.getByText('There is nothing here')).toBeVisible();
  });
});

describe('adding a recipe to the plan', () => {
  test('replaces the chosen meal of the chosen day', async () => {
    const app = await openOnDay9(JUICE_URL);
    await pressButton('Add to plan');
    await pressControl('radio', 'Week 4');
    await pressControl('radio', 'Day 23');
    await pressControl('radio', /, Snack$/);
    await pressButton('Add to day 23');
    expect(await selectChoices(app)).toEqual([
      { day_number: 23, slot: 'snack', recipe_id: 'grapefruit-rosemary-juice' },
    ]);
  });

  test('does not offer a past day', async () => {
    await openOnDay9(JUICE_URL);
    await pressButton('Add to plan');
    expect(screen.getByRole('radio', { name: 'Day 8' })).toBeDisabled();
  });

  test('explains and refuses a recipe with an excluded allergen', async () => {
    await openOnDay9('/(recipes)/recipe/sesame-cucumber-noodles', { allergens: ['sesame'] });
    await pressButton('Add to plan');
    const sheet = within(screen.getByLabelText('Not for your plan'));
    expect(sheet.getByText('Contains sesame, which you avoid.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Add to day/ })).toBeNull();
  });
});
