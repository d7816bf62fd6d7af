import { randomUUID } from 'expo-crypto';
import { Share } from 'react-native';

import type { Services } from '../services';
import { deviceClock } from './deviceClock';
import { deviceDateTimePicker } from './deviceDateTimePicker';
import { createDeviceFileTransfer } from './deviceFileTransfer';
import { createDeviceHaptics } from './deviceHaptics';
import { createDeviceJsRuntime } from './deviceJsRuntime';
import { getDeviceRegion } from './deviceRegion';
import { createDeviceReminderScheduler } from './deviceReminderScheduler';
import { openDeviceSqliteDriver } from './deviceSqliteDriver';
import { createFruityviceClient } from './fruityviceClient';

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

function logError(error: unknown): void {
  console.error(error);
}

export function createDeviceServices(databaseFileName: string): Services {
  return {
    openSqliteDriver: () => openDeviceSqliteDriver(databaseFileName),
    clock: deviceClock,
    jsRuntime: createDeviceJsRuntime(),
    region: getDeviceRegion(),
    haptics: createDeviceHaptics(logError),
    dateTimePicker: deviceDateTimePicker,
    fruitFacts: createFruityviceClient(),
    fileTransfer: createDeviceFileTransfer(),
    reminderScheduler: createDeviceReminderScheduler(),
    shareText,
    createId: randomUUID,
    logError,
  };
}
