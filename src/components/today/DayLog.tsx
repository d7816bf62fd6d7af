import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { getCleanseDayNumber } from '@/domain/cleanse';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { CheckInCard } from '../checkIn/CheckInCard';
import type { DaySectionProps } from './daySectionProps';
import { GuidelineBubble } from './GuidelineBubble';
import { IntakeCard } from './IntakeCard';
import { MealsSection } from './MealsSection';
import { WaterCard } from './WaterCard';
import { WeightCard } from './WeightCard';
import { WorkoutCard } from './WorkoutCard';
import { WorkoutsSection } from './WorkoutsSection';

interface DayLogProps extends DaySectionProps {
  /** Cards that follow the meals. */
  children?: ReactNode;
}

/** Everything that is logged on one day of a cleanse. */
export function DayLog({ children, ...sectionProps }: DayLogProps): ReactElement {
  const { cleanse, date, onOpenSheet } = sectionProps;
  const isLargeText = useIsLargeText();
  const columnStyle = [styles.column, !isLargeText && styles.halfWidth];
  return (
    <>
      <GuidelineBubble
        cleanseId={cleanse.id}
        dayNumber={getCleanseDayNumber(cleanse.startDate, date)}
      />
      <View style={[styles.trackers, !isLargeText && styles.sideBySide]}>
        <View style={columnStyle}>
          <WaterCard date={date} />
        </View>
        <View style={columnStyle}>
          <WorkoutCard {...sectionProps} />
          <WeightCard {...sectionProps} />
        </View>
      </View>
      <MealsSection {...sectionProps} />
      {children}
      <IntakeCard cleanse={cleanse} date={date} />
      <CheckInCard date={date} onEditNote={() => onOpenSheet({ kind: 'checkIn', date })} />
      <WorkoutsSection {...sectionProps} />
    </>
  );
}

const styles = StyleSheet.create({
  // The meals heading has touch padding of its own, so it needs less of the page's gap.
  trackers: { gap: SPACING.md, marginBottom: -SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  column: { gap: SPACING.md },
  halfWidth: { flex: 1 },
});
