import type { Recipe } from '@/domain/recipe';

import { bitesAndBars } from './bitesAndBars';

export const snackRecipes: Recipe[] = [...bitesAndBars];
