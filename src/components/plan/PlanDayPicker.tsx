import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { CLEANSE_WEEK_COUNT, getCleanseWeekNumber } from '@/domain/cleanse';
import { getWeekDayNumbers } from '@/domain/plan/planMeal';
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
              style={[styles.day, isSelected && styles.selectedDay]}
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
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
