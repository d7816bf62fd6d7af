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

  async function recordStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    statements.push(sql);
    if (failurePredicate?.(sql)) throw new Error(`injected failure in: ${sql.slice(0, 80)}`);
    return run();
  }

  return {
    statements,
    injectFailure(shouldFail) {
      failurePredicate = shouldFail;
    },
    executeScript: (sql) => recordStatement(sql, () => driver.executeScript(sql)),
    runStatement: (sql, parameters) =>
      recordStatement(sql, () => driver.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => recordStatement(sql, () => driver.selectRows(sql, parameters)),
  };
}
