import { getIngredient, type IngredientsById } from '@/domain/food/ingredient';
import { getInflections, splitFoldedWords } from '@/domain/textFolding';

import type { StoredRecipe } from './recipeSummary';

/** Each term is preceded by a space, so that a word-prefix match is one substring search. */
interface RecipeSearchEntry {
  recipe: StoredRecipe;
  titleTerms: string;
  allTerms: string;
}

export type RecipeSearchIndex = readonly RecipeSearchEntry[];

function memoizeByKey(computeValue: (key: string) => string): (key: string) => string {
  const valuesByKey = new Map<string, string>();
  return (key) => {
    const value = valuesByKey.get(key) ?? computeValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}

export function createRecipeSearchIndex(
  recipes: readonly StoredRecipe[],
  ingredientsById: IngredientsById,
): RecipeSearchIndex {
  // Unicode normalisation and regular expressions are slow on Hermes, and most strings repeat.
  const getWordTerms = memoizeByKey((word) => ` ${getInflections(word).join(' ')}`);
  const getTextTerms = memoizeByKey((text) => splitFoldedWords(text).map(getWordTerms).join(''));
  const getIngredientTerms = memoizeByKey((ingredientId) => {
    const { name, pluralName, aliases } = getIngredient(ingredientsById, ingredientId);
    return getTextTerms([name, pluralName, ...aliases].join(' '));
  });

  return recipes.map((recipe) => {
    const titleTerms = getTextTerms(recipe.title);
    const otherTerms = [
      ...recipe.ingredients.map(({ ingredientId }) => getIngredientTerms(ingredientId)),
      ...recipe.tags.map(getTextTerms),
    ];
    return { recipe, titleTerms, allTerms: titleTerms + otherTerms.join('') };
  });
}

/**
 * Returns the recipes in which every word of `query` starts a word. Recipes with more of those
 * words in the title come first; ties keep the order of `index`.
 */
export function searchRecipes(index: RecipeSearchIndex, query: string): StoredRecipe[] {
  if (query.trim() === '') return index.map(({ recipe }) => recipe);
  const prefixes = [...new Set(splitFoldedWords(query))].map((word) => ` ${word}`);
  if (prefixes.length === 0) return [];

  return index
    .filter(({ allTerms }) => prefixes.every((prefix) => allTerms.includes(prefix)))
    .map(({ recipe, titleTerms }) => ({
      recipe,
      titleMatchCount: prefixes.filter((prefix) => titleTerms.includes(prefix)).length,
    }))
    .sort((first, second) => second.titleMatchCount - first.titleMatchCount)
    .map(({ recipe }) => recipe);
}
