import { observeStatements } from '@dev/observeStatements';

import type { SqliteDriver } from '@/services/sqliteDriver';

export interface InstrumentedDriver extends SqliteDriver {
  /** Every statement so far, in order. */
  statements: string[];
  /** A statement that matches `shouldFail` throws and does not run. Null ends the failures. */
  injectFailure: (shouldFail: ((sql: string) => boolean) | null) => void;
}

export function createInstrumentedDriver(driver: SqliteDriver): InstrumentedDriver {
  const statements: string[] = [];
  let failurePredicate: ((sql: string) => boolean) | null = null;

  function recordStatement(sql: string): void {
    statements.push(sql);
    if (failurePredicate?.(sql)) throw new Error(`injected failure in: ${sql.slice(0, 80)}`);
  }

  return {
    ...observeStatements(driver, recordStatement),
    statements,
    injectFailure(shouldFail) {
      failurePredicate = shouldFail;
    },
  };
}
