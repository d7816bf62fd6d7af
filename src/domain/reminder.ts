import type { LocalTime } from './localTime';

export const REMINDER_KINDS = ['guideline', 'water', 'preparation'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Reminder {
  kind: ReminderKind;
  isEnabled: boolean;
  time: LocalTime;
}

const DEFAULT_REMINDER_TIMES: Record<ReminderKind, LocalTime> = {
  guideline: '08:00',
  water: '15:00',
  preparation: '20:00',
};

export function createDefaultReminder(kind: ReminderKind): Reminder {
  return { kind, isEnabled: false, time: DEFAULT_REMINDER_TIMES[kind] };
}
