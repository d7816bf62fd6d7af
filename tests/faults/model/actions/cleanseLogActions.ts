import { recipes } from '@/content';
import {
  deleteMealEntry,
  saveMealEntry,
  upsertMealEntries,
} from '@/database/repositories/mealRepository';
import {
  deleteWorkoutEntry,
  saveWorkoutEntry,
  upsertWorkoutEntry,
} from '@/database/repositories/workoutRepository';
import type { MealEntry } from '@/domain/meal/meal';
import { MEAL_SLOTS } from '@/domain/meal/mealSlot';
import { WORKOUT_TYPES } from '@/domain/workout';

import { isDateInWindow } from '../cleanseModel';
import { upsertElement } from '../model';
import { addDays } from '../modelDates';
import type { ActionContext, ActionTable, Step } from '../step';
import { OVERLONG_NOTE, pickNote, pickRecentDate } from './inputs';

type EntryKey = Pick<MealEntry, 'id' | 'cleanseId' | 'date'>;

const RECIPE_IDS = recipes.slice(0, 3).map(({ id }) => id);
const VALID_FOODS = [
  ...RECIPE_IDS.map((recipeId) => ({ recipeId, freeText: null })),
  ...['x', "Zoë's 100% salad", '🥑'.repeat(80)].map((freeText) => ({ recipeId: null, freeText })),
];
const INVALID_FOODS = [
  { recipeId: null, freeText: null },
  { recipeId: null, freeText: 'a'.repeat(81) },
  { recipeId: 'unknown-recipe', freeText: null },
];

/** The key of one of `entries`, to edit it, or of a new entry. */
function pickEntryKey(context: ActionContext, entries: readonly EntryKey[]): EntryKey {
  const { model, random, createId } = context;
  if (entries.length > 0 && random.pickBoolean(0.3)) {
    const { id, cleanseId, date } = random.pickElement(entries);
    return { id, cleanseId, date };
  }
  const cleanse = random.pickElement(model.cleanses.slice(-2));
  const date = random.pickBoolean()
    ? pickRecentDate(context)
    : addDays(cleanse.startDate, random.pickElement([-1, 0, 0, 1, 27, 28]));
  return { id: createId(), cleanseId: cleanse.id, date };
}

function isLoggable({ cleanseId, date }: EntryKey, { model, today }: ActionContext): boolean {
  const cleanse = model.cleanses.find(({ id }) => id === cleanseId);
  return cleanse !== undefined && isDateInWindow(date, cleanse) && date <= today;
}

function createSaveMealStep(context: ActionContext): Step | null {
  const { model, random } = context;
  if (model.cleanses.length === 0) return null;
  const isFoodValid = random.pickBoolean(0.9);
  const entry: MealEntry = {
    ...pickEntryKey(context, model.meals),
    ...random.pickElement(isFoodValid ? VALID_FOODS : INVALID_FOODS),
    slot: random.pickElement(MEAL_SLOTS),
    time: random.pickElement(['00:00', '12:30', '23:59']),
    eaten: random.pickBoolean(),
  };
  return {
    input: entry,
    isValid: isFoodValid && isLoggable(entry, context),
    write: (transaction, { currentDate }) => saveMealEntry(transaction, entry, currentDate),
    changes: { meals: upsertElement(model.meals, entry, 'id') },
  };
}

function createDeleteMealStep({ model, random }: ActionContext): Step | null {
  if (model.meals.length === 0) return null;
  const entry = random.pickElement(model.meals);
  return {
    input: entry,
    write: (transaction) => deleteMealEntry(transaction, entry.id),
    changes: { meals: model.meals.filter((meal) => meal !== entry) },
    createUndo: () => (undoContext) => ({
      write: (transaction) => upsertMealEntries(transaction, [entry]),
      changes: { meals: [...undoContext.model.meals, entry] },
    }),
  };
}

function createSaveWorkoutStep(context: ActionContext): Step | null {
  const { model, random } = context;
  if (model.cleanses.length === 0) return null;
  const minutes = random.pickElement([0, 1, 20, 30, 45, 90, 600, 601]);
  const entry = {
    ...pickEntryKey(context, model.workouts),
    type: random.pickElement(WORKOUT_TYPES),
    minutes,
    note: pickNote(random),
  };
  return {
    input: entry,
    isValid:
      minutes >= 1 && minutes <= 600 && entry.note !== OVERLONG_NOTE && isLoggable(entry, context),
    write: (transaction, { currentDate }) => saveWorkoutEntry(transaction, entry, currentDate),
    changes: { workouts: upsertElement(model.workouts, entry, 'id') },
  };
}

function createDeleteWorkoutStep({ model, random }: ActionContext): Step | null {
  if (model.workouts.length === 0) return null;
  const entry = random.pickElement(model.workouts);
  return {
    input: entry,
    write: (transaction) => deleteWorkoutEntry(transaction, entry.id),
    changes: { workouts: model.workouts.filter((workout) => workout !== entry) },
    createUndo: () => (undoContext) => ({
      write: (transaction) => upsertWorkoutEntry(transaction, entry),
      // A restored workout counts as the most recently logged one.
      changes: { workouts: [...undoContext.model.workouts, entry] },
    }),
  };
}

export const CLEANSE_LOG_ACTIONS: ActionTable = {
  saveMeal: [createSaveMealStep, 14],
  deleteMeal: [createDeleteMealStep, 3],
  saveWorkout: [createSaveWorkoutStep, 12],
  deleteWorkout: [createDeleteWorkoutStep, 3],
};
