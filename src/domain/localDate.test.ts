import { setTimeZone, TEST_TIME_ZONES } from '@tests/support/timeZone';
import * as fc from 'fast-check';

import {
  addDaysToDate,
  countDaysBetween,
  getLocalDate,
  getMillisecondsUntilNextDate,
  isLocalDate,
  parseLocalDate,
} from './localDate';

test.each([
  ['America/Los_Angeles', '2027-03-10T02:00:00Z', '2027-03-09'],
  ['America/New_York', '2027-03-15T04:30:00Z', '2027-03-15'],
  ['Asia/Tokyo', '2027-03-28T15:30:00Z', '2027-03-29'],
])('in %s, the instant %s has the date %s', (timeZone, instant, expectedDate) => {
  setTimeZone(timeZone);

  expect(getLocalDate(new Date(instant))).toBe(expectedDate);
});

test.each(['2027-02-29', '2027-3-1', '2027-03-01T00:00', '', '0000-01-01'])(
  'rejects "%s" as a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test('names the value when parsing fails', () => {
  expect(() => parseLocalDate('tomorrow')).toThrow('received "tomorrow"');
});

test('counts 23 hours to the next date when daylight saving starts', () => {
  setTimeZone('America/New_York');

  expect(getMillisecondsUntilNextDate(new Date('2027-03-14T05:00:00Z'))).toBe(82_800_000);
});

test.each(TEST_TIME_ZONES)('in %s, countDaysBetween inverts addDaysToDate', (timeZone) => {
  setTimeZone(timeZone);
  const startDate = parseLocalDate('2027-03-01');

  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween(startDate, addDaysToDate(startDate, dayCount))).toBe(dayCount);
    }),
    { seed: 1, numRuns: 200 },
  );
});
