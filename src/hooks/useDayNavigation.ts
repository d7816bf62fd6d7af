import { useQueryClient } from '@tanstack/react-query';

import { getLastLoggableDayNumber, type Cleanse } from '@/domain/cleanse';
import { clampToRange } from '@/domain/numbers';
import { setViewedDayNumber, useCalendarStore, useCurrentDate } from '@/store/calendarStore';

import { prefetchDay } from './queries/prefetchDay';
import { useDatabase } from './useDatabase';

interface DayNavigation {
  currentDayNumber: number;
  viewedDayNumber: number;
  /** Loads the day first, so that its title and its logs change in one render. */
  viewDay: (dayNumber: number) => void;
}

export function useDayNavigation(cleanse: Cleanse): DayNavigation {
  const queryClient = useQueryClient();
  const database = useDatabase();
  const currentDayNumber = Math.max(getLastLoggableDayNumber(cleanse, useCurrentDate()), 1);
  const requestedDayNumber = useCalendarStore((state) => state.viewedDayNumber);

  return {
    currentDayNumber,
    viewedDayNumber: clampToRange(requestedDayNumber ?? currentDayNumber, {
      min: 1,
      max: currentDayNumber,
    }),
    viewDay(dayNumber) {
      void prefetchDay(queryClient, database, cleanse, dayNumber).then(() =>
        setViewedDayNumber(dayNumber === currentDayNumber ? null : dayNumber),
      );
    },
  };
}
