import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

import { ROUTES } from '@/constants/routes';
import { useAppSettingsStore } from '@/store/appSettingsStore';
import { setViewedDayNumber } from '@/store/calendarStore';
import { cancelDialog, useOverlayStore } from '@/store/overlayStore';

import { useServices } from '../useServices';

/** Subscribing loads the notification library, which must not delay the first paint of Today. */
const SUBSCRIPTION_DELAY_MS = 200;

type Navigation = ReturnType<typeof useNavigationContainerRef>;

/** `router.navigate` would push a second Today onto a stack that is not at its first screen. */
function openToday(navigation: Navigation): void {
  setViewedDayNumber(null);
  const params = { screen: '(today)', params: { screen: 'index', pop: true } };
  navigation.dispatch({ type: 'NAVIGATE', payload: { name: '(tabs)', params, pop: true } });
}

function openReminderPath(navigation: Navigation, path: string): void {
  // Leaving the screen of an open sheet would discard what has been typed into it.
  const isSheetOpen = useOverlayStore.getState().openSheetCount > 0;
  if (isSheetOpen || !useAppSettingsStore.getState().onboarded) return;
  cancelDialog();
  if (path === ROUTES.today) openToday(navigation);
  else router.navigate(path);
}

/** Opens the screen of a tapped notification, including one that launched the app. */
export function useReminderTaps(): void {
  const { reminderScheduler, logError } = useServices();
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    let subscription: Promise<(() => void) | void> | undefined;
    const timer = setTimeout(() => {
      subscription = reminderScheduler
        .subscribeToTaps((path) => openReminderPath(navigation, path))
        .catch(logError);
    }, SUBSCRIPTION_DELAY_MS);
    return () => {
      clearTimeout(timer);
      void subscription?.then((unsubscribe) => unsubscribe?.());
    };
  }, [logError, navigation, reminderScheduler]);
}
