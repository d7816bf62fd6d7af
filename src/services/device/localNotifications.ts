import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_STRINGS } from '@/constants/strings/reminders';

import type { NotificationPermission, ReminderNotification } from '../reminderScheduler';

const ANDROID_CHANNEL_ID = 'reminders';

// Without a handler, a notification that fires while the app is in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creating a channel that exists keeps the importance that the user has chosen for it. */
function createAndroidChannel(): Promise<Notifications.NotificationChannel | null> {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: NOTIFICATION_STRINGS.channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** On Android it also creates the channel, which the prompt and every notification require. */
export async function getPermission(): Promise<NotificationPermission> {
  if (Platform.OS === 'android') {
    const channel = await createAndroidChannel();
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  }
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports the status "denied" before the first prompt too, and `granted` stays true
  // when notifications are disabled by other means than the runtime permission.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

export async function requestPermission(): Promise<NotificationPermission> {
  const permission = await getPermission();
  if (permission !== 'requestable') return permission;
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

function parseRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): ReminderNotification {
  return {
    id: identifier,
    triggerTimeMs: Number(content.data?.triggerTimeMs),
    title: content.title ?? '',
    body: content.body ?? '',
    path: String(content.data?.path),
  };
}

export async function listPendingNotifications(): Promise<ReminderNotification[]> {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest);
}

export async function scheduleNotification(notification: ReminderNotification): Promise<void> {
  const { id, triggerTimeMs, title, body, path } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS stores a date trigger as an interval, so the time cannot be read back from the trigger.
    content: { title, body, sound: true, data: { triggerTimeMs, path } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerTimeMs,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

export function cancelNotification(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

export async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function subscribeToTaps(listener: (path: string) => void): () => void {
  // Both platforms store a response before they emit it. Consuming the stored one covers a tap
  // that preceded the subscription, and reports no tap twice.
  function consumeLastResponse(): void {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(parseRequest(response.notification.request).path);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}
