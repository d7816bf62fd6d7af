import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { sumDailyMeasure, type DayStatistics } from '@/domain/cleanseStatistics';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { StatTile } from '../common/StatTile';
import { pageStyles } from '../layout/pageStyles';

interface TotalTilesProps {
  days: readonly DayStatistics[];
  /** The tile that precedes water and workouts. */
  children: ReactNode;
}

export function TotalTiles({ days, children }: TotalTilesProps): ReactElement {
  const { formatInteger } = useRegionFormat();
  return (
    <View style={pageStyles.wrappingRow}>
      {children}
      <StatTile
        icon="water"
        color="water"
        value={formatInteger(sumDailyMeasure(days, 'glassCount'))}
        label={PROGRESS_STRINGS.totals.glassCount}
      />
      <StatTile
        icon="walk"
        color="workout"
        value={formatInteger(sumDailyMeasure(days, 'workoutMinutes'))}
        label={PROGRESS_STRINGS.totals.workoutMinutes}
      />
    </View>
  );
}
