import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { DatabaseContext } from '@/hooks/useDatabase';
import { useLaunch } from '@/hooks/useLaunch';

import { DialogHost } from '../overlays/DialogHost';
import { ErrorScreen } from './ErrorScreen';
import { RecoveryBoundary } from './RecoveryBoundary';

interface LaunchGateProps {
  children: ReactNode;
}

/** Keeps the splash screen up until the database and fonts are ready, or launch has failed. */
export function LaunchGate({ children }: LaunchGateProps): ReactElement | null {
  const { launch, retryLaunch } = useLaunch();

  useEffect(() => {
    if (launch.status !== 'loading') hideSplashScreen();
  }, [launch.status]);

  if (launch.status === 'loading') return null;
  if (launch.status === 'failed') {
    const text = launch.isSchemaNewer ? COMMON_STRINGS.newerDataError : COMMON_STRINGS.launchError;
    return <ErrorScreen {...text} onRetry={retryLaunch} />;
  }
  return (
    <DatabaseContext value={launch.runtime.database}>
      <QueryClientProvider client={launch.runtime.queryClient}>
        <RecoveryBoundary>
          <DialogHost isInSheet={false}>{children}</DialogHost>
        </RecoveryBoundary>
      </QueryClientProvider>
    </DatabaseContext>
  );
}
