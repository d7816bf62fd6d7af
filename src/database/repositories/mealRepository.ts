import { assertDateIsLoggable } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import type { LoggedMeal, MealEntry } from '@/domain/meal/meal';

import type { SqlReader, Transaction } from '../database';
import { insertRows } from '../insertRows';
import { selectCleanse } from './cleanseRepository';
import {
  parseRecipeSummary,
  RECIPE_SUMMARY_COLUMN,
  type RecipeSummaryColumn,
} from './recipeSummaryColumn';

interface LoggedMealRow extends Omit<MealEntry, 'eaten'>, RecipeSummaryColumn {
  eaten: number;
}

const RECENT_MEAL_LIMIT = 30;

const SELECT_LOGGED_MEALS = `
  SELECT meal_entry.id, cleanse_id AS cleanseId, date, slot, recipe_id AS recipeId,
    free_text AS freeText, time, eaten, ${RECIPE_SUMMARY_COLUMN}
  FROM meal_entry LEFT JOIN recipe ON recipe.id = recipe_id`;

function parseLoggedMeal({ recipeJson, eaten, ...fields }: LoggedMealRow): LoggedMeal {
  return { ...fields, eaten: eaten === 1, recipe: parseRecipeSummary(recipeJson) };
}

/** Sorted by time. */
export async function selectLoggedMeals(
  reader: SqlReader,
  cleanseId: string,
  date: LocalDate,
): Promise<LoggedMeal[]> {
  const rows = await reader.selectRows<LoggedMealRow>(
    `${SELECT_LOGGED_MEALS} WHERE cleanse_id = ? AND date = ? ORDER BY time`,
    [cleanseId, date],
  );
  return rows.map(parseLoggedMeal);
}

/** Newest first. */
export async function selectRecentMeals(
  reader: SqlReader,
  cleanseId: string,
): Promise<LoggedMeal[]> {
  const rows = await reader.selectRows<LoggedMealRow>(
    `${SELECT_LOGGED_MEALS} WHERE cleanse_id = ? ORDER BY date DESC, time DESC LIMIT ?`,
    [cleanseId, RECENT_MEAL_LIMIT],
  );
  return rows.map(parseLoggedMeal);
}

export function upsertMealEntries(
  transaction: Transaction,
  entries: readonly MealEntry[],
): Promise<void> {
  const rows = entries.map((entry) => ({
    id: entry.id,
    cleanse_id: entry.cleanseId,
    date: entry.date,
    slot: entry.slot,
    recipe_id: entry.recipeId,
    free_text: entry.freeText,
    time: entry.time,
    eaten: Number(entry.eaten),
  }));
  return insertRows(transaction, 'meal_entry', rows, 'id');
}

export async function saveMealEntry(
  transaction: Transaction,
  entry: MealEntry,
  currentDate: LocalDate,
): Promise<void> {
  assertDateIsLoggable(entry.date, await selectCleanse(transaction, entry.cleanseId), currentDate);
  await upsertMealEntries(transaction, [entry]);
}

export function deleteMealEntry(transaction: Transaction, entryId: string): Promise<void> {
  return transaction.runStatement('DELETE FROM meal_entry WHERE id = ?', [entryId]);
}
