import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { ROUTES } from '@/constants/routes';
import { useAppSettingsStore } from '@/store/appSettingsStore';
import { setViewedDayNumber } from '@/store/calendarStore';
import { cancelDialog, isSheetOpen } from '@/store/overlayStore';

import { useOpenTab, type TabName } from '../useOpenTab';
import { useServices } from '../useServices';

/** Subscribing loads the notification library, which must not delay the first paint of Today. */
const SUBSCRIPTION_DELAY_MS = 200;

function openReminderPath(path: string, openTab: (tabName: TabName) => void): void {
  // Leaving the screen of an open sheet would discard what has been typed into it.
  if (isSheetOpen() || !useAppSettingsStore.getState().onboarded) return;
  cancelDialog();
  if (path === ROUTES.today) {
    setViewedDayNumber(null);
    openTab('today');
  } else {
    router.navigate(path);
  }
}

/** Opens the screen of a tapped notification, including one that launched the app. */
export function useReminderTaps(): void {
  const { reminderScheduler, logError } = useServices();
  const openTab = useOpenTab();
  const handleTap = useEffectEvent((path: string) => openReminderPath(path, openTab));

  useEffect(() => {
    let subscription: Promise<(() => void) | void> | undefined;
    const timer = setTimeout(() => {
      subscription = reminderScheduler.subscribeToTaps((path) => handleTap(path)).catch(logError);
    }, SUBSCRIPTION_DELAY_MS);
    return () => {
      clearTimeout(timer);
      void subscription?.then((unsubscribe) => unsubscribe?.());
    };
  }, [logError, reminderScheduler]);
}
