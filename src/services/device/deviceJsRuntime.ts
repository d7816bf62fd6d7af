import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { JsRuntime } from '../jsRuntime';

function getDeviceTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/** Hermes caches the timezone offset at startup, and React Native never resets that cache. */
export function createDeviceJsRuntime(): JsRuntime {
  const startupTimeZone = getDeviceTimeZone();
  return {
    isTimeZoneStale: () => getDeviceTimeZone() !== startupTimeZone,
    reloadApp: () => reloadAppAsync('The device timezone changed'),
  };
}
