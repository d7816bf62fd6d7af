import { Linking } from 'react-native';

import type { ReminderScheduler } from '../reminderScheduler';

type LocalNotifications = typeof import('./localNotifications');

/** Importing expo-notifications calls native modules, so that waits for the first use. */
function importLocalNotifications(): Promise<LocalNotifications> {
  return import('./localNotifications');
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  return {
    getPermission: async () => (await importLocalNotifications()).getPermission(),
    requestPermission: async () => (await importLocalNotifications()).requestPermission(),
    openSystemSettings: () => Linking.openSettings(),
    listPendingNotifications: async () =>
      (await importLocalNotifications()).listPendingNotifications(),
    scheduleNotification: async (notification) =>
      (await importLocalNotifications()).scheduleNotification(notification),
    cancelNotification: async (id) => (await importLocalNotifications()).cancelNotification(id),
    clearNotifications: async () => (await importLocalNotifications()).clearNotifications(),
    subscribeToTaps: async (listener) =>
      (await importLocalNotifications()).subscribeToTaps(listener),
  };
}
