import { createPreferences } from '@tests/support/planFixtures';
import { renderApp } from '@tests/support/renderApp';
import { pressButton, pressControl } from '@tests/support/userActions';
import { screen, type renderRouter } from 'expo-router/testing-library';

import type { Transaction } from '@/database/database';
import { replanUpcomingDays } from '@/database/planning';
import { upsertFoodPreferences } from '@/database/repositories/foodPreferencesRepository';
import { parseLocalDate } from '@/domain/localDate';

type RouterScreen = ReturnType<typeof renderRouter>;

const PLAN_URL = '/(today)/plan';

async function saveNutFreeKitchen(transaction: Transaction): Promise<void> {
  const preferences = createPreferences({
    allergens: ['tree_nuts'],
    equipmentIds: ['blender'],
    householdSize: 2,
  });
  await upsertFoodPreferences(transaction, preferences);
  await replanUpcomingDays(transaction, parseLocalDate('2027-03-09'));
}

describe('Your plan', () => {
  test('opens on the current week and marks the current day', async () => {
    await renderApp({ scenario: 'day-9', initialUrl: PLAN_URL });
    expect(screen.getByRole('radio', { name: 'Week 2' })).toBeChecked();
    expect(screen.getByRole('button', { name: /^Day 9 · Today.*Find your protein/ })).toBeVisible();
  });

  test('shows the seven days of a chosen week', async () => {
    await renderApp({ scenario: 'day-9', initialUrl: PLAN_URL });
    await pressControl('radio', 'Week 4');
    expect(screen.getAllByRole('button', { name: /^Day 2[2-8] · / })).toHaveLength(7);
  });

  test('shows days without dates before a cleanse is started', async () => {
    await renderApp({ scenario: 'not-started', initialUrl: PLAN_URL });
    expect(screen.getByRole('button', { name: /^Day 1, [\d,]+ kcal, Start with/ })).toBeVisible();
  });

  test('summarises the food preferences', async () => {
    await renderApp({ scenario: 'day-9', prepare: saveNutFreeKitchen, initialUrl: PLAN_URL });
    expect(screen.getByText('No tree nuts · blender only · cooking for 2')).toBeVisible();
  });

  test.each([
    ['Week 3', '/shopping?week=3'],
    ['Week 1', '/shopping?week=2'],
  ])('on day 9, shops from %s at %s', async (weekLabel, expectedPath) => {
    await renderApp({ scenario: 'day-9', initialUrl: PLAN_URL });
    await pressControl('radio', weekLabel);
    await pressButton('Shop for my plan');
    expect((screen as RouterScreen).getPathnameWithParams()).toBe(expectedPath);
  });

  test('opens a day from its card', async () => {
    await renderApp({ scenario: 'day-9', initialUrl: PLAN_URL });
    await pressButton(/^Day 10 · /);
    expect(screen.getByRole('heading', { name: 'Day 10' })).toBeVisible();
  });
});
