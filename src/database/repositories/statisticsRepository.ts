import {
  CLEANSE_DAY_NUMBERS,
  getCleanseDayDate,
  getCleanseWindow,
  type Cleanse,
} from '@/domain/cleanse';
import type { CleanseStatistics, DayStatistics } from '@/domain/cleanseStatistics';
import type { LocalDate } from '@/domain/localDate';
import { getWeightChangeKg } from '@/domain/weight/weightSeries';

import type { SqlReader } from '../database';
import { selectCheckInsInRange } from './checkInRepository';
import { selectWeightSamples } from './weightHistoryRepository';

type DatedRow<Column extends keyof DayStatistics> = Pick<DayStatistics, Column> & {
  date: LocalDate;
};

const EMPTY_DAY = { eatenMealCount: 0, eatenSlotCount: 0, glassCount: 0, workoutMinutes: 0 };

/** Meals and workouts are selected by cleanse; water, weights and check-ins by its window. */
export async function selectCleanseStatistics(
  reader: SqlReader,
  cleanse: Cleanse,
): Promise<CleanseStatistics> {
  const window = getCleanseWindow(cleanse);
  const [mealRows, workoutRows, waterRows, weightSamples, checkIns] = await Promise.all([
    reader.selectRows<DatedRow<'eatenMealCount' | 'eatenSlotCount'>>(
      `SELECT date, COUNT(*) AS eatenMealCount, COUNT(DISTINCT slot) AS eatenSlotCount
       FROM meal_entry WHERE cleanse_id = ? AND eaten = 1 GROUP BY date`,
      [cleanse.id],
    ),
    reader.selectRows<DatedRow<'workoutMinutes'>>(
      `SELECT date, SUM(minutes) AS workoutMinutes
       FROM workout_entry WHERE cleanse_id = ? GROUP BY date`,
      [cleanse.id],
    ),
    reader.selectRows<DatedRow<'glassCount'>>(
      'SELECT date, glasses AS glassCount FROM water_log WHERE date BETWEEN ? AND ?',
      [window.startDate, window.endDate],
    ),
    selectWeightSamples(reader, window),
    selectCheckInsInRange(reader, window),
  ]);

  const valuesByDate = new Map<LocalDate, Partial<DayStatistics>>();
  for (const { date, ...values } of [...mealRows, ...workoutRows, ...waterRows]) {
    valuesByDate.set(date, { ...valuesByDate.get(date), ...values });
  }
  const days = CLEANSE_DAY_NUMBERS.map((dayNumber) => ({
    dayNumber,
    ...EMPTY_DAY,
    ...valuesByDate.get(getCleanseDayDate(cleanse.startDate, dayNumber)),
  }));
  return { cleanse, days, checkIns, weightChangeKg: getWeightChangeKg(weightSamples) };
}
