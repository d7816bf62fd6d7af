import { COMMON_STRINGS, joinDetails } from '@/constants/strings/common';
import { getCleanseDayNumber, type Cleanse } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';

import { useRegionFormat } from './useRegionFormat';

/** Returns text such as "Day 9 · Tuesday 9 March". */
export function useCleanseDayLabel(cleanse: Cleanse, date: LocalDate): string {
  const { formatDate } = useRegionFormat();
  return joinDetails(
    COMMON_STRINGS.day(getCleanseDayNumber(cleanse.startDate, date)),
    formatDate(date, 'weekdayDayMonth'),
  );
}
