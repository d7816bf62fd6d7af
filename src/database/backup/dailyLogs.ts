import { getCleanseDayDate, getLastLoggableDayNumber } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import type { MealEntry } from '@/domain/meal/meal';
import { createIntegerSequence } from '@/domain/numbers';
import type { WeightEntry } from '@/domain/weight/weight';
import type { WorkoutEntry } from '@/domain/workout';

import type { Transaction } from '../database';
import { selectCleanses } from '../repositories/cleanseRepository';

type DailyMeal = Pick<MealEntry, 'slot' | 'time'> & { title: string; eaten: 0 | 1 };
type DailyWorkout = Pick<WorkoutEntry, 'type' | 'minutes' | 'note'>;
type DailyWater = { glasses: number };
type DailyWeight = Pick<WeightEntry, 'weightKg' | 'note'>;
type DailyCheckIn = { energyLevel: number; note: string | null };

export interface DailyLog {
  date: LocalDate;
  /** Of the newest cleanse that contains `date`. */
  dayNumber?: number;
  meals: DailyMeal[];
  workouts: DailyWorkout[];
  water?: DailyWater;
  weight?: DailyWeight;
  checkIn?: DailyCheckIn;
}

const SELECT_MEALS = `
  SELECT date, slot, time, eaten, COALESCE(recipe.title, free_text) AS title
  FROM meal_entry LEFT JOIN recipe ON recipe.id = recipe_id ORDER BY time`;
const SELECT_WORKOUTS =
  'SELECT date, type, minutes, note FROM workout_entry ORDER BY sequence_number';
const SELECT_WATER = 'SELECT date, glasses FROM water_log';
const SELECT_WEIGHTS = 'SELECT date, weight_kg AS weightKg, note FROM weight_entry';
const SELECT_CHECK_INS = 'SELECT date, energy_level AS energyLevel, note FROM check_in';

/** Returns every cleanse day up to `currentDate` and every other date with an entry, in order. */
export async function selectDailyLogs(
  transaction: Transaction,
  currentDate: LocalDate,
): Promise<DailyLog[]> {
  const logsByDate = new Map<LocalDate, DailyLog>();

  function getOrCreateLog(date: LocalDate): DailyLog {
    const log = logsByDate.get(date) ?? { date, meals: [], workouts: [] };
    logsByDate.set(date, log);
    return log;
  }

  async function addRows<Row>(
    sql: string,
    addRow: (log: DailyLog, row: Row) => unknown,
  ): Promise<void> {
    const rows = await transaction.selectRows<Row & { date: LocalDate }>(sql);
    for (const row of rows) addRow(getOrCreateLog(row.date), row);
  }

  for (const cleanse of await selectCleanses(transaction)) {
    const lastDayNumber = getLastLoggableDayNumber(cleanse, currentDate);
    for (const dayNumber of createIntegerSequence(1, lastDayNumber)) {
      getOrCreateLog(getCleanseDayDate(cleanse.startDate, dayNumber)).dayNumber ??= dayNumber;
    }
  }
  await addRows<DailyMeal>(SELECT_MEALS, (log, meal) => log.meals.push(meal));
  await addRows<DailyWorkout>(SELECT_WORKOUTS, (log, workout) => log.workouts.push(workout));
  await addRows<DailyWater>(SELECT_WATER, (log, water) => (log.water = water));
  await addRows<DailyWeight>(SELECT_WEIGHTS, (log, weight) => (log.weight = weight));
  await addRows<DailyCheckIn>(SELECT_CHECK_INS, (log, checkIn) => (log.checkIn = checkIn));

  return [...logsByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}
