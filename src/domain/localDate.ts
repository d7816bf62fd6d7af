import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date with no timezone, `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string & { readonly brand: 'LocalDate' };

/** An inclusive range, which is empty when `endDate` precedes `startDate`. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

const LOCAL_DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;

export function isLocalDate(value: unknown): value is LocalDate {
  return typeof value === 'string' && LOCAL_DATE_PATTERN.test(value) && isValid(parseISO(value));
}

export function parseLocalDate(text: string): LocalDate {
  if (!isLocalDate(text)) {
    throw new Error(`text must be a date in the format YYYY-MM-DD, received "${text}"`);
  }
  return text;
}

/** Returns the date of `instant` in the device timezone. */
export function getLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd') as LocalDate;
}

/** Returns the first instant of `date` in the device timezone. */
export function getStartOfDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getEarlierDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate <= secondDate ? firstDate : secondDate;
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function getMillisecondsUntilNextDate(instant: Date): number {
  const nextDate = addDaysToDate(getLocalDate(instant), 1);
  return getStartOfDate(nextDate).getTime() - instant.getTime();
}

export function assertDateNotInFuture(date: LocalDate, currentDate: LocalDate): void {
  if (date > currentDate) {
    throw new Error(`date must not be after currentDate ${currentDate}, received ${date}`);
  }
}
