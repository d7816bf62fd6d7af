import type { Recipe } from '@/domain/recipe/recipe';

import { boatAndStuffedRecipes } from './boatsAndStuffed';
import { bowlRecipes } from './bowls';
import { buckwheatBreakfastRecipes } from './buckwheatBreakfasts';
import { chiaAndOatRecipes } from './chiaAndOats';
import { noodleRecipes } from './noodles';
import { sharingDishRecipes } from './sharingDishes';
import { wrapAndRollRecipes } from './wrapsAndRolls';

export const entreeRecipes: Recipe[] = [
  ...chiaAndOatRecipes,
  ...buckwheatBreakfastRecipes,
  ...noodleRecipes,
  ...wrapAndRollRecipes,
  ...bowlRecipes,
  ...boatAndStuffedRecipes,
  ...sharingDishRecipes,
];
