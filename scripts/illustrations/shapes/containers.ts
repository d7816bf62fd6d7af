import { blendColors, darkenColor, lightenColor } from '../graphics/color';
import {
  createBlobPath,
  createEllipsePath,
  createRectanglePath,
  ORIGIN,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import {
  applyClip,
  applyTransform,
  createLinearGradient,
  drawRepeated,
  fillPath,
  strokePath,
} from '../graphics/svg';
import { createCylinderGradient, type ProduceColors } from './shading';

/** A halved and hollowed fruit or vegetable with the given `outline`. */
export function createShell(
  { flesh, skin }: ProduceColors,
  outline: string,
  extent: number,
): Shape {
  return {
    radius: 1,
    extent,
    material: 'whole',
    draw: () =>
      fillPath(outline, darkenColor(flesh, 0.14)) +
      applyClip(strokePath(outline, flesh, 42) + strokePath(outline, skin, 13), outline),
  };
}

/** Half of a wrap lying on its side, with its cut end at the top. */
export function createWrapBody(
  color: string,
  veinColor: string,
  width: number,
  length: number,
): Shape {
  const outline = createRectanglePath(width, length + width * 0.3, width * 0.36, {
    x: 0,
    y: length / 2,
  });
  const veins = drawRepeated(5, (index) =>
    strokePath(
      `M${-width / 2} ${index * 44 + 40}q${width * 0.5} 44 ${width} -8`,
      veinColor,
      index === 2 ? 5 : 2,
      0.55,
    ),
  );
  const fold = `M${-width / 2} ${length * 0.2}Q${width * 0.1} ${length * 0.5} ${width * 0.3} ${length * 1.3}`;
  return {
    radius: 1,
    extent: length + 20,
    material: 'whole',
    draw: () =>
      fillPath(outline, createCylinderGradient(color)) +
      applyClip(
        veins +
          strokePath(fold, darkenColor(color, 0.4), 5, 0.5) +
          applyTransform(strokePath(fold, lightenColor(color, 0.3), 2.5, 0.7), { x: -3, y: 1 }),
        outline,
      ),
  };
}

/** The cut end of a roll: turns of wrapper around a filling. */
export function createRollFace(
  { flesh, skin }: ProduceColors,
  fillingColor: string,
  radius: number,
  turnCount: number,
): Shape {
  return {
    radius: 1,
    extent: radius,
    material: 'slice',
    draw: (random) =>
      drawRepeated(turnCount, (index) => {
        const outline = createBlobPath(random, radius - 3 - index * 8, { irregularity: 0.03 });
        return fillPath(outline, flesh) + strokePath(outline, skin, 4.5);
      }) + fillPath(createEllipsePath(radius - turnCount * 8), fillingColor),
  };
}

/** The side wall of an upright cylinder, seen from slightly in front. */
export function createCylinderWall(color: string, radius: number, height: number): Shape {
  const outline = createRectanglePath(radius * 2, radius * 2 + height, radius, {
    x: 0,
    y: height / 2,
  });
  const gradient = createLinearGradient(
    [
      [0, color],
      [0.3, blendColors(color, '#FFFFFF', 0.16)],
      [1, darkenColor(color, 0.25)],
    ],
    0,
  );
  return {
    radius: 1,
    extent: radius + height,
    material: 'whole',
    isUpright: true,
    draw: () => applyTransform(fillPath(outline, gradient), ORIGIN),
  };
}
