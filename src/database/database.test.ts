import { setImmediate } from 'node:timers/promises';

import { createEmptyDriver } from '@tests/support/testDatabase';

import { createDatabase, type Database } from './database';
import { insertRows } from './insertRows';

async function createNumberDatabase() {
  const driver = createEmptyDriver();
  await driver.executeScript('CREATE TABLE number (value INTEGER PRIMARY KEY, label TEXT)');
  return { driver, database: createDatabase(driver) };
}

function insertNumber(database: Database, value: number) {
  return database.runTransaction((transaction) => insertRows(transaction, 'number', [{ value }]));
}

function insertNumberThenFail(database: Database) {
  return database.runTransaction(async (transaction) => {
    await insertRows(transaction, 'number', [{ value: 1 }]);
    throw new Error('operation failed');
  });
}

test('rejects with the error of the operation', async () => {
  const { database } = await createNumberDatabase();

  await expect(insertNumberThenFail(database)).rejects.toThrow('operation failed');
});

test('keeps a concurrent write when another transaction rolls back', async () => {
  const { database } = await createNumberDatabase();

  await Promise.allSettled([insertNumberThenFail(database), insertNumber(database, 2)]);

  expect(await database.selectRows('SELECT value FROM number')).toEqual([{ value: 2 }]);
});

test('hides uncommitted rows from a concurrent read', async () => {
  const { database } = await createNumberDatabase();

  const [, read] = await Promise.allSettled([
    insertNumberThenFail(database),
    database.selectRows('SELECT value FROM number'),
  ]);

  expect(read).toEqual({ status: 'fulfilled', value: [] });
});

test('starts a transaction only after an earlier slow read has finished', async () => {
  const { driver } = await createNumberDatabase();
  const database = createDatabase({
    ...driver,
    selectRows: (sql) => setImmediate().then(() => driver.selectRows(sql)),
  });

  const [rows] = await Promise.all([
    database.selectRows('SELECT value FROM number'),
    insertNumber(database, 1),
  ]);

  expect(rows).toEqual([]);
});

test('rolls back when COMMIT fails', async () => {
  const { driver, database } = await createNumberDatabase();
  driver.injectFailure((sql) => sql === 'COMMIT');

  await Promise.allSettled([insertNumber(database, 1)]);

  expect(await database.selectRows('SELECT value FROM number')).toEqual([]);
});

test('accepts a write after SQLite has rolled back by itself', async () => {
  const { database } = await createNumberDatabase();
  await insertNumber(database, 1);
  const failedWrite = database.runTransaction((transaction) =>
    transaction.runStatement('INSERT OR ROLLBACK INTO number (value) VALUES (1)'),
  );

  await Promise.allSettled([failedWrite, insertNumber(database, 2)]);

  expect(await database.selectRows('SELECT value FROM number')).toEqual([
    { value: 1 },
    { value: 2 },
  ]);
});

test('insertRows stores more values than one statement can bind', async () => {
  const { database } = await createNumberDatabase();
  const rows = Array.from({ length: 40_000 }, (_, value) => ({ value }));

  await database.runTransaction((transaction) => insertRows(transaction, 'number', rows));

  expect(await database.selectRows('SELECT COUNT(*) AS rowCount FROM number')).toEqual([
    { rowCount: 40_000 },
  ]);
});

test('insertRows stores SQL syntax as text', async () => {
  const { database } = await createNumberDatabase();
  const rows = [{ value: 1, label: "'); DROP TABLE number; --" }];

  await database.runTransaction((transaction) => insertRows(transaction, 'number', rows));

  expect(await database.selectRows('SELECT * FROM number')).toEqual(rows);
});
