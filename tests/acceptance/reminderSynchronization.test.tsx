import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  listPendingIds,
  renderAppWithReminders,
  waitForSynchronization,
} from '@tests/support/reminderActions';
import { foregroundApp, pressButton, pressControl, settleApp } from '@tests/support/userActions';
import { AppState } from 'react-native';

import { eraseUserTables } from '@/database/userTables';

const ADD_GLASS = /^\+1 glass/;

/** Launches on day 1 with 7 of 8 glasses. */
async function renderOneGlassBelowGoal() {
  const app = await renderAppWithReminders(['water'], undefined, { scenario: 'day-1' });
  for (let glassCount = 0; glassCount < 7; glassCount += 1) await pressButton(ADD_GLASS);
  await waitForSynchronization();
  return app;
}

async function renderWithDeliveredNotification() {
  const app = await renderAppWithReminders(['guideline', 'water'], undefined, {
    initialUrl: '/settings',
  });
  app.scheduler.deliverNotification('water-9');
  return app;
}

test('cancels only the notification of today when the water goal is met', async () => {
  const { scheduler } = await renderOneGlassBelowGoal();
  const cancelNotification = jest.spyOn(scheduler, 'cancelNotification');
  await pressButton(ADD_GLASS);
  await waitForSynchronization();
  expect(cancelNotification.mock.calls).toEqual([['water-1']]);
});

test('synchronises at once when the app leaves the foreground', async () => {
  const { scheduler } = await renderOneGlassBelowGoal();
  await pressButton(ADD_GLASS);
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
  await act(async () => listeners.forEach((listener) => listener('background')));
  expect(await listPendingIds(scheduler)).not.toContain('water-1');
});

test('schedules nothing again after a write that leaves the schedule unchanged', async () => {
  const { scheduler } = await renderAppWithReminders(['guideline', 'water', 'preparation']);
  const scheduleNotification = jest.spyOn(scheduler, 'scheduleNotification');
  await pressButton(ADD_GLASS);
  await waitForSynchronization();
  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('runs one statement when all reminders are off', async () => {
  const { driver } = await renderAppWithReminders([]);
  await pressButton(ADD_GLASS);
  driver.statements.length = 0;
  await waitForSynchronization();
  expect(driver.statements).toEqual(['SELECT kind, is_enabled AS isEnabled, time FROM reminder']);
});

test('runs seven statements when all reminders are on', async () => {
  const { driver } = await renderAppWithReminders(['guideline', 'water', 'preparation']);
  await pressButton(ADD_GLASS);
  driver.statements.length = 0;
  await waitForSynchronization();
  expect(driver.statements).toHaveLength(7);
});

test('debounces writes that follow each other into one synchronisation', async () => {
  const { scheduler } = await renderAppWithReminders(['water']);
  const listPendingNotifications = jest.spyOn(scheduler, 'listPendingNotifications');
  const addGlassButton = screen.getByRole('button', { name: ADD_GLASS });
  fireEvent.press(addGlassButton);
  await settleApp();
  fireEvent.press(addGlassButton);
  await settleApp();
  await waitForSynchronization();
  expect(listPendingNotifications).toHaveBeenCalledTimes(1);
});

test('starts no synchronisation while another is running', async () => {
  const { scheduler } = await renderAppWithReminders(['water']);
  const listPendingNotifications = jest
    .spyOn(scheduler, 'listPendingNotifications')
    .mockReturnValue(new Promise(() => undefined));
  await foregroundApp();
  await waitForSynchronization();
  await foregroundApp();
  await waitForSynchronization();
  expect(listPendingNotifications).toHaveBeenCalledTimes(1);
});

test('synchronises again after a failed run', async () => {
  const { scheduler, driver, clock } = await renderAppWithReminders(['water']);
  driver.injectFailure((sql) => sql.includes('FROM reminder'));
  await foregroundApp();
  await waitForSynchronization();
  driver.injectFailure(null);
  clock.setTime('2027-03-28T09:00');
  await foregroundApp();
  await waitForSynchronization();
  expect(await listPendingIds(scheduler)).toEqual(['water-28']);
});

test('cancels the preparation reminder when its last task is checked', async () => {
  const { scheduler } = await renderAppWithReminders(['preparation']);
  const cancelNotification = jest.spyOn(scheduler, 'cancelNotification');
  await pressControl('checkbox', /soak.*chia|chia.*soak/i);
  await waitForSynchronization();
  expect(cancelNotification.mock.calls).toEqual([['preparation-10']]);
});

test('shows no weight in any notification', async () => {
  const { scheduler } = await renderAppWithReminders(['guideline', 'water'], undefined, {
    scenario: 'planned',
  });
  const notifications = await scheduler.listPendingNotifications();
  expect(notifications).toHaveLength(56);
  expect(JSON.stringify(notifications)).not.toMatch(/\d ?(kg|lb)/);
});

test('leaves no pending or delivered notification after abandon', async () => {
  const { scheduler } = await renderWithDeliveredNotification();
  await pressButton(/^Abandon cleanse/);
  await pressButton('Abandon');
  await waitForSynchronization();
  expect([...(await listPendingIds(scheduler)), ...scheduler.listDeliveredIds()]).toEqual([]);
});

test('leaves no pending or delivered notification after erase', async () => {
  const { scheduler } = await renderWithDeliveredNotification();
  await pressButton(/^Erase all data/);
  await pressButton('Erase everything');
  await waitForSynchronization();
  expect([...(await listPendingIds(scheduler)), ...scheduler.listDeliveredIds()]).toEqual([]);
});

test('clears at launch what an interrupted process left pending', async () => {
  const app = await renderAppWithReminders(['water']);
  await app.database.runTransaction(eraseUserTables);
  await app.relaunch();
  await waitForSynchronization();
  expect(await listPendingIds(app.scheduler)).toEqual([]);
});
