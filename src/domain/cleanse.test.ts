import { createCleanse } from '@tests/support/entryFactories';
import { setTimeZone, TEST_TIME_ZONES } from '@tests/support/timeZone';

import {
  getCleanseDayNumber,
  getCleanseWindow,
  getLastLoggableDayNumber,
  getMascotLeafCount,
  getStatusOnDate,
  validateStartDate,
} from './cleanse';
import { parseLocalDate } from './localDate';

const START_DATE = parseLocalDate('2027-03-01');

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('returns dayNumber 15 after a daylight-saving transition', () => {
    expect(getCleanseDayNumber(START_DATE, parseLocalDate('2027-03-15'))).toBe(15);
  });

  test('counts a date whose midnight does not exist', () => {
    expect(getCleanseDayNumber(parseLocalDate('2027-09-05'), parseLocalDate('2027-09-06'))).toBe(2);
  });

  test.each([
    ['2027-02-28', 'planned'],
    ['2027-03-01', 'active'],
    ['2027-03-28', 'active'],
    ['2027-03-29', 'completed'],
  ])('the status on %s is %s', (date, expectedStatus) => {
    expect(getStatusOnDate(START_DATE, parseLocalDate(date))).toBe(expectedStatus);
  });
});

describe('getCleanseWindow', () => {
  test('ends on day 28 when completion is detected months later', () => {
    const cleanse = createCleanse({ status: 'completed', endedAt: '2027-09-01T10:00:00.000Z' });

    expect(getCleanseWindow(cleanse).endDate).toBe('2027-03-28');
  });

  test('ends on the date of abandoning', () => {
    const cleanse = createCleanse({ abandonedDate: parseLocalDate('2027-03-06') });

    expect(getCleanseWindow(cleanse).endDate).toBe('2027-03-06');
  });
});

test.each([
  ['2027-02-20', 0],
  ['2027-03-09', 9],
  ['2027-09-01', 28],
])('the last loggable day on %s is %i', (date, expectedDayNumber) => {
  expect(getLastLoggableDayNumber(createCleanse(), parseLocalDate(date))).toBe(expectedDayNumber);
});

describe('validateStartDate', () => {
  const currentDate = parseLocalDate('2027-04-10');

  test.each([
    ['2027-03-15', null],
    ['2027-03-16', 'tooFarAhead'],
    ['2026-01-01', null],
  ])('on 2027-03-01, %s gives %s', (date, expectedError) => {
    expect(validateStartDate(parseLocalDate(date), START_DATE, [])).toBe(expectedError);
  });

  test.each([
    ['2027-02-01', null],
    ['2027-02-02', 'overlapsCompleted'],
    ['2027-03-28', 'overlapsCompleted'],
    ['2027-03-29', null],
  ])('beside a cleanse completed in March, %s gives %s', (date, expectedError) => {
    const cleanses = [createCleanse({ status: 'completed' })];

    expect(validateStartDate(parseLocalDate(date), currentDate, cleanses)).toBe(expectedError);
  });

  test('allows an overlap with an abandoned cleanse', () => {
    const cleanses = [createCleanse({ status: 'abandoned' })];

    expect(validateStartDate(START_DATE, currentDate, cleanses)).toBeNull();
  });
});

test.each([
  [-3, 1],
  [1, 2],
  [7, 2],
  [8, 3],
  [28, 5],
  [40, 5],
])('the mascot on day %i has %i leaves', (dayNumber, expectedLeafCount) => {
  expect(getMascotLeafCount(dayNumber)).toBe(expectedLeafCount);
});
