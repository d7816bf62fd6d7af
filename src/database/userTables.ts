import { USER_TABLE_NAMES, type RowCounts, type UserTableName } from '@/domain/backup';

import type { SqlReader, Transaction } from './database';
import { insertRows, type TableRow } from './insertRows';

export type UserTables = Record<UserTableName, TableRow[]>;

async function mapUserTables<Value>(
  getValue: (tableName: UserTableName) => Promise<Value>,
): Promise<Record<UserTableName, Value>> {
  const entries = [];
  for (const tableName of USER_TABLE_NAMES) entries.push([tableName, await getValue(tableName)]);
  return Object.fromEntries(entries) as Record<UserTableName, Value>;
}

/** Takes a transaction, so that no write falls between the reads of two tables. */
export function selectUserTables(transaction: Transaction): Promise<UserTables> {
  return mapUserTables((tableName) =>
    transaction.selectRows<TableRow>(`SELECT * FROM ${tableName}`),
  );
}

export function countUserRows(reader: SqlReader): Promise<RowCounts> {
  return mapUserTables(async (tableName) => {
    const [row] = await reader.selectRows<{ rowCount: number }>(
      `SELECT COUNT(*) AS rowCount FROM ${tableName}`,
    );
    return row?.rowCount ?? 0;
  });
}

export async function eraseUserTables(transaction: Transaction): Promise<void> {
  for (const tableName of [...USER_TABLE_NAMES].reverse()) {
    await transaction.runStatement(`DELETE FROM ${tableName}`);
  }
  // Resets the AUTOINCREMENT counters.
  await transaction.runStatement('DELETE FROM sqlite_sequence');
}

/** The column names in `tables` are interpolated into SQL, so they must have been validated. */
export async function replaceUserTables(
  transaction: Transaction,
  tables: UserTables,
): Promise<void> {
  await eraseUserTables(transaction);
  for (const tableName of USER_TABLE_NAMES) {
    await insertRows(transaction, tableName, tables[tableName]);
  }
}
