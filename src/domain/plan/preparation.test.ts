import type { Cleanse } from '@/domain/cleanse';
import { parseLocalDate } from '@/domain/localDate';

import { getPreparationDayNumber } from './preparation';

const CLEANSE: Cleanse = {
  id: 'cleanse',
  startDate: parseLocalDate('2027-03-01'),
  status: 'active',
  createdAt: '2027-02-20T09:00:00.000Z',
  endedAt: null,
  abandonedDate: null,
};

test.each([
  ['2027-02-27', null],
  ['2027-02-28', 1],
  ['2027-03-27', 28],
  ['2027-03-28', null],
])('on the evening of %s, the day to prepare is %s', (date, expectedDayNumber) => {
  expect(getPreparationDayNumber(CLEANSE, parseLocalDate(date))).toBe(expectedDayNumber);
});

test('an abandoned cleanse has no day to prepare', () => {
  const cleanse: Cleanse = { ...CLEANSE, status: 'abandoned' };
  expect(getPreparationDayNumber(cleanse, parseLocalDate('2027-03-05'))).toBeNull();
});
