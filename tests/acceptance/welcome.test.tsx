import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/renderApp';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  settleApp,
} from '@tests/support/userActions';

const MARCH_1 = { time: '2027-03-01T09:00' };

test('states who the cleanse is not for', async () => {
  await renderApp();

  expect(screen.getByText(/not for anyone pregnant, breastfeeding or under 18/)).toBeOnTheScreen();
});

test('shows the full suitability list after one tap', async () => {
  await renderApp();

  await pressButton('Is it right for me?');

  expect(screen.getByText('Living with kidney disease')).toBeOnTheScreen();
});

test("preselects the unit of the device's region", async () => {
  const region = { localeTag: 'en-US', uses24HourClock: false, unitSystem: 'standard' } as const;

  await renderApp({ services: { region } });

  expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
});

test('converts a typed weight when the unit changes', async () => {
  await renderApp();
  await enterText('Starting weight', '70');

  await pressControl('radio', 'lb');

  expect(screen.getByLabelText('Starting weight')).toHaveDisplayValue('154.3');
});

test('names the valid range for an invalid starting weight', async () => {
  await renderApp();
  await enterText('Starting weight', '7');

  await pressButton('Start cleanse');

  expect(screen.getByText('Enter a weight between 20 and 300 kg.')).toBeOnTheScreen();
});

test('opens the start card after Skip', async () => {
  await renderApp();

  await pressButton('Skip');

  expect(screen.getByText('Start your 28-day cleanse')).toBeOnTheScreen();
});

test('is not shown again after a relaunch', async () => {
  const app = await renderApp();
  await pressButton('Start cleanse');

  await app.relaunch();

  expect(screen.getByText('Day 1 of 28')).toBeOnTheScreen();
});

test('plans a cleanse that starts 14 days ahead', async () => {
  await renderApp(MARCH_1);
  await pickDateTime(/Start date/, '2027-03-15');

  await pressButton('Start cleanse');

  expect(screen.getByText('Starts in 14 days')).toBeOnTheScreen();
});

test('rejects a start date 15 days ahead', async () => {
  await renderApp(MARCH_1);
  await pickDateTime(/Start date/, '2027-03-16');

  await pressButton('Start cleanse');

  expect(screen.getByText('Choose a date no more than 14 days from today.')).toBeOnTheScreen();
});

test('asks before starting a cleanse that is already over', async () => {
  await renderApp(MARCH_1);
  await pickDateTime(/Start date/, '2027-01-01');
  await pressButton('Start cleanse');

  await pressButton('Use this date');

  expect(screen.getByText('You did all 28 days')).toBeOnTheScreen();
});

test.each([
  ['2027-03-01', '2027-02-22'],
  ['2027-02-20', '2027-02-20'],
])('on 2027-02-22, a start on %s dates the starting weight %s', async (startDate, expectedDate) => {
  const { database } = await renderApp({ time: '2027-02-22T09:00' });
  await pickDateTime(/Start date/, startDate);
  await enterText('Starting weight', '70,5');

  await pressButton('Start cleanse');

  expect(await database.selectRows('SELECT date, weight_kg FROM weight_entry')).toEqual([
    { date: expectedDate, weight_kg: 70.5 },
  ]);
});

test('starts one cleanse on a double tap', async () => {
  const { database } = await renderApp();
  const startButton = screen.getByRole('button', { name: 'Start cleanse' });

  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await settleApp();

  expect(await database.selectRows('SELECT status FROM cleanse')).toEqual([{ status: 'active' }]);
});
