import { screen } from '@testing-library/react-native';
import { writeWeights } from '@tests/support/progressFixtures';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import {
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  swipeToDelete,
} from '@tests/support/userActions';

const EMPTY_GRAPH_TEXT = 'Log two weights to see your graph';
const WEIGH_IN_ROW = /, \d+\.\d (kg|lb)/;

/** The current date is day 1, 2027-03-01. */
async function openProgress(weightsByDate: Record<string, number>): Promise<TestApp> {
  const app = await renderApp({
    scenario: 'day-1',
    time: '2027-03-01T13:00',
    prepare: (transaction) => writeWeights(transaction, weightsByDate),
  });
  await openTab('Progress');
  return app;
}

function selectStoredWeights({ database }: TestApp) {
  return database.selectRows('SELECT date, weight_kg FROM weight_entry ORDER BY date');
}

test('acceptance check 1: a fresh install starts on day 1 and lists 70.0 kg', async () => {
  await renderApp();
  await pressControl('radio', 'kg');
  await enterText('Starting weight', '70');
  await pressButton('Start cleanse');
  expect(screen.getByText('Day 1 of 28')).toBeOnTheScreen();
  await openTab('Progress');
  expect(screen.getByRole('button', { name: WEIGH_IN_ROW })).toHaveAccessibleName(
    'Today · Day 1, 70.0 kg',
  );
});

test('acceptance check 4: standard units show 154.3 lb and leave 70 kg stored', async () => {
  const app = await openProgress({ '2027-03-01': 70 });
  await pressControl('radio', 'lb');
  expect(screen.getByText('154.3 lb')).toBeOnTheScreen();
  expect(await selectStoredWeights(app)).toEqual([{ date: '2027-03-01', weight_kg: 70 }]);
});

test('acceptance check 5: 30 lb is rejected and nothing is saved', async () => {
  const app = await openProgress({});
  await pressControl('radio', 'lb');
  await pressButton('Add weight');
  await enterText('Weight', '30');
  await pressButton('Save weight');
  expect(screen.getByText('Enter a weight between 44 and 660 lb.')).toBeOnTheScreen();
  expect(await selectStoredWeights(app)).toEqual([]);
});

test('acceptance check 10: a second dated entry draws a graph with 2 points', async () => {
  await openProgress({ '2027-03-01': 70 });
  expect(screen.getByText(EMPTY_GRAPH_TEXT)).toBeOnTheScreen();
  await pressButton('Add weight');
  await enterText('Weight', '70.4');
  await pickDateTime(/, Date$/, '2027-02-28');
  await pressButton('Save weight');
  expect(screen.getByRole('img', { name: /^Weight graph/ })).toHaveAccessibleName(
    'Weight graph with 2 weigh-ins, from 70.4 kg on 28 Feb 2027 to 70.0 kg on 1 Mar 2027',
  );
});

test('opens on All time when only that range has two entries', async () => {
  await openProgress({ '2027-01-10': 71, '2027-03-01': 70 });
  expect(screen.getByRole('radio', { name: 'All time' })).toBeChecked();
});

test('28 days can be chosen although it has no graph', async () => {
  await openProgress({ '2027-01-10': 71, '2027-03-01': 70 });
  await pressControl('radio', '28 days');
  expect(screen.getByText(EMPTY_GRAPH_TEXT)).toBeOnTheScreen();
});

test('change since start is a dash with one entry in the window', async () => {
  await openProgress({ '2027-02-28': 71, '2027-03-01': 70 });
  expect(screen.getByLabelText('—, Since start')).toBeOnTheScreen();
});

test('lists the starting weight of a planned cleanse as Before start', async () => {
  await renderApp({ time: '2027-02-22T13:00' });
  await pickDateTime(/Start date/, '2027-03-01');
  await enterText('Starting weight', '70');
  await pressButton('Start cleanse');
  await openTab('Progress');
  expect(screen.getByRole('button', { name: 'Today · Before start, 70.0 kg' })).toBeOnTheScreen();
});

test('a weight can be added without a cleanse', async () => {
  await renderApp({ scenario: 'not-started' });
  await openTab('Progress');
  await pressButton('Add weight');
  await enterText('Weight', '70,5');
  await pressButton('Save weight');
  expect(screen.getByRole('button', { name: 'Today, 70.5 kg' })).toBeOnTheScreen();
});

test('an edited entry shows its new weight', async () => {
  await openProgress({ '2027-03-01': 70 });
  await pressButton('Today · Day 1, 70.0 kg');
  await enterText('Weight', '69');
  await pressButton('Save weight');
  expect(screen.getByRole('button', { name: 'Today · Day 1, 69.0 kg' })).toBeOnTheScreen();
});

test('a swipe deletes an entry', async () => {
  await openProgress({ '2027-03-01': 70 });
  await swipeToDelete('70.0 kg');
  expect(screen.queryByRole('button', { name: WEIGH_IN_ROW })).not.toBeOnTheScreen();
});

test('undo restores a deleted entry', async () => {
  await openProgress({ '2027-03-01': 70 });
  await swipeToDelete('70.0 kg');
  await pressButton('Undo');
  expect(screen.getByRole('button', { name: 'Today · Day 1, 70.0 kg' })).toBeOnTheScreen();
});
