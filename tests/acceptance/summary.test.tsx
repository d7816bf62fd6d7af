import type { ScenarioName } from '@dev/scenarios';
import { screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import { enterText, openTab, pressButton } from '@tests/support/userActions';

async function openSummary(scenario: ScenarioName): Promise<TestApp> {
  const app = await renderApp({ scenario });
  await openTab('Progress');
  await pressButton(/^View summary/);
  return app;
}

test('the completion card opens the totals of all 28 days', async () => {
  await renderApp({ scenario: 'completed' });
  await pressButton('View summary');
  expect(screen.getByLabelText('212, Glasses')).toBeOnTheScreen();
  expect(screen.getByLabelText('620, Minutes')).toBeOnTheScreen();
});

test('an abandoned cleanse counts the days that were done', async () => {
  await openSummary('abandoned');
  expect(screen.getByRole('heading', { name: 'You did 6 days' })).toBeOnTheScreen();
});

test('an active cleanse does not offer Start again', async () => {
  await openSummary('day-9');
  expect(screen.getByRole('heading', { name: 'Your cleanse so far' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start again' })).not.toBeOnTheScreen();
});

test.each(['Today', 'Progress'])('Start again in the %s tab opens day 1', async (tabName) => {
  await renderApp({ scenario: 'completed' });
  await openTab(tabName);
  await pressButton(/^View summary/);
  await pressButton('Start again');
  await pressButton('Start cleanse');
  expect(screen.getByText('Day 1 of 28')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});

test('a day of an ended cleanse stays editable', async () => {
  await openSummary('completed');
  await pressButton(/^28 of 28/);
  await pressButton('+1 glass of water');
  await pressButton('Back');
  expect(screen.getByLabelText('213, Glasses')).toBeOnTheScreen();
});

test('shares the totals, without weight or notes', async () => {
  const { services } = await openSummary('day-1');
  await pressButton('Share summary');
  expect(services.shareText).toHaveBeenCalledWith(
    'My raw food cleanse with Upbeet\n9 Mar – 5 Apr (1 day)\n0 meals eaten\n0 glasses of water\n0 minutes of workouts',
  );
});

test('a first cleanse has no comparison', async () => {
  await openSummary('day-9');
  expect(screen.getByLabelText('Glasses a day: 7.3')).toBeOnTheScreen();
});

test('compares daily averages with the previous cleanse', async () => {
  await openSummary('ten-years');
  expect(screen.getByLabelText('Glasses a day: 7.3, previously 7.6')).toBeOnTheScreen();
});

test('a check-in note can be edited', async () => {
  await openSummary('day-9');
  await pressButton(/^Day 3 · Low energy, Headache/);
  await enterText('Note (optional)', 'Better by evening');
  await pressButton('Save check-in');
  expect(screen.getByText('Better by evening')).toBeOnTheScreen();
});

test('an unknown cleanse is not found', async () => {
  await renderApp({ scenario: 'day-9', initialUrl: '/(progress)/summary/unknown' });
  expect(screen.getByText('There is nothing here')).toBeOnTheScreen();
});
