import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createRegionFormat } from '@/domain/regionFormat';
import { RegionFormatContext } from '@/hooks/useRegionFormat';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

import { AppTheme } from './AppTheme';
import { LaunchGate } from './LaunchGate';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [regionFormat] = useState(() => createRegionFormat(services.region));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <RegionFormatContext value={regionFormat}>
            <AppTheme>
              <LaunchGate>{children}</LaunchGate>
            </AppTheme>
          </RegionFormatContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
