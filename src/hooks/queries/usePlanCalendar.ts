import { CLEANSE_DAY_COUNT, getCleanseDayDate, getCleanseDayNumber } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import { getFirstUpcomingDayNumber } from '@/domain/plan/planMeal';
import { useCurrentDate } from '@/store/calendarStore';

import { useOpenCleanse } from './useCleanses';

interface PlanCalendar {
  /** Null for the next cleanse's plan, whose days have no dates yet. */
  cleanseId: string | null;
  /** Earlier days are read-only. */
  firstUpcomingDayNumber: number;
  /** Null unless a cleanse is active. */
  currentDayNumber: number | null;
  getDayDate: (dayNumber: number) => LocalDate | null;
}

/** The dates and day numbers of the editable plan: the open cleanse's, or else the next one's. */
export function usePlanCalendar(): PlanCalendar {
  const cleanse = useOpenCleanse();
  const currentDate = useCurrentDate();
  return {
    cleanseId: cleanse?.id ?? null,
    firstUpcomingDayNumber: Math.min(
      getFirstUpcomingDayNumber(cleanse, currentDate),
      CLEANSE_DAY_COUNT,
    ),
    currentDayNumber:
      cleanse?.status === 'active' ? getCleanseDayNumber(cleanse.startDate, currentDate) : null,
    getDayDate: (dayNumber) => cleanse && getCleanseDayDate(cleanse.startDate, dayNumber),
  };
}
