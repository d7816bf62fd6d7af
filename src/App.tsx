import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/layout/AppProviders';
import type { Services } from '@/services/services';

interface AppProps {
  services: Services;
}

const routeContext = require.context('./app', true, /\.tsx$/);

// Must run before the first render. LaunchGate hides the splash screen.
void preventAutoHideAsync();

export function App({ services }: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
