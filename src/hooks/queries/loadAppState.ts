import type { QueryClient } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import { synchronizeCleanseStatus } from '@/database/repositories/cleanseRepository';
import { selectSettings } from '@/database/repositories/settingsRepository';
import { getLastLoggableDayNumber, isCleanseOpen } from '@/domain/cleanse';
import { getLocalDate } from '@/domain/localDate';
import { createDefaultSettings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { useAppSettingsStore } from '@/store/appSettingsStore';
import { setCurrentDate } from '@/store/calendarStore';
import { cancelDialog } from '@/store/overlayStore';
import { clearSnackbars } from '@/store/snackbarStore';

import { prefetchDay } from './prefetchDay';
import { createQueryKey } from './queryKeys';
import { NEWEST_CLEANSE_KEY } from './useCleanses';
import { getFoodPreferencesQuery } from './useFoodPreferences';
import { getPreparationTasksQuery } from './usePreparation';

export interface AppRuntime {
  database: Database;
  queryClient: QueryClient;
}

/** Moves the app to the clock's date, together with the cleanse status that the date implies. */
export async function loadCurrentDate(
  { database, queryClient }: AppRuntime,
  { clock }: Services,
): Promise<void> {
  const now = clock.getCurrentTime();
  const currentDate = getLocalDate(now);
  const cleanse = await database.runTransaction((transaction) =>
    synchronizeCleanseStatus(transaction, now),
  );
  if (cleanse && isCleanseOpen(cleanse)) {
    const dayNumber = getLastLoggableDayNumber(cleanse, currentDate);
    await Promise.all([
      dayNumber > 0 && prefetchDay(queryClient, database, cleanse, dayNumber),
      queryClient.prefetchQuery(getPreparationTasksQuery(database, cleanse, currentDate)),
      queryClient.prefetchQuery(getFoodPreferencesQuery(database)),
    ]);
  }
  queryClient.setQueryData(NEWEST_CLEANSE_KEY, cleanse);
  setCurrentDate(currentDate);
  await queryClient.invalidateQueries({ queryKey: createQueryKey('cleanses', 'all') });
}

/** Replaces all in-memory state with what is stored: at launch, after erase and after restore. */
export async function loadAppState(runtime: AppRuntime, services: Services): Promise<void> {
  cancelDialog();
  clearSnackbars();
  runtime.queryClient.removeQueries({ type: 'inactive' });
  await runtime.queryClient.invalidateQueries();
  const [settings] = await Promise.all([
    selectSettings(runtime.database),
    loadCurrentDate(runtime, services),
  ]);
  useAppSettingsStore.setState(settings ?? createDefaultSettings(services.region.unitSystem));
}
