import { create } from 'zustand';

import { parseLocalDate, type LocalDate } from '@/domain/localDate';

interface CalendarState {
  /** Set at launch, on foreground and at midnight. */
  currentDate: LocalDate;
  /** The past day that Today shows; null follows the current day. */
  viewedDayNumber: number | null;
}

export const useCalendarStore = create<CalendarState>(() => ({
  currentDate: parseLocalDate('1970-01-01'),
  viewedDayNumber: null,
}));

export function useCurrentDate(): LocalDate {
  return useCalendarStore((state) => state.currentDate);
}

export function setCurrentDate(currentDate: LocalDate): void {
  useCalendarStore.setState({ currentDate, viewedDayNumber: null });
}

export function setViewedDayNumber(viewedDayNumber: number | null): void {
  useCalendarStore.setState({ viewedDayNumber });
}
