import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from '@dev/fakes/fakeReminderScheduler';

import { updateReminder } from '@/database/repositories/reminderRepository';
import type { ReminderKind } from '@/domain/reminder';
import { SYNCHRONIZATION_DELAY_MS } from '@/hooks/reminders/createReminderSynchronizer';

import { planRecipes, SOAKED_RECIPE_ID } from './kitchenFixtures';
import { renderApp, type TestApp } from './renderApp';
import { advanceTime } from './userActions';

interface ReminderApp extends TestApp {
  scheduler: FakeReminderScheduler;
}

export function waitForSynchronization(): Promise<void> {
  return advanceTime(SYNCHRONIZATION_DELAY_MS);
}

export function createPermittedScheduler(): FakeReminderScheduler {
  const scheduler = createFakeReminderScheduler();
  scheduler.setPermission('granted');
  return scheduler;
}

/**
 * Launches on day 9 at 13:00, with `enabledKinds` on and one soaking task for day 10, and waits
 * for the first synchronisation.
 */
export async function renderAppWithReminders(
  enabledKinds: ReminderKind[],
  scheduler = createPermittedScheduler(),
  options: Parameters<typeof renderApp>[0] = {},
): Promise<ReminderApp> {
  const app = await renderApp({
    scenario: 'day-9',
    services: { reminderScheduler: scheduler },
    async prepare(transaction) {
      await planRecipes(transaction, 10, [SOAKED_RECIPE_ID]);
      for (const kind of enabledKinds) await updateReminder(transaction, { kind, isEnabled: true });
    },
    ...options,
  });
  await waitForSynchronization();
  return { ...app, scheduler };
}

export async function listPendingIds(scheduler: FakeReminderScheduler): Promise<string[]> {
  return (await scheduler.listPendingNotifications()).map(({ id }) => id);
}
