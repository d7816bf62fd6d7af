import * as fc from 'fast-check';

import { addDaysToDate, parseLocalDate } from '@/domain/localDate';
import { createWeightSamples } from '@tests/support/progressFixtures';
import { setTimeZone, TEST_TIME_ZONES } from '@tests/support/timeZone';

import { formatWeightChange } from './weight';
import {
  createWeighIns,
  createWeightSeries,
  findNearestPoint,
  getWeightChangeKg,
} from './weightSeries';

const MARCH = { startDate: parseLocalDate('2027-03-01'), endDate: parseLocalDate('2027-03-28') };

function createMarchSeries(weightsByDate: Record<string, number>) {
  return createWeightSeries(createWeightSamples(weightsByDate), MARCH);
}

function getTrends(weightsByDate: Record<string, number>) {
  return createMarchSeries(weightsByDate).map(({ trendKg }) => trendKg);
}

describe('createWeightSeries', () => {
  test.each(TEST_TIME_ZONES)('spaces points by date in %s', (timeZone) => {
    setTimeZone(timeZone);
    const points = createMarchSeries({ '2027-03-01': 70, '2027-03-02': 70, '2027-03-28': 70 });
    expect(points.map(({ xFraction }) => xFraction)).toEqual([0, 1 / 27, 1]);
  });

  test('gives a trend of 68.5 on day 4 for 70, 69, 68 and 67', () => {
    const weights = { '2027-03-01': 70, '2027-03-02': 69, '2027-03-03': 68, '2027-03-04': 67 };
    expect(getTrends(weights)).toEqual([70, 69.5, 69, 68.5]);
  });

  test('has no trend with three entries', () => {
    const weights = { '2027-03-01': 70, '2027-03-02': 69, '2027-03-03': 68 };
    expect(getTrends(weights)).toEqual([null, null, null]);
  });

  test('averages 7 calendar days, not 7 entries', () => {
    const weights = { '2027-03-01': 80, '2027-03-07': 70, '2027-03-08': 60, '2027-03-20': 50 };
    expect(getTrends(weights)).toEqual([80, 75, 65, 50]);
  });

  test('counts an entry before the range towards the trend without plotting it', () => {
    const weights = { '2027-03-01': 70, '2027-03-10': 70, '2027-03-11': 70, '2027-03-12': 70 };
    expect(getTrends({ '2027-02-28': 72, ...weights })).toEqual([71, 70, 70, 70]);
  });

  test('has a trend equal to the weight when the weight is constant', () => {
    const dayOffsets = fc.uniqueArray(fc.integer({ min: 0, max: 27 }), { minLength: 4 });
    fc.assert(
      fc.property(dayOffsets, fc.integer({ min: 20, max: 300 }), (offsets, weightKg) => {
        const samples = offsets
          .sort((first, second) => first - second)
          .map((offset) => ({ date: addDaysToDate(MARCH.startDate, offset), weightKg }));
        const trends = createWeightSeries(samples, MARCH).map(({ trendKg }) => trendKg);
        expect(trends).toEqual(samples.map(() => weightKg));
      }),
      { seed: 28 },
    );
  });
});

describe('getWeightChangeKg', () => {
  test('subtracts the first entry from the latest', () => {
    const samples = createWeightSamples({ '2027-03-01': 70, '2027-03-02': 60, '2027-03-03': 68 });
    expect(getWeightChangeKg(samples)).toBe(-2);
  });

  test('returns null for one entry', () => {
    expect(getWeightChangeKg(createWeightSamples({ '2027-03-01': 70 }))).toBeNull();
  });

  test.each([
    { firstKg: 70, lastKg: 69.98, unitSystem: 'metric', expectedText: '0.0' },
    { firstKg: 70.04, lastKg: 70.06, unitSystem: 'metric', expectedText: '0.0' },
    { firstKg: 70, lastKg: 69, unitSystem: 'standard', expectedText: '−2.2' },
  ] as const)(
    'from $firstKg to $lastKg kg is rounded once, to $expectedText',
    ({ firstKg, lastKg, unitSystem, expectedText }) => {
      const samples = createWeightSamples({ '2027-03-01': firstKg, '2027-03-02': lastKg });
      expect(formatWeightChange(getWeightChangeKg(samples) ?? NaN, unitSystem)).toBe(expectedText);
    },
  );
});

test.each([
  [-0.2, '2027-03-01'],
  [0.4, '2027-03-10'],
  [1.2, '2027-03-28'],
])('findNearestPoint at xFraction %d returns %s', (xFraction, expectedDate) => {
  const points = createMarchSeries({ '2027-03-01': 70, '2027-03-10': 70, '2027-03-28': 70 });
  expect(findNearestPoint(points, xFraction)?.date).toBe(expectedDate);
});

test('createWeighIns gives each entry its change since the preceding one', () => {
  const samples = createWeightSamples({ '2027-03-03': 69, '2027-03-02': 71, '2027-03-01': 70 });
  const entries = samples.map((sample) => ({ ...sample, id: sample.date, note: null }));
  expect(createWeighIns(entries).map(({ changeKg }) => changeKg)).toEqual([-2, 1, null]);
});
