import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteDriver } from '../sqliteDriver';

export async function openDeviceSqliteDriver(fileName: string): Promise<SqliteDriver> {
  const connection = await openDatabaseAsync(fileName);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
