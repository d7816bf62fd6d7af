import { setUpDatabaseFiles } from './databaseFile';
import { USER_ACTIONS } from './model/actions';
import { DEVICE_EVENTS } from './model/device';
import { runSequence, type StepRecord } from './model/runSequence';

const SEQUENCE_COUNT = 50;
const STEPS_PER_SEQUENCE = 200;
const TIMEOUT_MS = 600_000;

const UNDOABLE_ACTION_NAMES = [
  'addRecipeToGroceries',
  'clearAllGroceries',
  'clearCheckedGroceries',
  'deleteCheckIn',
  'deleteGroceryItem',
  'deleteMeal',
  'deleteWeight',
  'deleteWorkout',
  'resetPlanDay',
  'shopForPlan',
  'swapPlanMeal',
];
const ALL_STEP_NAMES = [
  ...Object.keys(USER_ACTIONS),
  ...Object.keys(DEVICE_EVENTS),
  ...UNDOABLE_ACTION_NAMES.map((name) => `undo ${name}`),
];
const REJECTABLE_ACTION_NAMES = [
  'addManualGroceryItem',
  'changeSettings',
  'changeWater',
  'editGroceryItem',
  'moveStartDate',
  'resetPlanDay',
  'restoreBackup',
  'saveCheckIn',
  'saveMeal',
  'savePreferences',
  'saveWeight',
  'saveWorkout',
  'startCleanse',
  'swapPlanMeal',
];

const createDatabaseFile = setUpDatabaseFiles();

function findNamesWithoutOutcome(
  records: StepRecord[],
  names: string[],
  outcome: StepRecord['outcome'],
) {
  return names.filter(
    (name) => !records.some((record) => record.name === name && record.outcome === outcome),
  );
}

test(
  'the database matches the model after each of 10,000 random actions',
  async () => {
    const records: StepRecord[] = [];

    for (let seed = 1; seed <= SEQUENCE_COUNT; seed += 1) {
      records.push(...(await runSequence(seed, STEPS_PER_SEQUENCE, await createDatabaseFile())));
    }

    // A run that never reaches an action would match the model without testing that action.
    expect({
      stepCount: records.length,
      neverCommitted: findNamesWithoutOutcome(records, ALL_STEP_NAMES, 'committed'),
      neverRejected: findNamesWithoutOutcome(records, REJECTABLE_ACTION_NAMES, 'rejected'),
      neverFailed: findNamesWithoutOutcome(records, Object.keys(USER_ACTIONS), 'failed'),
    }).toEqual({ stepCount: 10_000, neverCommitted: [], neverRejected: [], neverFailed: [] });
  },
  TIMEOUT_MS,
);
