import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_SOURCES } from '@/constants/fonts';
import { NewerSchemaError } from '@/database/migrateDatabase';
import { openDatabase } from '@/database/openDatabase';
import { getLocalDate } from '@/domain/localDate';
import type { Services } from '@/services/services';

import { loadAppState, type AppRuntime } from './queries/loadAppState';
import { createQueryClient } from './queries/queryClient';
import { useServices } from './useServices';

type LaunchState =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; isSchemaNewer: boolean };

async function openRuntime(services: Services): Promise<AppRuntime> {
  const driver = await services.openSqliteDriver();
  const database = await openDatabase(driver, getLocalDate(services.clock.getCurrentTime()));
  const runtime = { database, queryClient: createQueryClient() };
  await loadAppState(runtime, services);
  return runtime;
}

async function launchApp(services: Services): Promise<LaunchState> {
  // A font failure is not fatal: text falls back to the system font.
  const fontsLoaded = loadFonts(FONT_SOURCES).catch(services.logError);
  try {
    return { status: 'ready', runtime: await openRuntime(services) };
  } catch (error) {
    services.logError(error);
    return { status: 'failed', isSchemaNewer: error instanceof NewerSchemaError };
  } finally {
    await fontsLoaded;
  }
}

export function useLaunch(): { launch: LaunchState; retryLaunch: () => Promise<void> } {
  const services = useServices();
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });

  useEffect(() => {
    void launchApp(services).then(setLaunch);
  }, [services]);

  return { launch, retryLaunch: () => launchApp(services).then(setLaunch) };
}
