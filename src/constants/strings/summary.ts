import { ENERGY_LEVELS } from '@/domain/checkIn';
import type { CleanseStatus } from '@/domain/cleanse';

import { COMMON_STRINGS, formatCount } from './common';
import { formatGlassCount } from './progress';
import { TODAY_STRINGS } from './today';

export const SUMMARY_TITLES: Record<CleanseStatus, (elapsedDayCount: number) => string> = {
  planned: () => 'Your cleanse is coming up',
  active: () => 'Your cleanse so far',
  completed: () => TODAY_STRINGS.completion.title,
  abandoned: (elapsedDayCount) => `You did ${formatCount(elapsedDayCount, 'day')}`,
};

interface SharedSummary {
  dateRange: string;
  elapsedDayCount: number;
  eatenMealCount: number;
  glassCount: number;
  workoutMinutes: number;
}

export const SUMMARY_STRINGS = {
  share: 'Share summary',
  /** Weight and notes are private, so they are never part of the shared text. */
  sharedText: (summary: SharedSummary) =>
    [
      `My raw food cleanse with ${COMMON_STRINGS.appName}`,
      `${summary.dateRange} (${formatCount(summary.elapsedDayCount, 'day')})`,
      `${formatCount(summary.eatenMealCount, 'meal')} eaten`,
      `${formatGlassCount(summary.glassCount)} of water`,
      `${formatCount(summary.workoutMinutes, 'minute')} of workouts`,
    ].join('\n'),
  comparison: {
    title: 'In numbers',
    comparedTitle: 'Beside your previous cleanse',
    current: 'This one',
    previous: 'Previous',
    previousDates: (dateRange: string) => `Previous: ${dateRange}`,
    row: (label: string, value: string, previousValue?: string) =>
      `${label}: ${value}${previousValue === undefined ? '' : `, previously ${previousValue}`}`,
    dayCount: 'Days',
    eatenMealCount: 'Meals a day',
    glassCount: 'Glasses a day',
    workoutMinutes: 'Workout minutes a day',
    energyLevel: `Energy (1–${ENERGY_LEVELS.length})`,
    weightChange: 'Weight change',
  },
  checkIns: {
    title: 'Check-ins',
    energyByDay: 'Energy by day',
    summary: (days: string[]) => `Energy by day. ${days.join(', ')}`,
    energy: (label: string) => `${label} energy`,
    empty: 'No check-ins for this cleanse. Open any day above to add how your energy was.',
  },
};
