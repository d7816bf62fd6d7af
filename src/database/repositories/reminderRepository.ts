import {
  createDefaultReminder,
  REMINDER_KINDS,
  type Reminder,
  type ReminderKind,
} from '@/domain/reminder';

import type { SqlReader, Transaction } from '../database';
import { insertRows } from '../insertRows';

export interface ReminderChange extends Partial<Reminder> {
  kind: ReminderKind;
}

/** Returns one reminder of each kind; a kind that was never changed has no row and is off. */
export async function selectReminders(reader: SqlReader): Promise<Reminder[]> {
  const rows = await reader.selectRows<Omit<Reminder, 'isEnabled'> & { isEnabled: number }>(
    'SELECT kind, is_enabled AS isEnabled, time FROM reminder',
  );
  return REMINDER_KINDS.map((kind) => {
    const row = rows.find((candidate) => candidate.kind === kind);
    return row ? { ...row, isEnabled: row.isEnabled === 1 } : createDefaultReminder(kind);
  });
}

export async function updateReminder(
  transaction: Transaction,
  change: ReminderChange,
): Promise<void> {
  const reminders = await selectReminders(transaction);
  const rows = reminders
    .filter(({ kind }) => kind === change.kind)
    .map((reminder) => ({ ...reminder, ...change }))
    .map(({ kind, isEnabled, time }) => ({ kind, is_enabled: Number(isEnabled), time }));
  await insertRows(transaction, 'reminder', rows, 'kind');
}
