// Shares no code with src/domain/localDate.ts, and does not depend on the process timezone.
import type { LocalDate } from '@/domain/localDate';

export const MILLISECONDS_PER_DAY = 86_400_000;

export function getDateInTimeZone(instant: Date, timeZone: string): LocalDate {
  // Swedish dates have the format YYYY-MM-DD.
  return instant.toLocaleDateString('sv-SE', { timeZone }) as LocalDate;
}

export function addDays(date: string, dayCount: number): LocalDate {
  const instant = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  return instant.toISOString().slice(0, 10) as LocalDate;
}

/** `startDate` is day 1. */
export function getDayNumber(startDate: string, date: string): number {
  return (Date.parse(date) - Date.parse(startDate)) / MILLISECONDS_PER_DAY + 1;
}
