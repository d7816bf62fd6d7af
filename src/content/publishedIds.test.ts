import publishedIds from '@tests/content/publishedIds.json';
import { findDuplicates } from '@tests/content/recipeRules';

import { ingredients, recipes, retiredRecipes } from '.';

describe.each([
  ['recipe', publishedIds.recipeIds, [...recipes, ...retiredRecipes]],
  ['ingredient', publishedIds.ingredientIds, ingredients],
])('%s ids', (_kind, listedIds, entries) => {
  const contentIds = entries.map(({ id }) => id);

  test('stay in the content once published, because backups refer to them', () => {
    expect(listedIds.filter((id) => !contentIds.includes(id))).toEqual([]);
  });

  test('are listed in tests/content/publishedIds.json', () => {
    expect(contentIds.filter((id) => !listedIds.includes(id))).toEqual([]);
  });
});

test('has no recipe id that is both current and retired', () => {
  expect(findDuplicates([...recipes, ...retiredRecipes].map(({ id }) => id))).toEqual([]);
});
