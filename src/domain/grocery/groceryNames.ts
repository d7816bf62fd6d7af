import type { Ingredient, IngredientsById } from '@/domain/food/ingredient';
import { capitalizeFirstLetter } from '@/domain/text';
import { foldText, getInflections, splitFoldedWords } from '@/domain/textFolding';

type IngredientsByName = ReadonlyMap<string, Ingredient>;

const nameIndexCache = new WeakMap<IngredientsById, IngredientsByName>();

function createLookupKey(name: string): string {
  return splitFoldedWords(name).join(' ');
}

function createNameIndex(ingredientsById: IngredientsById): IngredientsByName {
  const exactEntries = [...ingredientsById.values()].flatMap((ingredient) =>
    [ingredient.name, ingredient.pluralName, ...ingredient.aliases].map(
      (name) => [createLookupKey(name), ingredient] as const,
    ),
  );
  const inflectedEntries = exactEntries.flatMap(([key, ingredient]) =>
    getInflections(key).map((inflection) => [inflection, ingredient] as const),
  );
  // A later entry wins, so a listed name overrides another ingredient's generated inflection.
  return new Map([...inflectedEntries, ...exactEntries]);
}

/** Matches a name or an alias, singular or plural. */
export function findIngredientByName(
  name: string,
  ingredientsById: IngredientsById,
): Ingredient | null {
  const nameIndex = nameIndexCache.get(ingredientsById) ?? createNameIndex(ingredientsById);
  nameIndexCache.set(ingredientsById, nameIndex);
  return nameIndex.get(createLookupKey(name)) ?? null;
}

/** Singular for a counted ingredient ("Banana"), plural for a measured one ("Chia seeds"). */
export function getGroceryName(ingredient: Ingredient): string {
  const isCounted = ingredient.gramsPerUnit.piece !== undefined;
  return capitalizeFirstLetter(isCounted ? ingredient.name : ingredient.pluralName);
}

/** Items merge when their names have the same key. */
export function getGroceryMergeKey(name: string): string {
  return foldText(name);
}
