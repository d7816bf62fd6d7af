import type {
  NotificationPermission,
  ReminderNotification,
  ReminderScheduler,
} from '@/services/reminderScheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** Changes the permission, as the system's settings would. */
  setPermission: (permission: NotificationPermission) => void;
  /** Moves a pending notification to the delivered ones. */
  deliverNotification: (id: string) => void;
  listDeliveredIds: () => string[];
  /** A tap with no subscriber is held for the next one, as on a cold start. */
  tapNotification: (path: string) => void;
}

/** Keeps notifications in memory and shows none. `promptResult` is the answer to the prompt. */
export function createFakeReminderScheduler(
  promptResult: NotificationPermission = 'granted',
): FakeReminderScheduler {
  const pendingNotifications = new Map<string, ReminderNotification>();
  let deliveredIds: string[] = [];
  let permission: NotificationPermission = 'requestable';
  let tapListener: ((path: string) => void) | null = null;
  let unreportedPaths: string[] = [];

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'requestable') permission = promptResult;
      return permission;
    },
    openSystemSettings: async () => undefined,
    listPendingNotifications: async () => [...pendingNotifications.values()],
    async scheduleNotification(notification) {
      pendingNotifications.set(notification.id, notification);
    },
    async cancelNotification(id) {
      pendingNotifications.delete(id);
    },
    async clearNotifications() {
      pendingNotifications.clear();
      deliveredIds = [];
    },
    async subscribeToTaps(listener) {
      tapListener = listener;
      unreportedPaths.forEach((path) => listener(path));
      unreportedPaths = [];
      return () => {
        tapListener = null;
      };
    },
    setPermission(newPermission) {
      permission = newPermission;
    },
    deliverNotification(id) {
      if (!pendingNotifications.delete(id)) throw new Error(`no notification "${id}" is pending`);
      deliveredIds.push(id);
    },
    listDeliveredIds: () => deliveredIds,
    tapNotification(path) {
      if (tapListener) tapListener(path);
      else unreportedPaths.push(path);
    },
  };
}
