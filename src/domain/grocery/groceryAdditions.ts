import {
  getIngredient,
  WATER_INGREDIENT_ID,
  type Ingredient,
  type IngredientsById,
} from '@/domain/food/ingredient';
import { formatIngredientQuantity } from '@/domain/quantity/quantityFormat';
import type { Recipe } from '@/domain/recipe/recipe';
import { scaleIngredients } from '@/domain/recipe/servings';
import type { UnitSystem } from '@/domain/settings';
import { trimToNull } from '@/domain/text';
import { collapseWhitespace } from '@/domain/textFolding';

import {
  assertGroceryInputIsValid,
  type GroceryAddition,
  type GroceryInput,
  type GroceryItem,
} from './grocery';
import { findIngredientByName, getGroceryName } from './groceryNames';

export function isGroceryIngredient(ingredientId: string): boolean {
  return ingredientId !== WATER_INGREDIENT_ID;
}

export function createIngredientGroceryAddition(
  ingredient: Ingredient,
  quantity: string,
  sourceRecipeIds: string[],
): GroceryAddition {
  return { name: getGroceryName(ingredient), quantity, aisle: ingredient.aisle, sourceRecipeIds };
}

/** Quantities are the recipe's own, not rounded up, so that two half lemons total one lemon. */
export function createRecipeGroceryAdditions(
  recipe: Pick<Recipe, 'id' | 'servings' | 'ingredients'>,
  servings: number,
  unitSystem: UnitSystem,
  ingredientsById: IngredientsById,
): GroceryAddition[] {
  return scaleIngredients(recipe, servings)
    .filter(({ ingredientId }) => isGroceryIngredient(ingredientId))
    .map(({ ingredientId, amount, unit }) => {
      const ingredient = getIngredient(ingredientsById, ingredientId);
      const quantity = formatIngredientQuantity(ingredient, amount, unit, unitSystem);
      return createIngredientGroceryAddition(ingredient, quantity, [recipe.id]);
    });
}

function resolveGroceryInput(
  input: GroceryInput,
  ingredientsById: IngredientsById,
): Omit<GroceryAddition, 'sourceRecipeIds'> {
  const ingredient = findIngredientByName(input.name, ingredientsById);
  return {
    name: ingredient ? getGroceryName(ingredient) : collapseWhitespace(input.name),
    quantity: trimToNull(collapseWhitespace(input.quantity)),
    aisle: ingredient?.aisle ?? 'other',
  };
}

export function createManualGroceryAddition(
  input: GroceryInput,
  ingredientsById: IngredientsById,
): GroceryAddition {
  assertGroceryInputIsValid(input, null);
  return { ...resolveGroceryInput(input, ingredientsById), sourceRecipeIds: [] };
}

export function applyGroceryEdit(
  item: GroceryItem,
  input: GroceryInput,
  ingredientsById: IngredientsById,
): GroceryItem {
  assertGroceryInputIsValid(input, item.quantity);
  return { ...item, ...resolveGroceryInput(input, ingredientsById) };
}
