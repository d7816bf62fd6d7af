import { screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import { setTimeZone } from '@tests/support/timeZone';
import { advanceTime, foregroundApp, pressButton, settleApp } from '@tests/support/userActions';

const BEFORE_MIDNIGHT = '2027-03-09T23:59';

async function passMidnight({ clock }: TestApp) {
  clock.setTime('2027-03-10T00:01');
  await advanceTime(120_000);
  await settleApp();
}

test('shows day 15 at 00:30 in New York, after daylight saving starts', async () => {
  setTimeZone('America/New_York');
  const { clock } = await renderApp({ scenario: 'day-9' });
  clock.setTime('2027-03-15T00:30');

  await foregroundApp();

  expect(screen.getByText('Day 15 of 28')).toBeOnTheScreen();
});

test('logs water at 18:00 in Los Angeles on the local date', async () => {
  setTimeZone('America/Los_Angeles');
  const { database } = await renderApp({ scenario: 'day-1', time: '2027-03-09T18:00' });

  await pressButton(/^\+1 glass/);

  expect(await database.selectRows('SELECT date FROM water_log')).toEqual([{ date: '2027-03-09' }]);
});

test('logs water after midnight on the new date', async () => {
  const app = await renderApp({ scenario: 'day-1', time: BEFORE_MIDNIGHT });
  await passMidnight(app);

  await pressButton(/^\+1 glass/);

  expect(await app.database.selectRows('SELECT date FROM water_log')).toEqual([
    { date: '2027-03-10' },
  ]);
});

test('saves a sheet that was opened before midnight on the old date', async () => {
  const app = await renderApp({ scenario: 'day-1', time: BEFORE_MIDNIGHT });
  await pressButton('Add workout');
  await passMidnight(app);

  await pressButton('Save workout');

  expect(await app.database.selectRows('SELECT date FROM workout_entry')).toEqual([
    { date: '2027-03-09' },
  ]);
});

test('saves a sheet that is open when the cleanse completes', async () => {
  const app = await renderApp({ scenario: 'day-28', time: BEFORE_MIDNIGHT });
  await pressButton('Add workout');
  await passMidnight(app);

  await pressButton('Save workout');

  expect(
    await app.database.selectRows("SELECT type FROM workout_entry WHERE date = '2027-03-09'"),
  ).toEqual([{ type: 'strength' }]);
});

test('returns from completed in Tokyo to day 28 in Los Angeles', async () => {
  setTimeZone('Asia/Tokyo');
  await renderApp({ scenario: 'completed', time: '2027-03-29T00:30' });
  setTimeZone('America/Los_Angeles');

  await foregroundApp();

  expect(screen.getByText('Day 28 of 28')).toBeOnTheScreen();
});

test('clamps the viewed day when the clock moves back', async () => {
  const { clock } = await renderApp({ scenario: 'day-9' });
  await pressButton('Previous day');
  clock.setTime('2027-03-04T10:00');

  await foregroundApp();

  expect(screen.getByText('Day 4 of 28')).toBeOnTheScreen();
});

test('moves to the new day although the status cannot be stored', async () => {
  const { clock, driver } = await renderApp({ scenario: 'day-9' });
  driver.injectFailure((sql) => sql.startsWith('BEGIN'));
  clock.setTime('2027-03-10T10:00');

  await foregroundApp();

  expect(screen.getByText('Day 10 of 28')).toBeOnTheScreen();
});
