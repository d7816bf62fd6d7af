import { assertDateIsLoggable } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import type { WorkoutEntry } from '@/domain/workout';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';
import { selectCleanse } from './cleanseRepository';

const SELECT_WORKOUT_ENTRIES = `
  SELECT id, sequence_number AS sequenceNumber, cleanse_id AS cleanseId, date, type, minutes, note
  FROM workout_entry`;

export function selectWorkoutEntries(
  reader: SqlReader,
  cleanseId: string,
  date: LocalDate,
): Promise<WorkoutEntry[]> {
  return reader.selectRows(
    `${SELECT_WORKOUT_ENTRIES} WHERE cleanse_id = ? AND date = ? ORDER BY sequence_number`,
    [cleanseId, date],
  );
}

/** Returns the most recently logged workout of any cleanse. */
export function selectLastWorkoutEntry(reader: SqlReader): Promise<WorkoutEntry | null> {
  return selectFirstRow(reader, `${SELECT_WORKOUT_ENTRIES} ORDER BY sequence_number DESC LIMIT 1`);
}

export function upsertWorkoutEntry(transaction: Transaction, entry: WorkoutEntry): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO workout_entry (id, sequence_number, cleanse_id, date, type, minutes, note)
     VALUES (?, COALESCE(?, (SELECT MAX(sequence_number) + 1 FROM workout_entry), 1), ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET type = excluded.type, minutes = excluded.minutes, note = excluded.note`,
    [
      entry.id,
      entry.sequenceNumber ?? null,
      entry.cleanseId,
      entry.date,
      entry.type,
      entry.minutes,
      entry.note,
    ],
  );
}

export async function saveWorkoutEntry(
  transaction: Transaction,
  entry: WorkoutEntry,
  currentDate: LocalDate,
): Promise<void> {
  assertDateIsLoggable(entry.date, await selectCleanse(transaction, entry.cleanseId), currentDate);
  await upsertWorkoutEntry(transaction, entry);
}

export function deleteWorkoutEntry(transaction: Transaction, entryId: string): Promise<void> {
  return transaction.runStatement('DELETE FROM workout_entry WHERE id = ?', [entryId]);
}
