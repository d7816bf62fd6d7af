import type { Recipe } from '@/domain/recipe';

import { gazpachos } from './gazpachos';

export const soupRecipes: Recipe[] = [...gazpachos];
