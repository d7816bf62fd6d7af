import { router } from 'expo-router';

import { ROUTES } from '@/constants/routes';

/** Closes the shopping screen first, so that its tab does not return to a finished task. */
export function openGroceryList(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(ROUTES.grocery);
}
