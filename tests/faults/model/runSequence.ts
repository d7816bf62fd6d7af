import { synchronizeCleanseStatus } from '@/database/repositories/cleanseRepository';

import { USER_ACTIONS } from './actions';
import { updateNewestStatus } from './cleanseModel';
import { createDevice, DEVICE_EVENTS } from './device';
import { expectIntactFile } from './invariants';
import { createEmptyModel } from './model';
import { getDateInTimeZone } from './modelDates';
import { createRandom } from './random';
import { createIdFactory, runStep, type StepResult } from './runStep';
import type { Action, ActionContext, SavedBackup, Step } from './step';

const DEVICE_EVENT_PROBABILITY = 0.1;
const UNDO_PROBABILITY = 0.3;
/** Stands for the 8 seconds for which an undo is offered. */
const UNDO_STEP_COUNT = 5;
const REPORTED_STEP_COUNT = 8;

interface NamedAction {
  name: string;
  action: Action;
}

export interface StepRecord {
  name: string;
  time: string;
  input: unknown;
  outcome?: StepResult['outcome'];
}

const WEIGHTED_ACTIONS = Object.entries(USER_ACTIONS).flatMap(([name, [action, frequency]]) =>
  Array<NamedAction>(frequency).fill({ name, action }),
);

function createForegroundStep(context: ActionContext): Step {
  return {
    write: (transaction, { now }) => synchronizeCleanseStatus(transaction, now),
    changes: { cleanses: updateNewestStatus(context.model.cleanses, context) },
  };
}

function describeFailure(error: unknown, seed: number, records: StepRecord[]): Error {
  const lines = records.slice(-REPORTED_STEP_COUNT).map((record) => JSON.stringify(record));
  const heading = `seed ${seed} failed at stepIndex ${records.length - 1}; the last steps were:`;
  return new Error([heading, ...lines, String(error)].join('\n'), { cause: error });
}

/** Runs `stepCount` random steps on the fresh install at `databasePath`. */
export async function runSequence(
  seed: number,
  stepCount: number,
  databasePath: string,
): Promise<StepRecord[]> {
  const random = createRandom(seed);
  const device = await createDevice(databasePath);
  const records: StepRecord[] = [];
  const backups: SavedBackup[] = [];
  let model = createEmptyModel();
  let undoStack: (NamedAction & { lastStepIndex: number })[] = [];

  async function pickAction(): Promise<NamedAction> {
    undoStack = undoStack.filter(({ lastStepIndex }) => records.length <= lastStepIndex);
    if (random.pickBoolean(DEVICE_EVENT_PROBABILITY)) {
      const [name, applyEvent] = random.pickElement(Object.entries(DEVICE_EVENTS));
      await applyEvent(device, random);
      undoStack = [];
      return { name, action: createForegroundStep };
    }
    const undo = random.pickBoolean(UNDO_PROBABILITY) ? undoStack.at(-1) : undefined;
    return undo ?? random.pickElement(WEIGHTED_ACTIONS);
  }

  async function runAction({ name, action }: NamedAction): Promise<void> {
    const stepIndex = records.length;
    const now = new Date(device.now.getTime() + 1000);
    device.now = now;
    const today = getDateInTimeZone(now, device.timeZone);
    const createId = createIdFactory(stepIndex);
    const context = { model, random, stepIndex, now, today, createId, backups };
    const step = action(context);
    if (!step) return;

    const time = `${now.toISOString()} ${device.timeZone}`;
    const record: StepRecord = { name, time, input: step.input };
    records.push(record);
    const result = await runStep(device, step, context);
    record.outcome = result.outcome;
    model = result.model;
    if (result.outcome !== 'committed') return;

    undoStack = step.clearsUndo ? [] : undoStack.filter((undo) => undo.action !== action);
    const undoAction = step.createUndo?.(result.value);
    const lastStepIndex = stepIndex + UNDO_STEP_COUNT;
    if (undoAction) undoStack.push({ name: `undo ${name}`, action: undoAction, lastStepIndex });
  }

  try {
    while (records.length < stepCount) await runAction(await pickAction());
    await expectIntactFile(device.database);
    return records;
  } catch (error) {
    throw describeFailure(error, seed, records);
  } finally {
    device.connection.close();
  }
}
