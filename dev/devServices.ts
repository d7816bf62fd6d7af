import { Platform } from 'react-native';

import { openDatabase } from '@/database/openDatabase';
import { createDeviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/services';
import type { SqliteDriver } from '@/services/sqliteDriver';

import { fakeDateTimePicker } from './fakes/fakeDateTimePicker';
import { loadScenario, type ScenarioName } from './scenarios';

/** Stand-ins for what a browser lacks. */
function createBrowserFakes(): Partial<Services> {
  return {
    dateTimePicker: fakeDateTimePicker,
    haptics: { playEffect: () => undefined },
  };
}

export function createDevServices(scenarioName: ScenarioName | null): Services {
  const deviceServices = createDeviceServices('upbeet-dev.db');

  async function openSqliteDriver(): Promise<SqliteDriver> {
    const driver = await deviceServices.openSqliteDriver();
    if (scenarioName) {
      const now = deviceServices.clock.getCurrentTime();
      await loadScenario(await openDatabase(driver), scenarioName, now);
    }
    return driver;
  }

  return {
    ...deviceServices,
    ...(Platform.OS === 'web' && createBrowserFakes()),
    openSqliteDriver,
  };
}
