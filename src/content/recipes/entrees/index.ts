import type { Recipe } from '@/domain/recipe';

export const entreeRecipes: Recipe[] = [];
