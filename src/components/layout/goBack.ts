import { router } from 'expo-router';

export function goBack(): void {
  // A screen opened from a link can be the only one in its stack.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
