import type { Transaction } from '@/database/database';
import { selectNewestCleanse } from '@/database/repositories/cleanseRepository';
import { replacePlanDays } from '@/database/repositories/planRepository';

/** Has one preparation task. */
export const SOAKED_RECIPE_ID = 'mango-chia-pudding';

/** Replaces the meals of `dayNumber` in the plan of the newest cleanse, or of the next one. */
export async function planRecipes(
  transaction: Transaction,
  dayNumber: number,
  recipeIds: (string | null)[],
): Promise<void> {
  const cleanse = await selectNewestCleanse(transaction);
  const meals = recipeIds.map((recipeId, position) => ({
    dayNumber,
    position,
    slot: 'breakfast' as const,
    recipeId,
    isUserChoice: true,
  }));
  await replacePlanDays(transaction, cleanse?.id ?? null, meals);
}
