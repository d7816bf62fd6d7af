import type { ReactElement, ReactNode } from 'react';

import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { getCleanseWindow, type Cleanse } from '@/domain/cleanse';
import { addDaysToDate, countDaysBetween, type DateRange } from '@/domain/localDate';
import type { RegionFormat } from '@/domain/regionFormat';
import { formatWeight } from '@/domain/weight/weight';
import { createWeightSeries, type WeightSample } from '@/domain/weight/weightSeries';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { DAY_AXIS_LABELS, type AxisLabel } from '../charts/chartLayout';
import { WeightLines } from '../charts/WeightLines';
import { createWeightPlot } from '../charts/weightPlot';
import { EmptyState } from '../common/EmptyState';
import { InteractiveWeightGraph } from './InteractiveWeightGraph';
import { WeightReadout } from './WeightReadout';

interface WeightGraphProps {
  /** Oldest first. */
  samples: readonly WeightSample[];
  /** The x axis is this cleanse's 28 days; with null it spans `samples`. */
  cleanse: Cleanse | null;
  rangeControl: ReactNode;
}

const STRINGS = PROGRESS_STRINGS.graph;
const MAX_SPAN_FOR_DAY_LABELS = 180;

function getAxisRange(samples: readonly WeightSample[], cleanse: Cleanse | null): DateRange | null {
  if (cleanse) return getCleanseWindow({ startDate: cleanse.startDate, abandonedDate: null });
  const [firstSample] = samples;
  const lastSample = samples.at(-1);
  return firstSample && lastSample
    ? { startDate: firstSample.date, endDate: lastSample.date }
    : null;
}

function createDateAxisLabels(
  { startDate, endDate }: DateRange,
  formatDate: RegionFormat['formatDate'],
): AxisLabel[] {
  const spanDayCount = countDaysBetween(startDate, endDate);
  const dateStyle = spanDayCount > MAX_SPAN_FOR_DAY_LABELS ? 'monthYear' : 'shortDayMonth';
  const dayOffsets = new Set([0, Math.floor(spanDayCount / 2), spanDayCount]);
  return Array.from(dayOffsets, (dayOffset) => ({
    text: formatDate(addDaysToDate(startDate, dayOffset), dateStyle),
    fraction: dayOffset / spanDayCount,
  }));
}

export function WeightGraph({ samples, cleanse, rangeControl }: WeightGraphProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { innerWidth } = useCardWidth();
  const { formatDate } = useRegionFormat();
  const axisRange = getAxisRange(samples, cleanse);
  const points = axisRange ? createWeightSeries(samples, axisRange) : [];
  const [firstPoint] = points;
  const lastPoint = points.at(-1);

  if (!axisRange || !firstPoint || !lastPoint || firstPoint === lastPoint) {
    return (
      <>
        <WeightReadout sample={samples.at(-1)} cleanse={cleanse}>
          {rangeControl}
        </WeightReadout>
        <EmptyState isCompact title={STRINGS.emptyTitle} message={STRINGS.emptyMessage} />
      </>
    );
  }

  const plot = createWeightPlot(points, unitSystem, innerWidth);
  const describeSample = ({ weightKg, date }: WeightSample): string =>
    STRINGS.sample(formatWeight(weightKg, unitSystem), formatDate(date, 'dayMonthYear'));
  return (
    <InteractiveWeightGraph
      points={points}
      lastPoint={lastPoint}
      plot={plot}
      cleanse={cleanse}
      rangeControl={rangeControl}
    >
      <WeightLines
        plot={plot}
        xLabels={cleanse ? DAY_AXIS_LABELS : createDateAxisLabels(axisRange, formatDate)}
        label={STRINGS.summary(
          points.length,
          describeSample(firstPoint),
          describeSample(lastPoint),
        )}
      />
    </InteractiveWeightGraph>
  );
}
