import type { Recipe } from '@/domain/recipe';

export const smoothieRecipes: Recipe[] = [];
