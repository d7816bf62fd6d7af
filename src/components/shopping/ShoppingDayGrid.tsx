import { getDay } from 'date-fns/getDay';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SHORT_WEEKDAY_LABELS } from '@/constants/strings/shopping';
import { MIN_TOUCH_SIZE, PAGE_PADDING, SPACING } from '@/constants/tokens';
import {
  CLEANSE_WEEK_NUMBERS,
  DAYS_PER_WEEK,
  getCleanseDayDate,
  getCleanseWeekNumber,
} from '@/domain/cleanse';
import type { ShoppingDay } from '@/domain/grocery/shoppingDays';
import { getStartOfDate, type LocalDate } from '@/domain/localDate';
import { createIntegerSequence } from '@/domain/numbers';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { AppText } from '../common/AppText';
import { MAX_GRID_CAPTION_SCALE, ShoppingDayCell } from './ShoppingDayCell';

interface ShoppingDayGridProps {
  days: readonly ShoppingDay[];
  /** Null when the cleanse has no start date yet. */
  startDate: LocalDate | null;
  selectedDayNumbers: readonly number[];
  onToggleDay: (dayNumber: number) => void;
}

const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;

/** One row for each week that has a day left. */
export function ShoppingDayGrid({
  days,
  startDate,
  selectedDayNumbers,
  onToggleDay,
}: ShoppingDayGridProps): ReactElement {
  const { formatDate } = useRegionFormat();
  const columnWidth = useWindowDimensions().width - 2 * PAGE_PADDING;
  // On a narrow phone the grid extends into the page padding, which keeps each day a full target.
  const overflowWidth = Math.max(MIN_GRID_WIDTH - columnWidth, SPACING.xs);
  const weeks = CLEANSE_WEEK_NUMBERS.map((weekNumber) =>
    days.filter((day) => getCleanseWeekNumber(day.dayNumber) === weekNumber),
  ).filter((weekDays) => weekDays.some(({ status }) => status !== 'past'));

  return (
    <View style={{ marginHorizontal: -overflowWidth / 2 }}>
      {startDate && (
        <View aria-hidden style={styles.row}>
          {createIntegerSequence(1, DAYS_PER_WEEK).map((dayNumber) => (
            <AppText
              key={dayNumber}
              variant="caption"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_GRID_CAPTION_SCALE}
              style={styles.weekday}
            >
              {
                SHORT_WEEKDAY_LABELS[
                  getDay(getStartOfDate(getCleanseDayDate(startDate, dayNumber)))
                ]
              }
            </AppText>
          ))}
        </View>
      )}
      {weeks.map((weekDays) => (
        <View key={weekDays[0]?.dayNumber} style={styles.row}>
          {weekDays.map((day) => (
            <ShoppingDayCell
              key={day.dayNumber}
              day={day}
              dateLabel={
                startDate &&
                formatDate(getCleanseDayDate(startDate, day.dayNumber), 'weekdayDayMonth')
              }
              isSelected={selectedDayNumbers.includes(day.dayNumber)}
              onPress={() => onToggleDay(day.dayNumber)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 2 },
});
