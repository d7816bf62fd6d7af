import { shallow } from 'zustand/shallow';

import type { SqlReader } from '@/database/database';
import type { ReminderNotification } from '@/services/reminderScheduler';
import type { Services } from '@/services/services';

import { loadNotifications } from './loadNotifications';

/** A burst of water taps causes one synchronisation, after the last tap has been painted. */
export const SYNCHRONIZATION_DELAY_MS = 400;

interface ReminderSynchronizer {
  /** Debounced. Runs never overlap. */
  scheduleRun: () => void;
  /** Starts a scheduled run at once. */
  flushRun: () => void;
  cancelRun: () => void;
}

function subtractNotifications(
  notifications: readonly ReminderNotification[],
  excludedNotifications: readonly ReminderNotification[],
): ReminderNotification[] {
  return notifications.filter(
    (notification) => !excludedNotifications.some((excluded) => shallow(notification, excluded)),
  );
}

/** Keeps the system's notifications equal to those that the database implies. */
export function createReminderSynchronizer(
  reader: SqlReader,
  { reminderScheduler: scheduler, clock, logError }: Services,
): ReminderSynchronizer {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let queueTail = Promise.resolve();
  // False at launch: the previous process may have ended between a commit and its run.
  let isCleared = false;

  async function applyNotifications(expected: ReminderNotification[]): Promise<void> {
    const pending = await scheduler.listPendingNotifications();
    // Cancelling first keeps the count within the limit of iOS.
    for (const { id } of subtractNotifications(pending, expected)) {
      await scheduler.cancelNotification(id);
    }
    for (const notification of subtractNotifications(expected, pending)) {
      // iOS rejects a time that has passed since it was computed; the rest must still be scheduled.
      await scheduler.scheduleNotification(notification).catch(logError);
    }
  }

  async function synchronizeNotifications(): Promise<void> {
    const notifications = await loadNotifications(reader, clock.getCurrentTime());
    if (notifications && (await scheduler.getPermission()) === 'granted') {
      isCleared = false;
      await applyNotifications(notifications);
    } else if (!isCleared) {
      await scheduler.clearNotifications();
      isCleared = true;
    }
  }

  function cancelRun(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function flushRun(): void {
    if (timer === null) return;
    cancelRun();
    queueTail = queueTail.then(synchronizeNotifications).catch(logError);
  }

  function scheduleRun(): void {
    cancelRun();
    timer = setTimeout(flushRun, SYNCHRONIZATION_DELAY_MS);
  }

  return { scheduleRun, flushRun, cancelRun };
}
