import { darkenColor, lightenColor, shadeColor } from '../graphics/color';
import {
  createBlobPath,
  createEllipsePath,
  createSmoothPath,
  getPolarPoint,
  GOLDEN_ANGLE,
  mapRange,
  ORIGIN,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import {
  applyTransform,
  createRadialGradient,
  drawRepeated,
  fillPath,
  strokePath,
} from '../graphics/svg';
import { drawLeaf, type LeafOptions } from './leaves';
import { createSphereGradient, drawSpeckles } from './shading';

/** The tip of a basil or mint stem: three large leaves and two small ones. */
export function createLeafSprig(leaf: LeafOptions): Shape {
  const placements = [
    [-75, 0.9],
    [70, 1],
    [0, 0.95],
    [-150, 0.55],
    [25, 0.5],
  ] as const;
  return {
    radius: leaf.length * 0.6,
    extent: leaf.length,
    material: 'strand',
    draw: (random) =>
      placements
        .map(([angle, scale]) => {
          const color = scale < 0.6 ? lightenColor(leaf.color, 0.16) : leaf.color;
          const blade = applyTransform(drawLeaf(random, { ...leaf, color }), {
            x: 0,
            y: -leaf.length * 0.47,
          });
          return applyTransform(blade, { ...ORIGIN, angle: angle + random.getJitter(12), scale });
        })
        .join(''),
  };
}

/** A three-lobed leaf of parsley or coriander. */
export function createFlatLeaf(color: string, toothDepth: number): Shape {
  return {
    radius: 22,
    extent: 34,
    material: 'strand',
    draw: (random) => {
      const leafColor = shadeColor(color, random.getJitter(0.12));
      const drawLobe = (angle: number): string => {
        const teeth = mapRange(9, (index) =>
          getPolarPoint(
            (index % 2 ? 27 - toothDepth : 31) - Math.abs(index - 4) * 1.8,
            -126 + index * 9,
          ),
        );
        const lobe =
          fillPath(
            createSmoothPath([ORIGIN, ORIGIN, ...teeth]),
            shadeColor(leafColor, angle / 700),
          ) + strokePath('M0 0V-20', lightenColor(leafColor, 0.4), 1, 0.8);
        return applyTransform(lobe, { x: 0, y: 4, angle });
      };
      return (
        strokePath('M0 2Q2 16-3 28', lightenColor(leafColor, 0.25), 2.2) +
        [-72, 72, 0].map(drawLobe).join('')
      );
    },
  };
}

/** A feathery frond of dill or fennel. */
export function createFrond(color: string): Shape {
  return {
    radius: 24,
    extent: 44,
    material: 'seed',
    draw: (random) =>
      strokePath('M0 40Q3 0 0-38', lightenColor(color, 0.15), 2.2) +
      drawRepeated(8, (index) => {
        const side = index % 2 ? 1 : -1;
        const reach = side * (27 - index * 2.2 + random.getJitter(3));
        const y = 24 - index * 7;
        const needles = `M1 ${y}q${reach * 0.6}-6 ${reach}-22M${reach * 0.45} ${y - 6}l${reach * 0.05}-17M${reach * 0.45} ${y - 6}l${reach * 0.7}-3`;
        return strokePath(needles, shadeColor(color, random.getJitter(0.12)), 1.7);
      }),
  };
}

/** A woody stem with small paired leaves: thyme, rosemary or oregano. */
export function createWoodySprig(color: string, leafLength: number, leafWidth: number): Shape {
  return {
    radius: 22,
    extent: 48,
    material: 'seed',
    draw: (random) =>
      strokePath('M0 44V-36', '#7A6A3A', 2) +
      drawRepeated(14, (index) => {
        const leaf = fillPath(
          createEllipsePath(leafWidth / 2, leafLength / 2, { x: 0, y: -leafLength / 2 }),
          shadeColor(color, random.getJitter(0.16)),
        );
        return applyTransform(leaf, {
          x: 0,
          y: 32 - index * 5.2,
          angle: (index % 2 ? 1 : -1) * random.getNumber(28, 58),
        });
      }),
  };
}

/** A seedling with round leaves. */
export function createSprout(color: string, leafRadius: number): Shape {
  return {
    radius: leafRadius * 1.9,
    extent: leafRadius * 2 + 26,
    material: 'strand',
    draw: (random) =>
      strokePath(
        `M0-12Q${random.getJitter(18)} 10 ${random.getJitter(10)} 34`,
        lightenColor(color, 0.6),
        2.6,
      ) +
      drawRepeated(3, (index) => {
        const center = getPolarPoint(leafRadius * 1.1, 170 + index * 100, { x: 0, y: -12 });
        return fillPath(
          createBlobPath(random, leafRadius, { center, pointCount: 8, irregularity: 0.1 }),
          createSphereGradient(shadeColor(color, random.getJitter(0.14))),
        );
      }),
  };
}

export function createFloret(color: string, stemColor: string): Shape {
  const budCount = 9;
  return {
    radius: 30,
    extent: 42,
    material: 'chunk',
    draw: (random) =>
      fillPath('M-8 40Q-5 20-20 2H20Q5 20 8 40Q0 43-8 40Z', stemColor) +
      drawRepeated(budCount, (index) => {
        const { x, y } = getPolarPoint(21 * Math.sqrt(1 - index / budCount), index * GOLDEN_ANGLE);
        const center = { x, y: y * 0.72 - 9 };
        const gradient = createRadialGradient([
          [0, lightenColor(color, 0.16)],
          [0.7, color],
          [1, darkenColor(color, 0.18)],
        ]);
        return (
          fillPath(createBlobPath(random, 12.5, { center, irregularity: 0.16 }), gradient) +
          drawSpeckles(random, {
            count: 6,
            areaRadius: 9,
            size: 1.6,
            colors: [lightenColor(color, 0.3), darkenColor(color, 0.2)],
            center,
          })
        );
      }),
  };
}

export function createWatercress(color: string): Shape {
  const leaf: LeafOptions = { color, length: 44, width: 40, edge: 'rounded' };
  return {
    radius: 36,
    extent: 58,
    material: 'strand',
    draw: (random) =>
      strokePath(
        `M0 0Q${random.getJitter(16)} 30 ${random.getJitter(10)} 56`,
        lightenColor(color, 0.5),
        4,
      ) +
      [-100, 100, 0]
        .map((angle) =>
          applyTransform(applyTransform(drawLeaf(random, leaf), { x: 0, y: -24 }), {
            ...ORIGIN,
            angle,
            scale: angle ? 0.85 : 1.1,
          }),
        )
        .join(''),
  };
}
