import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createDevServices } from './devServices';
import { parseScenarioName, type ScenarioName } from './scenarios';

function getRequestedScenario(): ScenarioName | null {
  const text =
    Platform.OS === 'web'
      ? new URLSearchParams(window.location.search).get('scenario')
      : process.env.EXPO_PUBLIC_SCENARIO;
  return text ? parseScenarioName(text) : null;
}

const services = createDevServices(getRequestedScenario());

registerRootComponent(() => <App services={services} />);
