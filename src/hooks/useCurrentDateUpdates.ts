import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, getMillisecondsUntilNextDate } from '@/domain/localDate';
import { setCurrentDate, useCalendarStore } from '@/store/calendarStore';
import { isSheetOpen } from '@/store/overlayStore';

import { loadCurrentDate } from './queries/loadAppState';
import { useDatabase } from './useDatabase';
import { useServices } from './useServices';

/** Recomputes the current date on foreground and at midnight. A new timezone needs a reload. */
export function useCurrentDateUpdates(): void {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;
    let hasLastUpdateFailed = false;

    function updateCurrentDate(): void {
      const now = services.clock.getCurrentTime();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateCurrentDate, getMillisecondsUntilNextDate(now));

      const date = getLocalDate(now);
      if (date === useCalendarStore.getState().currentDate && !hasLastUpdateFailed) return;
      hasLastUpdateFailed = false;
      loadCurrentDate({ database, queryClient }, services).catch((error: unknown) => {
        services.logError(error);
        hasLastUpdateFailed = true;
        // New entries must not be dated yesterday because the status could not be stored.
        setCurrentDate(date);
      });
    }

    updateCurrentDate();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      // A reload would discard the input of an open sheet, so it waits for a later foreground.
      if (!isSheetOpen() && services.jsRuntime.isTimeZoneStale()) {
        services.jsRuntime.reloadApp().catch(services.logError);
      } else {
        updateCurrentDate();
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [database, queryClient, services]);
}
