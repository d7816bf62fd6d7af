import { dayGuidelines } from '@/content';
import type { Database } from '@/database/database';
import type { TableRow } from '@/database/insertRows';
import { selectCleanses } from '@/database/repositories/cleanseRepository';
import { selectGroceryItems } from '@/database/repositories/groceryRepository';
import { selectCleanseStatistics } from '@/database/repositories/statisticsRepository';
import { selectLastWorkoutEntry } from '@/database/repositories/workoutRepository';
import { USER_TABLE_NAMES } from '@/domain/backup';
import { readUserTables } from '@tests/support/backupFixtures';

import { isDateInWindow } from './cleanseModel';
import { getExpectedTables, type Model } from './model';
import { isRecipeAllowed, type ModelPlanMeal } from './planModel';

/** Compares as JSON first, because `toEqual` would dominate the duration of the test. */
function expectSameValue(description: string, value: unknown, expectedValue: unknown): void {
  if (JSON.stringify(value) === JSON.stringify(expectedValue)) return;
  expect({ [description]: value }).toEqual({ [description]: expectedValue });
}

function serializeRows(rows: readonly TableRow[], columns: readonly string[]): string[] {
  return rows.map((row) => JSON.stringify(columns.map((column) => row[column]))).sort();
}

function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

async function expectTablesToMatch(database: Database, model: Model): Promise<void> {
  const tables = await readUserTables(database);
  const expectedTables = getExpectedTables(model);
  for (const tableName of USER_TABLE_NAMES) {
    const [rows, expectedRows] = [tables[tableName], expectedTables[tableName]];
    const columns = Object.keys(rows[0] ?? expectedRows[0] ?? {}).filter(
      (column) => column !== 'sequence_number',
    );
    expectSameValue(tableName, serializeRows(rows, columns), serializeRows(expectedRows, columns));
  }
}

async function expectCreationOrder(database: Database, model: Model): Promise<void> {
  const getIds = (entities: readonly { id: string }[]): string[] => entities.map(({ id }) => id);
  const cleanses = (await selectCleanses(database)).reverse();
  expectSameValue('cleanse order', getIds(cleanses), getIds(model.cleanses));
  const groceryItems = await selectGroceryItems(database);
  expectSameValue('grocery order', getIds(groceryItems), getIds(model.groceryItems));
  const lastWorkout = await selectLastWorkoutEntry(database);
  expectSameValue('last workout', lastWorkout?.id, model.workouts.at(-1)?.id);
}

async function expectOnlyNewestCleanseOpen(database: Database): Promise<void> {
  const [, ...olderCleanses] = await selectCleanses(database);
  const openCleanses = olderCleanses.filter(({ endedAt }) => endedAt === null);
  expectSameValue('older open cleanses', openCleanses, []);
}

/** Water and weight count in every window that contains their date. */
async function expectWindowTotals(database: Database, model: Model): Promise<void> {
  const cleanse = model.cleanses.at(-1);
  if (!cleanse) return;
  const { days, weightChangeKg } = await selectCleanseStatistics(database, cleanse);

  const waterLogs = model.waterLogs.filter(({ date }) => isDateInWindow(date, cleanse));
  expectSameValue(
    'total glasses',
    sumNumbers(days.map(({ glassCount }) => glassCount)),
    sumNumbers(waterLogs.map(({ glasses }) => glasses)),
  );
  const [firstWeight, ...laterWeights] = model.weights
    .filter(({ date }) => isDateInWindow(date, cleanse))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
  const lastWeight = laterWeights.at(-1);
  const expectedChangeKg =
    firstWeight && lastWeight ? lastWeight.weightKg - firstWeight.weightKg : null;
  expectSameValue('change since start', weightChangeKg, expectedChangeKg);
}

/** Each cleanse stores every meal of every day. */
function expectCompletePlans({ cleanses, planMeals }: Model): void {
  const expectedMealCount = sumNumbers(dayGuidelines.map(({ meals }) => meals.length));
  for (const { id } of cleanses) {
    const meals = planMeals.filter(({ cleanseId }) => cleanseId === id);
    expectSameValue('planned meal count', meals.length, expectedMealCount);
  }
}

export function expectMealsToFitPreferences(meals: ModelPlanMeal[], model: Model): void {
  const conflicts = meals.filter(
    ({ recipeId }) => recipeId !== null && !isRecipeAllowed(recipeId, model.preferences),
  );
  expectSameValue('meals that conflict with the preferences', conflicts, []);
}

export async function expectInvariants(database: Database, model: Model): Promise<void> {
  await expectTablesToMatch(database, model);
  await expectCreationOrder(database, model);
  await expectOnlyNewestCleanseOpen(database);
  await expectWindowTotals(database, model);
  expectCompletePlans(model);
}

export async function expectIntactFile(database: Database): Promise<void> {
  expect(await database.selectRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await database.selectRows('PRAGMA foreign_key_check')).toEqual([]);
}
