import { CLEANSE_DAY_NUMBERS, getCleanseDayDate, isCleanseOpen, type Cleanse } from './cleanse';
import { getLocalDate, type LocalDate } from './localDate';
import { combineDateAndTime } from './localTime';
import type { Reminder, ReminderKind } from './reminder';

/** iOS discards an app's pending notifications beyond this count. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;

export interface ReminderScheduleInput {
  now: Date;
  cleanse: Cleanse;
  reminders: readonly Reminder[];
  /** Applies to the date of `now`; later dates have no water log yet. */
  isWaterGoalMet: boolean;
  /** The days whose meals need soaking or freezing that is not done yet. */
  unpreparedDayNumbers: readonly number[];
}

export interface ReminderOccurrence {
  kind: ReminderKind;
  /** The day that the reminder is about. A preparation reminder fires on the day before it. */
  dayNumber: number;
  triggerTime: Date;
}

function listOccurrences({ kind, time }: Reminder, startDate: LocalDate): ReminderOccurrence[] {
  return CLEANSE_DAY_NUMBERS.map((dayNumber) => {
    const date = getCleanseDayDate(startDate, kind === 'preparation' ? dayNumber - 1 : dayNumber);
    return { kind, dayNumber, triggerTime: combineDateAndTime(date, time) };
  });
}

function isOccurrenceNeeded(occurrence: ReminderOccurrence, input: ReminderScheduleInput): boolean {
  switch (occurrence.kind) {
    case 'guideline':
      return true;
    case 'water':
      return (
        !input.isWaterGoalMet || getLocalDate(occurrence.triggerTime) !== getLocalDate(input.now)
      );
    case 'preparation':
      return input.unpreparedDayNumbers.includes(occurrence.dayNumber);
  }
}

/** Returns the earliest future occurrences, in order, with times in the device timezone. */
export function computeReminderSchedule(input: ReminderScheduleInput): ReminderOccurrence[] {
  const { now, cleanse, reminders } = input;
  if (!isCleanseOpen(cleanse)) return [];
  return reminders
    .filter((reminder) => reminder.isEnabled)
    .flatMap((reminder) => listOccurrences(reminder, cleanse.startDate))
    .filter((occurrence) => occurrence.triggerTime > now && isOccurrenceNeeded(occurrence, input))
    .sort((first, second) => first.triggerTime.getTime() - second.triggerTime.getTime())
    .slice(0, MAX_PENDING_NOTIFICATION_COUNT);
}
