import { screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import { enterText, openTab, pressButton, pressControl } from '@tests/support/userActions';

import type { ScenarioName } from '@dev/scenarios';

async function openProgress(scenario: ScenarioName): Promise<TestApp> {
  const app = await renderApp({ scenario });
  await openTab('Progress');
  return app;
}

test('shows the three totals', async () => {
  await openProgress('day-9');
  expect(screen.getByLabelText('−0.9 kg, Since start')).toBeOnTheScreen();
  expect(screen.getByLabelText('66, Glasses')).toBeOnTheScreen();
  expect(screen.getByLabelText('205, Minutes')).toBeOnTheScreen();
});

test('describes the water bars', async () => {
  await openProgress('day-9');
  expect(screen.getByRole('img', { name: /^Water by day/ })).toHaveAccessibleName(
    'Water by day: 66 glasses over 9 days, at most 9 glasses in a day',
  );
});

test('only the loggable days of the grid are buttons', async () => {
  await openProgress('abandoned');
  expect(screen.getAllByRole('button', { name: /meals eaten$/ })).toHaveLength(6);
});

test('a day that is edited from the grid changes the totals', async () => {
  await openProgress('day-9');
  await pressButton(/^7 of 28/);
  await pressButton('+1 glass of water');
  await pressButton('Back');
  expect(screen.getByLabelText('67, Glasses')).toBeOnTheScreen();
});

test('a water tap on Today runs no query for the hidden tab', async () => {
  const { driver } = await openProgress('day-9');
  await openTab('Today');
  driver.statements.length = 0;
  await pressButton('+1 glass of water');
  expect(driver.statements.filter((sql) => /weight_entry|eatenSlotCount/.test(sql))).toEqual([]);
});

test('the totals are current when the tab is shown again', async () => {
  await openProgress('day-9');
  await openTab('Today');
  await pressButton('+1 glass of water');
  await openTab('Progress');
  expect(screen.getByLabelText('67, Glasses')).toBeOnTheScreen();
});

test('a weight that is saved after the cleanse is listed', async () => {
  await openProgress('completed');
  await pressButton('Add weight');
  await enterText('Weight', '68');
  await pressButton('Save weight');
  expect(screen.getByRole('button', { name: /^Today, 68.0 kg/ })).toBeOnTheScreen();
});

test('a cleanse that was abandoned before day 1 is not offered', async () => {
  await renderApp({
    scenario: 'planned',
    prepare: (transaction) =>
      transaction.runStatement(
        "UPDATE cleanse SET status = 'abandoned', ended_at = created_at, abandoned_date = '2027-03-09'",
        [],
      ),
  });
  await openTab('Progress');
  expect(screen.getByText('No cleanse yet')).toBeOnTheScreen();
});

test('a cleanse can be started from Progress', async () => {
  await openProgress('not-started');
  await pressButton('Start a cleanse');
  await pressButton('Start cleanse');
  expect(screen.getByRole('button', { name: '9 Mar – 5 Apr, choose a cleanse' })).toBeOnTheScreen();
});

test('a failed read offers Try again, which recovers', async () => {
  const { driver } = await renderApp({ scenario: 'day-9' });
  driver.injectFailure((sql) => sql.includes('eatenSlotCount'));
  await openTab('Progress');
  driver.injectFailure(null);
  await pressButton('Try again');
  expect(screen.getByLabelText('66, Glasses')).toBeOnTheScreen();
});

describe('with ten years of data', () => {
  test('the picker shows an earlier cleanse', async () => {
    await openProgress('ten-years');
    await pressButton(/choose a cleanse$/);
    await pressControl('radio', '27 Nov – 24 Dec 2026, Completed');
    expect(screen.getByRole('img', { name: /^Weight graph with 28 weigh-ins/ })).toBeOnTheScreen();
  });

  test('Show all mounts only the first rows of 3,675', async () => {
    await openProgress('ten-years');
    await pressControl('radio', 'All time');
    await pressButton('Show all 3,675');
    expect(screen.getAllByRole('button', { name: /, \d+\.\d kg/ }).length).toBeLessThan(40);
  });
});
