// usage: writerProcess.ts DATABASE_PATH [PAUSED_WRITE_INDEX]
// Writes until it is killed. It prints "acknowledged" after each commit, and "paused" when it
// stops before the commit of the write at PAUSED_WRITE_INDEX.
import { writeSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import Connection from 'better-sqlite3';

import { openDatabase } from '@/database/openDatabase';
import { parseLocalDate } from '@/domain/localDate';
import { createNodeSqliteDriver } from '@tests/support/nodeSqliteDriver';

import { applyWrite } from './writes';

const KILL_TIMEOUT_MS = 60_000;

/** Synchronous, so that no buffered line is lost with the process. */
function printLine(line: string): void {
  writeSync(1, `${line}\n`);
}

async function runWrites(databasePath: string, pausedWriteIndex: number): Promise<void> {
  const connection = new Connection(databasePath);
  // A small cache spills uncommitted pages into the file, as a large write does on a phone.
  connection.pragma('cache_size = 1');
  const driver = createNodeSqliteDriver(connection);
  const database = await openDatabase(driver, parseLocalDate('2027-03-09'));

  for (let writeIndex = 0; ; writeIndex += 1) {
    await database.runTransaction(async (transaction) => {
      await applyWrite(transaction, writeIndex);
      if (writeIndex !== pausedWriteIndex) return;
      printLine('paused');
      await setTimeout(KILL_TIMEOUT_MS);
      throw new Error(`the process was not killed within ${KILL_TIMEOUT_MS} ms`);
    });
    printLine('acknowledged');
  }
}

const [databasePath = '', pausedWriteIndex] = process.argv.slice(2);
void runWrites(databasePath, Number(pausedWriteIndex));
