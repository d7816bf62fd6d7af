import {
  createArcPath,
  createLinePath,
  createValueAxis,
  downsampleLine,
  type Coordinate,
} from '@/domain/chartGeometry';
import type { UnitSystem } from '@/domain/settings';
import { convertFromKilograms } from '@/domain/weight/weight';
import type { WeightPoint } from '@/domain/weight/weightSeries';

import { createPlotArea, type AxisLabel, type PlotArea } from './chartLayout';

export interface WeightPlot {
  area: PlotArea;
  yLabels: AxisLabel[];
  linePath: string;
  /** Empty when the points are too many to tell apart. */
  dotsPath: string;
  /** Empty when the series has no trend. */
  trendPath: string;
  /** The region below the trend, or below the line when there is no trend. */
  fillPath: string;
  getCoordinate: (xFraction: number, weightKg: number) => Coordinate;
}

const GRAPH_HEIGHT = 184;
const DOT_RADIUS = 3;
const MAX_DOT_COUNT = 45;

/** Reduces `points`, of any number from one, to four paths whose size is bounded by `width`. */
export function createWeightPlot(
  points: readonly WeightPoint[],
  unitSystem: UnitSystem,
  width: number,
): WeightPlot {
  const area = createPlotArea(width, GRAPH_HEIGHT);
  // The trend can lie outside the plotted weights, as it includes entries before the range.
  const weightsKg = points.flatMap(({ weightKg, trendKg }) => [weightKg, trendKg ?? weightKg]);
  const axis = createValueAxis(weightsKg.map((kg) => convertFromKilograms(kg, unitSystem)));
  const getYFraction = (value: number): number => (value - axis.min) / (axis.max - axis.min);

  function getCoordinate(xFraction: number, weightKg: number): Coordinate {
    const yFraction = getYFraction(convertFromKilograms(weightKg, unitSystem));
    return { x: area.getX(xFraction), y: area.getY(yFraction) };
  }

  const weights = points.map(({ xFraction, weightKg }) => getCoordinate(xFraction, weightKg));
  const line = downsampleLine(weights);
  const trend = downsampleLine(
    points.flatMap(({ xFraction, trendKg }) =>
      trendKg === null ? [] : [getCoordinate(xFraction, trendKg)],
    ),
  );
  const hasTrend = trend.length > 0;
  const baseline = [...line.slice(-1), ...line.slice(0, 1)].map(({ x }) => ({
    x,
    y: area.getY(0),
  }));
  const dots = weights.length <= MAX_DOT_COUNT ? weights : [];
  const tickDecimalCount = axis.ticks.every(Number.isInteger) ? 0 : 1;

  return {
    area,
    yLabels: axis.ticks.map((tick) => ({
      text: tick.toFixed(tickDecimalCount),
      fraction: getYFraction(tick),
    })),
    linePath: createLinePath(line),
    dotsPath: dots.map((dot) => createArcPath(dot, DOT_RADIUS)).join(''),
    trendPath: hasTrend ? createLinePath(trend) : '',
    fillPath: `${createLinePath([...(hasTrend ? trend : line), ...baseline])}Z`,
    getCoordinate,
  };
}
