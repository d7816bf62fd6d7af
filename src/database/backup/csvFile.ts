import { unparse } from 'papaparse';

import { CSV_STRINGS } from '@/constants/strings/backup';
import { MEAL_SLOT_LABELS } from '@/constants/strings/common';
import { WORKOUT_TYPE_LABELS } from '@/constants/strings/workouts';
import type { LocalDate } from '@/domain/localDate';
import { MEAL_SLOTS, type MealSlot } from '@/domain/meal/mealSlot';
import { sumValues } from '@/domain/numbers';
import type { UnitSystem } from '@/domain/settings';
import { getWaterVolume } from '@/domain/water';
import { formatWeightValue, WEIGHT_UNITS } from '@/domain/weight/weight';
import type { TextFile } from '@/services/fileTransfer';

import type { Transaction } from '../database';
import { selectDailyLogs, type DailyLog } from './dailyLogs';

export interface CsvOptions {
  currentDate: LocalDate;
  unitSystem: UnitSystem;
  localeTag: string;
}

type Column = [header: string, getCell: (log: DailyLog) => string | number | null | undefined];

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's default pattern does not match text that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;
const ENTRY_SEPARATOR = ' | ';

function formatMeals({ meals }: DailyLog, slot: MealSlot): string {
  return meals
    .filter((meal) => meal.slot === slot)
    .map(({ title, time, eaten }) => CSV_STRINGS.meal(title, time, eaten === 1))
    .join(ENTRY_SEPARATOR);
}

function formatWorkouts({ workouts }: DailyLog): string {
  return workouts
    .map(({ type, minutes, note }) => CSV_STRINGS.workout(WORKOUT_TYPE_LABELS[type], minutes, note))
    .join(ENTRY_SEPARATOR);
}

function sumWorkoutMinutes({ workouts }: DailyLog): number | null {
  return workouts.length > 0 ? sumValues(workouts.map(({ minutes }) => minutes)) : null;
}

function createColumns(unitSystem: UnitSystem, decimalSeparator: string): Column[] {
  return [
    [CSV_STRINGS.date, (log) => log.date],
    [CSV_STRINGS.cleanseDay, (log) => log.dayNumber],
    ...MEAL_SLOTS.map((slot): Column => [MEAL_SLOT_LABELS[slot], (log) => formatMeals(log, slot)]),
    [CSV_STRINGS.waterGlasses, ({ water }) => water?.glasses],
    [
      CSV_STRINGS.waterVolume(getWaterVolume(1, unitSystem).unit),
      ({ water }) => water && getWaterVolume(water.glasses, unitSystem).amount,
    ],
    [CSV_STRINGS.workoutMinutes, sumWorkoutMinutes],
    [CSV_STRINGS.workouts, formatWorkouts],
    [
      CSV_STRINGS.weight(WEIGHT_UNITS[unitSystem]),
      ({ weight }) =>
        weight && formatWeightValue(weight.weightKg, unitSystem).replace('.', decimalSeparator),
    ],
    [CSV_STRINGS.weightNote, ({ weight }) => weight?.note],
    [CSV_STRINGS.energy, ({ checkIn }) => checkIn?.energyLevel],
    [CSV_STRINGS.checkInNote, ({ checkIn }) => checkIn?.note],
  ];
}

/** Returns null when there is no day to export. */
export async function createCsvFile(
  transaction: Transaction,
  { currentDate, unitSystem, localeTag }: CsvOptions,
): Promise<TextFile | null> {
  const logs = await selectDailyLogs(transaction, currentDate);
  if (logs.length === 0) return null;

  // In a region with a decimal comma, Excel splits columns at semicolons.
  const usesDecimalComma = new Intl.NumberFormat(localeTag).format(0.5).includes(',');
  const columns = createColumns(unitSystem, usesDecimalComma ? ',' : '.');
  const csv = unparse(
    {
      fields: columns.map(([header]) => header),
      data: logs.map((log) => columns.map(([, getCell]) => getCell(log))),
    },
    { delimiter: usesDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN },
  );
  return {
    name: `upbeet-log-${currentDate}.csv`,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + csv,
  };
}
