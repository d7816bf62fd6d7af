import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateRange, LocalDate } from './localDate';
import type { LocalTime } from './localTime';
import type { UnitSystem } from './settings';

export interface Region {
  /** BCP 47 tag of English in the device's region, such as `en-GB`. */
  localeTag: string;
  uses24HourClock: boolean;
  unitSystem: UnitSystem;
}

const DATE_STYLES = {
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface RegionFormat {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Includes the year when the range ends in another year than `currentDate`. */
  formatDateRange: (range: DateRange, currentDate: LocalDate) => string;
  formatTime: (time: LocalTime) => string;
  formatInteger: (value: number) => string;
}

/** Returns `sameYearStyle`, or a style with the year when `date` is not in the current one. */
export function resolveDateStyle(
  date: LocalDate,
  currentDate: LocalDate,
  sameYearStyle: DateStyle,
): DateStyle {
  return date.slice(0, 4) === currentDate.slice(0, 4) ? sameYearStyle : 'dayMonthYear';
}

export function createRegionFormat({ localeTag, uses24HourClock }: Region): RegionFormat {
  // Constructing an Intl formatter is slow, so each is created once, on first use.
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  let integerFormat: Intl.NumberFormat | undefined;

  // A formatter keeps the timezone that it was created in. Reading and formatting the fields in
  // UTC leaves them unchanged after the device timezone changes.
  function formatDate(date: LocalDate, style: DateStyle): string {
    const format =
      dateFormats.get(style) ??
      new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    dateFormats.set(style, format);
    return format.format(new Date(`${date}T12:00:00Z`));
  }

  return {
    formatDate,
    formatDateRange({ startDate, endDate }, currentDate) {
      const endStyle = resolveDateStyle(endDate, currentDate, 'shortDayMonth');
      if (startDate === endDate) return formatDate(endDate, endStyle);
      return `${formatDate(startDate, 'shortDayMonth')} – ${formatDate(endDate, endStyle)}`;
    },
    formatTime(time) {
      if (uses24HourClock) return time;
      // Where the default clock has 24 hours, Intl's `hour12` can format 12:30 as "0:30 pm".
      return lightFormat(parseISO(`2000-01-01T${time}`), 'h:mm a');
    },
    formatInteger(value) {
      integerFormat ??= new Intl.NumberFormat(localeTag, { maximumFractionDigits: 0 });
      return integerFormat.format(value);
    },
  };
}
