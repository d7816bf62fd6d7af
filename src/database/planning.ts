import type { Cleanse } from '@/domain/cleanse';
import { DEFAULT_FOOD_PREFERENCES, fitsPreferences } from '@/domain/food/foodPreferences';
import type { LocalDate } from '@/domain/localDate';
import { buildDefaultPlan, updatePlan } from '@/domain/plan/buildPlan';
import { createPlanCatalog } from '@/domain/plan/planCatalog';
import {
  applyMealChoice,
  getChangedDayMeals,
  getFirstUpcomingDayNumber,
  getMealsOfDay,
  type MealChoice,
  type PlanMeal,
} from '@/domain/plan/planMeal';

import type { SqlReader, Transaction } from './database';
import { selectOpenCleanse } from './repositories/cleanseRepository';
import { selectFoodPreferences } from './repositories/foodPreferencesRepository';
import {
  hasStoredPlan,
  replacePlanDays,
  selectMenuMeals,
  selectPlanMeals,
  transferNextPlan,
} from './repositories/planRepository';
import {
  selectIngredientsById,
  selectRecipe,
  selectRecipes,
} from './repositories/recipeRepository';

/** One day of one plan, as `restorePlanDay` needs it to undo an edit. */
export interface PlanDaySnapshot {
  cleanseId: string | null;
  meals: PlanMeal[];
}

/** A null entry of `cleanses` stands for the next cleanse. */
async function replanCleanses(
  transaction: Transaction,
  cleanses: readonly (Cleanse | null)[],
  currentDate: LocalDate,
): Promise<void> {
  const catalog = createPlanCatalog(
    await selectRecipes(transaction),
    await selectIngredientsById(transaction),
    (await selectFoodPreferences(transaction)) ?? DEFAULT_FOOD_PREFERENCES,
  );
  const defaultPlan = buildDefaultPlan(await selectMenuMeals(transaction), catalog);
  for (const cleanse of cleanses) {
    const cleanseId = cleanse?.id ?? null;
    const storedPlan = await selectPlanMeals(transaction, cleanseId);
    const firstUpcomingDayNumber = getFirstUpcomingDayNumber(cleanse, currentDate);
    const plan = updatePlan({ storedPlan, defaultPlan, firstUpcomingDayNumber }, catalog);
    await replacePlanDays(transaction, cleanseId, getChangedDayMeals(storedPlan, plan));
  }
}

/**
 * Call after the food preferences or the content change. The next cleanse's plan is updated even
 * while a cleanse is open, so that it already fits when that cleanse ends.
 */
export async function replanUpcomingDays(
  transaction: Transaction,
  currentDate: LocalDate,
): Promise<void> {
  const hasPreferences = (await selectFoodPreferences(transaction)) !== null;
  if (!hasPreferences && !(await hasStoredPlan(transaction))) return;
  const openCleanse = await selectOpenCleanse(transaction);
  await replanCleanses(transaction, openCleanse ? [openCleanse, null] : [null], currentDate);
}

/** Gives the next cleanse's plan to `cleanse`, and leaves a default plan for the one after it. */
export async function assignNextPlan(transaction: Transaction, cleanse: Cleanse): Promise<void> {
  await transferNextPlan(transaction, cleanse.id);
  if ((await selectFoodPreferences(transaction)) === null) return;
  await replanCleanses(transaction, [cleanse, null], cleanse.startDate);
}

async function selectUpcomingDay(
  reader: SqlReader,
  dayNumber: number,
  currentDate: LocalDate,
): Promise<PlanDaySnapshot> {
  const cleanse = await selectOpenCleanse(reader);
  const firstDayNumber = getFirstUpcomingDayNumber(cleanse, currentDate);
  if (dayNumber < firstDayNumber) {
    throw new Error(`dayNumber must be at least ${firstDayNumber}, received ${dayNumber}`);
  }
  const cleanseId = cleanse?.id ?? null;
  return { cleanseId, meals: getMealsOfDay(await selectPlanMeals(reader, cleanseId), dayNumber) };
}

async function assertRecipeFitsPreferences(reader: SqlReader, recipeId: string): Promise<void> {
  const recipe = await selectRecipe(reader, recipeId);
  const preferences = (await selectFoodPreferences(reader)) ?? DEFAULT_FOOD_PREFERENCES;
  if (!recipe || !fitsPreferences(recipe, preferences, await selectIngredientsById(reader))) {
    throw new Error(`recipeId must fit the food preferences, received "${recipeId}"`);
  }
}

/** Edits the open cleanse's plan, or else the next cleanse's. Returns the day as it was before. */
export async function choosePlanMeal(
  transaction: Transaction,
  choice: MealChoice,
  currentDate: LocalDate,
): Promise<PlanDaySnapshot> {
  await assertRecipeFitsPreferences(transaction, choice.recipeId);
  const snapshot = await selectUpcomingDay(transaction, choice.dayNumber, currentDate);
  await replacePlanDays(transaction, snapshot.cleanseId, applyMealChoice(snapshot.meals, choice));
  return snapshot;
}

/** Replans afterwards, because the preferences may have changed since the snapshot. */
export async function restorePlanDay(
  transaction: Transaction,
  { cleanseId, meals }: PlanDaySnapshot,
  currentDate: LocalDate,
): Promise<void> {
  await replacePlanDays(transaction, cleanseId, meals);
  await replanUpcomingDays(transaction, currentDate);
}

/** Returns the day to the default plan, and returns the day as it was before. */
export async function resetPlanDay(
  transaction: Transaction,
  dayNumber: number,
  currentDate: LocalDate,
): Promise<PlanDaySnapshot> {
  const snapshot = await selectUpcomingDay(transaction, dayNumber, currentDate);
  const meals = snapshot.meals.map((meal) => ({ ...meal, isUserChoice: false }));
  await replacePlanDays(transaction, snapshot.cleanseId, meals);
  await replanUpcomingDays(transaction, currentDate);
  return snapshot;
}
