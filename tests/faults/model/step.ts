import type { Transaction } from '@/database/database';
import type { WriteContext } from '@/hooks/queries/useWrite';
import type { LocalDate } from '@/domain/localDate';

import type { Model } from './model';
import type { ModelPlanMeal } from './planModel';
import type { Random } from './random';

export interface SavedBackup {
  text: string;
  model: Model;
}

export interface ActionContext {
  model: Model;
  random: Random;
  stepIndex: number;
  now: Date;
  /** The model's own reading of the clock. */
  today: LocalDate;
  /** Returns the same sequence of ids as the `createId` that `write` receives. */
  createId: () => string;
  /** Files outside the app, which outlive an erase. */
  backups: SavedBackup[];
}

/** One user action with its input, as the app runs it and as the model predicts it. */
export interface Step<Result = unknown> {
  /** Shown when the step fails the test. */
  input?: unknown;
  /** False when the rules require the app to reject the write. Defaults to true. */
  isValid?: boolean;
  write(transaction: Transaction, context: WriteContext): Promise<Result>;
  /** The fields of the model that a committed write replaces. */
  changes: Partial<Model>;
  /**
   * Selects the meals that the planner may choose anew. The model does not predict those: it
   * checks them against the food preferences and adopts them.
   */
  isReplanned?: (meal: ModelPlanMeal) => boolean;
  createUndo?(result: Result): Action;
  /** True when no earlier undo is available after the step. */
  clearsUndo?: boolean;
}

/** Returns null when the action is unreachable, such as a delete in an empty list. */
export type Action = (context: ActionContext) => Step | null;

/** Action name to the action and its relative frequency. */
export type ActionTable = Record<string, [action: Action, frequency: number]>;
