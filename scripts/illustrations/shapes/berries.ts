import { darkenColor, lightenColor, shadeColor } from '../graphics/color';
import {
  createBlobPath,
  createEllipsePath,
  createScallopedPath,
  getPolarPoint,
  getRandomPoint,
  GOLDEN_ANGLE,
  ORIGIN,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import {
  applyClip,
  applyTransform,
  createRadialGradient,
  drawRadially,
  drawRepeated,
  fillCircle,
  fillPath,
  strokePath,
} from '../graphics/svg';
import { createSphereGradient, drawHighlight, drawSpeckles } from './shading';

/** A smooth, glossy fruit: a grape, cherry, pea or olive. */
export function createSphere(color: string, radius: number, aspectRatio = 1): Shape {
  return {
    radius,
    material: 'slice',
    isUpright: true,
    draw: (random) => {
      const body = fillPath(
        createEllipsePath(radius, radius * aspectRatio),
        createSphereGradient(shadeColor(color, random.getJitter(0.09))),
      );
      return (
        applyTransform(body, { ...ORIGIN, angle: random.getJitter(50) }) +
        drawHighlight(radius, 0.75)
      );
    },
  };
}

export const BLUEBERRY: Shape = {
  radius: 16,
  material: 'strand',
  isUpright: true,
  draw: (random) => {
    const color = random.pickItem(['#3D4C94', '#46569E', '#363C80']);
    const bloom = createRadialGradient(
      [
        [0, '#93A6DC'],
        [0.5, color],
        [1, '#1E1D4C'],
      ],
      { x: 0.35, y: 0.3 },
      0.75,
    );
    const calyx = createScallopedPath(4.4, 5, 2.6);
    return (
      fillCircle(ORIGIN, 16, bloom) +
      applyTransform(
        strokePath(calyx, '#8494CC', 2, 0.7) + fillPath(calyx, '#191838'),
        getRandomPoint(random, 7),
      )
    );
  },
};

/** A raspberry or blackberry. */
export function createAggregateBerry(color: string): Shape {
  const drupeletCount = 26;
  return {
    radius: 23,
    material: 'slice',
    isUpright: true,
    draw: (random) => {
      const startAngle = random.getNumber(0, 360);
      const drupelets = drawRepeated(drupeletCount, (index) => {
        const { x, y } = getPolarPoint(
          18 * Math.sqrt(1 - index / drupeletCount),
          startAngle + index * GOLDEN_ANGLE,
        );
        const center = { x, y: y * 1.12 };
        return (
          fillCircle(center, 5.8, createSphereGradient(shadeColor(color, -(x + y) / 220))) +
          drawHighlight(6.5, 0.7, center)
        );
      });
      return fillCircle(ORIGIN, 19, darkenColor(color, 0.4)) + drupelets;
    },
  };
}

/** A pomegranate aril or a sweetcorn kernel. */
export function createKernel(color: string): Shape {
  return {
    radius: 9,
    material: 'strand',
    draw: (random) =>
      fillPath(
        'M-3-10Q0-12 3-10L8 3Q9 11 0 11Q-9 11-8 3Z',
        shadeColor(color, random.getJitter(0.1)),
      ) + fillPath(createEllipsePath(2, 3.4, { x: -1.5, y: 0 }), lightenColor(color, 0.7), 0.8),
  };
}

export function createDriedFruit(color: string, radius: number, aspectRatio = 1.5): Shape {
  return {
    radius: radius * Math.sqrt(aspectRatio),
    extent: radius * aspectRatio,
    material: 'chunk',
    draw: (random) => {
      const outline = createBlobPath(random, radius, { aspectRatio, irregularity: 0.14 });
      const wrinkleCount = Math.round(3 + radius / 6);
      const wrinkles = drawRepeated(wrinkleCount, (index) => {
        const x = (((index + 0.5) / wrinkleCount) * 2 - 1 + random.getJitter(0.1)) * radius * 0.9;
        const length = radius * aspectRatio * random.getNumber(0.5, 0.9);
        const line = `M${x} ${-length}q${random.getJitter(radius * 0.5)} ${length / 2} 0 ${length}t0 ${length}`;
        return strokePath(line, shadeColor(color, index % 2 ? 0.3 : -0.25), 1 + radius * 0.04, 0.5);
      });
      return (
        fillPath(outline, createSphereGradient(shadeColor(color, random.getJitter(0.08)))) +
        applyClip(wrinkles, outline)
      );
    },
  };
}

export const WHOLE_STRAWBERRY: Shape = {
  radius: 38,
  extent: 52,
  material: 'chunk',
  draw: () => {
    const seeds = drawRepeated(26, (index) => {
      const { x, y } = getPolarPoint(29 * Math.sqrt((index + 0.5) / 26), index * GOLDEN_ANGLE);
      return fillPath(createEllipsePath(1.2, 2, { x: x * (0.85 - y / 110), y: y + 6 }), '#FBD987');
    });
    const calyx = drawRadially(7, () => fillPath('M0 0Q10-8 23 0Q10 6 0 0Z', '#4C9A38'));
    return (
      fillPath(
        'M0-32C18-40 38-30 35-6C32 18 14 42 0 44C-14 42-32 18-35-6C-38-30-18-40 0-32Z',
        createSphereGradient('#E5243A'),
      ) +
      seeds +
      applyTransform(calyx, { x: 0, y: -30 })
    );
  },
};

export const PASSION_FRUIT_PULP: Shape = {
  radius: 22,
  material: 'sauce',
  draw: (random) =>
    fillPath(createBlobPath(random, 24, { irregularity: 0.28, pointCount: 9 }), '#F7A60E') +
    drawSpeckles(random, { count: 7, areaRadius: 15, size: 3.2, colors: ['#2E2110'] }),
};
