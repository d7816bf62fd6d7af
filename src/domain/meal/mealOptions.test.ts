import { createMealEntry } from '@tests/support/entryFactories';

import { getRecentFoods } from './mealOptions';

function createMeals(...texts: string[]) {
  return texts.map((freeText) => ({ ...createMealEntry({ freeText }), recipe: null }));
}

test('lists a repeated meal once', () => {
  expect(getRecentFoods(createMeals('Apple', 'Pear', 'Apple'), [])).toEqual([
    { recipe: null, text: 'Apple' },
    { recipe: null, text: 'Pear' },
  ]);
});

test('omits an excluded food', () => {
  expect(getRecentFoods(createMeals('Apple'), [{ recipe: null, text: 'Apple' }])).toEqual([]);
});

test('lists at most five foods', () => {
  expect(getRecentFoods(createMeals('a', 'b', 'c', 'd', 'e', 'f'), [])).toHaveLength(5);
});
