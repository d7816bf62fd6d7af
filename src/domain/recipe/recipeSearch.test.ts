import * as fc from 'fast-check';

import { ingredientsById } from '@/content/ingredients';
import { sumNutrients } from '@/domain/food/nutrition';
import { createRecipe } from '@tests/content/createRecipe';

import { createRecipeSearchIndex, searchRecipes } from './recipeSearch';
import type { StoredRecipe } from './recipeSummary';

function createStoredRecipe(title: string, ingredientIds: string[], tag: string): StoredRecipe {
  const ingredients = ingredientIds.map(
    (ingredientId) => ({ ingredientId, amount: 1, unit: 'piece' }) as const,
  );
  return { ...createRecipe({ title, ingredients, tags: [tag] }), nutrition: sumNutrients([]) };
}

const index = createRecipeSearchIndex(
  [
    createStoredRecipe('Berry smoothie', ['banana', 'mango'], 'sweet'),
    createStoredRecipe('Green noodles', ['zucchini', 'jalapeno'], 'make-ahead'),
    createStoredRecipe('Mango salsa', ['mango', 'tomato'], 'spicy'),
  ],
  ingredientsById,
);

function searchTitles(query: string): string[] {
  return searchRecipes(index, query).map(({ title }) => title);
}

test.each([
  ['a title word in any case', 'SALSA', 'Mango salsa'],
  ['an ingredient', 'banana', 'Berry smoothie'],
  ['an ingredient alias', 'courgettes', 'Green noodles'],
  ['a tag', 'make ahead', 'Green noodles'],
  ['an accented name without its accent', 'jalapeno', 'Green noodles'],
  ['an accented name with its accent', 'Jalapeño', 'Green noodles'],
  ['a word prefix', 'smoo', 'Berry smoothie'],
  ['the plural of a singular', 'smoothies', 'Berry smoothie'],
  ['a partial plural', 'berrie', 'Berry smoothie'],
  ['words from different fields', ' spicy,  mango ', 'Mango salsa'],
])('matches %s', (_description, query, expectedTitle) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

test.each(['%', '_', '.*', 'zzz', 'ango', 'banana tomato'])('finds nothing for "%s"', (query) => {
  expect(searchTitles(query)).toEqual([]);
});

test.each(['', '   '])('lists every recipe for the blank query "%s"', (query) => {
  expect(searchTitles(query)).toEqual(['Berry smoothie', 'Green noodles', 'Mango salsa']);
});

test('ranks a title match before an ingredient match', () => {
  expect(searchTitles('mango')).toEqual(['Mango salsa', 'Berry smoothie']);
});

test('returns the same results for any word order', () => {
  const words = fc.array(fc.constantFrom('mango', 's', 'berries', 'tom', 'green', 'zzz'));
  fc.assert(
    fc.property(words, (queryWords) => {
      const reversedQuery = [...queryWords].reverse().join(' ');
      expect(searchTitles(reversedQuery)).toEqual(searchTitles(queryWords.join(' ')));
    }),
    { seed: 1 },
  );
});

test('keeps a match after every keystroke of its query', () => {
  const query = 'Tomatoes, mangoes salsas';
  fc.assert(
    fc.property(fc.integer({ min: 0, max: query.length }), (typedLength) => {
      expect(searchTitles(query.slice(0, typedLength))).toContain('Mango salsa');
    }),
    { seed: 1 },
  );
});
