import type { SqliteDriver } from '@/services/sqliteDriver';

import { observeStatements } from './observeStatements';

export const STATEMENT_MARK_NAME = 'sql';

/** Adds a User Timing mark per statement, which the benchmark counts and a profiler shows. */
export function addStatementMarks(driver: SqliteDriver): SqliteDriver {
  return observeStatements(driver, () => performance.mark(STATEMENT_MARK_NAME));
}
