import type { SqliteDriver } from '@/services/sqliteDriver';

export const STATEMENT_MARK_NAME = 'sql';

/** Adds a User Timing mark per statement, which the benchmark counts and a profiler shows. */
export function addStatementMarks(driver: SqliteDriver): SqliteDriver {
  function markStatement(sql: string): string {
    performance.mark(STATEMENT_MARK_NAME);
    return sql;
  }

  return {
    executeScript: (sql) => driver.executeScript(markStatement(sql)),
    runStatement: (sql, parameters) => driver.runStatement(markStatement(sql), parameters),
    selectRows: (sql, parameters) => driver.selectRows(markStatement(sql), parameters),
  };
}
