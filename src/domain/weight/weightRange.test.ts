import { createCleanse } from '@tests/support/entryFactories';

import { getListedDateRange, resolveWeightRange } from './weightRange';

describe('resolveWeightRange', () => {
  test.each([
    [0, 0, 'cleanse'],
    [1, 1, 'cleanse'],
    [0, 2, 'allTime'],
    [1, 2, 'allTime'],
    [2, 3675, 'cleanse'],
  ])(
    'with %d entries in the window and %d in all opens on %s',
    (windowCount, totalCount, expectedRange) => {
      const counts = { windowEntryCount: windowCount, totalEntryCount: totalCount };
      expect(resolveWeightRange(null, counts)).toBe(expectedRange);
    },
  );

  test('keeps a selected cleanse range that has no graph', () => {
    const selection = { range: 'cleanse', totalEntryCount: 2 } as const;
    expect(resolveWeightRange(selection, { windowEntryCount: 1, totalEntryCount: 2 })).toBe(
      'cleanse',
    );
  });

  test('leaves a selected cleanse range when a new entry gives only allTime a graph', () => {
    const selection = { range: 'cleanse', totalEntryCount: 1 } as const;
    expect(resolveWeightRange(selection, { windowEntryCount: 1, totalEntryCount: 2 })).toBe(
      'allTime',
    );
  });

  test('keeps a selected allTime range after a new entry', () => {
    const selection = { range: 'allTime', totalEntryCount: 5 } as const;
    expect(resolveWeightRange(selection, { windowEntryCount: 6, totalEntryCount: 6 })).toBe(
      'allTime',
    );
  });
});

describe('getListedDateRange', () => {
  test('runs from 14 days before the start to the end of an earlier cleanse', () => {
    expect(getListedDateRange(createCleanse(), false)).toEqual({
      startDate: '2027-02-15',
      endDate: '2027-03-28',
    });
  });

  test('has no end for the latest cleanse', () => {
    expect(getListedDateRange(createCleanse(), true).endDate).toBe('2999-12-31');
  });
});
