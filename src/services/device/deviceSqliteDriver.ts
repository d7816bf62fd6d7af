import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteDriver } from '../sqliteDriver';

export async function openDeviceSqliteDriver(fileName: string): Promise<SqliteDriver> {
  // A retried launch opens the file again. Android would share the first attempt's connection, and
  // close it when that attempt's object is garbage collected.
  const connection = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
