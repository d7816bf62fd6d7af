import { randomUUID } from 'node:crypto';

import { fakeDateTimePicker } from '@dev/fakes/fakeDateTimePicker';
import { createFakeFruitFacts } from '@dev/fakes/fakeFruitFacts';
import { createFakeReminderScheduler } from '@dev/fakes/fakeReminderScheduler';

import type { Services } from '@/services/services';
import type { SqliteDriver } from '@/services/sqliteDriver';

import { createFakeFileTransfer } from './fakeFileTransfer';

export function createTestServices(driver: SqliteDriver, clock: Services['clock']): Services {
  return {
    openSqliteDriver: () => Promise.resolve(driver),
    clock,
    jsRuntime: { isTimeZoneStale: () => false, reloadApp: jest.fn(() => Promise.resolve()) },
    region: { localeTag: 'en-GB', uses24HourClock: true, unitSystem: 'metric' },
    haptics: { playEffect: jest.fn() },
    dateTimePicker: fakeDateTimePicker,
    fruitFacts: createFakeFruitFacts('fixtures'),
    fileTransfer: createFakeFileTransfer(),
    reminderScheduler: createFakeReminderScheduler(),
    shareText: jest.fn(() => Promise.resolve()),
    createId: randomUUID,
    logError(error) {
      // setUpPlatform.ts fails the test on a console error.
      if (!String(error).includes('injected failure')) console.error(error);
    },
  };
}
