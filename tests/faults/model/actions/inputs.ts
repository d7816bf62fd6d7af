import type { LocalDate } from '@/domain/localDate';

import { addDays } from '../modelDates';
import type { Random } from '../random';
import type { ActionContext } from '../step';

const NOTES = [null, null, 'Slept well', "'); DROP TABLE cleanse; --", '🥑'.repeat(500)];
export const OVERLONG_NOTE = 'a'.repeat(501);

export function pickNote(random: Random): string | null {
  return random.pickBoolean(0.05) ? OVERLONG_NOTE : random.pickElement(NOTES);
}

/** Includes tomorrow, and repeats dates often enough for entries to collide. */
export function pickRecentDate({ random, today }: ActionContext): LocalDate {
  return addDays(today, random.pickInteger(-5, 1));
}
