import { CLEANSE_DAY_COUNT } from '@/domain/cleanse';
import type { PlanMeal } from '@/domain/plan/planMeal';
import type { PlannedMeal } from '@/domain/plan/plannedMeal';
import type { SqlValue } from '@/services/sqliteDriver';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';
import { insertRows } from '../insertRows';
import {
  parseRecipeSummary,
  RECIPE_SUMMARY_COLUMN,
  type RecipeSummaryColumn,
} from './recipeSummaryColumn';

export type PlannedDayMeal = PlannedMeal & Pick<PlanMeal, 'dayNumber'>;

type PlanMealRow = Omit<PlanMeal, 'isUserChoice'> & { isUserChoice: number };

/** A plan's meals in a range of days. A day that is not stored has its authored menu. */
const PLAN_MEALS = `(
  SELECT day_number, position, slot, recipe_id, is_user_choice FROM planned_meal
  WHERE cleanse_id IS ? AND day_number BETWEEN ? AND ?
  UNION ALL
  SELECT day_number, position, slot, recipe_id, 0 FROM menu_meal
  WHERE NOT EXISTS (
    SELECT 1 FROM planned_meal WHERE cleanse_id IS ? AND day_number = menu_meal.day_number
  ) AND day_number BETWEEN ? AND ?
)`;

function getPlanMealsParameters(
  cleanseId: string | null,
  firstDayNumber = 1,
  lastDayNumber = CLEANSE_DAY_COUNT,
): SqlValue[] {
  return [cleanseId, firstDayNumber, lastDayNumber, cleanseId, firstDayNumber, lastDayNumber];
}

function parsePlanMeal(row: PlanMealRow): PlanMeal {
  return { ...row, isUserChoice: row.isUserChoice === 1 };
}

/** All 28 days, sorted by day and position. A null `cleanseId` selects the next cleanse's plan. */
export async function selectPlanMeals(
  reader: SqlReader,
  cleanseId: string | null,
): Promise<PlanMeal[]> {
  const rows = await reader.selectRows<PlanMealRow>(
    `SELECT day_number AS dayNumber, position, slot, recipe_id AS recipeId,
       is_user_choice AS isUserChoice
     FROM ${PLAN_MEALS} ORDER BY day_number, position`,
    getPlanMealsParameters(cleanseId),
  );
  return rows.map(parsePlanMeal);
}

/** The authored menus, sorted by day and position. */
export async function selectMenuMeals(reader: SqlReader): Promise<PlanMeal[]> {
  const rows = await reader.selectRows<PlanMealRow>(
    `SELECT day_number AS dayNumber, position, slot, recipe_id AS recipeId, 0 AS isUserChoice
     FROM menu_meal ORDER BY day_number, position`,
  );
  return rows.map(parsePlanMeal);
}

/** The days from `firstDayNumber` to `lastDayNumber`, inclusive, with their recipe summaries. */
export async function selectPlannedDayMeals(
  reader: SqlReader,
  cleanseId: string | null,
  firstDayNumber: number,
  lastDayNumber: number,
): Promise<PlannedDayMeal[]> {
  const rows = await reader.selectRows<Omit<PlannedDayMeal, 'recipe'> & RecipeSummaryColumn>(
    `SELECT day_number AS dayNumber, position, slot, ${RECIPE_SUMMARY_COLUMN}
     FROM ${PLAN_MEALS} LEFT JOIN recipe ON recipe.id = recipe_id
     ORDER BY day_number, position`,
    getPlanMealsParameters(cleanseId, firstDayNumber, lastDayNumber),
  );
  return rows.map(({ recipeJson, ...meal }) => ({
    ...meal,
    recipe: parseRecipeSummary(recipeJson),
  }));
}

export function selectPlannedMeals(
  reader: SqlReader,
  cleanseId: string | null,
  dayNumber: number,
): Promise<PlannedMeal[]> {
  return selectPlannedDayMeals(reader, cleanseId, dayNumber, dayNumber);
}

export async function hasStoredPlan(reader: SqlReader): Promise<boolean> {
  return (await selectFirstRow(reader, 'SELECT 1 FROM planned_meal LIMIT 1')) !== null;
}

/** Replaces each day that `meals` has a meal of, so `meals` must hold whole days. */
export async function replacePlanDays(
  transaction: Transaction,
  cleanseId: string | null,
  meals: readonly PlanMeal[],
): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM planned_meal
     WHERE cleanse_id IS ? AND day_number IN (SELECT value FROM json_each(?))`,
    [cleanseId, JSON.stringify(meals.map(({ dayNumber }) => dayNumber))],
  );
  const rows = meals.map((meal) => ({
    cleanse_id: cleanseId,
    day_number: meal.dayNumber,
    position: meal.position,
    slot: meal.slot,
    recipe_id: meal.recipeId,
    is_user_choice: Number(meal.isUserChoice),
  }));
  await insertRows(transaction, 'planned_meal', rows);
}

/** Stores all 28 days for `cleanseId`, so that a later content update cannot change a past day. */
export async function transferNextPlan(transaction: Transaction, cleanseId: string): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO planned_meal (cleanse_id, day_number, position, slot, recipe_id, is_user_choice)
     SELECT ?, day_number, position, slot, recipe_id, is_user_choice FROM ${PLAN_MEALS}`,
    [cleanseId, ...getPlanMealsParameters(null)],
  );
  await transaction.runStatement('DELETE FROM planned_meal WHERE cleanse_id IS NULL');
  await transaction.runStatement('UPDATE shopped_day SET cleanse_id = ? WHERE cleanse_id IS NULL', [
    cleanseId,
  ]);
}
