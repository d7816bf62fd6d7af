import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminderScheduler } from './deviceReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const scheduler = createDeviceReminderScheduler();

const NOTIFICATION = {
  id: 'water-9',
  triggerTimeMs: 1_804_604_400_000,
  title: 'Title',
  body: 'Body',
  path: '/guideline/9',
};
const REQUEST = {
  identifier: 'water-9',
  content: {
    title: 'Title',
    body: 'Body',
    sound: true,
    data: { triggerTimeMs: 1_804_604_400_000, path: '/guideline/9' },
  },
};
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

function storeTapResponse() {
  library.getLastNotificationResponse.mockReturnValue({ notification: { request: REQUEST } });
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', true, true, 'granted'],
  ['undetermined', false, true, 'requestable'],
  ['denied', false, true, 'requestable'],
  ['denied', false, false, 'denied'],
  ['denied', true, true, 'denied'],
])('maps status %s, granted %s, canAskAgain %s to %s', async (...values) => {
  const [status, granted, canAskAgain, expectedPermission] = values;
  library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

test('reports a disabled Android channel as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  library.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });
  expect(await scheduler.getPermission()).toBe('denied');
});

test('creates the Android channel before it requests the permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
  await scheduler.requestPermission();
  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Number(library.requestPermissionsAsync.mock.invocationCallOrder[0]),
  );
});

test('schedules a date trigger on the reminders channel', async () => {
  await scheduler.scheduleNotification(NOTIFICATION);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    ...REQUEST,
    trigger: { type: 'date', date: 1_804_604_400_000, channelId: 'reminders' },
  });
});

test('lists a pending request as the notification that was scheduled', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
  expect(await scheduler.listPendingNotifications()).toEqual([NOTIFICATION]);
});

test('clears pending and delivered notifications', async () => {
  await scheduler.clearNotifications();
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('reports a launching tap once when the library also emits it', async () => {
  const listener = jest.fn();
  storeTapResponse();
  await scheduler.subscribeToTaps(listener);
  library.addNotificationResponseReceivedListener.mock.calls[0][0]();
  expect(listener.mock.calls).toEqual([['/guideline/9']]);
});

test('reports a tap that follows the subscription', async () => {
  const listener = jest.fn();
  await scheduler.subscribeToTaps(listener);
  storeTapResponse();
  library.addNotificationResponseReceivedListener.mock.calls[0][0]();
  expect(listener.mock.calls).toEqual([['/guideline/9']]);
});
