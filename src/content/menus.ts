import { CLEANSE_DAY_COUNT } from '@/domain/cleanse';
import type { MenuMeal } from '@/domain/guideline';

/** Day N is at index N - 1. */
export const dayMenus: MenuMeal[][] = Array.from({ length: CLEANSE_DAY_COUNT }, () => [
  { slot: 'breakfast', recipeId: 'berry-breakfast-bowl' },
  { slot: 'lunch', recipeId: 'rainbow-crunch-salad' },
  { slot: 'dinner', recipeId: 'zucchini-pesto-noodles' },
  { slot: 'snack', recipeId: 'cacao-date-bites' },
]);
