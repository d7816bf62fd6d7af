import type { Cleanse } from '@/domain/cleanse';

import type { Model } from './model';
import { getDayNumber } from './modelDates';

export interface Moment {
  now: Date;
  today: string;
}

export function getOpenCleanse({ cleanses }: Pick<Model, 'cleanses'>): Cleanse | null {
  return cleanses.find(({ status }) => status === 'planned' || status === 'active') ?? null;
}

/** Only the newest cleanse follows the date, and only if it was not abandoned. */
export function updateNewestStatus(cleanses: Cleanse[], { now, today }: Moment): Cleanse[] {
  const newest = cleanses.at(-1);
  if (!newest || newest.status === 'abandoned') return cleanses;
  const dayNumber = getDayNumber(newest.startDate, today);
  const updated: Cleanse =
    dayNumber > 28
      ? { ...newest, status: 'completed', endedAt: newest.endedAt ?? now.toISOString() }
      : { ...newest, status: dayNumber < 1 ? 'planned' : 'active', endedAt: null };
  return [...cleanses.slice(0, -1), updated];
}

export function isValidStartDate(startDate: string, cleanses: Cleanse[], today: string): boolean {
  const overlapsCompleted = cleanses.some(
    (cleanse) =>
      cleanse.status === 'completed' &&
      getDayNumber(cleanse.startDate, startDate) <= 28 &&
      getDayNumber(startDate, cleanse.startDate) <= 28,
  );
  return getDayNumber(today, startDate) <= 15 && !overlapsCompleted;
}

export function isDateInWindow(date: string, cleanse: Cleanse): boolean {
  const dayNumber = getDayNumber(cleanse.startDate, date);
  return dayNumber >= 1 && dayNumber <= 28 && date <= (cleanse.abandonedDate ?? date);
}
