import { assertDateNotInFuture, type LocalDate } from '@/domain/localDate';
import { WATER_GLASSES_RANGE } from '@/domain/water';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';

export interface WaterChange {
  date: LocalDate;
  glassDelta: number;
}

export async function selectWaterGlasses(reader: SqlReader, date: LocalDate): Promise<number> {
  const row = await selectFirstRow<{ glasses: number }>(
    reader,
    'SELECT glasses FROM water_log WHERE date = ?',
    [date],
  );
  return row?.glasses ?? 0;
}

/** Adds `glassDelta` in one clamped statement and returns the new count. */
export async function changeWaterGlasses(
  transaction: Transaction,
  { date, glassDelta }: WaterChange,
  currentDate: LocalDate,
): Promise<number> {
  assertDateNotInFuture(date, currentDate);
  const { min, max } = WATER_GLASSES_RANGE;
  const row = await selectFirstRow<{ glasses: number }>(
    transaction,
    `INSERT INTO water_log (date, glasses) VALUES (?, MIN(MAX(?, ${min}), ${max}))
     ON CONFLICT (date) DO UPDATE SET glasses = MIN(MAX(glasses + ?, ${min}), ${max})
     RETURNING glasses`,
    [date, glassDelta, glassDelta],
  );
  return row?.glasses ?? 0;
}
