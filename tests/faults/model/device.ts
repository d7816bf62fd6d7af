import Connection from 'better-sqlite3';

import type { Database } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import { getLocalDate } from '@/domain/localDate';
import {
  createInstrumentedDriver,
  type InstrumentedDriver,
} from '@tests/support/instrumentedDriver';
import { createNodeSqliteDriver } from '@tests/support/nodeSqliteDriver';
import { setTimeZone, TEST_TIME_ZONES } from '@tests/support/timeZone';

import { MILLISECONDS_PER_DAY } from './modelDates';
import type { Random } from './random';

interface RunningApp {
  connection: Connection.Database;
  driver: InstrumentedDriver;
  database: Database;
}

export interface Device extends RunningApp {
  now: Date;
  timeZone: string;
}

async function launchApp(databasePath: string, now: Date): Promise<RunningApp> {
  const connection = new Connection(databasePath);
  // Durability is the subject of processKill.test.ts; here a flush per commit only costs time.
  connection.pragma('synchronous = OFF');
  const driver = createInstrumentedDriver(createNodeSqliteDriver(connection));
  return { connection, driver, database: await openDatabase(driver, getLocalDate(now)) };
}

/** Starts two weeks before the daylight-saving transitions of March and April. */
export async function createDevice(databasePath: string): Promise<Device> {
  const now = new Date('2027-03-01T08:00:00Z');
  const timeZone = 'America/New_York';
  setTimeZone(timeZone);
  return { now, timeZone, ...(await launchApp(databasePath, now)) };
}

function moveClock(device: Device, random: Random, dayCounts: readonly number[]): void {
  const maxOffsetMs = random.pickElement(dayCounts) * MILLISECONDS_PER_DAY;
  const offsetMs = (maxOffsetMs * random.pickInteger(1, 1000)) / 1000;
  device.now = new Date(device.now.getTime() + offsetMs);
}

/** What happens outside the app. After each event, the app comes to the foreground. */
export const DEVICE_EVENTS: Record<string, (device: Device, random: Random) => unknown> = {
  moveClockForward: (device, random) => moveClock(device, random, [1, 3, 10, 40]),
  moveClockBack: (device, random) => moveClock(device, random, [-1, -1, -3, -30]),
  changeTimeZone(device, random) {
    device.timeZone = random.pickElement(TEST_TIME_ZONES);
    setTimeZone(device.timeZone);
  },
  async relaunch(device) {
    device.connection.close();
    Object.assign(device, await launchApp(device.connection.name, device.now));
  },
};
