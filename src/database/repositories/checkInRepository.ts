import type { CheckIn } from '@/domain/checkIn';
import { assertDateNotInFuture, type DateRange, type LocalDate } from '@/domain/localDate';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';
import { insertRows } from '../insertRows';

const SELECT_CHECK_INS = 'SELECT date, energy_level AS energyLevel, note FROM check_in';

export function selectCheckIn(reader: SqlReader, date: LocalDate): Promise<CheckIn | null> {
  return selectFirstRow(reader, `${SELECT_CHECK_INS} WHERE date = ?`, [date]);
}

/** Oldest first. */
export function selectCheckInsInRange(reader: SqlReader, range: DateRange): Promise<CheckIn[]> {
  return reader.selectRows(`${SELECT_CHECK_INS} WHERE date BETWEEN ? AND ? ORDER BY date`, [
    range.startDate,
    range.endDate,
  ]);
}

export function upsertCheckIns(
  transaction: Transaction,
  checkIns: readonly CheckIn[],
): Promise<void> {
  const rows = checkIns.map(({ date, energyLevel, note }) => ({
    date,
    energy_level: energyLevel,
    note,
  }));
  return insertRows(transaction, 'check_in', rows, 'date');
}

/** An omitted `note` keeps the stored note; null removes it. */
export type CheckInChange = Omit<CheckIn, 'note'> & Partial<Pick<CheckIn, 'note'>>;

export async function saveCheckIn(
  transaction: Transaction,
  change: CheckInChange,
  currentDate: LocalDate,
): Promise<void> {
  const storedCheckIn = await selectCheckIn(transaction, change.date);
  // A check-in that a timezone change left in the future stays editable.
  if (!storedCheckIn) assertDateNotInFuture(change.date, currentDate);
  await upsertCheckIns(transaction, [{ note: storedCheckIn?.note ?? null, ...change }]);
}

export function deleteCheckIn(transaction: Transaction, date: LocalDate): Promise<void> {
  return transaction.runStatement('DELETE FROM check_in WHERE date = ?', [date]);
}
