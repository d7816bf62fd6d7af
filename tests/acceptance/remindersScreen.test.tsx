import { createFakeReminderScheduler } from '@dev/fakes/fakeReminderScheduler';
import { screen } from '@testing-library/react-native';
import {
  listPendingIds,
  renderAppWithReminders,
  waitForSynchronization,
} from '@tests/support/reminderActions';
import { foregroundApp, pickDateTime, pressButton, pressControl } from '@tests/support/userActions';

const ON_SCREEN = { initialUrl: '/reminders' };

async function toggleWaterReminder() {
  await pressControl('switch', /^Water/);
  await waitForSynchronization();
}

function renderWithDeniedPermission() {
  const scheduler = createFakeReminderScheduler();
  scheduler.setPermission('denied');
  return renderAppWithReminders(['water'], scheduler, ON_SCREEN);
}

test('shows all three reminders off by default', async () => {
  await renderAppWithReminders([], createFakeReminderScheduler(), ON_SCREEN);
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
});

test('does not request the permission before a reminder is enabled', async () => {
  const { scheduler } = await renderAppWithReminders([], createFakeReminderScheduler(), ON_SCREEN);
  expect(await scheduler.getPermission()).toBe('requestable');
});

test('schedules the remaining days when a reminder is enabled and the prompt is accepted', async () => {
  const { scheduler } = await renderAppWithReminders([], createFakeReminderScheduler(), ON_SCREEN);
  await toggleWaterReminder();
  expect(screen.getByRole('switch', { name: /^Water/ })).toBeChecked();
  expect(await listPendingIds(scheduler)).toHaveLength(20);
});

test('cancels the notifications of a reminder that is disabled', async () => {
  const { scheduler } = await renderAppWithReminders(['water'], undefined, ON_SCREEN);
  await toggleWaterReminder();
  expect(await listPendingIds(scheduler)).toEqual([]);
});

test('moves the notifications to a newly picked time', async () => {
  const { scheduler } = await renderAppWithReminders(['water'], undefined, ON_SCREEN);
  await pickDateTime('15:00, Water time', '16:45');
  await waitForSynchronization();
  expect(screen.getByRole('button', { name: '16:45, Water time' })).toBeOnTheScreen();
  expect((await scheduler.listPendingNotifications())[0]).toMatchObject({
    id: 'water-9',
    triggerTimeMs: new Date('2027-03-09T16:45').getTime(),
  });
});

test('leaves the switch off and shows an error when the write fails', async () => {
  const { driver } = await renderAppWithReminders([], undefined, ON_SCREEN);
  driver.injectFailure((sql) => sql.startsWith('INSERT INTO reminder'));
  await toggleWaterReminder();
  expect(screen.getByRole('switch', { name: /^Water/ })).not.toBeChecked();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('explains a refused prompt', async () => {
  await renderAppWithReminders([], createFakeReminderScheduler('denied'), ON_SCREEN);
  await toggleWaterReminder();
  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
});

test('opens the system settings from the explanation', async () => {
  const { scheduler } = await renderWithDeniedPermission();
  const openSystemSettings = jest.spyOn(scheduler, 'openSystemSettings');
  await pressButton('Open phone settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('rechecks the permission on foreground', async () => {
  const { scheduler } = await renderWithDeniedPermission();
  scheduler.setPermission('granted');
  await foregroundApp();
  await waitForSynchronization();
  expect(screen.queryByText('Notifications are turned off')).not.toBeOnTheScreen();
  expect(await listPendingIds(scheduler)).toHaveLength(20);
});

test('offers the prompt for reminders that were enabled on another device', async () => {
  const { scheduler } = await renderAppWithReminders(
    ['water'],
    createFakeReminderScheduler(),
    ON_SCREEN,
  );
  await pressButton('Allow');
  await waitForSynchronization();
  expect(await listPendingIds(scheduler)).toHaveLength(20);
});

test('says that reminders wait for a cleanse when none is open', async () => {
  await renderAppWithReminders([], undefined, { ...ON_SCREEN, scenario: 'not-started' });
  expect(screen.getByText(/will begin with the next one/)).toBeOnTheScreen();
});
