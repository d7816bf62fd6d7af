import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { deviceClock } from './deviceClock';
import { deviceDateTimePicker } from './deviceDateTimePicker';
import { createDeviceHaptics } from './deviceHaptics';
import { getDeviceRegion } from './deviceRegion';
import { openDeviceSqliteDriver } from './deviceSqliteDriver';

function logError(error: unknown): void {
  console.error(error);
}

export function createDeviceServices(databaseFileName: string): Services {
  return {
    openSqliteDriver: () => openDeviceSqliteDriver(databaseFileName),
    clock: deviceClock,
    region: getDeviceRegion(),
    haptics: createDeviceHaptics(logError),
    dateTimePicker: deviceDateTimePicker,
    createId: randomUUID,
    logError,
  };
}
