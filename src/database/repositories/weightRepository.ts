import { assertDateNotInFuture, type LocalDate } from '@/domain/localDate';
import type { WeightEntry } from '@/domain/weight/weight';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';
import { insertRows } from '../insertRows';

const SELECT_WEIGHT_ENTRIES = 'SELECT id, date, weight_kg AS weightKg, note FROM weight_entry';

export function selectWeightEntryOnDate(
  reader: SqlReader,
  date: LocalDate,
): Promise<WeightEntry | null> {
  return selectFirstRow(reader, `${SELECT_WEIGHT_ENTRIES} WHERE date = ?`, [date]);
}

/** Returns the entry on `date`, or else the nearest earlier one. */
export function selectLatestWeightEntry(
  reader: SqlReader,
  date: LocalDate,
): Promise<WeightEntry | null> {
  return selectFirstRow(
    reader,
    `${SELECT_WEIGHT_ENTRIES} WHERE date <= ? ORDER BY date DESC LIMIT 1`,
    [date],
  );
}

/** Fails when another entry has the same date. */
export function upsertWeightEntry(transaction: Transaction, entry: WeightEntry): Promise<void> {
  const row = { id: entry.id, date: entry.date, weight_kg: entry.weightKg, note: entry.note };
  return insertRows(transaction, 'weight_entry', [row], 'id');
}

/** Replaces another entry on the same date, and keeps its note unless `entry` has one. */
export async function saveWeightEntry(
  transaction: Transaction,
  entry: WeightEntry,
  currentDate: LocalDate,
): Promise<void> {
  const entryOnDate = await selectWeightEntryOnDate(transaction, entry.date);
  // An entry that a timezone change left in the future stays editable on its own date.
  if (entryOnDate?.id === entry.id) return upsertWeightEntry(transaction, entry);

  assertDateNotInFuture(entry.date, currentDate);
  if (entryOnDate) await deleteWeightEntry(transaction, entryOnDate.id);
  await upsertWeightEntry(transaction, { ...entry, note: entry.note ?? entryOnDate?.note ?? null });
}

export function deleteWeightEntry(transaction: Transaction, entryId: string): Promise<void> {
  return transaction.runStatement('DELETE FROM weight_entry WHERE id = ?', [entryId]);
}
