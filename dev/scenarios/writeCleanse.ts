import { startCleanse } from '@/database/cleanseLifecycle';
import { upsertMealEntries } from '@/database/repositories/mealRepository';
import { selectPlannedMeals } from '@/database/repositories/planRepository';
import { changeWaterGlasses } from '@/database/repositories/waterRepository';
import { upsertWeightEntry } from '@/database/repositories/weightRepository';
import { upsertWorkoutEntry } from '@/database/repositories/workoutRepository';
import { getCleanseDayDate, type Cleanse } from '@/domain/cleanse';
import { addDaysToDate, type LocalDate } from '@/domain/localDate';
import type { MealEntry } from '@/domain/meal/meal';
import { createIntegerSequence } from '@/domain/numbers';
import { createDefaultSettings } from '@/domain/settings';
import type { WorkoutEntry } from '@/domain/workout';

import type { ScenarioContext } from './scenarioContext';
import { writeCheckIns } from './writeCheckIns';

export const STARTING_WEIGHT_KG = 70.6;
export const DAILY_WEIGHT_LOSS_KG = 0.1;

const MEAL_TIMES = { breakfast: '07:40', lunch: '12:30', snack: '16:10', dinner: '19:00' };
const DAILY_GLASSES = [8, 7, 9, 8, 6, 8, 7];
const WEIGHT_OFFSETS_KG = [0, -0.1, 0.2, -0.2, -0.3, 0.1, -0.2];
const DAILY_WORKOUTS: (Pick<WorkoutEntry, 'type' | 'minutes'> | null)[] = [
  { type: 'yoga', minutes: 20 },
  { type: 'walk', minutes: 30 },
  null,
  { type: 'cycling', minutes: 45 },
  { type: 'walk', minutes: 25 },
  { type: 'strength', minutes: 35 },
  null,
];

/** Starts a cleanse on which the current date is `currentDayNumber`. */
export async function writeCleanse(
  { transaction, now, currentDate, createId }: ScenarioContext,
  currentDayNumber: number,
): Promise<Cleanse> {
  const startDate = addDaysToDate(currentDate, 1 - currentDayNumber);
  const { cleanse } = await startCleanse(
    transaction,
    { startDate, unitSystem: 'metric', startingWeightKg: null },
    { now, createId, settings: createDefaultSettings('metric') },
  );
  return cleanse;
}

export function writeWeight(
  { transaction, createId }: ScenarioContext,
  date: LocalDate,
  weightKg: number,
): Promise<void> {
  const roundedWeightKg = Math.round(weightKg * 10) / 10;
  return upsertWeightEntry(transaction, {
    id: createId(),
    date,
    weightKg: roundedWeightKg,
    note: null,
  });
}

async function writeDayLog(
  context: ScenarioContext,
  cleanse: Cleanse,
  dayNumber: number,
  startingWeightKg: number,
): Promise<void> {
  const { transaction, currentDate, createId } = context;
  const date = getCleanseDayDate(cleanse.startDate, dayNumber);
  const isCurrentDay = date === currentDate;
  const weekdayIndex = (dayNumber - 1) % DAILY_GLASSES.length;
  // The current day is logged up to lunch, and every fifth day stops before dinner.
  const lastMealTime = isCurrentDay ? '12:30' : dayNumber % 5 === 3 ? '16:10' : '19:00';

  const plannedMeals = await selectPlannedMeals(transaction, cleanse.id, dayNumber);
  const mealEntries = plannedMeals.flatMap(({ slot, recipe }): MealEntry[] => {
    const time = MEAL_TIMES[slot];
    if (!recipe || time > lastMealTime) return [];
    const food = { recipeId: recipe.id, freeText: null };
    return [{ id: createId(), cleanseId: cleanse.id, date, slot, ...food, time, eaten: true }];
  });
  await upsertMealEntries(transaction, mealEntries);

  const glassDelta = isCurrentDay ? 5 : (DAILY_GLASSES[weekdayIndex] ?? 0);
  await changeWaterGlasses(transaction, { date, glassDelta }, currentDate);

  const workout = DAILY_WORKOUTS[weekdayIndex];
  if (workout) {
    const entry = { id: createId(), cleanseId: cleanse.id, date, note: null, ...workout };
    await upsertWorkoutEntry(transaction, entry);
  }

  const weightKg =
    startingWeightKg -
    DAILY_WEIGHT_LOSS_KG * (dayNumber - 1) +
    (WEIGHT_OFFSETS_KG[weekdayIndex] ?? 0);
  await writeWeight(context, date, weightKg);
}

/** Starts a cleanse as `writeCleanse` does, and logs its first `loggedDayCount` days. */
export async function writeLoggedCleanse(
  context: ScenarioContext,
  currentDayNumber: number,
  loggedDayCount: number,
  startingWeightKg = STARTING_WEIGHT_KG,
): Promise<Cleanse> {
  const cleanse = await writeCleanse(context, currentDayNumber);
  for (const dayNumber of createIntegerSequence(1, loggedDayCount)) {
    await writeDayLog(context, cleanse, dayNumber, startingWeightKg);
  }
  await writeCheckIns(context, cleanse, loggedDayCount);
  return cleanse;
}
