import { getCalendars, getLocales } from 'expo-localization';

import type { Region } from '@/domain/regionFormat';

export function getDeviceRegion(): Region {
  const [{ regionCode, measurementSystem }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    // The app's text is English, so only the device's region applies and not its language.
    localeTag: `en-${regionCode ?? 'GB'}`,
    uses24HourClock: uses24hourClock ?? true,
    unitSystem: measurementSystem === 'us' || regionCode === 'US' ? 'standard' : 'metric',
  };
}
