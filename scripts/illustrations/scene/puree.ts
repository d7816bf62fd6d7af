import { darkenColor, lightenColor, WHITE } from '../graphics/color';
import {
  createBlobPath,
  createEllipsePath,
  createTaperedPath,
  getPolarPoint,
  getRandomPoint,
  mapRange,
  ORIGIN,
  type Point,
} from '../graphics/geometry';
import { drawRelief } from '../graphics/lighting';
import type { Shape } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import {
  applyClip,
  createRadialGradient,
  drawRepeated,
  fillCircle,
  fillPath,
} from '../graphics/svg';
import { drawDough } from '../shapes/dough';
import { drawSpeckles } from '../shapes/shading';

export type Consistency = 'thin' | 'smooth' | 'thick';

const CONSISTENCIES = {
  thin: { ridgeOpacity: 0.22, roughness: 0 },
  smooth: { ridgeOpacity: 0.6, roughness: 0.035 },
  thick: { ridgeOpacity: 1, roughness: 0.09 },
};

function createSpiralPoints(
  startRadius: number,
  endRadius: number,
  startAngle: number,
  sweep: number,
  center = ORIGIN,
): Point[] {
  const pointCount = Math.ceil(sweep / 16);
  return mapRange(pointCount, (index) =>
    getPolarPoint(
      startRadius + ((endRadius - startRadius) * index) / pointCount,
      startAngle + (sweep * index) / pointCount,
      center,
    ),
  );
}

/** A disc of purée with the ridges that a spoon leaves. */
export function drawPuree(
  random: Random,
  color: string,
  radius: number,
  consistency: Consistency,
): string {
  const { ridgeOpacity, roughness } = CONSISTENCIES[consistency];
  const center = getRandomPoint(random, radius * 0.24);
  const startAngle = random.getNumber(0, 360);
  const ridges = drawRepeated(Math.max(2, radius / 38), (index) => {
    const spine = createSpiralPoints(
      6 + index * 38,
      62 + index * 38,
      startAngle + index * 145,
      random.getNumber(230, 320),
      center,
    );
    return fillPath(createTaperedPath(spine, random.getNumber(20, 30)), WHITE, ridgeOpacity);
  });
  const flecks = drawSpeckles(random, {
    count: radius * roughness * 9,
    areaRadius: radius,
    size: 1.7,
    colors: [darkenColor(color, 0.35), lightenColor(color, 0.4)],
    opacity: 0.55,
  });
  const vignette = createRadialGradient([
    [0, lightenColor(color, 0.3), 0.22],
    [0.7, color, 0],
    [1, darkenColor(color, 0.3), 0.4],
  ]);
  return (
    fillPath(
      createBlobPath(random, radius + 3, { irregularity: 0.012, pointCount: 20 }),
      color,
      0.35,
    ) +
    applyClip(
      drawRelief(ridges, color, radius, roughness) + flecks + fillCircle(ORIGIN, radius, vignette),
      createEllipsePath(radius),
    )
  );
}

export type DrizzlePattern = 'spiral' | 'zigzag' | 'drops';

export function createDrizzle(color: string, radius: number, pattern: DrizzlePattern): Shape {
  const drawDrops = (random: Random, count: number): string =>
    drawRepeated(count, (index) => {
      const center = getPolarPoint(
        radius * random.getNumber(0.55, 1),
        (index * 360) / count + random.getJitter(12),
      );
      return fillPath(
        createBlobPath(random, random.getNumber(4, 13), {
          center,
          irregularity: 0.22,
          pointCount: 7,
        }),
        color,
      );
    });
  const painters: Record<DrizzlePattern, Shape['draw']> = {
    drops: (random) => drawDrops(random, 13),
    spiral: (random) =>
      drawRepeated(3, (index) =>
        fillPath(
          createTaperedPath(
            createSpiralPoints(
              radius * (0.12 + index * 0.26),
              radius * (0.44 + index * 0.26),
              index * 290,
              320,
            ),
            random.getNumber(9, 16),
          ),
          color,
        ),
      ) + drawDrops(random, 5),
    zigzag: (random) => {
      const line = mapRange(72, (step) => {
        const x = (step / 71 - 0.5) * radius * 1.6;
        return {
          x: x + random.getJitter(1),
          y: Math.sin(step * 0.36) * Math.sqrt(radius ** 2 - x ** 2) * 0.86,
        };
      });
      return fillPath(createTaperedPath(line, 4 + radius * 0.035), color);
    },
  };
  return { radius, material: 'sauce', draw: painters[pattern] };
}

/** A spoonful of thick sauce, pâté or filling. */
export function createDollop(color: string, radius: number, aspectRatio = 1): Shape {
  const extent = radius * Math.max(1, aspectRatio);
  const gradient = createRadialGradient([
    [0, lightenColor(color, 0.16)],
    [0.7, color],
    [1, darkenColor(color, 0.06)],
  ]);
  return {
    radius,
    extent,
    material: 'dough',
    draw: (random) =>
      drawDough(
        random,
        { color, fleckColors: [color] },
        createBlobPath(random, radius, { irregularity: 0.08, pointCount: 14, aspectRatio }),
        extent,
        gradient,
      ),
  };
}
