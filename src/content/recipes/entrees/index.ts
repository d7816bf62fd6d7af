import type { Recipe } from '@/domain/recipe';

import { buckwheatBreakfastRecipes } from './buckwheatBreakfasts';
import { chiaAndOatRecipes } from './chiaAndOats';

export const entreeRecipes: Recipe[] = [...chiaAndOatRecipes, ...buckwheatBreakfastRecipes];
