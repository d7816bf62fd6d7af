import {
  getPolarPoint,
  GOLDEN_ANGLE,
  mapRange,
  ORIGIN,
  transformPoint,
  type Point,
  type Transform,
} from '../graphics/geometry';
import {
  createPiece,
  getShapeExtent,
  transformPieces,
  type Piece,
  type Shape,
} from '../graphics/pieces';
import { getCyclicItem, type Random } from '../graphics/random';
import { createCluster } from '../shapes/cuts';

/** An ellipse whose vertical radius is `radius * aspectRatio`, rotated by `angle`. */
export interface Area extends Point {
  radius: number;
  aspectRatio?: number;
  angle?: number;
}

interface HeapOptions {
  /** The total area of the pieces divided by the area that they lie on. */
  coverage?: number;
  scale?: number;
  /** The largest rotation from the axis of the area; the default is any rotation. */
  angleJitter?: number;
}

const MAX_HEAP_PIECE_COUNT = 450;

export function createCircularArea(radius: number, center = ORIGIN): Area {
  return { ...center, radius };
}

/** Evenly spread points of a golden-angle spiral, in random order. */
function getSpiralPoints(random: Random, area: Area, count: number, inset: number): Point[] {
  const radiusX = Math.max(area.radius - inset, area.radius * 0.3);
  const radiusY = Math.max(area.radius * (area.aspectRatio ?? 1) - inset, area.radius * 0.3);
  const startAngle = random.getNumber(0, 360);
  const jitter = 0.45 / Math.sqrt(count);
  const points = mapRange(count, (index) => {
    const { x, y } = getPolarPoint(
      Math.sqrt((index + 0.4) / count),
      startAngle + index * GOLDEN_ANGLE,
    );
    return transformPoint(
      { x: (x + random.getJitter(jitter)) * radiusX, y: (y + random.getJitter(jitter)) * radiusY },
      area,
    );
  });
  return random.shuffleItems(points);
}

/** Spreads `shapes` over `area`, each with an equal share of the coverage. */
export function arrangeHeap(
  random: Random,
  shapes: readonly Shape[],
  area: Area,
  { coverage = 1.35, scale = 1, angleJitter = 180 }: HeapOptions = {},
): Piece[] {
  const share = (coverage * area.radius ** 2 * (area.aspectRatio ?? 1)) / shapes.length;
  const getCount = (shape: Shape): number => Math.max(1, share / (shape.radius * scale) ** 2);
  const instances = shapes
    .map((shape) => (getCount(shape) > MAX_HEAP_PIECE_COUNT ? createCluster(shape) : shape))
    .flatMap((shape) => mapRange(getCount(shape), () => shape));
  if (instances.length === 0) return [];
  const inset = Math.max(
    ...instances.map((shape) => (getShapeExtent(shape) + shape.radius) * scale * 0.33),
  );
  const points = getSpiralPoints(random, area, instances.length, inset);
  return random.shuffleItems(instances).map((shape, index) =>
    createPiece(shape, {
      ...getCyclicItem(points, index),
      angle: (area.angle ?? 0) + random.getJitter(angleJitter),
      scale: scale * random.getNumber(0.88, 1.1),
    }),
  );
}

interface ArcOptions {
  radius: number;
  startAngle?: number;
  sweep?: number;
  scale?: number;
  /** The distance between pieces, in piece radii. */
  spacing?: number;
  /** Added to the rotation that points each piece away from the centre. */
  tilt?: number;
}

/** Lays `shapes` in turn along an arc about the origin, pointing outwards. */
export function arrangeArc(
  random: Random,
  shapes: readonly Shape[],
  { radius, startAngle = 0, sweep = 360, scale = 1, spacing, tilt = 0 }: ArcOptions,
): Piece[] {
  const pitches = shapes.map(
    (shape) => shape.radius * scale * (spacing ?? (shape.isShingled ? 1.15 : 1.8)),
  );
  const meanPitch = pitches.reduce((sum, pitch) => sum + pitch, 0) / shapes.length;
  const count = Math.max(1, Math.round((radius * sweep * Math.PI) / 180 / meanPitch));
  return mapRange(shapes.length > 0 ? count : 0, (index) => {
    const angle = startAngle + (sweep * (index + 0.5)) / count;
    return createPiece(getCyclicItem(shapes, index), {
      ...getPolarPoint(radius + random.getJitter(3), angle),
      angle: angle + 90 + tilt + random.getJitter(6),
      scale: scale * random.getNumber(0.95, 1.05),
    });
  });
}

/** Overlaps slices along the long axis of `area`, in a slight curve. */
export function arrangeFan(random: Random, shape: Shape, area: Area, scale = 1): Piece[] {
  const halfLength = Math.max(
    area.radius * (area.aspectRatio ?? 1) - shape.radius * scale * 0.8,
    16,
  );
  const isElongated = getShapeExtent(shape) > shape.radius * 1.4;
  const count = Math.max(
    2,
    Math.round((2 * halfLength) / (shape.radius * scale * (isElongated ? 0.8 : 0.95))) + 1,
  );
  const pieces = mapRange(count, (index) => {
    const position = (2 * index) / (count - 1) - 1;
    return createPiece(shape, {
      x: -(position ** 2) * 10 + random.getJitter(2),
      y: position * halfLength,
      angle: -90 + position * 14,
      scale,
    });
  });
  return transformPieces(pieces, area);
}

/** `count` points on a circle about the origin. */
export function getRingPoints(count: number, radius: number, startAngle: number): Point[] {
  return mapRange(count, (index) => getPolarPoint(radius, startAngle + (index * 360) / count));
}

/** `count` placements on a circle about the origin, each pointing outwards. */
export function getRadialPlacements(count: number, radius: number, startAngle = -75): Transform[] {
  return getRingPoints(count, radius, startAngle).map((point, index) => ({
    ...point,
    angle: startAngle + 90 + (index * 360) / count,
  }));
}
