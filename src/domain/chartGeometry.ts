import { createIntegerSequence, type NumberRange } from './numbers';

export interface Coordinate {
  x: number;
  y: number;
}

interface ValueAxis extends NumberRange {
  /** Ascending, from `min` to `max`. */
  ticks: number[];
}

const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100];
const LARGEST_TICK_STEP = 200;
const MAX_INTERVAL_COUNT = 4;

/** Fits round ticks around `values`, which must not be empty. */
export function createValueAxis(values: readonly number[]): ValueAxis {
  const minValue = values.reduce((lowest, value) => Math.min(lowest, value));
  const maxValue = values.reduce((highest, value) => Math.max(highest, value));
  const countIntervals = (step: number): number =>
    Math.ceil(maxValue / step) - Math.floor(minValue / step);
  const step =
    TICK_STEPS.find((candidate) => countIntervals(candidate) <= MAX_INTERVAL_COUNT) ??
    LARGEST_TICK_STEP;
  // Nearly equal values get a tick on each side, so that their line is clear of the edges.
  const paddingTickCount = countIntervals(step) < 2 ? 1 : 0;
  const firstIndex = Math.floor(minValue / step) - paddingTickCount;
  const lastIndex = Math.ceil(maxValue / step) + paddingTickCount;
  return {
    min: firstIndex * step,
    max: lastIndex * step,
    ticks: createIntegerSequence(firstIndex, lastIndex).map((index) => index * step),
  };
}

/**
 * Keeps both ends of a line and the highest and lowest coordinate in each column of one point's
 * width. `coordinates` are in ascending x order. The result's size depends on the width alone.
 */
export function downsampleLine(coordinates: readonly Coordinate[]): Coordinate[] {
  const extremesByColumn = new Map<number, { top: Coordinate; bottom: Coordinate }>();
  for (const coordinate of coordinates) {
    const column = Math.floor(coordinate.x);
    const extremes = extremesByColumn.get(column);
    if (!extremes) extremesByColumn.set(column, { top: coordinate, bottom: coordinate });
    else if (coordinate.y < extremes.top.y) extremes.top = coordinate;
    else if (coordinate.y > extremes.bottom.y) extremes.bottom = coordinate;
  }
  const keptCoordinates = new Set([coordinates[0], coordinates.at(-1)]);
  extremesByColumn.forEach(({ top, bottom }) => keptCoordinates.add(top).add(bottom));
  return coordinates.filter((coordinate) => keptCoordinates.has(coordinate));
}

function formatCoordinate({ x, y }: Coordinate): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createLinePath(coordinates: readonly Coordinate[]): string {
  return `M${coordinates.map(formatCoordinate).join('L')}`;
}

/** A clockwise arc from the top; a `fraction` of 1 is the whole circle, and 0 is no path. */
export function createArcPath(center: Coordinate, radius: number, fraction = 1): string {
  if (fraction <= 0) return '';
  const getPosition = (turnFraction: number): string =>
    formatCoordinate({
      x: center.x + radius * Math.sin(2 * Math.PI * turnFraction),
      y: center.y - radius * Math.cos(2 * Math.PI * turnFraction),
    });
  // Two halves, because an SVG arc that ends where it starts draws nothing.
  const arcCommand = `A${radius} ${radius} 0 0 1 `;
  return `M${getPosition(0)}${arcCommand}${getPosition(fraction / 2)}${arcCommand}${getPosition(fraction)}`;
}
