import type { SqliteDriver } from '@/services/sqliteDriver';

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

  const checkStatement = (sql: string): string => {
    if (pattern.test(sql)) throw new Error(`scenario ${scenarioName} rejected: ${sql}`);
    return sql;
  };

  return {
    executeScript: async (sql) => driver.executeScript(checkStatement(sql)),
    runStatement: async (sql, parameters) => driver.runStatement(checkStatement(sql), parameters),
    selectRows: async (sql, parameters) => driver.selectRows(checkStatement(sql), parameters),
  };
}
