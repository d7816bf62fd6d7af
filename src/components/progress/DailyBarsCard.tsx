import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatAverage, PROGRESS_STRINGS } from '@/constants/strings/progress';
import { SPACING, type ColorToken } from '@/constants/tokens';
import { getDailyAverage, getTotal, type DayStatistics } from '@/domain/cleanseStatistics';

import { DayBarChart } from '../charts/DayBarChart';
import { Card } from '../common/Card';
import { CardHeading } from './CardHeading';

interface DailyBarsCardProps {
  days: readonly DayStatistics[];
  elapsedDayCount: number;
  measure: 'glassCount' | 'workoutMinutes';
  minAxisValue: number;
  color: ColorToken;
}

const STRINGS = PROGRESS_STRINGS.bars;

export function DailyBarsCard({
  days,
  elapsedDayCount,
  measure,
  minAxisValue,
  color,
}: DailyBarsCardProps): ReactElement {
  const { title, average, amount } = STRINGS[measure];
  const total = getTotal(days, measure);
  if (total === 0) {
    return (
      <Card>
        <CardHeading title={title} detail={STRINGS.empty} />
      </Card>
    );
  }

  const bars = days.map((day) => ({ dayNumber: day.dayNumber, value: day[measure] }));
  const values = bars.map(({ value }) => value).filter((value) => value > 0);
  return (
    <Card style={styles.card}>
      <CardHeading
        title={title}
        detail={average(formatAverage(getDailyAverage(days, measure, elapsedDayCount)))}
      />
      <DayBarChart
        bars={bars}
        minAxisValue={minAxisValue}
        color={color}
        label={STRINGS.summary(title, amount(total), values.length, amount(Math.max(...values)))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
