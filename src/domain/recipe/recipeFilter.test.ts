import { filterRecipes } from './recipeFilter';

const GAZPACHO = { id: 'gazpacho', category: 'soup' } as const;
const BORSCHT = { id: 'borscht', category: 'soup' } as const;
const SLAW = { id: 'slaw', category: 'salad' } as const;
const RECIPES = [GAZPACHO, BORSCHT, SLAW];

const NO_FILTER = {
  category: null,
  favouriteRecipeIds: null,
  conflictingRecipeIds: new Set<string>(),
  includesConflicting: false,
};

test('returns every recipe, in order, without a filter', () => {
  expect(filterRecipes(RECIPES, NO_FILTER)).toEqual({ recipes: RECIPES, conflictCount: 0 });
});

test('combines the category and the favourites with AND', () => {
  const favouriteRecipeIds = new Set(['borscht', 'slaw']);
  const result = filterRecipes(RECIPES, { ...NO_FILTER, category: 'soup', favouriteRecipeIds });
  expect(result.recipes).toEqual([BORSCHT]);
});

test('counts only the conflicting recipes that match the other filters', () => {
  const conflictingRecipeIds = new Set(['borscht', 'slaw']);
  const result = filterRecipes(RECIPES, { ...NO_FILTER, category: 'soup', conflictingRecipeIds });
  expect(result).toEqual({ recipes: [GAZPACHO], conflictCount: 1 });
});

test('keeps conflicting recipes when includesConflicting is true', () => {
  const conflictingRecipeIds = new Set(['borscht']);
  const result = filterRecipes(RECIPES, {
    ...NO_FILTER,
    conflictingRecipeIds,
    includesConflicting: true,
  });
  expect(result).toEqual({ recipes: RECIPES, conflictCount: 1 });
});
