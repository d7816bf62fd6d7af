import { getCyclicItem, type Random } from './random';

/** Lengths are canvas pixels. Angles are degrees, clockwise from the positive x axis. */
export interface Point {
  x: number;
  y: number;
}

export interface Transform extends Point {
  angle?: number;
  scale?: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };
export const GOLDEN_ANGLE = 137.508;

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: Math.round(count) }, (_, index) => createItem(index));
}

export function getPolarPoint(radius: number, angle: number, center = ORIGIN): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: center.x + radius * Math.cos(radians), y: center.y + radius * Math.sin(radians) };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function transformPoint(point: Point, { x, y, angle = 0, scale = 1 }: Transform): Point {
  const axis = getPolarPoint(scale, angle);
  return { x: x + point.x * axis.x - point.y * axis.y, y: y + point.x * axis.y + point.y * axis.x };
}

/** A uniformly distributed point inside a circle. */
export function getRandomPoint(random: Random, radius: number, center = ORIGIN): Point {
  return getPolarPoint(
    radius * Math.sqrt(random.getNumber(0, 1)),
    random.getNumber(0, 360),
    center,
  );
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** A closed quadratic B-spline with `points` as its control points. */
export function createSmoothPath(points: readonly Point[]): string {
  const start = getMidpoint(getCyclicItem(points, points.length - 1), getCyclicItem(points, 0));
  const curves = points.map(
    (point, index) =>
      `Q${formatPoint(point)} ${formatPoint(getMidpoint(point, getCyclicItem(points, index + 1)))}`,
  );
  return `M${formatPoint(start)}${curves.join('')}Z`;
}

export function createEllipsePath(radiusX: number, radiusY = radiusX, center = ORIGIN): string {
  const left = formatPoint({ x: center.x - radiusX, y: center.y });
  const right = formatPoint({ x: center.x + radiusX, y: center.y });
  return `M${left}A${radiusX} ${radiusY} 0 1 1 ${right}A${radiusX} ${radiusY} 0 1 1 ${left}Z`;
}

export function createArcPath(
  radius: number,
  startAngle: number,
  endAngle: number,
  center = ORIGIN,
): string {
  const start = formatPoint(getPolarPoint(radius, startAngle, center));
  const end = formatPoint(getPolarPoint(radius, endAngle, center));
  return `M${start}A${radius} ${radius} 0 ${endAngle - startAngle > 180 ? 1 : 0} 1 ${end}`;
}

export function createSectorPath(radius: number, startAngle: number, endAngle: number): string {
  return `${createArcPath(radius, startAngle, endAngle)}L0 0Z`;
}

export function createRectanglePath(
  width: number,
  height: number,
  cornerRadius = 0,
  center = ORIGIN,
): string {
  const corner = `a${cornerRadius} ${cornerRadius} 0 0 1`;
  const innerWidth = width - 2 * cornerRadius;
  const innerHeight = height - 2 * cornerRadius;
  return (
    `M${center.x - innerWidth / 2} ${center.y - height / 2}` +
    `h${innerWidth}${corner} ${cornerRadius} ${cornerRadius}` +
    `v${innerHeight}${corner} ${-cornerRadius} ${cornerRadius}` +
    `h${-innerWidth}${corner} ${-cornerRadius} ${-cornerRadius}` +
    `v${-innerHeight}${corner} ${cornerRadius} ${-cornerRadius}Z`
  );
}

interface BlobOptions {
  /** Height divided by width. */
  aspectRatio?: number;
  /** The largest deviation, as a fraction of the radius. */
  irregularity?: number;
  pointCount?: number;
  center?: Point;
}

export function createBlobPath(
  random: Random,
  radius: number,
  { aspectRatio = 1, irregularity = 0.05, pointCount = 12, center = ORIGIN }: BlobOptions = {},
): string {
  return createSmoothPath(
    mapRange(pointCount, (index) => {
      const { x, y } = getPolarPoint(
        radius * (1.03 + random.getJitter(irregularity)),
        (index * 360) / pointCount,
      );
      return { x: center.x + x, y: center.y + y * aspectRatio };
    }),
  );
}

export function createScallopedPath(radius: number, lobeCount: number, depth: number): string {
  return createSmoothPath(
    mapRange(lobeCount * 2, (index) =>
      getPolarPoint(radius + (index % 2 ? -depth : depth), (index * 180) / lobeCount),
    ),
  );
}

/** The outline of a brush stroke along `points` that is widest in the middle. */
export function createTaperedPath(points: readonly Point[], width: number): string {
  const getEdge = (side: number): Point[] =>
    points.map((point, index) => {
      const previous = points[index - 1] ?? point;
      const next = points[index + 1] ?? point;
      const direction = (Math.atan2(next.y - previous.y, next.x - previous.x) * 180) / Math.PI;
      const taper = Math.sin((Math.PI * (index + 0.5)) / points.length) ** 0.7;
      return getPolarPoint((width / 2) * taper, direction + 90 * side, point);
    });
  return createSmoothPath([...getEdge(1), ...getEdge(-1).reverse()]);
}
