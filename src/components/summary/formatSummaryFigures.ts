import { formatAverage, formatChangeWithUnit } from '@/constants/strings/progress';
import { SUMMARY_STRINGS } from '@/constants/strings/summary';
import { getLastLoggableDayNumber } from '@/domain/cleanse';
import {
  getAverageEnergyLevel,
  getDailyAverage,
  type CleanseStatistics,
} from '@/domain/cleanseStatistics';
import type { LocalDate } from '@/domain/localDate';
import type { UnitSystem } from '@/domain/settings';

export interface SummaryFigure {
  label: string;
  value: string;
}

const STRINGS = SUMMARY_STRINGS.comparison;
const AVERAGED_MEASURES = ['eatenMealCount', 'glassCount', 'workoutMinutes'] as const;

/** Daily averages, not totals, so that cleanses of different lengths can be compared. */
export function formatSummaryFigures(
  { cleanse, days, checkIns, weightChangeKg }: CleanseStatistics,
  currentDate: LocalDate,
  unitSystem: UnitSystem,
): SummaryFigure[] {
  const elapsedDayCount = getLastLoggableDayNumber(cleanse, currentDate);
  return [
    { label: STRINGS.dayCount, value: String(elapsedDayCount) },
    ...AVERAGED_MEASURES.map((measure) => ({
      label: STRINGS[measure],
      value: formatAverage(getDailyAverage(days, measure, elapsedDayCount)),
    })),
    { label: STRINGS.energyLevel, value: formatAverage(getAverageEnergyLevel(checkIns)) },
    { label: STRINGS.weightChange, value: formatChangeWithUnit(weightChangeKg, unitSystem) },
  ];
}
