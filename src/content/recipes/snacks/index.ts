import type { Recipe } from '@/domain/recipe';

export const snackRecipes: Recipe[] = [];
