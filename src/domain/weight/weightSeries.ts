import { isDateInRange, type DateRange, type LocalDate } from '@/domain/localDate';
import { sumValues } from '@/domain/numbers';

import type { WeightEntry } from './weight';
import { MIN_GRAPH_ENTRY_COUNT } from './weightRange';

export type WeightSample = Pick<WeightEntry, 'date' | 'weightKg'>;

export interface WeightPoint extends WeightSample {
  /** The position on the x axis, from 0 to 1. */
  xFraction: number;
  /** Null in a series that is too short for a trend. */
  trendKg: number | null;
}

export interface WeighIn {
  entry: WeightEntry;
  /** The change since the preceding entry; null for the oldest. */
  changeKg: number | null;
}

export const TREND_DAY_COUNT = 7;
const MIN_TREND_ENTRY_COUNT = 4;
const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * Days since 1970-01-01. A date-only string parses as UTC, so the device timezone has no effect.
 * `countDaysBetween` creates several Date objects per call, too many for thousands of entries.
 */
function getEpochDay(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** `samples` are oldest first. Returns null for fewer than two. */
export function getWeightChangeKg(samples: readonly WeightSample[]): number | null {
  const [firstSample] = samples;
  const lastSample = samples.at(-1);
  if (!firstSample || !lastSample || samples.length < MIN_GRAPH_ENTRY_COUNT) return null;
  return lastSample.weightKg - firstSample.weightKg;
}

/**
 * Returns a point for each of `samples` (oldest first) within `axisRange`. Earlier samples count
 * towards the trend only, so that a date has the same trend in every range.
 */
export function createWeightSeries(
  samples: readonly WeightSample[],
  axisRange: DateRange,
): WeightPoint[] {
  const firstEpochDay = getEpochDay(axisRange.startDate);
  const spanDayCount = Math.max(getEpochDay(axisRange.endDate) - firstEpochDay, 1);
  const plottedCount = samples.filter(({ date }) => isDateInRange(date, axisRange)).length;
  const hasTrend = plottedCount >= MIN_TREND_ENTRY_COUNT;
  const points: WeightPoint[] = [];
  let trendWindow: { epochDay: number; weightKg: number }[] = [];

  for (const { date, weightKg } of samples) {
    const epochDay = getEpochDay(date);
    trendWindow = trendWindow.filter((sample) => epochDay - sample.epochDay < TREND_DAY_COUNT);
    trendWindow.push({ epochDay, weightKg });
    if (!isDateInRange(date, axisRange)) continue;
    const meanKg = sumValues(trendWindow.map((sample) => sample.weightKg)) / trendWindow.length;
    const xFraction = (epochDay - firstEpochDay) / spanDayCount;
    points.push({ date, weightKg, xFraction, trendKg: hasTrend ? meanKg : null });
  }
  return points;
}

export function findNearestPoint(
  points: readonly WeightPoint[],
  xFraction: number,
): WeightPoint | undefined {
  const getDistance = (point: WeightPoint): number => Math.abs(point.xFraction - xFraction);
  return points.reduce<WeightPoint | undefined>(
    (nearest, point) => (nearest && getDistance(nearest) <= getDistance(point) ? nearest : point),
    undefined,
  );
}

/** `entries` are newest first. */
export function createWeighIns(entries: readonly WeightEntry[]): WeighIn[] {
  return entries.map((entry, index) => {
    const precedingEntry = entries[index + 1];
    return { entry, changeKg: precedingEntry ? entry.weightKg - precedingEntry.weightKg : null };
  });
}
