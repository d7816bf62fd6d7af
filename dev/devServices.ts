import { Platform } from 'react-native';

import { openDatabase } from '@/database/openDatabase';
import { getLocalDate } from '@/domain/localDate';
import { createDeviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/services';
import type { SqliteDriver } from '@/services/sqliteDriver';

import { createBrowserFileTransfer } from './fakes/browserFileTransfer';
import { fakeDateTimePicker } from './fakes/fakeDateTimePicker';
import { createFakeFruitFacts } from './fakes/fakeFruitFacts';
import { createFakeReminderScheduler } from './fakes/fakeReminderScheduler';
import { addScenarioFailures } from './scenarioFailures';
import { loadScenario, type ScenarioName } from './scenarios';
import { addStatementMarks } from './statementMarks';

/** Stand-ins for what a browser lacks. */
function createBrowserFakes(scenarioName: ScenarioName | null): Partial<Services> {
  return {
    dateTimePicker: fakeDateTimePicker,
    fileTransfer: createBrowserFileTransfer(),
    reminderScheduler: createFakeReminderScheduler(
      scenarioName === 'notifications-denied' ? 'denied' : 'granted',
    ),
    shareText: (text) => navigator.clipboard.writeText(text),
    haptics: { playEffect: () => undefined },
  };
}

function createScenarioFruitFacts(scenarioName: ScenarioName | null): Services['fruitFacts'] {
  if (scenarioName === 'offline') return createFakeFruitFacts('unavailable');
  return createFakeFruitFacts(scenarioName === 'slow-network' ? 'pending' : 'fixtures');
}

export function createDevServices(scenarioName: ScenarioName | null): Services {
  const deviceServices = createDeviceServices('upbeet-dev.db');

  async function openSqliteDriver(): Promise<SqliteDriver> {
    const driver = await deviceServices.openSqliteDriver();
    if (scenarioName) {
      const now = deviceServices.clock.getCurrentTime();
      await loadScenario(await openDatabase(driver, getLocalDate(now)), scenarioName, now);
    }
    return addStatementMarks(addScenarioFailures(driver, scenarioName));
  }

  return {
    ...deviceServices,
    ...(Platform.OS === 'web' && createBrowserFakes(scenarioName)),
    fruitFacts: createScenarioFruitFacts(scenarioName),
    openSqliteDriver,
  };
}
