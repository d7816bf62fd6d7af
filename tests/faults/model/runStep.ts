import type { Database } from '@/database/database';
import { getLocalDate } from '@/domain/localDate';

import type { Device } from './device';
import { expectInvariants, expectMealsToFitPreferences } from './invariants';
import type { Model } from './model';
import type { ModelPlanMeal } from './planModel';
import type { ActionContext, Step } from './step';

const FAILURE_PROBABILITY = 0.2;

export interface StepResult {
  outcome: 'committed' | 'rejected' | 'failed';
  model: Model;
  /** What a committed write returned. */
  value?: unknown;
}

export function createIdFactory(stepIndex: number): () => string {
  let idCount = 0;
  return () => `id-${stepIndex}-${(idCount += 1)}`;
}

/** A write with fewer statements than the chosen number does not fail. */
function injectRandomFailure({ driver }: Device, { random }: ActionContext): void {
  const statementNumber = random.pickInteger(1, random.pickElement([3, 8, 40]));
  driver.statements.length = 0;
  driver.injectFailure((sql) => driver.statements.length === statementNumber && sql !== 'ROLLBACK');
}

async function adoptReplannedMeals(
  database: Database,
  model: Model,
  isReplanned: (meal: ModelPlanMeal) => boolean,
): Promise<Model> {
  const rows = await database.selectRows<ModelPlanMeal>(
    `SELECT cleanse_id AS cleanseId, day_number AS dayNumber, position, slot,
       recipe_id AS recipeId, is_user_choice AS isUserChoice
     FROM planned_meal ORDER BY cleanse_id, day_number, position`,
  );
  const replannedMeals = rows
    .map((row) => ({ ...row, isUserChoice: Boolean(row.isUserChoice) }))
    .filter(isReplanned);
  expectMealsToFitPreferences(replannedMeals, model);
  const keptMeals = model.planMeals.filter((meal) => !isReplanned(meal));
  return { ...model, planMeals: [...keptMeals, ...replannedMeals] };
}

async function attemptWrite(
  device: Device,
  step: Step,
  context: ActionContext,
): Promise<StepResult> {
  const { model, random, now, stepIndex } = context;
  const { isValid = true, isReplanned } = step;
  const writeContext = {
    now,
    currentDate: getLocalDate(now),
    createId: createIdFactory(stepIndex),
  };
  if (random.pickBoolean(FAILURE_PROBABILITY)) injectRandomFailure(device, context);
  const [result] = await Promise.allSettled([
    device.database.runTransaction((transaction) => step.write(transaction, writeContext)),
  ]);
  device.driver.injectFailure(null);

  if (result.status === 'rejected') {
    if (String(result.reason).includes('injected failure')) return { outcome: 'failed', model };
    if (isValid || result.reason instanceof TypeError) throw result.reason;
    return { outcome: 'rejected', model };
  }
  if (!isValid) throw new Error('the write was committed, but the model rejects its input');
  const changedModel = { ...model, ...step.changes };
  return {
    outcome: 'committed',
    value: result.value,
    model: isReplanned
      ? await adoptReplannedMeals(device.database, changedModel, isReplanned)
      : changedModel,
  };
}

/** Runs the write as `useWrite` does. One that is rejected or fails must change nothing. */
export async function runStep(
  device: Device,
  step: Step,
  context: ActionContext,
): Promise<StepResult> {
  const result = await attemptWrite(device, step, context);
  await expectInvariants(device.database, result.model);
  return result;
}
