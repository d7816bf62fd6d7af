import type { Recipe } from '@/domain/recipe/recipe';

import { entreeRecipes } from './entrees';
import { juiceRecipes } from './juices';
import { saladRecipes } from './salads';
import { smoothieRecipes } from './smoothies';
import { snackRecipes } from './snacks';
import { soupRecipes } from './soups';

export const recipes: Recipe[] = [
  ...soupRecipes,
  ...entreeRecipes,
  ...snackRecipes,
  ...saladRecipes,
  ...smoothieRecipes,
  ...juiceRecipes,
];
