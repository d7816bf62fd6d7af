import { COMMON_STRINGS } from '@/constants/strings/common';
import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { getCleanseDayNumber, getCleanseWindow, type Cleanse } from '@/domain/cleanse';
import { isDateInRange, type LocalDate } from '@/domain/localDate';
import { resolveDateStyle } from '@/domain/regionFormat';
import { getLeadInStartDate } from '@/domain/weight/weightRange';
import { useCurrentDate } from '@/store/calendarStore';

import { useRegionFormat } from './useRegionFormat';

interface WeighInLabels {
  /** Returns "Today", or the date, with its year when that is not the current one. */
  getDateLabel: (date: LocalDate) => string;
  /** Returns "Day 9" or "Before start", or null for a date that is unrelated to the cleanse. */
  getDayLabel: (date: LocalDate) => string | null;
}

export function useWeighInLabels(cleanse: Cleanse | null): WeighInLabels {
  const currentDate = useCurrentDate();
  const { formatDate } = useRegionFormat();
  return {
    getDateLabel(date) {
      if (date === currentDate) return COMMON_STRINGS.today;
      return formatDate(date, resolveDateStyle(date, currentDate, 'shortDayMonth'));
    },
    getDayLabel(date) {
      if (!cleanse || date < getLeadInStartDate(cleanse)) return null;
      if (date < cleanse.startDate) return PROGRESS_STRINGS.weighIns.beforeStart;
      if (!isDateInRange(date, getCleanseWindow(cleanse))) return null;
      return COMMON_STRINGS.day(getCleanseDayNumber(cleanse.startDate, date));
    },
  };
}
