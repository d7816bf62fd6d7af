import { createCleanse } from '@tests/support/entryFactories';

import {
  findPreviousCleanse,
  getAverageEnergyLevel,
  getDailyAverage,
  omitEmptyCleanses,
} from './cleanseStatistics';
import { parseLocalDate } from './localDate';

function createAbandonedCleanse(id: string, abandonedDate: string) {
  return createCleanse({ id, status: 'abandoned', abandonedDate: parseLocalDate(abandonedDate) });
}

const newest = createCleanse({ id: 'newest' });
const abandonedBeforeStart = createAbandonedCleanse('empty', '2027-02-28');
const abandonedOnDayOne = createAbandonedCleanse('one-day', '2027-03-01');
const cleanses = [newest, abandonedBeforeStart, abandonedOnDayOne];

test('omitEmptyCleanses drops only a cleanse that was abandoned before day 1', () => {
  expect(omitEmptyCleanses(cleanses).map(({ id }) => id)).toEqual(['newest', 'one-day']);
});

test('findPreviousCleanse skips a cleanse with an empty window', () => {
  expect(findPreviousCleanse(cleanses, newest)?.id).toBe('one-day');
});

test('findPreviousCleanse returns undefined for the oldest cleanse', () => {
  expect(findPreviousCleanse(cleanses, abandonedOnDayOne)).toBeUndefined();
});

describe('getDailyAverage', () => {
  const days = [
    { dayNumber: 1, eatenMealCount: 0, eatenSlotCount: 0, glassCount: 9, workoutMinutes: 0 },
  ];

  test('divides by the elapsed days, logged or not', () => {
    expect(getDailyAverage(days, 'glassCount', 2)).toBe(4.5);
  });

  test('returns null before day 1', () => {
    expect(getDailyAverage(days, 'glassCount', 0)).toBeNull();
  });
});

test('getAverageEnergyLevel returns null without check-ins', () => {
  expect(getAverageEnergyLevel([])).toBeNull();
});
