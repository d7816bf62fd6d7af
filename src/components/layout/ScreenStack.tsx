import { Stack } from 'expo-router/stack';
import type { ReactElement, ReactNode } from 'react';

import { useThemeColors } from '@/hooks/useTheme';

import { RecoveryBoundary } from './RecoveryBoundary';

interface ScreenStackProps {
  children?: ReactNode;
}

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <RecoveryBoundary>{children}</RecoveryBoundary>;
}

/** A stack whose screens draw their own headers and recover from errors one by one. */
export function ScreenStack({ children }: ScreenStackProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      {children}
    </Stack>
  );
}
