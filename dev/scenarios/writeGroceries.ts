import { addGroceryItems, upsertGroceryItems } from '@/database/repositories/groceryRepository';
import { selectIngredientsById, selectRecipe } from '@/database/repositories/recipeRepository';
import { AISLES } from '@/domain/food/ingredient';
import type { GroceryAddition } from '@/domain/grocery/grocery';
import {
  createManualGroceryAddition,
  createRecipeGroceryAdditions,
} from '@/domain/grocery/groceryAdditions';

import type { ScenarioContext } from './scenarioContext';

const RECIPE_IDS = ['kiwi-greens-smoothie', 'apple-pie-shake'];
const MANUAL_INPUTS = [
  { name: 'Bananas', quantity: '3' },
  { name: 'Baking paper', quantity: '1 roll' },
];
const LARGE_LIST_ITEM_COUNT = 500;
const CHECKED_ITEM_INTERVAL = 4;

async function writeAdditions(
  context: ScenarioContext,
  additions: GroceryAddition[],
): Promise<void> {
  const receipt = await addGroceryItems(context.transaction, additions, context);
  const checkedItems = receipt
    .filter((_change, index) => (index + 1) % CHECKED_ITEM_INTERVAL === 0)
    .map(({ item }) => ({ ...item, checked: true }));
  await upsertGroceryItems(context.transaction, checkedItems);
}

async function createShortListAdditions({
  transaction,
}: ScenarioContext): Promise<GroceryAddition[]> {
  const ingredientsById = await selectIngredientsById(transaction);
  const additions: GroceryAddition[] = [];
  for (const recipeId of RECIPE_IDS) {
    const recipe = await selectRecipe(transaction, recipeId);
    if (!recipe) throw new Error(`recipeId must be in the recipe table, received "${recipeId}"`);
    additions.push(
      ...createRecipeGroceryAdditions(recipe, recipe.servings, 'metric', ingredientsById),
    );
  }
  return [
    ...additions,
    ...MANUAL_INPUTS.map((input) => createManualGroceryAddition(input, ingredientsById)),
  ];
}

/** Two recipes that share ingredients, and two typed items. */
export async function writeGroceries(context: ScenarioContext): Promise<void> {
  await writeAdditions(context, await createShortListAdditions(context));
}

export async function writeLargeGroceryList(context: ScenarioContext): Promise<void> {
  const itemsPerAisle = LARGE_LIST_ITEM_COUNT / AISLES.length;
  const additions = AISLES.flatMap((aisle, aisleIndex) =>
    Array.from({ length: itemsPerAisle }, (_value, index) => ({
      name: `Item ${aisleIndex * itemsPerAisle + index + 1}`,
      quantity: '100 g + 250 g',
      aisle,
      sourceRecipeIds: RECIPE_IDS.slice(0, index % (RECIPE_IDS.length + 1)),
    })),
  );
  await writeAdditions(context, additions);
}
