import type { Recipe } from '@/domain/recipe/recipe';

import { breakfastShakeRecipes } from './breakfastShakes';
import { greenSmoothieRecipes } from './greenSmoothies';
import { orchardBowlRecipes } from './orchardBowls';
import { snackSmoothieRecipes } from './snackSmoothies';
import { tropicalAndDessertBowlRecipes } from './tropicalAndDessertBowls';

export const smoothieRecipes: Recipe[] = [
  ...orchardBowlRecipes,
  ...tropicalAndDessertBowlRecipes,
  ...greenSmoothieRecipes,
  ...breakfastShakeRecipes,
  ...snackSmoothieRecipes,
];
