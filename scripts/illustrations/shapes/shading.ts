import { darkenColor, lightenColor, WHITE } from '../graphics/color';
import { createEllipsePath, getRandomPoint, ORIGIN, type Point } from '../graphics/geometry';
import type { Random } from '../graphics/random';
import {
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  drawRepeated,
  fillCircle,
  fillPath,
  type Definition,
} from '../graphics/svg';

/** The inside and the outside colour of a fruit or vegetable. */
export interface ProduceColors {
  flesh: string;
  skin: string;
}

export function createSphereGradient(color: string): Definition {
  return createRadialGradient(
    [
      [0, lightenColor(color, 0.22)],
      [0.5, color],
      [1, darkenColor(color, 0.38)],
    ],
    { x: 0.36, y: 0.32 },
    0.75,
  );
}

/** Shades a vertical cylinder. */
export function createCylinderGradient(color: string): Definition {
  return createLinearGradient(
    [
      [0, darkenColor(color, 0.1)],
      [0.35, lightenColor(color, 0.16)],
      [1, darkenColor(color, 0.2)],
    ],
    0,
  );
}

/** The reflection of the light source on a glossy sphere. */
export function drawHighlight(radius: number, opacity: number, center = ORIGIN): string {
  const glow = createRadialGradient([
    [0.35, WHITE],
    [1, WHITE, 0],
  ]);
  return applyTransform(fillPath(createEllipsePath(radius * 0.34, radius * 0.2), glow, opacity), {
    x: center.x - radius * 0.38,
    y: center.y - radius * 0.44,
    angle: -40,
  });
}

interface SpeckleOptions {
  count: number;
  areaRadius: number;
  size: number;
  colors: readonly string[];
  opacity?: number;
  center?: Point;
}

export function drawSpeckles(
  random: Random,
  { count, areaRadius, size, colors, opacity = 1, center }: SpeckleOptions,
): string {
  return drawRepeated(count, () =>
    fillCircle(
      getRandomPoint(random, areaRadius, center),
      size * random.getNumber(0.55, 1.25),
      random.pickItem(colors),
      opacity,
    ),
  );
}
