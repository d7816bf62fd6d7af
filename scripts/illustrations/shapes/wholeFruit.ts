import { darkenColor, lightenColor } from '../graphics/color';
import {
  createBlobPath,
  createEllipsePath,
  createScallopedPath,
  ORIGIN,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import {
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  drawRadially,
  fillCircle,
  fillPath,
  strokePath,
} from '../graphics/svg';
import { createCylinderGradient, createSphereGradient, drawHighlight } from './shading';
import { createLongProduce, STEM_GREEN } from './wholeProduce';

/** A round fruit seen from its stem end. */
export function createRoundFruit(
  color: string,
  radius: number,
  top: 'stalk' | 'calyx' | 'dimple',
): Shape {
  const hollow = fillCircle(
    ORIGIN,
    radius * 0.3,
    createRadialGradient([
      [0, darkenColor(color, 0.5), 0.8],
      [1, color, 0],
    ]),
  );
  const tops = {
    stalk: strokePath('M0 0Q4-10 13-15', '#5E3B1E', 4.5),
    calyx: applyTransform(
      drawRadially(5, () => fillPath('M0-4Q14-7 27 3Q12 5 0 4Z', STEM_GREEN)) +
        fillCircle(ORIGIN, 5, '#7DB24A'),
      { ...ORIGIN, scale: radius / 56 },
    ),
    dimple: fillPath(createScallopedPath(4, 5, 2), '#6E8A2E'),
  };
  return {
    radius,
    material: 'whole',
    isUpright: true,
    draw: (random) =>
      fillPath(
        createBlobPath(random, radius, { irregularity: 0.025 }),
        createSphereGradient(color),
      ) +
      drawHighlight(radius, 0.5) +
      applyTransform(hollow + tops[top], {
        x: radius * 0.08,
        y: radius * 0.04,
        angle: random.getNumber(0, 360),
      }),
  };
}

export function createBellPepper(color: string): Shape {
  return createLongProduce(
    66,
    70,
    () =>
      drawRadially(4, () =>
        fillPath(
          createEllipsePath(38, 42, { x: 28, y: 0 }),
          createRadialGradient([
            [0, lightenColor(color, 0.2)],
            [0.7, color],
            [1, darkenColor(color, 0.16)],
          ]),
        ),
      ) +
      fillPath(createScallopedPath(17, 6, 4), darkenColor(STEM_GREEN, 0.15)) +
      strokePath('M0 0Q6-8 18-10', '#79AC48', 11),
  );
}

export const BANANA = createLongProduce(
  54,
  140,
  () =>
    strokePath('M-26-104L-34-130', '#8A8A34', 13) +
    fillPath(
      'M-32-108C50-92 66 70-26 122L-36 114C0 50-4-40-32-108Z',
      createLinearGradient(
        [
          [0, '#EDBB2E'],
          [0.5, '#FCE05A'],
          [1, '#F4C835'],
        ],
        0,
      ),
    ) +
    strokePath('M-26-102C30-60 34 60-28 116', '#D3A022', 2, 0.6) +
    fillCircle({ x: -31, y: 118 }, 6, '#5A3C1A'),
);

export function createChilli(color: string): Shape {
  return {
    radius: 28,
    extent: 86,
    material: 'chunk',
    draw: () =>
      fillPath(
        'M-14-52Q0-64 14-52C20 0 12 50-20 82C-6 40-16 0-14-52Z',
        createCylinderGradient(color),
      ) + strokePath('M-10-55Q0-62 10-55M0-60Q0-76 11-82', STEM_GREEN, 7),
  };
}
