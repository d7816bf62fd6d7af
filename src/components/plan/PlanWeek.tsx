import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { getCleanseWeekNumber } from '@/domain/cleanse';
import { getMealsOfDay } from '@/domain/plan/planMeal';
import { useGuidelineHeadings } from '@/hooks/queries/useGuidelines';
import { usePlannedDayMeals } from '@/hooks/queries/usePlan';
import { usePlanCalendar } from '@/hooks/queries/usePlanCalendar';

import { pageStyles } from '../layout/pageStyles';
import { PlanDayCard } from './PlanDayCard';

interface PlanWeekProps {
  weekNumber: number;
  /** Scrolls with the days, above the first. */
  children?: ReactNode;
}

/** Opens scrolled to the current day when the week holds it. */
export function PlanWeek({ weekNumber, children }: PlanWeekProps): ReactElement | null {
  const { cleanseId, currentDayNumber, getDayDate } = usePlanCalendar();
  const meals = usePlannedDayMeals(cleanseId);
  const guidelines = useGuidelineHeadings();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  if (!meals || !guidelines) return null;

  function scrollToCard({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.xs, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={[pageStyles.column, styles.content]}>
      {children}
      {guidelines
        .filter(({ dayNumber }) => getCleanseWeekNumber(dayNumber) === weekNumber)
        .map((guideline) => (
          <PlanDayCard
            key={guideline.dayNumber}
            guideline={guideline}
            date={getDayDate(guideline.dayNumber)}
            isCurrentDay={guideline.dayNumber === currentDayNumber}
            meals={getMealsOfDay(meals, guideline.dayNumber)}
            onLayout={guideline.dayNumber === currentDayNumber ? scrollToCard : undefined}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
