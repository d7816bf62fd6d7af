import type { Transaction } from '@/database/database';
import { selectNewestCleanse } from '@/database/repositories/cleanseRepository';
import { upsertFoodPreferences } from '@/database/repositories/foodPreferencesRepository';
import { replacePlanDays } from '@/database/repositories/planRepository';
import { DEFAULT_FOOD_PREFERENCES } from '@/domain/food/foodPreferences';

/** Has one preparation task. */
export const SOAKED_RECIPE_ID = 'mango-chia-pudding';

/** Replaces a day of the newest cleanse, so that a test does not depend on the authored menu. */
export async function planRecipes(
  transaction: Transaction,
  dayNumber: number,
  recipeIds: (string | null)[],
): Promise<void> {
  const cleanse = await selectNewestCleanse(transaction);
  const meals = recipeIds.map((recipeId, position) => ({
    dayNumber,
    position,
    slot: 'snack' as const,
    recipeId,
    isUserChoice: true,
  }));
  await replacePlanDays(transaction, cleanse?.id ?? null, meals);
}

export function saveHouseholdSize(transaction: Transaction, householdSize: number): Promise<void> {
  return upsertFoodPreferences(transaction, { ...DEFAULT_FOOD_PREFERENCES, householdSize });
}
