import type { CheckIn } from './checkIn';
import { getCleanseWindow, type Cleanse } from './cleanse';
import { sumValues } from './numbers';

export interface DayStatistics {
  dayNumber: number;
  eatenMealCount: number;
  /** The number of meal slots with at least one eaten meal. */
  eatenSlotCount: number;
  glassCount: number;
  workoutMinutes: number;
}

export interface CleanseStatistics {
  cleanse: Cleanse;
  /** One for each of the 28 days, logged or not. */
  days: DayStatistics[];
  /** Oldest first. */
  checkIns: CheckIn[];
  /** Null with fewer than two weights in the window. */
  weightChangeKg: number | null;
}

type DailyMeasure = 'eatenMealCount' | 'glassCount' | 'workoutMinutes';

export function sumDailyMeasure(days: readonly DayStatistics[], measure: DailyMeasure): number {
  return sumValues(days.map((day) => day[measure]));
}

/** Null when `elapsedDayCount` is 0. */
export function getDailyAverage(
  days: readonly DayStatistics[],
  measure: DailyMeasure,
  elapsedDayCount: number,
): number | null {
  return elapsedDayCount === 0 ? null : sumDailyMeasure(days, measure) / elapsedDayCount;
}

export function getAverageEnergyLevel(checkIns: readonly CheckIn[]): number | null {
  if (checkIns.length === 0) return null;
  return sumValues(checkIns.map(({ energyLevel }) => energyLevel)) / checkIns.length;
}

/** Drops each cleanse that was abandoned before its first day. */
export function omitEmptyCleanses(cleanses: readonly Cleanse[]): Cleanse[] {
  return cleanses.filter((cleanse) => {
    const { startDate, endDate } = getCleanseWindow(cleanse);
    return startDate <= endDate;
  });
}

/** `cleanses` are newest first. */
export function findPreviousCleanse(
  cleanses: readonly Cleanse[],
  cleanse: Cleanse,
): Cleanse | undefined {
  const index = cleanses.findIndex(({ id }) => id === cleanse.id);
  return omitEmptyCleanses(cleanses.slice(index + 1))[0];
}
