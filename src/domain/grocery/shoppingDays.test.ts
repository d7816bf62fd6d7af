import { getDefaultDayNumbers, getShoppingDays, type ShoppedDay } from './shoppingDays';

const MEALS = [
  { dayNumber: 1, recipeId: 'soup' },
  { dayNumber: 1, recipeId: 'salad' },
];

function getFirstDay(shoppedDays: ShoppedDay[], householdSize = 1) {
  return getShoppingDays({ meals: MEALS, shoppedDays }, householdSize, 1)[0];
}

function createDays(firstDayNumber: number, addedDayNumbers: number[] = []) {
  const shoppedDays = addedDayNumbers.map((dayNumber) => ({ dayNumber, servings: {} }));
  return getShoppingDays({ meals: [], shoppedDays }, 1, firstDayNumber);
}

describe('getShoppingDays', () => {
  test('needs one serving of each meal for each person', () => {
    expect(getFirstDay([], 3)).toMatchObject({
      status: 'notAdded',
      servingsToAdd: { soup: 3, salad: 3 },
    });
  });

  test('sums the servings of a recipe that is planned twice on one day', () => {
    const [day] = getShoppingDays({ meals: [...MEALS, ...MEALS], shoppedDays: [] }, 2, 1);
    expect(day?.servingsToAdd).toEqual({ soup: 4, salad: 4 });
  });

  test('adds only the new recipe after a swap, and keeps the replaced one on record', () => {
    expect(getFirstDay([{ dayNumber: 1, servings: { soup: 1, wraps: 1 } }])).toEqual({
      dayNumber: 1,
      status: 'changed',
      servingsToAdd: { salad: 1 },
      servingsAfterAdding: { soup: 1, wraps: 1, salad: 1 },
    });
  });

  test('adds only the extra servings after the household grows', () => {
    const day = getFirstDay([{ dayNumber: 1, servings: { soup: 1, salad: 1 } }], 3);
    expect(day?.servingsToAdd).toEqual({ soup: 2, salad: 2 });
  });

  test('keeps a day added after the household shrinks', () => {
    expect(getFirstDay([{ dayNumber: 1, servings: { soup: 2, salad: 2 } }])?.status).toBe('added');
  });

  test('adds the whole of an added day that is selected again', () => {
    const day = getFirstDay([{ dayNumber: 1, servings: { soup: 1, salad: 1 } }]);
    expect(day?.servingsToAdd).toEqual({ soup: 1, salad: 1 });
  });
});

describe('getDefaultDayNumbers', () => {
  test('returns the next seven days that are not added', () => {
    expect(getDefaultDayNumbers(createDays(9, [10, 11]), null)).toEqual([
      9, 12, 13, 14, 15, 16, 17,
    ]);
  });

  test('stops at day 28', () => {
    expect(getDefaultDayNumbers(createDays(27), null)).toEqual([27, 28]);
  });

  test("returns a week's remaining days that are not added", () => {
    expect(getDefaultDayNumbers(createDays(11, [13]), 2)).toEqual([11, 12, 14]);
  });

  test('returns no day for a past week', () => {
    expect(getDefaultDayNumbers(createDays(9), 1)).toEqual([]);
  });
});
