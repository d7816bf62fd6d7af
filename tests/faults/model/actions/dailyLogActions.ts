import {
  deleteCheckIn,
  saveCheckIn,
  upsertCheckIns,
} from '@/database/repositories/checkInRepository';
import { changeWaterGlasses } from '@/database/repositories/waterRepository';
import { ENERGY_LEVELS } from '@/domain/checkIn';

import { upsertElement } from '../model';
import type { ActionContext, ActionTable, Step } from '../step';
import { OVERLONG_NOTE, pickNote, pickRecentDate } from './inputs';

function createWaterStep(context: ActionContext): Step {
  const { model, random, today } = context;
  const date = pickRecentDate(context);
  // The app passes only 1 and -1; 39 stands for a run of taps, so that the maximum is reached.
  const glassDelta = random.pickElement([-1, -1, 1, 1, 1, 39]);
  const storedGlasses = model.waterLogs.find((log) => log.date === date)?.glasses ?? 0;
  const glasses = Math.min(Math.max(storedGlasses + glassDelta, 0), 40);
  return {
    input: { date, glassDelta },
    isValid: date <= today,
    write: (transaction, { currentDate }) =>
      changeWaterGlasses(transaction, { date, glassDelta }, currentDate),
    changes: { waterLogs: upsertElement(model.waterLogs, { date, glasses }, 'date') },
  };
}

function createSaveCheckInStep(context: ActionContext): Step {
  const { model, random, today } = context;
  const change = {
    date: pickRecentDate(context),
    energyLevel: random.pickElement(ENERGY_LEVELS),
    ...(random.pickBoolean() && { note: pickNote(random) }),
  };
  const storedCheckIn = model.checkIns.find(({ date }) => date === change.date);
  const checkIn = { note: null, ...storedCheckIn, ...change };
  return {
    input: change,
    isValid: (change.date <= today || storedCheckIn !== undefined) && change.note !== OVERLONG_NOTE,
    write: (transaction, { currentDate }) => saveCheckIn(transaction, change, currentDate),
    changes: { checkIns: upsertElement(model.checkIns, checkIn, 'date') },
  };
}

function createDeleteCheckInStep({ model, random }: ActionContext): Step | null {
  if (model.checkIns.length === 0) return null;
  const checkIn = random.pickElement(model.checkIns);
  return {
    input: checkIn,
    write: (transaction) => deleteCheckIn(transaction, checkIn.date),
    changes: { checkIns: model.checkIns.filter((other) => other !== checkIn) },
    createUndo: () => (undoContext) => ({
      write: (transaction) => upsertCheckIns(transaction, [checkIn]),
      changes: { checkIns: upsertElement(undoContext.model.checkIns, checkIn, 'date') },
    }),
  };
}

export const DAILY_LOG_ACTIONS: ActionTable = {
  changeWater: [createWaterStep, 14],
  saveCheckIn: [createSaveCheckInStep, 6],
  deleteCheckIn: [createDeleteCheckInStep, 2],
};
