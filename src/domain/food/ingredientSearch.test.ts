import { ingredientsById } from '@/content/ingredients';

import { getCommonlyDislikedIngredients, searchIngredients } from './ingredientSearch';

test.each([
  ['  ONIONS ', ['red-onion', 'spring-onion']],
  ['onion red', ['red-onion']],
  ['jalapeno', ['jalapeno']],
  ['rocket', ['arugula']],
  ['water', ['coconut-water', 'watercress', 'watermelon']],
  ['%', []],
])('searchIngredients(%j) returns %j', (query, expectedIds) => {
  expect(searchIngredients(ingredientsById, query).map(({ id }) => id)).toEqual(expectedIds);
});

test('every commonly disliked ingredient is in the content', () => {
  expect(getCommonlyDislikedIngredients(ingredientsById)).toHaveLength(9);
});
