import type { SqliteDriver } from '@/services/sqliteDriver';

/** Calls `onStatement` before each statement. If it throws, the statement is not run. */
export function observeStatements(
  driver: SqliteDriver,
  onStatement: (sql: string) => void,
): SqliteDriver {
  return {
    async executeScript(sql) {
      onStatement(sql);
      await driver.executeScript(sql);
    },
    async runStatement(sql, parameters) {
      onStatement(sql);
      await driver.runStatement(sql, parameters);
    },
    async selectRows(sql, parameters) {
      onStatement(sql);
      return driver.selectRows(sql, parameters);
    },
  };
}
