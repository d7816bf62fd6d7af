import { getCleanseWindow, MAX_START_DAYS_AHEAD, type Cleanse } from '@/domain/cleanse';
import { addDaysToDate, parseLocalDate, type DateRange, type LocalDate } from '@/domain/localDate';

export const WEIGHT_RANGES = ['cleanse', 'allTime'] as const;
export type WeightRange = (typeof WEIGHT_RANGES)[number];

export const MIN_GRAPH_ENTRY_COUNT = 2;

export const ALL_DATES: DateRange = {
  startDate: parseLocalDate('1000-01-01'),
  endDate: parseLocalDate('2999-12-31'),
};

/** The range that the user chose, and the number of entries that existed then. */
export interface WeightRangeSelection {
  range: WeightRange;
  totalEntryCount: number;
}

interface WeightEntryCounts {
  windowEntryCount: number;
  totalEntryCount: number;
}

/** A selection of `cleanse` holds until an entry is added; then the default applies again. */
export function resolveWeightRange(
  selection: WeightRangeSelection | null,
  { windowEntryCount, totalEntryCount }: WeightEntryCounts,
): WeightRange {
  if (selection?.range === 'allTime') return 'allTime';
  if (selection && totalEntryCount <= selection.totalEntryCount) return 'cleanse';
  const isOnlyAllTimeDrawable =
    windowEntryCount < MIN_GRAPH_ENTRY_COUNT && totalEntryCount >= MIN_GRAPH_ENTRY_COUNT;
  return isOnlyAllTimeDrawable ? 'allTime' : 'cleanse';
}

/** The earliest date that the starting weight of `cleanse` can have. */
export function getLeadInStartDate(cleanse: Cleanse): LocalDate {
  return addDaysToDate(cleanse.startDate, -MAX_START_DAYS_AHEAD);
}

/**
 * The dates of the entry list. It is wider than the window: it starts early enough for the starting
 * weight, and for the latest cleanse it has no end, so that a weight saved afterwards is listed.
 */
export function getListedDateRange(cleanse: Cleanse, isLatestCleanse: boolean): DateRange {
  return {
    startDate: getLeadInStartDate(cleanse),
    endDate: isLatestCleanse ? ALL_DATES.endDate : getCleanseWindow(cleanse).endDate,
  };
}
