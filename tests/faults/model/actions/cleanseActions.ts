import { startCleanse } from '@/database/cleanseLifecycle';
import {
  abandonOpenCleanse,
  updateCleanseStartDate,
} from '@/database/repositories/cleanseRepository';
import type { Cleanse } from '@/domain/cleanse';

import { getOpenCleanse, isValidStartDate, updateNewestStatus } from '../cleanseModel';
import { upsertElement, type Model } from '../model';
import { addDays } from '../modelDates';
import { getDayMeals } from '../planModel';
import type { ActionContext, ActionTable, Step } from '../step';
import { DEFAULT_SETTINGS } from './settingsActions';
import { replaceWeightOnDate } from './weightActions';

const START_DAY_OFFSETS = [-40, -28, -27, -20, -9, -3, -1, 0, 0, 1, 2, 5, 14, 15];
const DAY_NUMBERS = Array.from({ length: 28 }, (_, dayIndex) => dayIndex + 1);

function transferNextPlan(model: Model, cleanseId: string): Partial<Model> {
  const nextMeals = DAY_NUMBERS.flatMap((dayNumber) => getDayMeals(model, null, dayNumber));
  return {
    planMeals: [
      ...model.planMeals.filter((meal) => meal.cleanseId !== null),
      ...nextMeals.map((meal) => ({ ...meal, cleanseId })),
    ],
    shoppedDays: model.shoppedDays.map((day) => ({
      ...day,
      cleanseId: day.cleanseId ?? cleanseId,
    })),
  };
}

function createStartStep(context: ActionContext): Step {
  const { model, random, now, today, createId } = context;
  const input = {
    startDate: addDays(today, random.pickElement(START_DAY_OFFSETS)),
    unitSystem: random.pickElement(['standard', 'metric'] as const),
    startingWeightKg: random.pickElement([null, 70, 82.35, 300.1]),
  };
  const { startDate, unitSystem, startingWeightKg: weightKg } = input;
  const settings = model.settings ?? DEFAULT_SETTINGS;
  const cleanses = updateNewestStatus(model.cleanses, context);
  const cleanse: Cleanse = {
    id: createId(),
    startDate,
    status: 'planned',
    createdAt: now.toISOString(),
    endedAt: null,
    abandonedDate: null,
  };
  const date = startDate < today ? startDate : today;
  return {
    input,
    isValid:
      !getOpenCleanse({ cleanses }) &&
      isValidStartDate(startDate, cleanses, today) &&
      weightKg !== 300.1,
    write: (transaction, writeContext) =>
      startCleanse(transaction, input, { ...writeContext, settings }),
    changes: {
      ...transferNextPlan(model, cleanse.id),
      cleanses: updateNewestStatus([...cleanses, cleanse], context),
      settings: { ...settings, unitSystem, onboarded: true },
      weights: weightKg
        ? replaceWeightOnDate(model.weights, { id: createId(), date, weightKg, note: null })
        : model.weights,
    },
    isReplanned: ({ cleanseId }) =>
      model.preferences !== null && (cleanseId === null || cleanseId === cleanse.id),
    // Filling in the start form outlasts an undo.
    clearsUndo: true,
  };
}

function createMoveStep(context: ActionContext): Step | null {
  const { model, random, today } = context;
  const cleanses = updateNewestStatus(model.cleanses, context);
  const cleanse = cleanses.at(-1);
  if (!cleanse) return null;
  const startDate = addDays(today, random.pickElement(START_DAY_OFFSETS));
  const movedCleanses = upsertElement(cleanses, { ...cleanse, startDate }, 'id');
  return {
    input: startDate,
    isValid: cleanse.status === 'planned' && isValidStartDate(startDate, cleanses, today),
    write: (transaction, { now }) => updateCleanseStartDate(transaction, startDate, now),
    changes: { cleanses: updateNewestStatus(movedCleanses, context) },
  };
}

function createAbandonStep(context: ActionContext): Step {
  const cleanses = updateNewestStatus(context.model.cleanses, context);
  const openCleanse = getOpenCleanse({ cleanses });
  const ending = { endedAt: context.now.toISOString(), abandonedDate: context.today };
  return {
    write: (transaction, { now }) => abandonOpenCleanse(transaction, now),
    changes: {
      cleanses: cleanses.map((cleanse) =>
        cleanse === openCleanse ? { ...cleanse, ...ending, status: 'abandoned' } : cleanse,
      ),
    },
  };
}

export const CLEANSE_ACTIONS: ActionTable = {
  startCleanse: [createStartStep, 7],
  moveStartDate: [createMoveStep, 3],
  abandonCleanse: [createAbandonStep, 2],
};
