import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import {
  CLEANSE_WEEK_COUNT,
  DAYS_PER_WEEK,
  getCleanseWeekNumber,
  getWeekDayNumbers,
} from '@/domain/cleanse';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { WeekSelector } from './WeekSelector';

interface PlanDayPickerProps {
  dayNumber: number;
  firstUpcomingDayNumber: number;
  onChange: (dayNumber: number) => void;
}

export function PlanDayPicker({
  dayNumber,
  firstUpcomingDayNumber,
  onChange,
}: PlanDayPickerProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const weekNumber = getCleanseWeekNumber(dayNumber);
  const firstWeekNumber = getCleanseWeekNumber(firstUpcomingDayNumber);

  function selectWeek(selectedWeekNumber: number): void {
    const firstDayNumber = Math.min(...getWeekDayNumbers(selectedWeekNumber));
    onChange(Math.max(firstDayNumber, firstUpcomingDayNumber));
  }

  return (
    <View style={styles.picker}>
      {firstWeekNumber < CLEANSE_WEEK_COUNT && (
        <WeekSelector
          weekNumber={weekNumber}
          firstWeekNumber={firstWeekNumber}
          onChange={selectWeek}
        />
      )}
      <View role="radiogroup" aria-label={PLAN_STRINGS.add.day} style={styles.days}>
        {getWeekDayNumbers(weekNumber).map((optionDayNumber) => {
          const isSelected = optionDayNumber === dayNumber;
          return (
            <Touchable
              key={optionDayNumber}
              role="radio"
              aria-label={COMMON_STRINGS.day(optionDayNumber)}
              aria-checked={isSelected}
              disabled={optionDayNumber < firstUpcomingDayNumber}
              onPress={() => onChange(optionDayNumber)}
              style={[
                styles.day,
                isLargeText && styles.largeTextDay,
                isSelected && styles.selectedDay,
              ]}
            >
              <AppText variant="caption" color={isSelected ? 'onPrimary' : 'textTertiary'}>
                {PLAN_STRINGS.add.day}
              </AppText>
              <AppText variant="subheading" color={isSelected ? 'onPrimary' : 'text'}>
                {optionDayNumber}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: SPACING.md },
  // On a 320-point screen, the seven targets extend into the page padding.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE,
  },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
  largeTextDay: { flexGrow: 0, width: '25%' },
  selectedDay: { backgroundColor: colors.primary },
}));
