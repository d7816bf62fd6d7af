import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceSqliteDriver } from './deviceSqliteDriver';

// expo-sqlite publishes no mock of its native classes. The browser tests run the real library.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const connection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };
(openDatabaseAsync as jest.Mock).mockResolvedValue(connection);

test('opens a connection that no earlier launch attempt shares', async () => {
  await openDeviceSqliteDriver('upbeet.db');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('upbeet.db', { useNewConnection: true });
});

test('executes a script through the call that accepts several statements', async () => {
  const driver = await openDeviceSqliteDriver('upbeet.db');

  await driver.executeScript('BEGIN; COMMIT');

  expect(connection.execAsync).toHaveBeenLastCalledWith('BEGIN; COMMIT');
});

test('binds the parameters of a statement', async () => {
  const driver = await openDeviceSqliteDriver('upbeet.db');

  await driver.runStatement('INSERT INTO item VALUES (?, ?)', ['🥬', null]);

  expect(connection.runAsync).toHaveBeenLastCalledWith('INSERT INTO item VALUES (?, ?)', [
    '🥬',
    null,
  ]);
});

test('passes an empty array for a query without parameters', async () => {
  const driver = await openDeviceSqliteDriver('upbeet.db');

  await driver.selectRows('PRAGMA user_version');

  expect(connection.getAllAsync).toHaveBeenLastCalledWith('PRAGMA user_version', []);
});

test('rejects when a statement fails', async () => {
  const driver = await openDeviceSqliteDriver('upbeet.db');
  connection.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(driver.runStatement('DELETE FROM item')).rejects.toThrow('disk is full');
});
