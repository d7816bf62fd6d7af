import { getIngredient, type IngredientsById } from '@/domain/food/ingredient';
import { sumValues } from '@/domain/numbers';
import { convertAmount, type Unit } from '@/domain/quantity/quantity';
import { formatShoppingQuantity } from '@/domain/quantity/quantityFormat';
import type { UnitSystem } from '@/domain/settings';

import type { GroceryAddition } from './grocery';
import { createIngredientGroceryAddition, isGroceryIngredient } from './groceryAdditions';
import type { ServingsByRecipeId } from './shoppingDays';

/** One ingredient line of a recipe, for one serving. */
export interface ServingIngredient {
  recipeId: string;
  ingredientId: string;
  amount: number;
  unit: Unit;
  isOptional: boolean;
}

export interface ShoppingItem extends GroceryAddition {
  ingredientId: string;
  quantity: string;
  isStaple: boolean;
  /** True when every recipe that uses the ingredient can do without it. */
  isOptional: boolean;
}

interface ShoppingListContext {
  servingIngredients: readonly ServingIngredient[];
  ingredientsById: IngredientsById;
  dislikedIngredientIds: readonly string[];
  unitSystem: UnitSystem;
}

type IngredientLines = [ServingIngredient, ...ServingIngredient[]];

function groupLinesByIngredient(lines: readonly ServingIngredient[]): IngredientLines[] {
  const linesByIngredientId = new Map<string, IngredientLines>();
  for (const line of lines) {
    const group = linesByIngredientId.get(line.ingredientId);
    if (group) group.push(line);
    else linesByIngredientId.set(line.ingredientId, [line]);
  }
  return [...linesByIngredientId.values()];
}

/** Sums before rounding up, so that two half lemons are one lemon. */
function createShoppingItem(
  lines: IngredientLines,
  { ingredientsById, unitSystem }: ShoppingListContext,
): ShoppingItem {
  const [{ ingredientId, unit }] = lines;
  const ingredient = getIngredient(ingredientsById, ingredientId);
  const amount = sumValues(lines.map((line) => convertAmount(line.amount, line.unit, unit)));
  const quantity = formatShoppingQuantity(ingredient, amount, unit, unitSystem);
  const recipeIds = [...new Set(lines.map((line) => line.recipeId))];
  return {
    ...createIngredientGroceryAddition(ingredient, quantity, recipeIds),
    ingredientId,
    quantity,
    isStaple: ingredient.isStaple,
    isOptional: lines.every((line) => line.isOptional),
  };
}

function compareItems(first: ShoppingItem, second: ShoppingItem): number {
  return Number(first.isStaple) - Number(second.isStaple) || (first.name < second.name ? -1 : 1);
}

/**
 * Returns one item for each ingredient, by name with the staples last. Omits water and disliked
 * optional ingredients.
 */
export function createShoppingList(
  servings: ServingsByRecipeId,
  context: ShoppingListContext,
): ShoppingItem[] {
  const { dislikedIngredientIds } = context;
  const scaledLines = context.servingIngredients
    .filter(({ ingredientId }) => isGroceryIngredient(ingredientId))
    .filter((line) => !(line.isOptional && dislikedIngredientIds.includes(line.ingredientId)))
    .flatMap((line) => {
      const servingCount = servings[line.recipeId];
      return servingCount ? { ...line, amount: line.amount * servingCount } : [];
    });
  return groupLinesByIngredient(scaledLines)
    .map((lines) => createShoppingItem(lines, context))
    .sort(compareItems);
}

export function isCheckedByDefault(item: ShoppingItem): boolean {
  return !item.isStaple && !item.isOptional;
}
