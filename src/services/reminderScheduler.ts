/** `requestable`: the system can still prompt. `denied`: only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface ReminderNotification {
  id: string;
  /** Milliseconds since the epoch. */
  triggerTimeMs: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

/** The system's local notifications. */
export interface ReminderScheduler {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the permission is already granted or denied. */
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  listPendingNotifications: () => Promise<ReminderNotification[]>;
  scheduleNotification: (notification: ReminderNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Removes pending and delivered notifications. */
  clearNotifications: () => Promise<void>;
  /**
   * Reports each tap once, including one that launched the app. Resolves to the function that
   * unsubscribes.
   */
  subscribeToTaps: (listener: (path: string) => void) => Promise<() => void>;
}
