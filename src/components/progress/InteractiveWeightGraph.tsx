import { useState, type ReactElement, type ReactNode } from 'react';

import type { Cleanse } from '@/domain/cleanse';
import { findNearestPoint, type WeightPoint } from '@/domain/weight/weightSeries';

import { GraphScrubber } from '../charts/GraphScrubber';
import type { WeightPlot } from '../charts/weightPlot';
import { WeightLegend } from './WeightLegend';
import { WeightReadout } from './WeightReadout';

interface InteractiveWeightGraphProps {
  points: readonly WeightPoint[];
  lastPoint: WeightPoint;
  plot: WeightPlot;
  cleanse: Cleanse | null;
  rangeControl: ReactNode;
  /** The static graph. */
  children: ReactNode;
}

/** Holds the touched point, so that a drag renders only the read-out, marker and legend. */
export function InteractiveWeightGraph({
  points,
  lastPoint,
  plot,
  cleanse,
  rangeControl,
  children,
}: InteractiveWeightGraphProps): ReactElement {
  const [touchedPoint, setTouchedPoint] = useState<WeightPoint>();
  // After a save or a change of range, the points are new and the read-out returns to the last.
  const isTouched = touchedPoint !== undefined && points.includes(touchedPoint);
  const point = isTouched ? touchedPoint : lastPoint;
  return (
    <>
      <WeightReadout sample={point} cleanse={cleanse}>
        {rangeControl}
      </WeightReadout>
      <GraphScrubber
        marker={plot.getCoordinate(point.xFraction, point.weightKg)}
        hasGuideLine={isTouched}
        onScrub={(x) => setTouchedPoint(findNearestPoint(points, plot.area.getXFraction(x)))}
      >
        {children}
      </GraphScrubber>
      <WeightLegend trendKg={point.trendKg} hasDots={plot.dotsPath !== ''} />
    </>
  );
}
