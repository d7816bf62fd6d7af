import type { SqlValue } from '@/services/sqliteDriver';

import type { Transaction } from './database';

/** Column name to value. Names are interpolated into SQL, so they must come from the code. */
export type TableRow = Record<string, SqlValue>;

/** SQLite accepts 32,766 parameters; smaller batches keep each native call short. */
const MAX_PARAMETER_COUNT = 4000;

/**
 * Inserts `rows`, which all have the same columns, in as few statements as possible. With
 * `conflictColumn`, a row that already exists is updated in place.
 */
export async function insertRows(
  transaction: Transaction,
  tableName: string,
  rows: readonly TableRow[],
  conflictColumn?: string,
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  const conflictClause = conflictColumn
    ? ` ON CONFLICT (${conflictColumn}) DO UPDATE SET ${assignments}`
    : '';
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    const placeholders = batch.map(() => rowPlaceholder).join(', ');
    await transaction.runStatement(
      `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES ${placeholders}${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
