import {
  deleteWeightEntry,
  saveWeightEntry,
  upsertWeightEntry,
} from '@/database/repositories/weightRepository';
import type { WeightEntry } from '@/domain/weight/weight';

import type { ActionContext, ActionTable, Step } from '../step';
import { OVERLONG_NOTE, pickNote, pickRecentDate } from './inputs';

const KILOGRAMS_PER_POUND = 0.45359237;
const VALID_WEIGHTS_KG = [44 * KILOGRAMS_PER_POUND, 150 * KILOGRAMS_PER_POUND, 69.98, 70, 300];
const INVALID_WEIGHTS_KG = [43.9 * KILOGRAMS_PER_POUND, 300.1];

/** The note of a replaced entry is kept unless `entry` has one. */
export function replaceWeightOnDate(weights: WeightEntry[], entry: WeightEntry): WeightEntry[] {
  const replacedEntry = weights.find(({ id, date }) => date === entry.date && id !== entry.id);
  const otherEntries = weights.filter(({ id, date }) => date !== entry.date && id !== entry.id);
  return [...otherEntries, { ...entry, note: entry.note ?? replacedEntry?.note ?? null }];
}

function createSaveStep(context: ActionContext): Step {
  const { model, random, today, createId } = context;
  const editedEntry = random.pickBoolean() ? null : random.pickElement([null, ...model.weights]);
  const isWeightValid = random.pickBoolean(0.9);
  const entry = {
    id: editedEntry?.id ?? createId(),
    date: editedEntry && random.pickBoolean() ? editedEntry.date : pickRecentDate(context),
    weightKg: random.pickElement(isWeightValid ? VALID_WEIGHTS_KG : INVALID_WEIGHTS_KG),
    note: pickNote(random),
  };
  // An entry that a clock change left in the future stays editable on its own date.
  const isDateValid = entry.date <= today || entry.date === editedEntry?.date;
  return {
    input: entry,
    isValid: isWeightValid && isDateValid && entry.note !== OVERLONG_NOTE,
    write: (transaction, { currentDate }) => saveWeightEntry(transaction, entry, currentDate),
    changes: { weights: replaceWeightOnDate(model.weights, entry) },
  };
}

function createDeleteStep({ model, random }: ActionContext): Step | null {
  if (model.weights.length === 0) return null;
  const entry = random.pickElement(model.weights);
  return {
    input: entry,
    write: (transaction) => deleteWeightEntry(transaction, entry.id),
    changes: { weights: model.weights.filter((weight) => weight !== entry) },
    createUndo: () => (undoContext) => ({
      // An undo must not overwrite a weight that was saved after the delete.
      isValid: undoContext.model.weights.every(({ date }) => date !== entry.date),
      write: (transaction) => upsertWeightEntry(transaction, entry),
      changes: { weights: [...undoContext.model.weights, entry] },
    }),
  };
}

export const WEIGHT_ACTIONS: ActionTable = {
  saveWeight: [createSaveStep, 10],
  deleteWeight: [createDeleteStep, 3],
};
