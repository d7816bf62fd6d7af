import { screen } from '@testing-library/react-native';
import { planRecipes, saveHouseholdSize } from '@tests/support/kitchenFixtures';
import { renderApp } from '@tests/support/renderApp';
import { foregroundApp, pressButton, pressControl } from '@tests/support/userActions';

const TASK_CHECKBOX = /^Done: Freeze 3 bananas/;

/** Day `dayNumber` is one two-serving recipe with three frozen bananas, for two people. */
function renderWithSoftServe(scenario: 'planned' | 'day-9', dayNumber: number) {
  return renderApp({
    scenario,
    async prepare(transaction) {
      await saveHouseholdSize(transaction, 2);
      await planRecipes(transaction, dayNumber, ['tahini-banana-soft-serve']);
    },
  });
}

test("shows tomorrow's task with the amount for the household", async () => {
  await renderWithSoftServe('day-9', 10);
  expect(screen.getByText('Freeze 3 bananas')).toBeOnTheScreen();
});

test('keeps a check mark after a relaunch', async () => {
  const app = await renderWithSoftServe('day-9', 10);
  await pressControl('checkbox', TASK_CHECKBOX);
  await app.relaunch();
  expect(screen.getByRole('checkbox', { name: TASK_CHECKBOX })).toBeChecked();
  expect(screen.getByText('Ready for tomorrow')).toBeOnTheScreen();
});

test('removes a check mark on a second tap', async () => {
  await renderWithSoftServe('day-9', 10);
  await pressControl('checkbox', TASK_CHECKBOX);
  await pressControl('checkbox', TASK_CHECKBOX);
  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
});

test('opens the recipe of a task', async () => {
  await renderWithSoftServe('day-9', 10);
  await pressButton(/^Freeze 3 bananas/);
  expect(screen.getByRole('heading', { name: 'Tahini banana soft serve' })).toBeOnTheScreen();
});

test('appears on the eve of day 1 and not before', async () => {
  const app = await renderWithSoftServe('planned', 1);
  expect(screen.queryByText('Prepare tonight')).toBeNull();
  app.clock.setTime('2027-03-11T19:00');
  await foregroundApp();
  expect(screen.getByText('Freeze 3 bananas')).toBeOnTheScreen();
});

test('is absent when tomorrow needs no preparation', async () => {
  await renderApp({
    scenario: 'day-9',
    prepare: (transaction) => planRecipes(transaction, 10, ['smoky-sweetcorn-chowder']),
  });
  expect(screen.queryByText('Prepare tonight')).toBeNull();
});
