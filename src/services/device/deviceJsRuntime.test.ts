import { getCalendars } from 'expo-localization';

import { createDeviceJsRuntime } from './deviceJsRuntime';

jest.mock('expo-localization');

function setDeviceTimeZone(timeZone: string): void {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, calendar: null, firstWeekday: null, uses24hourClock: null }]);
}

test.each([
  ['Asia/Tokyo', false],
  ['America/Los_Angeles', true],
])('after a startup in Tokyo, isTimeZoneStale in %s returns %s', (timeZone, expectedValue) => {
  setDeviceTimeZone('Asia/Tokyo');
  const jsRuntime = createDeviceJsRuntime();

  setDeviceTimeZone(timeZone);

  expect(jsRuntime.isTimeZoneStale()).toBe(expectedValue);
});
