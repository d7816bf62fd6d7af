import type { Recipe } from '@/domain/recipe/recipe';

/** Hidden from the library and the planner, but still seeded, because backups refer to them. */
export const retiredRecipes: Recipe[] = [];
