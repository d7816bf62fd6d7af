import type { SqliteDriver, SqlValue } from '@/services/sqliteDriver';

/** Accepted by repository reads: the database itself or a transaction. */
export type SqlReader = Pick<SqliteDriver, 'selectRows'>;

/** Required by repository writes, so that no write runs outside a transaction. */
export type Transaction = SqliteDriver;

export interface Database extends SqlReader {
  /** Inside `operation`, use only its `transaction`: a call on the database would deadlock. */
  runTransaction: <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
}

/**
 * Runs each transaction exclusively, and the reads between two transactions concurrently.
 * expo-sqlite's `withTransactionAsync` is not isolated: an unrelated concurrent statement joins the
 * open transaction and is lost on rollback.
 */
export function createDatabase(driver: SqliteDriver): Database {
  let lastTransaction: Promise<unknown> = Promise.resolve();
  const pendingReads = new Set<Promise<unknown>>();

  function enqueueRead<Result>(read: () => Promise<Result>): Promise<Result> {
    const result = lastTransaction.then(read, read);
    pendingReads.add(result);
    return result.finally(() => pendingReads.delete(result));
  }

  function enqueueTransaction<Result>(run: () => Promise<Result>): Promise<Result> {
    const result = Promise.allSettled([lastTransaction, ...pendingReads]).then(run);
    lastTransaction = result;
    return result;
  }

  async function rollBackTransaction(cause: unknown): Promise<never> {
    try {
      await driver.executeScript('ROLLBACK');
    } catch (rollbackError) {
      // SQLite rolls back by itself after errors such as SQLITE_FULL, and ROLLBACK then fails.
      throw new Error(`ROLLBACK failed (${String(rollbackError)}) after ${String(cause)}`, {
        cause,
      });
    }
    throw cause;
  }

  return {
    selectRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueRead(() => driver.selectRows<Row>(sql, parameters)),
    runTransaction: (operation) =>
      enqueueTransaction(async () => {
        await driver.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await operation(driver);
          await driver.executeScript('COMMIT');
          return result;
        } catch (error) {
          return rollBackTransaction(error);
        }
      }),
  };
}

export async function selectFirstRow<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const [row] = await reader.selectRows<Row>(sql, parameters);
  return row ?? null;
}
