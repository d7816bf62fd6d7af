import { getCleanseWindow, type Cleanse } from '@/domain/cleanse';
import type { DateRange } from '@/domain/localDate';
import type { WeightEntry } from '@/domain/weight/weight';
import {
  ALL_DATES,
  getLeadInStartDate,
  getListedDateRange,
  resolveWeightRange,
  type WeightRange,
  type WeightRangeSelection,
} from '@/domain/weight/weightRange';
import { createWeighIns, type WeighIn, type WeightSample } from '@/domain/weight/weightSeries';

import { selectFirstRow, type SqlReader } from '../database';

const FROM_DATE_RANGE = 'FROM weight_entry WHERE date BETWEEN ? AND ?';
const NO_ROW_LIMIT = -1;
const RECENT_WEIGH_IN_COUNT = 2;

export interface WeightHistoryRequest {
  cleanse: Cleanse | null;
  isLatestCleanse: boolean;
  selection: WeightRangeSelection | null;
}

export interface WeightHistory {
  cleanse: Cleanse | null;
  range: WeightRange;
  /** Oldest first. In the `cleanse` range they start before the window, for the trend. */
  samples: WeightSample[];
  /** The first rows of the entry list. */
  recentWeighIns: WeighIn[];
  listedEntryCount: number;
  totalEntryCount: number;
}

/** Oldest first. */
export function selectWeightSamples(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
): Promise<WeightSample[]> {
  return reader.selectRows(`SELECT date, weight_kg AS weightKg ${FROM_DATE_RANGE} ORDER BY date`, [
    startDate,
    endDate,
  ]);
}

/** Newest first. */
export function selectWeightEntries(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
  rowLimit = NO_ROW_LIMIT,
): Promise<WeightEntry[]> {
  return reader.selectRows(
    `SELECT id, date, weight_kg AS weightKg, note ${FROM_DATE_RANGE} ORDER BY date DESC LIMIT ?`,
    [startDate, endDate, rowLimit],
  );
}

/** Without `dateRange`, SQLite counts from its pages and visits no row. */
async function countWeightEntries(reader: SqlReader, dateRange?: DateRange): Promise<number> {
  const row = await selectFirstRow<{ entryCount: number }>(
    reader,
    `SELECT COUNT(*) AS entryCount ${dateRange ? FROM_DATE_RANGE : 'FROM weight_entry'}`,
    dateRange ? [dateRange.startDate, dateRange.endDate] : [],
  );
  return row?.entryCount ?? 0;
}

async function selectHistoryRows(
  reader: SqlReader,
  sampleDates: DateRange,
  listedDates: DateRange,
): Promise<Pick<WeightHistory, 'samples' | 'recentWeighIns' | 'listedEntryCount'>> {
  const [samples, recentEntries, listedEntryCount] = await Promise.all([
    selectWeightSamples(reader, sampleDates),
    // One more than is shown, for the change of the last row.
    selectWeightEntries(reader, listedDates, RECENT_WEIGH_IN_COUNT + 1),
    countWeightEntries(reader, listedDates),
  ]);
  const recentWeighIns = createWeighIns(recentEntries).slice(0, RECENT_WEIGH_IN_COUNT);
  return { samples, recentWeighIns, listedEntryCount };
}

/** Reads every weight only when the range resolves to `allTime`. */
export async function selectWeightHistory(
  reader: SqlReader,
  { cleanse, isLatestCleanse, selection }: WeightHistoryRequest,
): Promise<WeightHistory> {
  const totalEntryCount = await countWeightEntries(reader);
  if (cleanse) {
    const window = getCleanseWindow(cleanse);
    const windowEntryCount = await countWeightEntries(reader, window);
    if (resolveWeightRange(selection, { windowEntryCount, totalEntryCount }) === 'cleanse') {
      const sampleDates = { ...window, startDate: getLeadInStartDate(cleanse) };
      const listedDates = getListedDateRange(cleanse, isLatestCleanse);
      const rows = await selectHistoryRows(reader, sampleDates, listedDates);
      return { cleanse, range: 'cleanse', totalEntryCount, ...rows };
    }
  }
  const rows = await selectHistoryRows(reader, ALL_DATES, ALL_DATES);
  return { cleanse, range: 'allTime', totalEntryCount, ...rows };
}
