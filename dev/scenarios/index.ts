import type { Database } from '@/database/database';
import { abandonOpenCleanse } from '@/database/repositories/cleanseRepository';
import { updateSettings } from '@/database/repositories/settingsRepository';
import { eraseUserTables } from '@/database/userTables';
import { getLocalDate } from '@/domain/localDate';
import { createDefaultSettings } from '@/domain/settings';

import type { ScenarioContext } from './scenarioContext';
import { writeCleanse, writeLoggedCleanse } from './writeCleanse';
import { writeGroceries } from './writeGroceries';
import { writeStaleFruitFacts } from './writeStaleFruitFacts';
import { writeTenYears } from './writeTenYears';

async function writeDay9(context: ScenarioContext): Promise<void> {
  await writeLoggedCleanse(context, 9, 9);
  await writeGroceries(context);
}

const SCENARIOS = {
  'not-started': ({ transaction }) =>
    updateSettings(transaction, { onboarded: true }, createDefaultSettings('metric')),
  /** Starts in three days. */
  planned: (context) => writeCleanse(context, -2),
  /** Starts tomorrow. */
  'eve-of-start': (context) => writeCleanse(context, 0),
  /** Nothing is logged. */
  'day-1': (context) => writeCleanse(context, 1),
  'day-9': writeDay9,
  'day-28': (context) => writeLoggedCleanse(context, 28, 28),
  completed: (context) => writeLoggedCleanse(context, 29, 28),
  async abandoned(context) {
    await writeLoggedCleanse(context, 6, 6);
    await abandonOpenCleanse(context.transaction, context.now);
  },
  'ten-years': writeTenYears,
  /** The dev entry also makes fruit facts unavailable. */
  async offline(context) {
    await writeDay9(context);
    await writeStaleFruitFacts(context);
  },
  /** The dev entry also leaves fruit facts pending. */
  'slow-network': writeDay9,
  /** The browser preview also refuses the notification permission. */
  'notifications-denied': writeDay9,
  /** The dev entry also makes every statement fail. */
  'launch-failure': writeDay9,
  /** The dev entry also makes reading the recipes fail. */
  'read-failure': writeDay9,
  /** The dev entry also makes every write fail. */
  'write-failure': writeDay9,
} satisfies Record<string, (context: ScenarioContext) => Promise<unknown>>;

export type ScenarioName = keyof typeof SCENARIOS;

export function parseScenarioName(text: string): ScenarioName {
  const names = Object.keys(SCENARIOS);
  if (!names.includes(text)) {
    throw new Error(`scenario must be one of ${names.join(', ')}, received "${text}"`);
  }
  return text as ScenarioName;
}

/** Replaces all user data with the scenario's, dated relative to `now`. */
export function loadScenario(database: Database, name: ScenarioName, now: Date): Promise<void> {
  let idCount = 0;
  const createId = (): string => `scenario-${(idCount += 1)}`;
  return database.runTransaction(async (transaction) => {
    await eraseUserTables(transaction);
    await SCENARIOS[name]({ transaction, now, currentDate: getLocalDate(now), createId });
  });
}
