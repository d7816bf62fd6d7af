import { screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/renderApp';
import { createEmptyDriver, createSeededDriver } from '@tests/support/testDatabase';
import { pressButton } from '@tests/support/userActions';

test('migrates and seeds on a fresh install', async () => {
  await renderApp({ driver: createEmptyDriver() });

  await pressButton('Start cleanse');

  expect(screen.getByText('Start with a full plate')).toBeOnTheScreen();
});

test('opens the stored data after a failed launch is retried', async () => {
  const app = await renderApp({ scenario: 'day-9' });
  app.driver.injectFailure(() => true);
  await app.relaunch();
  expect(screen.getByText('Upbeet could not open')).toBeOnTheScreen();
  app.driver.injectFailure(null);

  await pressButton('Try again');

  expect(screen.getByText('Day 9 of 28')).toBeOnTheScreen();
});

test('asks for an update and writes nothing when the schema is newer', async () => {
  const driver = await createSeededDriver();
  await driver.executeScript('PRAGMA user_version = 99');

  await renderApp({ driver, services: { logError: jest.fn() } });

  expect(screen.getByText('Upbeet needs an update')).toBeOnTheScreen();
  expect(driver.statements).not.toContain('BEGIN IMMEDIATE');
});

test('recovers from a failed read with "Try again"', async () => {
  const { driver } = await renderApp({ scenario: 'day-9' });
  driver.injectFailure((sql) => sql.includes('FROM day_guideline'));
  await pressButton(/Find your protein/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  driver.injectFailure(null);

  await pressButton('Try again');

  expect(screen.getByText('Suggested recipes')).toBeOnTheScreen();
});

test('shows the recovery screen after a rendering error', async () => {
  function BrokenPicker(): never {
    throw new Error('injected failure while rendering');
  }
  await renderApp({
    services: { dateTimePicker: { isSystemDialog: false, Picker: BrokenPicker } },
  });

  await pressButton(/Start date/);
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Start cleanse' })).toBeOnTheScreen();
});

test.each(['day-9', 'ten-years'] as const)(
  'runs at most 25 statements in a later launch of %s',
  async (scenario) => {
    const app = await renderApp({ scenario });
    const earlierStatementCount = app.driver.statements.length;

    await app.relaunch();

    expect(screen.getByText('Day 9 of 28')).toBeOnTheScreen();
    expect(app.driver.statements.length - earlierStatementCount).toBeLessThanOrEqual(25);
  },
);
