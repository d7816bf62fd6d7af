import type { LocalDate } from './localDate';
import { clampToRange, isInRange, parseDecimalInput, type NumberRange } from './numbers';

export const WORKOUT_TYPES = ['walk', 'run', 'yoga', 'strength', 'cycling', 'other'] as const;
export type WorkoutType = (typeof WORKOUT_TYPES)[number];

export const WORKOUT_MINUTES_RANGE: NumberRange = { min: 1, max: 600 };

export interface WorkoutEntry {
  id: string;
  cleanseId: string;
  date: LocalDate;
  type: WorkoutType;
  minutes: number;
  note: string | null;
  /** The order of logging, assigned on the first save. */
  sequenceNumber?: number;
}

/** Returns null unless `text` is a whole number within WORKOUT_MINUTES_RANGE. */
export function parseWorkoutMinutes(text: string): number | null {
  const minutes = parseDecimalInput(text);
  if (minutes === null || !Number.isInteger(minutes)) return null;
  return isInRange(minutes, WORKOUT_MINUTES_RANGE) ? minutes : null;
}

const MINUTES_STEP = 5;

/** Moves typed minutes to the next multiple of five in `direction`, within the valid range. */
export function stepWorkoutMinutes(text: string, direction: 1 | -1): string {
  const stepIndex = (parseDecimalInput(text) ?? 0) / MINUTES_STEP;
  const nextIndex = direction > 0 ? Math.floor(stepIndex) + 1 : Math.ceil(stepIndex) - 1;
  return String(clampToRange(nextIndex * MINUTES_STEP, WORKOUT_MINUTES_RANGE));
}
