import { WORKOUT_MINUTES_RANGE, type WorkoutType } from '@/domain/workout';

export const WORKOUT_TYPE_LABELS: Record<WorkoutType, string> = {
  walk: 'Walk',
  run: 'Run',
  yoga: 'Yoga',
  strength: 'Strength',
  cycling: 'Cycling',
  other: 'Other',
};

export const WORKOUT_STRINGS = {
  label: 'Workout',
  heading: 'Workouts',
  minutesUnit: 'min',
  add: 'Add workout',
  addTitle: 'Log a workout',
  editTitle: 'Edit workout',
  type: 'Workout type',
  minutes: 'Minutes',
  fewerMinutes: 'Five minutes less',
  moreMinutes: 'Five minutes more',
  notePlaceholder: 'Where did you go, how did it feel?',
  save: 'Save workout',
  delete: 'Delete workout',
  deleted: 'Workout deleted',
  invalidMinutes: `Enter whole minutes between ${WORKOUT_MINUTES_RANGE.min} and ${WORKOUT_MINUTES_RANGE.max}.`,
};
