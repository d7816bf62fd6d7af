import { getCleanseDayDate, type Cleanse } from '@/domain/cleanse';
import {
  createDefaultReminder,
  REMINDER_KINDS,
  type Reminder,
  type ReminderKind,
} from '@/domain/reminder';

import type { SqlReader, Transaction } from '../database';
import { insertRows } from '../insertRows';
import { selectPlanMeals } from './planRepository';

export interface ReminderChange extends Partial<Reminder> {
  kind: ReminderKind;
}

/** Returns one reminder of each kind; a kind that was never changed has no row and is off. */
export async function selectReminders(reader: SqlReader): Promise<Reminder[]> {
  const rows = await reader.selectRows<Omit<Reminder, 'isEnabled'> & { isEnabled: number }>(
    'SELECT kind, is_enabled AS isEnabled, time FROM reminder',
  );
  return REMINDER_KINDS.map((kind) => {
    const row = rows.find((candidate) => candidate.kind === kind);
    return row ? { ...row, isEnabled: row.isEnabled === 1 } : createDefaultReminder(kind);
  });
}

export async function updateReminder(
  transaction: Transaction,
  change: ReminderChange,
): Promise<void> {
  const reminders = await selectReminders(transaction);
  const rows = reminders
    .filter(({ kind }) => kind === change.kind)
    .map((reminder) => ({ ...reminder, ...change }))
    .map(({ kind, isEnabled, time }) => ({ kind, is_enabled: Number(isEnabled), time }));
  await insertRows(transaction, 'reminder', rows, 'kind');
}

/**
 * Returns the days for which `selectPreparationTasks` has an incomplete task, in two statements
 * for the whole cleanse.
 */
export async function selectUnpreparedDayNumbers(
  reader: SqlReader,
  cleanse: Cleanse,
): Promise<number[]> {
  const meals = (await selectPlanMeals(reader, cleanse.id)).map(({ dayNumber, recipeId }) => ({
    dayNumber,
    recipeId,
    date: getCleanseDayDate(cleanse.startDate, dayNumber),
  }));
  const rows = await reader.selectRows<{ dayNumber: number }>(
    `SELECT DISTINCT meal.value ->> 'dayNumber' AS dayNumber
     FROM json_each(?) AS meal
     JOIN recipe ON recipe.id = meal.value ->> 'recipeId'
     JOIN json_each(recipe.advance_preparations_json) AS task
     WHERE NOT EXISTS (
       SELECT 1 FROM completed_preparation
       WHERE date = meal.value ->> 'date' AND recipe_id = recipe.id
         AND ingredient_id = task.value ->> 'ingredientId'
     )
     ORDER BY dayNumber`,
    [JSON.stringify(meals)],
  );
  return rows.map(({ dayNumber }) => dayNumber);
}
