import type { Recipe } from '@/domain/recipe';

import { rootJuiceRecipes } from './rootJuices';

export const juiceRecipes: Recipe[] = [...rootJuiceRecipes];
