import { loadScenario } from '@dev/scenarios';
import { renderApp } from '@tests/support/renderApp';
import { createSeededDriver, openTestDatabase } from '@tests/support/testDatabase';
import {
  advanceTime,
  enterText,
  foregroundApp,
  pressButton,
  pressControl,
  swipeToDelete,
} from '@tests/support/userActions';

import { findUnindexedAccesses } from './queryPlans';

/** Reminders are synchronised shortly after a launch or a write. */
const BACKGROUND_WORK_MS = 1000;

/** Launches on ten years of data with a reminder on. Only the app's statements are recorded. */
async function launchOnTenYears() {
  const driver = await createSeededDriver();
  const database = await openTestDatabase(driver);
  await loadScenario(database, 'ten-years', new Date('2027-03-09T13:00'));
  await driver.runStatement("INSERT OR REPLACE INTO reminder VALUES ('preparation', 1, '20:00')");
  driver.statements.length = 0;
  const app = await renderApp({ driver });
  await advanceTime(BACKGROUND_WORK_MS);
  return app;
}

async function logMeal() {
  await pressButton('Log something else');
  await enterText('Search recipes or type your own', 'Pear');
  await pressButton('Save meal');
}

const DAILY_ACTIONS: Record<string, () => Promise<void>> = {
  'viewing the previous day': () => pressButton('Previous day'),
  'adding a glass of water': () => pressButton(/^\+1 glass/),
  'checking in': () => pressControl('radio', 'Great'),
  async 'logging, deleting and restoring a meal'() {
    await logMeal();
    await swipeToDelete('Pear');
    await pressButton('Undo');
  },
  async 'logging a workout'() {
    await pressButton('Add workout');
    await pressButton('Save workout');
  },
  async 'logging a weight'() {
    await pressButton(/^(Log|Edit) weight/);
    await enterText('Weight', '66');
    await pressButton('Save weight');
  },
};

test('launch reads the log tables through indexes', async () => {
  const { database, driver } = await launchOnTenYears();

  expect(await findUnindexedAccesses(database, driver.statements)).toEqual([]);
});

test('a change of date reads the log tables through indexes', async () => {
  const { clock, database, driver } = await launchOnTenYears();
  driver.statements.length = 0;

  clock.setTime('2027-03-30T08:00');
  await foregroundApp();

  expect(await findUnindexedAccesses(database, driver.statements)).toEqual([]);
});

test.each(Object.entries(DAILY_ACTIONS))('%s uses indexes', async (_name, performAction) => {
  const { database, driver } = await launchOnTenYears();
  driver.statements.length = 0;

  await performAction();
  await advanceTime(BACKGROUND_WORK_MS);

  expect(await findUnindexedAccesses(database, driver.statements)).toEqual([]);
});
