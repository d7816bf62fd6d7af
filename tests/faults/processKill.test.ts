import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { readUserTables } from '@tests/support/backupFixtures';
import { createNodeSqliteDriver } from '@tests/support/nodeSqliteDriver';
import { createTestDatabase, openTestDatabase } from '@tests/support/testDatabase';
import Connection from 'better-sqlite3';

import { applyWrite, WRITE_NAMES } from './crash/writes';
import { setUpDatabaseFiles } from './databaseFile';

const WRITER_PATH = 'tests/faults/crash/writerProcess.ts';
/** The default of the test environment, in which ./crash/writes is evaluated. */
const TIME_ZONE = 'America/Los_Angeles';

const createDatabaseFile = setUpDatabaseFiles();

/** Kills the writer once `shouldKill` accepts its output, and counts the acknowledged writes. */
async function runWriterUntilKilled(args: string[], shouldKill: (lines: string[]) => boolean) {
  const writer = spawn(process.execPath, ['--import', 'tsx', WRITER_PATH, ...args], {
    env: { ...process.env, TZ: TIME_ZONE },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines: string[] = [];
  createInterface(writer.stdout).on('line', (line) => {
    lines.push(line);
    if (shouldKill(lines)) writer.kill('SIGKILL');
  });
  expect(await once(writer, 'close')).toEqual([null, 'SIGKILL']);
  return lines.filter((line) => line === 'acknowledged').length;
}

async function readReopenedFile(databasePath: string) {
  const connection = new Connection(databasePath);
  const database = await openTestDatabase(createNodeSqliteDriver(connection));
  const integrity = connection.pragma('integrity_check', { simple: true });
  const tables = await readUserTables(database);
  connection.close();
  return { integrity, tables };
}

/** The state after the first `writeCount` writes, in a process that is not killed. */
async function createExpectedState(writeCount: number) {
  const database = await createTestDatabase();
  for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
    await database.runTransaction((transaction) => applyWrite(transaction, writeIndex));
  }
  return { integrity: 'ok', tables: await readUserTables(database) };
}

test.each(WRITE_NAMES)('a kill before %s commits leaves only the earlier writes', async (name) => {
  const databasePath = await createDatabaseFile();
  const writeIndex = WRITE_NAMES.indexOf(name);

  const acknowledgedCount = await runWriterUntilKilled([databasePath, `${writeIndex}`], (lines) =>
    lines.includes('paused'),
  );

  expect(acknowledgedCount).toBe(writeIndex);
  // The journal shows that the kill interrupted a transaction that had changed pages.
  expect(existsSync(`${databasePath}-journal`)).toBe(true);
  expect(await readReopenedFile(databasePath)).toEqual(await createExpectedState(writeIndex));
});

test.each([2, 4, 5, 6])(
  'a kill at an arbitrary point after %i writes loses no acknowledged write',
  async (minWriteCount) => {
    const databasePath = await createDatabaseFile();

    const acknowledgedCount = await runWriterUntilKilled(
      [databasePath],
      (lines) => lines.length >= minWriteCount,
    );

    // The kill may fall between a commit and its acknowledgement.
    expect([
      await createExpectedState(acknowledgedCount),
      await createExpectedState(acknowledgedCount + 1),
    ]).toContainEqual(await readReopenedFile(databasePath));
  },
);
