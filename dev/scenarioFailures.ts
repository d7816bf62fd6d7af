import type { SqliteDriver } from '@/services/sqliteDriver';

import { observeStatements } from './observeStatements';
import type { ScenarioName } from './scenarios';

const FAILING_STATEMENT_PATTERNS: Partial<Record<ScenarioName, RegExp>> = {
  'launch-failure': /./,
  'read-failure': /FROM recipe_ingredient/,
  'write-failure': /^\s*(INSERT|UPDATE|DELETE)\b/,
};

/** In a failure scenario, rejects each statement that matches the scenario's pattern. */
export function addScenarioFailures(
  driver: SqliteDriver,
  scenarioName: ScenarioName | null,
): SqliteDriver {
  const pattern = scenarioName && FAILING_STATEMENT_PATTERNS[scenarioName];
  if (!pattern) return driver;

  return observeStatements(driver, (sql) => {
    if (pattern.test(sql)) throw new Error(`scenario ${scenarioName} rejected: ${sql}`);
  });
}
