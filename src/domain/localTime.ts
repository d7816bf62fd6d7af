import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './localDate';

/** A time of day with no timezone, `HH:mm`. */
export type LocalTime = string;

export function isLocalTime(value: unknown): value is LocalTime {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

/** Returns the time of day of `instant` in the device timezone. */
export function getLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant of `time` on `date` in the device timezone. */
export function combineDateAndTime(date: LocalDate, time: LocalTime): Date {
  return parseISO(`${date}T${time}`);
}
