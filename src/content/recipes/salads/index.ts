import type { Recipe } from '@/domain/recipe';

import { slawRecipes } from './slaws';

export const saladRecipes: Recipe[] = [...slawRecipes];
