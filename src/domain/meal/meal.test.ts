import { parseLocalDate } from '@/domain/localDate';

import { getDefaultMealTime, getMealSlotAtTime } from './meal';

const NOW = new Date(2027, 2, 9, 8, 5);

test('defaults to the current time on the current date', () => {
  expect(getDefaultMealTime('dinner', parseLocalDate('2027-03-09'), NOW)).toBe('08:05');
});

test("defaults to the slot's typical time on a past date", () => {
  expect(getDefaultMealTime('dinner', parseLocalDate('2027-03-08'), NOW)).toBe('19:00');
});

test.each([
  ['07:00', 'breakfast'],
  ['11:00', 'lunch'],
  ['16:00', 'snack'],
  ['20:00', 'dinner'],
])('the slot at %s is %s', (time, expectedSlot) => {
  expect(getMealSlotAtTime(time)).toBe(expectedSlot);
});
