import type { Database as Connection } from 'better-sqlite3';

import type { SqliteDriver, SqlValue } from '@/services/sqliteDriver';

export function createNodeSqliteDriver(connection: Connection): SqliteDriver {
  // better-sqlite3 keeps one error class per process, which belongs to the first test file that
  // loaded it. Other files would not recognise its instances as errors.
  async function runOperation<Result>(operation: () => Result): Promise<Result> {
    try {
      return operation();
    } catch (error) {
      throw new Error(String(error), { cause: error });
    }
  }

  return {
    executeScript: (sql) => runOperation(() => void connection.exec(sql)),
    runStatement: (sql, parameters = []) =>
      runOperation(() => void connection.prepare(sql).run(parameters)),
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      // Copied, so that the rows belong to this test file's realm.
      runOperation(() =>
        Array.from(connection.prepare<[SqlValue[]], Row>(sql).all(parameters), (row) => ({
          ...row,
        })),
      ),
  };
}
