import { setTimeZone, TEST_TIME_ZONES } from '@tests/support/timeZone';

import { parseLocalDate } from './localDate';
import { createRegionFormat } from './regionFormat';

const BRITAIN = { localeTag: 'en-GB', uses24HourClock: true, unitSystem: 'metric' } as const;
const USA = { localeTag: 'en-US', uses24HourClock: false, unitSystem: 'standard' } as const;
const DATE = parseLocalDate('2027-03-09');
const MARCH = { startDate: parseLocalDate('2027-03-01'), endDate: parseLocalDate('2027-03-28') };

test.each(TEST_TIME_ZONES)('keeps a date after the timezone changes to %s', (timeZone) => {
  const { formatDate } = createRegionFormat(BRITAIN);
  formatDate(DATE, 'dayMonth');

  setTimeZone(timeZone);

  expect(formatDate(DATE, 'dayMonth')).toBe('9 March');
});

test('puts the month first in the United States', () => {
  expect(createRegionFormat(USA).formatDate(DATE, 'dayMonth')).toBe('March 9');
});

test('formats a time on a 12-hour clock', () => {
  expect(createRegionFormat(USA).formatTime('18:45')).toMatch(/^6:45\sPM$/);
});

test('formats the hour after noon as 12 on a 12-hour clock in the United Kingdom', () => {
  const format = createRegionFormat({ ...USA, localeTag: 'en-GB' });

  expect(format.formatTime('12:30')).toBe('12:30 PM');
});

test.each([
  ['2027-06-01', '1 Mar – 28 Mar'],
  ['2028-06-01', '1 Mar – 28 Mar 2027'],
])('on %s, formats March 2027 as "%s"', (currentDate, expectedText) => {
  const { formatDateRange } = createRegionFormat(BRITAIN);

  expect(formatDateRange(MARCH, parseLocalDate(currentDate))).toBe(expectedText);
});
