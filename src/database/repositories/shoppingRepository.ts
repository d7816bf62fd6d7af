import type { GroceryAddition } from '@/domain/grocery/grocery';
import type { GroceryItemContext, GroceryReceipt } from '@/domain/grocery/groceryMerge';
import type { ServingsByRecipeId, ShoppedDay, ShoppingPlan } from '@/domain/grocery/shoppingDays';
import type { ServingIngredient } from '@/domain/grocery/shoppingList';

import type { SqlReader, Transaction } from '../database';
import { insertRows } from '../insertRows';
import { addGroceryItems, revertGroceryAddition } from './groceryRepository';
import { selectPlanMeals } from './planRepository';

export interface StoredShoppingPlan extends ShoppingPlan {
  /** The ingredients of every planned recipe, retired ones included. */
  servingIngredients: ServingIngredient[];
}

export interface PlanAddition {
  /** Null for the next cleanse. */
  cleanseId: string | null;
  days: readonly ShoppedDay[];
  items: readonly GroceryAddition[];
}

export interface PlanAdditionReceipt {
  cleanseId: string | null;
  previousDays: ShoppedDay[];
  groceryReceipt: GroceryReceipt;
}

async function selectShoppedDays(
  reader: SqlReader,
  cleanseId: string | null,
): Promise<ShoppedDay[]> {
  const rows = await reader.selectRows<{ dayNumber: number; servingsJson: string }>(
    `SELECT day_number AS dayNumber, servings_json AS servingsJson
     FROM shopped_day WHERE cleanse_id IS ? ORDER BY day_number`,
    [cleanseId],
  );
  return rows.map(({ dayNumber, servingsJson }) => ({
    dayNumber,
    servings: JSON.parse(servingsJson) as ServingsByRecipeId,
  }));
}

async function replaceShoppedDays(
  transaction: Transaction,
  cleanseId: string | null,
  days: readonly ShoppedDay[],
): Promise<void> {
  await transaction.runStatement('DELETE FROM shopped_day WHERE cleanse_id IS ?', [cleanseId]);
  const rows = days.map(({ dayNumber, servings }) => ({
    cleanse_id: cleanseId,
    day_number: dayNumber,
    servings_json: JSON.stringify(servings),
  }));
  await insertRows(transaction, 'shopped_day', rows);
}

async function selectServingIngredients(
  reader: SqlReader,
  recipeIds: readonly string[],
): Promise<ServingIngredient[]> {
  const rows = await reader.selectRows<
    Omit<ServingIngredient, 'isOptional'> & { isOptional: number }
  >(
    `SELECT recipe_id AS recipeId, ingredient_id AS ingredientId, amount / servings AS amount,
       unit, is_optional AS isOptional
     FROM recipe JOIN recipe_ingredient ON recipe_id = recipe.id
     WHERE recipe.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(recipeIds)],
  );
  return rows.map((row) => ({ ...row, isOptional: row.isOptional === 1 }));
}

export async function selectShoppingPlan(
  reader: SqlReader,
  cleanseId: string | null,
): Promise<StoredShoppingPlan> {
  const meals = (await selectPlanMeals(reader, cleanseId)).flatMap(({ dayNumber, recipeId }) =>
    recipeId === null ? [] : { dayNumber, recipeId },
  );
  const recipeIds = meals.map(({ recipeId }) => recipeId);
  return {
    meals,
    shoppedDays: await selectShoppedDays(reader, cleanseId),
    servingIngredients: await selectServingIngredients(reader, recipeIds),
  };
}

/** Merges `items` into the grocery list and marks `days` as added. */
export async function addPlanToGroceryList(
  transaction: Transaction,
  { cleanseId, days, items }: PlanAddition,
  context: GroceryItemContext,
): Promise<PlanAdditionReceipt> {
  const previousDays = await selectShoppedDays(transaction, cleanseId);
  const otherDays = previousDays.filter((previousDay) =>
    days.every(({ dayNumber }) => dayNumber !== previousDay.dayNumber),
  );
  await replaceShoppedDays(transaction, cleanseId, [...otherDays, ...days]);
  const groceryReceipt = await addGroceryItems(transaction, items, context);
  return { cleanseId, previousDays, groceryReceipt };
}

export async function revertPlanAddition(
  transaction: Transaction,
  { cleanseId, previousDays, groceryReceipt }: PlanAdditionReceipt,
): Promise<void> {
  await replaceShoppedDays(transaction, cleanseId, previousDays);
  await revertGroceryAddition(transaction, groceryReceipt);
}
