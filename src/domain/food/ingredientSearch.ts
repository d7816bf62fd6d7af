import { isGroceryIngredient } from '@/domain/grocery/groceryAdditions';
import { getInflections, splitFoldedWords } from '@/domain/textFolding';

import { getIngredient, type Ingredient, type IngredientsById } from './ingredient';

const COMMONLY_DISLIKED_INGREDIENT_IDS = [
  'avocado',
  'banana',
  'beet',
  'cilantro',
  'fennel-bulb',
  'garlic-clove',
  'mushroom',
  'red-chilli',
  'red-onion',
];

function sortByName(ingredients: Ingredient[]): Ingredient[] {
  return ingredients.sort((first, second) =>
    first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
  );
}

export function getCommonlyDislikedIngredients(ingredientsById: IngredientsById): Ingredient[] {
  return sortByName(
    COMMONLY_DISLIKED_INGREDIENT_IDS.map((id) => getIngredient(ingredientsById, id)),
  );
}

/** Returns, by name, the ingredients in which each word of `query` starts a name or alias word. */
export function searchIngredients(ingredientsById: IngredientsById, query: string): Ingredient[] {
  const prefixes = splitFoldedWords(query);
  if (prefixes.length === 0) return [];
  const matches = [...ingredientsById.values()].filter(({ id, name, pluralName, aliases }) => {
    const words = splitFoldedWords([name, pluralName, ...aliases].join(' ')).flatMap(
      getInflections,
    );
    return (
      isGroceryIngredient(id) &&
      prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)))
    );
  });
  return sortByName(matches);
}
