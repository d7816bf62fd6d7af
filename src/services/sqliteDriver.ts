export type SqlValue = string | number | null;

/** One open SQLite connection. Callers serialise access; see `createDatabase`. */
export interface SqliteDriver {
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}
