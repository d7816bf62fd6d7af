import { getStatusOnDate, isCleanseOpen, validateStartDate, type Cleanse } from '@/domain/cleanse';
import { getLocalDate, type LocalDate } from '@/domain/localDate';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';

const SELECT_CLEANSES = `
  SELECT id, start_date AS startDate, status, created_at AS createdAt, ended_at AS endedAt,
    abandoned_date AS abandonedDate
  FROM cleanse`;

/** Newest first. */
export function selectCleanses(reader: SqlReader): Promise<Cleanse[]> {
  return reader.selectRows(`${SELECT_CLEANSES} ORDER BY sequence_number DESC`);
}

export function selectNewestCleanse(reader: SqlReader): Promise<Cleanse | null> {
  return selectFirstRow(reader, `${SELECT_CLEANSES} ORDER BY sequence_number DESC LIMIT 1`);
}

export async function selectOpenCleanse(reader: SqlReader): Promise<Cleanse | null> {
  const cleanse = await selectNewestCleanse(reader);
  return cleanse && isCleanseOpen(cleanse) ? cleanse : null;
}

export async function selectCleanse(reader: SqlReader, cleanseId: string): Promise<Cleanse> {
  const cleanse = await selectFirstRow<Cleanse>(reader, `${SELECT_CLEANSES} WHERE id = ?`, [
    cleanseId,
  ]);
  if (!cleanse) throw new Error(`no cleanse has the id "${cleanseId}"`);
  return cleanse;
}

async function assertStartDateIsValid(
  reader: SqlReader,
  startDate: LocalDate,
  now: Date,
): Promise<void> {
  const error = validateStartDate(startDate, getLocalDate(now), await selectCleanses(reader));
  if (error) throw new Error(`startDate ${startDate} is invalid: ${error}`);
}

/**
 * Brings the newest cleanse's status in line with the date, and returns that cleanse. An older or
 * abandoned cleanse never changes.
 */
export async function synchronizeCleanseStatus(
  transaction: Transaction,
  now: Date,
): Promise<Cleanse | null> {
  const cleanse = await selectNewestCleanse(transaction);
  if (!cleanse || cleanse.status === 'abandoned') return cleanse;
  const status = getStatusOnDate(cleanse.startDate, getLocalDate(now));
  if (status === cleanse.status) return cleanse;

  const endedAt = status === 'completed' ? now.toISOString() : null;
  await transaction.runStatement('UPDATE cleanse SET status = ?, ended_at = ? WHERE id = ?', [
    status,
    endedAt,
    cleanse.id,
  ]);
  return { ...cleanse, status, endedAt };
}

export async function insertCleanse(
  transaction: Transaction,
  { id, startDate }: Pick<Cleanse, 'id' | 'startDate'>,
  now: Date,
): Promise<Cleanse> {
  await synchronizeCleanseStatus(transaction, now);
  await assertStartDateIsValid(transaction, startDate, now);
  // Inserted as planned whatever its date, so that cleanse_single_open rejects it beside another.
  await transaction.runStatement(
    `INSERT INTO cleanse (id, sequence_number, start_date, status, created_at)
     SELECT ?, COALESCE(MAX(sequence_number), 0) + 1, ?, 'planned', ? FROM cleanse`,
    [id, startDate, now.toISOString()],
  );
  await synchronizeCleanseStatus(transaction, now);
  return selectCleanse(transaction, id);
}

export async function updateCleanseStartDate(
  transaction: Transaction,
  startDate: LocalDate,
  now: Date,
): Promise<void> {
  const cleanse = await synchronizeCleanseStatus(transaction, now);
  if (cleanse?.status !== 'planned') {
    throw new Error(`the newest cleanse must be planned, received status ${cleanse?.status}`);
  }
  await assertStartDateIsValid(transaction, startDate, now);
  await transaction.runStatement('UPDATE cleanse SET start_date = ? WHERE id = ?', [
    startDate,
    cleanse.id,
  ]);
  await synchronizeCleanseStatus(transaction, now);
}

export async function abandonOpenCleanse(transaction: Transaction, now: Date): Promise<void> {
  await synchronizeCleanseStatus(transaction, now);
  await transaction.runStatement(
    `UPDATE cleanse SET status = 'abandoned', ended_at = ?, abandoned_date = ?
     WHERE status IN ('planned', 'active')`,
    [now.toISOString(), getLocalDate(now)],
  );
}
