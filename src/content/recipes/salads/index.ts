import type { Recipe } from '@/domain/recipe';

export const saladRecipes: Recipe[] = [];
