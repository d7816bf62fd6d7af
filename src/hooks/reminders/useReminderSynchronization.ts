import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '../useDatabase';
import { useServices } from '../useServices';
import { createReminderSynchronizer } from './createReminderSynchronizer';

/** Reapplies the schedule after launch, after each write and on foreground. It holds no state. */
export function useReminderSynchronization(): void {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  useEffect(() => {
    const { scheduleRun, flushRun, cancelRun } = createReminderSynchronizer(database, services);
    scheduleRun();
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') scheduleRun();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scheduleRun();
      // Timers stop in the background, where the last glass of water must still take effect.
      else flushRun();
    });
    return () => {
      cancelRun();
      unsubscribeFromMutations();
      appStateSubscription.remove();
    };
  }, [database, queryClient, services]);
}
