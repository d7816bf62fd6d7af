import { blendColors, darkenColor, lightenColor, shadeColor } from '../graphics/color';
import {
  createBlobPath,
  createPolylinePath,
  createRectanglePath,
  getPolarPoint,
  GOLDEN_ANGLE,
  type Point,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import {
  applyClip,
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  drawRepeated,
  fillPath,
  strokePath,
} from '../graphics/svg';
import type { ProduceColors } from './shading';

export function createCube({ flesh, skin }: ProduceColors, size = 34): Shape {
  return {
    radius: size * 0.58,
    material: 'slice',
    draw: (random) => {
      const color = shadeColor(flesh, random.getJitter(0.1));
      const getCorner = (angle: number): Point =>
        getPolarPoint(size * random.getNumber(0.52, 0.64), angle + random.getJitter(9));
      const corners = [getCorner(45), getCorner(135), getCorner(225), getCorner(315)];
      const face = `${createPolylinePath(corners)}Z`;
      const drawFace = (faceColor: string): string =>
        fillPath(face, faceColor) + strokePath(face, faceColor, 4.5);
      const sideColor = random.getBoolean(0.6) ? skin : flesh;
      return (
        applyTransform(drawFace(darkenColor(sideColor, 0.1)), { x: size * 0.1, y: size * 0.13 }) +
        drawFace(color) +
        fillPath(
          face,
          createLinearGradient([
            [0, lightenColor(color, 0.18)],
            [1, color],
          ]),
        )
      );
    },
  };
}

/** An irregular fragment: chopped nuts, vegetable rice, cacao nibs. */
export function createCrumb({ flesh, skin }: ProduceColors, radius = 8): Shape {
  return {
    radius,
    material: radius > 9 ? 'slice' : 'seed',
    draw: (random) => {
      const outline = createBlobPath(random, radius * random.getNumber(0.85, 1.3), {
        irregularity: 0.35,
        pointCount: 6,
        aspectRatio: 0.8,
      });
      const color = shadeColor(flesh, random.getJitter(0.1));
      if (random.getBoolean(0.35)) return fillPath(outline, color);
      return (
        fillPath(outline, skin) +
        applyTransform(fillPath(outline, color), { x: radius * 0.2, y: 0, scale: 0.78 })
      );
    },
  };
}

export function createBaton({ flesh, skin }: ProduceColors, length = 130, width = 24): Shape {
  return {
    radius: width * 0.9,
    extent: length / 2,
    material: 'slice',
    isShingled: true,
    draw: (random) => {
      const outline = createRectanglePath(width, length * random.getNumber(0.9, 1.05), 5);
      const color = shadeColor(flesh, random.getJitter(0.07));
      const side = darkenColor(skin, 0.08);
      return fillPath(
        outline,
        createLinearGradient(
          [
            [0, color],
            [0.45, lightenColor(color, 0.25)],
            [0.7, color],
            [0.74, side],
            [1, side],
          ],
          0,
        ),
      );
    },
  };
}

/** A lengthwise slice of apple, avocado, melon or stone fruit. */
export function createCrescent(
  { flesh, skin }: ProduceColors,
  length = 112,
  innerColor = lightenColor(flesh, 0.3),
): Shape {
  const halfLength = length / 2;
  const outerEdge = `M-12 ${-halfLength}C34 ${-halfLength * 0.72} 34 ${halfLength * 0.72}-12 ${halfLength}`;
  const outline = `${outerEdge}C-17 ${halfLength * 0.7}-9 ${halfLength * 0.4}-9 0C-9 ${-halfLength * 0.4}-17 ${-halfLength * 0.7}-12 ${-halfLength}Z`;
  return {
    radius: 27,
    extent: halfLength,
    material: 'slice',
    isShingled: true,
    draw: (random) => {
      const gradient = createRadialGradient(
        [
          [0.4, innerColor],
          [0.85, shadeColor(flesh, random.getJitter(0.05))],
          [1, blendColors(flesh, skin, 0.25)],
        ],
        { x: 0, y: 0.5 },
        1,
      );
      return fillPath(outline, gradient) + applyClip(strokePath(outerEdge, skin, 8), outline);
    },
  };
}

/** A patch of many `grain` shapes, which keeps the piece count of a bed of grains low. */
export function createCluster(grain: Shape): Shape {
  const grainCount = 16;
  const radius = grain.radius * Math.sqrt(grainCount) * 1.1;
  return {
    radius,
    material: 'seed',
    draw: (random) =>
      drawRepeated(grainCount, (index) =>
        applyTransform(grain.draw(random), {
          ...getPolarPoint(
            radius * Math.sqrt((index + 0.5) / grainCount),
            index * GOLDEN_ANGLE + random.getJitter(12),
          ),
          angle: random.getJitter(180),
        }),
      ),
  };
}
