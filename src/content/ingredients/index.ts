import type { Ingredient, IngredientsById } from '@/domain/food/ingredient';

import { fruitIngredients } from './fruits';
import { leafyIngredients } from './greens';
import { herbIngredients } from './herbs';
import { nutAndSeedIngredients } from './nutsAndSeeds';
import { pantryIngredients } from './pantry';
import { spiceIngredients } from './spices';
import { vegetableIngredients } from './vegetables';

export const ingredients: Ingredient[] = [
  ...fruitIngredients,
  ...vegetableIngredients,
  ...leafyIngredients,
  ...herbIngredients,
  ...nutAndSeedIngredients,
  ...pantryIngredients,
  ...spiceIngredients,
];

export const ingredientsById: IngredientsById = new Map(
  ingredients.map((ingredient) => [ingredient.id, ingredient]),
);
