import { setTimeZone, TEST_TIME_ZONES } from '@tests/support/timeZone';
import { lightFormat } from 'date-fns/lightFormat';
import * as fc from 'fast-check';

import { getCleanseDayNumber, type Cleanse, type CleanseStatus } from './cleanse';
import { addDaysToDate, getLocalDate, parseLocalDate } from './localDate';
import { REMINDER_KINDS, type Reminder, type ReminderKind } from './reminder';
import { computeReminderSchedule, type ReminderScheduleInput } from './reminderSchedule';

const ALL_DAY_NUMBERS = Array.from({ length: 28 }, (_, index) => index + 1);

function createCleanse(startDate = '2027-03-01', status: CleanseStatus = 'active'): Cleanse {
  return {
    id: 'cleanse',
    startDate: parseLocalDate(startDate),
    status,
    createdAt: '2027-01-01T00:00:00.000Z',
    endedAt: null,
    abandonedDate: null,
  };
}

function createReminder(kind: ReminderKind, time: string): Reminder {
  return { kind, isEnabled: true, time };
}

function computeSchedule(now: string, overrides: Partial<ReminderScheduleInput>) {
  return computeReminderSchedule({
    now: new Date(now),
    cleanse: createCleanse(),
    reminders: REMINDER_KINDS.map((kind) => createReminder(kind, '12:00')),
    isWaterGoalMet: false,
    unpreparedDayNumbers: ALL_DAY_NUMBERS,
    ...overrides,
  });
}

function computeLocalTimes(now: string, overrides: Partial<ReminderScheduleInput>) {
  return computeSchedule(now, overrides).map(({ triggerTime }) =>
    lightFormat(triggerTime, 'MM-dd HH:mm'),
  );
}

function computeUtcTimes(now: string, overrides: Partial<ReminderScheduleInput>) {
  return computeSchedule(now, overrides).map(({ triggerTime }) => triggerTime.toISOString());
}

test('omits a disabled reminder', () => {
  const reminders = [{ ...createReminder('water', '15:00'), isEnabled: false }];
  expect(computeSchedule('2027-03-09T13:00', { reminders })).toEqual([]);
});

test.each(['abandoned', 'completed'] as const)('is empty for status %s', (status) => {
  const cleanse = createCleanse('2027-03-01', status);
  expect(computeSchedule('2027-03-09T13:00', { cleanse })).toEqual([]);
});

test('omits an occurrence at exactly the current time', () => {
  const reminders = [createReminder('guideline', '08:00')];
  expect(computeLocalTimes('2027-03-27T08:00', { reminders })).toEqual(['03-28 08:00']);
});

test('omits only the current date when the water goal is met', () => {
  const reminders = [createReminder('water', '15:00')];
  expect(computeLocalTimes('2027-03-26T13:00', { reminders, isWaterGoalMet: true })).toEqual([
    '03-27 15:00',
    '03-28 15:00',
  ]);
});

test('schedules preparation on the evening before each unprepared day', () => {
  const overrides = {
    cleanse: createCleanse('2027-03-01', 'planned'),
    reminders: [createReminder('preparation', '20:00')],
    unpreparedDayNumbers: [1, 10, 28],
  };
  expect(computeLocalTimes('2027-02-20T13:00', overrides)).toEqual([
    '02-28 20:00',
    '03-09 20:00',
    '03-27 20:00',
  ]);
});

test('keeps the earliest 64 of 84 occurrences', () => {
  const localTimes = computeLocalTimes('2027-02-20T13:00', {});
  expect(localTimes).toHaveLength(64);
  expect([localTimes[0], localTimes[63]]).toEqual(['02-28 12:00', '03-21 12:00']);
});

test('keeps the local time across the start of daylight saving', () => {
  setTimeZone('Europe/London');
  const reminders = [createReminder('guideline', '08:00')];
  expect(computeUtcTimes('2027-03-27T07:00', { reminders })).toEqual([
    '2027-03-27T08:00:00.000Z',
    '2027-03-28T07:00:00.000Z',
  ]);
});

test('moves a time in the daylight-saving gap one hour later', () => {
  setTimeZone('America/New_York');
  const reminders = [createReminder('guideline', '02:30')];
  expect(computeLocalTimes('2027-03-13T12:00', { reminders })[0]).toBe('03-14 03:30');
});

test('fires once at a time that the end of daylight saving repeats', () => {
  setTimeZone('America/New_York');
  const overrides = {
    cleanse: createCleanse('2027-10-11'),
    reminders: [createReminder('guideline', '01:30')],
  };
  expect(computeUtcTimes('2027-11-06T12:00', overrides)).toEqual(['2027-11-07T05:30:00.000Z']);
});

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  const timeArbitrary = fc
    .tuple(fc.nat(23), fc.nat(59))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

  const inputArbitrary = fc
    .record({
      now: fc.date({
        min: new Date('2027-01-01'),
        max: new Date('2027-12-31'),
        noInvalidDate: true,
      }),
      startOffsetDays: fc.integer({ min: -30, max: 14 }),
      reminders: fc.tuple(
        ...REMINDER_KINDS.map((kind) => timeArbitrary.map((time) => createReminder(kind, time))),
      ),
      isWaterGoalMet: fc.boolean(),
      unpreparedDayNumbers: fc.subarray(ALL_DAY_NUMBERS),
    })
    .map(({ startOffsetDays, ...input }) => ({
      ...input,
      cleanse: createCleanse(addDaysToDate(getLocalDate(input.now), startOffsetDays)),
    }));

  function assertProperty(predicate: (input: ReminderScheduleInput) => boolean) {
    setTimeZone(timeZone);
    fc.assert(fc.property(inputArbitrary, predicate), { seed: 64, numRuns: 50 });
  }

  test('uses the local time', () => {
    setTimeZone(timeZone);
    const reminders = [createReminder('guideline', '00:15')];
    expect(computeLocalTimes('2027-03-27T23:59', { reminders })).toEqual(['03-28 00:15']);
  });

  test('never exceeds 64 occurrences', () => {
    assertProperty((input) => computeReminderSchedule(input).length <= 64);
  });

  test('has no occurrence in the past', () => {
    assertProperty((input) =>
      computeReminderSchedule(input).every(({ triggerTime }) => triggerTime > input.now),
    );
  });

  test('fires on days 1..28, or on days 0..27 for preparation', () => {
    assertProperty((input) =>
      computeReminderSchedule(input).every(({ kind, triggerTime }) => {
        const dayNumber = getCleanseDayNumber(input.cleanse.startDate, getLocalDate(triggerTime));
        return ALL_DAY_NUMBERS.includes(dayNumber + Number(kind === 'preparation'));
      }),
    );
  });
});
