import type { Recipe } from '@/domain/recipe/recipe';

import { buckwheatSaladRecipes } from './buckwheatSalads';
import { choppedSaladRecipes } from './choppedSalads';
import { fruitSaladRecipes } from './fruitSalads';
import { leafSaladRecipes } from './leafSalads';
import { noodleAndPlatterSaladRecipes } from './noodleAndPlatterSalads';
import { slawRecipes } from './slaws';

export const saladRecipes: Recipe[] = [
  ...buckwheatSaladRecipes,
  ...choppedSaladRecipes,
  ...fruitSaladRecipes,
  ...leafSaladRecipes,
  ...noodleAndPlatterSaladRecipes,
  ...slawRecipes,
];
