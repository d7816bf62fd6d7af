import { randomUUID } from 'node:crypto';

import { fakeDateTimePicker } from '@dev/fakes/fakeDateTimePicker';

import type { Services } from '@/services/services';
import type { SqliteDriver } from '@/services/sqliteDriver';

export function createTestServices(driver: SqliteDriver, clock: Services['clock']): Services {
  return {
    openSqliteDriver: () => Promise.resolve(driver),
    clock,
    region: { localeTag: 'en-GB', uses24HourClock: true, unitSystem: 'metric' },
    haptics: { playEffect: jest.fn() },
    dateTimePicker: fakeDateTimePicker,
    createId: randomUUID,
    logError(error) {
      // setUpPlatform.ts fails the test on a console error.
      if (!String(error).includes('injected failure')) console.error(error);
    },
  };
}
