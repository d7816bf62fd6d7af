import { CLEANSE_DAY_COUNT, type CleanseStatus } from '@/domain/cleanse';
import { MEAL_SLOTS } from '@/domain/meal/mealSlot';
import type { UnitSystem } from '@/domain/settings';
import { formatWeightChange, WEIGHT_UNITS } from '@/domain/weight/weight';
import type { WeightRange } from '@/domain/weight/weightRange';
import { TREND_DAY_COUNT } from '@/domain/weight/weightSeries';

import { COMMON_STRINGS, formatCount } from './common';

export const WEIGHT_RANGE_LABELS: Record<WeightRange, string> = {
  cleanse: `${CLEANSE_DAY_COUNT} days`,
  allTime: 'All time',
};

export const CLEANSE_STATUS_LABELS: Record<CleanseStatus, string> = {
  planned: 'Coming up',
  active: 'In progress',
  completed: 'Completed',
  abandoned: 'Ended early',
};

export function formatChangeWithUnit(changeKg: number | null, unitSystem: UnitSystem): string {
  if (changeKg === null) return COMMON_STRINGS.noValue;
  return `${formatWeightChange(changeKg, unitSystem)} ${WEIGHT_UNITS[unitSystem]}`;
}

export function formatAverage(average: number | null): string {
  return average === null ? COMMON_STRINGS.noValue : average.toFixed(1);
}

export function formatGlassCount(glassCount: number): string {
  return formatCount(glassCount, 'glass', 'glasses');
}

export const PROGRESS_STRINGS = {
  noCleanseOverline: 'No cleanse yet',
  noCleanse: {
    title: `Your ${CLEANSE_DAY_COUNT} days will show here`,
    message: 'Start a cleanse to see your meals, water and workouts day by day.',
    action: 'Start a cleanse',
  },
  picker: {
    title: 'Choose a cleanse',
    open: (dateRange: string) => `${dateRange}, choose a cleanse`,
  },
  graph: {
    range: 'Graph range',
    weight: 'Weight',
    emptyTitle: 'Log two weights to see your graph',
    emptyMessage: 'It is optional, and once a week is plenty.',
    weighIns: 'Weigh-ins',
    trend: (weight: string) => `${TREND_DAY_COUNT}-day trend ${weight}`,
    sample: (weight: string, date: string) => `${weight} on ${date}`,
    summary: (pointCount: number, firstSample: string, lastSample: string) =>
      `Weight graph with ${pointCount} weigh-ins, from ${firstSample} to ${lastSample}`,
  },
  weighIns: {
    title: 'Weigh-ins',
    add: 'Add weight',
    beforeStart: 'Before start',
    showAll: (entryCount: string) => `Show all ${entryCount}`,
    change: (change: string) => `${change} since the one before`,
    emptyTitle: 'No weigh-ins here yet',
    emptyMessage: 'Add a weight whenever you like.',
  },
  totals: {
    weightChange: 'Since start',
    eatenMealCount: 'Meals',
    glassCount: 'Glasses',
    workoutMinutes: 'Minutes',
  },
  grid: {
    title: 'Day by day',
    hint: 'Tap a day to open it',
    plannedHint: 'Opens on day 1',
    legend: 'A ring fills as you log that day’s meals.',
    day: (dayNumber: number, eatenSlotCount: number) =>
      `${dayNumber} of ${CLEANSE_DAY_COUNT}, ${eatenSlotCount} of ${MEAL_SLOTS.length} meals eaten`,
  },
  bars: {
    glassCount: {
      title: 'Water',
      average: (average: string) => `${average} glasses a day`,
      amount: formatGlassCount,
    },
    workoutMinutes: {
      title: 'Workouts',
      average: (average: string) => `${average} min a day`,
      amount: (minutes: number) => formatCount(minutes, 'minute'),
    },
    empty: 'Nothing logged yet',
    summary: (title: string, total: string, loggedDayCount: number, highest: string) =>
      `${title} by day: ${total} over ${formatCount(loggedDayCount, 'day')}, at most ${highest} in a day`,
  },
  summaryLink: {
    title: 'View summary',
    subtitle: 'Totals, daily averages and check-ins',
  },
};
