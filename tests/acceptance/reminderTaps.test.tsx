import type { FakeReminderScheduler } from '@dev/fakes/fakeReminderScheduler';
import { act, screen } from '@testing-library/react-native';
import { createPermittedScheduler, renderAppWithReminders } from '@tests/support/reminderActions';
import { enterText, openTab, pressButton, settleApp } from '@tests/support/userActions';
import { router } from 'expo-router';
import type { renderRouter } from 'expo-router/testing-library';

const BEFORE_GUIDELINE_TIME = { time: '2027-03-09T07:00' };

function getPathname() {
  return (screen as ReturnType<typeof renderRouter>).getPathname();
}

async function tapFirstNotification(scheduler: FakeReminderScheduler) {
  const [notification] = await scheduler.listPendingNotifications();
  if (!notification) throw new Error('scheduler must have a pending notification');
  act(() => scheduler.tapNotification(notification.path));
  await settleApp();
}

test('opens the guideline of the day', async () => {
  const { scheduler } = await renderAppWithReminders(
    ['guideline'],
    undefined,
    BEFORE_GUIDELINE_TIME,
  );
  await tapFirstNotification(scheduler);
  expect(getPathname()).toBe('/guideline/9');
});

test.each(['water', 'preparation'] as const)(
  'opens Today from another tab for the %s reminder',
  async (kind) => {
    const { scheduler } = await renderAppWithReminders([kind]);
    await openTab('Learn');
    await tapFirstNotification(scheduler);
    expect(getPathname()).toBe('/');
  },
);

test('returns to the first screen of the Today stack', async () => {
  const { scheduler } = await renderAppWithReminders(['water']);
  act(() => router.push('/guideline/3'));
  await tapFirstNotification(scheduler);
  expect(getPathname()).toBe('/');
  expect(router.canDismiss()).toBe(false);
});

test('returns to the first screen of the Today stack from another tab', async () => {
  const { scheduler } = await renderAppWithReminders(['water']);
  act(() => router.push('/guideline/3'));
  await openTab('Learn');
  await tapFirstNotification(scheduler);
  expect(getPathname()).toBe('/');
  expect(router.canDismiss()).toBe(false);
});

test('returns to Today on each of two taps', async () => {
  const { scheduler } = await renderAppWithReminders(['water']);
  await tapFirstNotification(scheduler);
  act(() => router.push('/guideline/3'));
  await tapFirstNotification(scheduler);
  expect(getPathname()).toBe('/');
});

test('returns Today from a past day to the current day', async () => {
  const { scheduler } = await renderAppWithReminders(['water']);
  await pressButton('Previous day');
  await tapFirstNotification(scheduler);
  expect(screen.getByText('Day 9 of 28')).toBeOnTheScreen();
});

test('keeps an open sheet and its input', async () => {
  const { scheduler } = await renderAppWithReminders(['guideline']);
  await pressButton('Log weight');
  await enterText('Weight', '69');
  await tapFirstNotification(scheduler);
  expect(getPathname()).toBe('/');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('69');
});

test('opens the tapped screen above Today after a cold start', async () => {
  const scheduler = createPermittedScheduler();
  scheduler.tapNotification('/guideline/9');
  await renderAppWithReminders([], scheduler);
  expect(getPathname()).toBe('/guideline/9');
  await pressButton('Back');
  expect(getPathname()).toBe('/');
});

test('stays on Welcome after a tap on a fresh install', async () => {
  const scheduler = createPermittedScheduler();
  scheduler.tapNotification('/guideline/9');
  await renderAppWithReminders([], scheduler, { scenario: undefined });
  expect(getPathname()).toBe('/welcome');
});
