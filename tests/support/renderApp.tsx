import { loadScenario, type ScenarioName } from '@dev/scenarios';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/layout/AppProviders';
import { createDatabase, type Database, type Transaction } from '@/database/database';
import type { Services } from '@/services/services';

import { createFakeClock, type FakeClock } from './fakeClock';
import type { InstrumentedDriver } from './instrumentedDriver';
import { createSeededDriver } from './testDatabase';
import { createTestServices } from './testServices';
import { settleApp } from './userActions';

interface RenderAppOptions {
  /** Omit for a fresh install. */
  scenario?: ScenarioName;
  /** Local time. By default, the cleanse of the `day-9` scenario starts on 2027-03-01. */
  time?: string;
  /** Writes further rows after the scenario and before launch. */
  prepare?: (transaction: Transaction) => Promise<unknown>;
  services?: Partial<Services>;
  driver?: InstrumentedDriver;
  initialUrl?: string;
}

export interface TestApp {
  database: Database;
  driver: InstrumentedDriver;
  clock: FakeClock;
  services: Services;
  /** Unmounts the app and launches it again on the same database. */
  relaunch: () => Promise<void>;
}

/** Launches the real routes on real SQLite, with fake timers. */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestApp> {
  const driver = options.driver ?? (await createSeededDriver());
  const clock = createFakeClock(options.time ?? '2027-03-09T13:00');
  const services = { ...createTestServices(driver, clock), ...options.services };
  const database = createDatabase(driver);
  if (options.scenario) await loadScenario(database, options.scenario, clock.getCurrentTime());
  if (options.prepare) await database.runTransaction(options.prepare);

  async function launchApp(initialUrl = '/'): Promise<void> {
    renderRouter('src/app', {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await settleApp();
  }

  await launchApp(options.initialUrl);
  return {
    database,
    driver,
    clock,
    services,
    async relaunch() {
      screen.unmount();
      await launchApp();
    },
  };
}
