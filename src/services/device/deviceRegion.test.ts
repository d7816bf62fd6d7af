import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';

import { getDeviceRegion } from './deviceRegion';

jest.mock('expo-localization');

// The values of the native module mock that expo-localization publishes.
const publishedMock = jest.requireActual<typeof import('expo-localization')>('expo-localization');
const [DEFAULT_LOCALE] = publishedMock.getLocales();
const [DEFAULT_CALENDAR] = publishedMock.getCalendars();

function setDeviceSettings(locale: Partial<Locale>, calendar: Partial<Calendar> = {}): void {
  jest.mocked(getLocales).mockReturnValue([{ ...DEFAULT_LOCALE, ...locale }]);
  jest.mocked(getCalendars).mockReturnValue([{ ...DEFAULT_CALENDAR, ...calendar }]);
}

test.each([
  ['de-DE', 'DE', 'en-DE'],
  ['es-419', '419', 'en-419'],
  ['fr', null, 'en-GB'],
])('maps the locale %s with the region %s to %s', (languageTag, regionCode, expectedTag) => {
  setDeviceSettings({ languageTag, regionCode });

  expect(getDeviceRegion().localeTag).toBe(expectedTag);
});

test.each([
  ['LR', 'us', 'standard'],
  ['US', null, 'standard'],
  ['GB', 'uk', 'metric'],
  ['DE', 'metric', 'metric'],
] as const)('maps the region %s with the system %s to %s', (regionCode, system, expectedUnits) => {
  setDeviceSettings({ regionCode, measurementSystem: system });

  expect(getDeviceRegion().unitSystem).toBe(expectedUnits);
});

test.each([
  [false, false],
  [true, true],
  [null, true],
])('maps the 24-hour clock setting %s to %s', (uses24hourClock, expectedValue) => {
  setDeviceSettings({}, { uses24hourClock });

  expect(getDeviceRegion().uses24HourClock).toBe(expectedValue);
});
