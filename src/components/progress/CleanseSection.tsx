import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { formatChangeWithUnit, PROGRESS_STRINGS } from '@/constants/strings/progress';
import { getLastLoggableDayNumber } from '@/domain/cleanse';
import type { CleanseStatistics } from '@/domain/cleanseStatistics';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useAppSettingsStore } from '@/store/appSettingsStore';
import { useCurrentDate } from '@/store/calendarStore';

import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { StatTile } from '../common/StatTile';
import { DailyBarsCard } from './DailyBarsCard';
import { DayGrid } from './DayGrid';
import { TotalTiles } from './TotalTiles';

interface CleanseSectionProps {
  statistics: CleanseStatistics;
}

const MIN_WORKOUT_AXIS_MINUTES = 30;

/** Everything on Progress that needs a cleanse. */
export function CleanseSection({ statistics }: CleanseSectionProps): ReactElement {
  const { cleanse, days, weightChangeKg } = statistics;
  const unitSystem = useUnitSystem();
  const waterGoalGlasses = useAppSettingsStore((settings) => settings.waterGoalGlasses);
  const elapsedDayCount = getLastLoggableDayNumber(cleanse, useCurrentDate());
  return (
    <>
      <TotalTiles days={days}>
        {/* One icon and colour for either direction: a change of weight is not a score. */}
        <StatTile
          icon="scale"
          color="accent"
          value={formatChangeWithUnit(weightChangeKg, unitSystem)}
          label={PROGRESS_STRINGS.totals.weightChange}
        />
      </TotalTiles>
      <DayGrid statistics={statistics} />
      {elapsedDayCount > 0 && (
        <>
          <DailyBarsCard
            days={days}
            elapsedDayCount={elapsedDayCount}
            measure="glassCount"
            minAxisValue={waterGoalGlasses}
          />
          <DailyBarsCard
            days={days}
            elapsedDayCount={elapsedDayCount}
            measure="workoutMinutes"
            minAxisValue={MIN_WORKOUT_AXIS_MINUTES}
          />
          <RowGroup>
            <LinkRow
              route={ROUTES.summary(cleanse.id)}
              icon="ribbon"
              {...PROGRESS_STRINGS.summaryLink}
            />
          </RowGroup>
        </>
      )}
    </>
  );
}
