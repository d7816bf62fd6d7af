import { Stack } from 'expo-router/stack';
import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/layout/ScreenStack';
import { useReminderSynchronization } from '@/hooks/reminders/useReminderSynchronization';
import { useReminderTaps } from '@/hooks/reminders/useReminderTaps';
import { useCurrentDateUpdates } from '@/hooks/useCurrentDateUpdates';
import { useAppSettingsStore } from '@/store/appSettingsStore';

export default function RootLayout(): ReactElement {
  const isOnboarded = useAppSettingsStore((settings) => settings.onboarded);
  useCurrentDateUpdates();
  useReminderSynchronization();
  useReminderTaps();
  return (
    <ScreenStack>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="cooking/[recipeId]" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </ScreenStack>
  );
}
