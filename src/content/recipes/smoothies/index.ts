import type { Recipe } from '@/domain/recipe';

import { orchardBowlRecipes } from './orchardBowls';

export const smoothieRecipes: Recipe[] = [...orchardBowlRecipes];
