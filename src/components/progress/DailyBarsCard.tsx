import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatAverage, PROGRESS_STRINGS } from '@/constants/strings/progress';
import { SPACING } from '@/constants/tokens';
import { getDailyAverage, sumDailyMeasure, type DayStatistics } from '@/domain/cleanseStatistics';

import { DayBarChart } from '../charts/DayBarChart';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';

interface DailyBarsCardProps {
  days: readonly DayStatistics[];
  elapsedDayCount: number;
  measure: 'glassCount' | 'workoutMinutes';
  minAxisValue: number;
}

const STRINGS = PROGRESS_STRINGS.bars;
const MEASURE_ICONS = {
  glassCount: { name: 'water', color: 'water' },
  workoutMinutes: { name: 'walk', color: 'workout' },
} as const;

export function DailyBarsCard({
  days,
  elapsedDayCount,
  measure,
  minAxisValue,
}: DailyBarsCardProps): ReactElement {
  const { title, average, amount } = STRINGS[measure];
  const icon = MEASURE_ICONS[measure];
  const total = sumDailyMeasure(days, measure);
  if (total === 0) {
    return (
      <Card>
        <CardHeading icon={icon} title={title} detail={STRINGS.empty} />
      </Card>
    );
  }

  const bars = days.map((day) => ({ dayNumber: day.dayNumber, value: day[measure] }));
  const values = bars.map(({ value }) => value).filter((value) => value > 0);
  return (
    <Card style={styles.card}>
      <CardHeading
        icon={icon}
        title={title}
        detail={average(formatAverage(getDailyAverage(days, measure, elapsedDayCount)))}
      />
      <DayBarChart
        bars={bars}
        minAxisValue={minAxisValue}
        color={icon.color}
        label={STRINGS.summary(title, amount(total), values.length, amount(Math.max(...values)))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
