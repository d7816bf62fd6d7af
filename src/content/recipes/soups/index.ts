import type { Recipe } from '@/domain/recipe';

export const soupRecipes: Recipe[] = [];
