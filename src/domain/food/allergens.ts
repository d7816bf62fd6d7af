import type { Recipe } from '@/domain/recipe/recipe';

import { ALLERGENS, getIngredient, type Allergen, type IngredientsById } from './ingredient';

/** Includes optional ingredients. The result is in the order of `ALLERGENS`. */
export function getRecipeAllergens(
  recipe: Pick<Recipe, 'ingredients'>,
  ingredientsById: IngredientsById,
): Allergen[] {
  const recipeAllergens = recipe.ingredients.flatMap(
    ({ ingredientId }) => getIngredient(ingredientsById, ingredientId).allergens,
  );
  return ALLERGENS.filter((allergen) => recipeAllergens.includes(allergen));
}
