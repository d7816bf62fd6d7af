import type { Recipe } from '@/domain/recipe';

export const juiceRecipes: Recipe[] = [];
