import type { Recipe } from '@/domain/recipe/recipe';

import { fruitJuiceRecipes } from './fruitJuices';
import { gardenJuiceRecipes } from './gardenJuices';
import { rootJuiceRecipes } from './rootJuices';

export const juiceRecipes: Recipe[] = [
  ...rootJuiceRecipes,
  ...gardenJuiceRecipes,
  ...fruitJuiceRecipes,
];
