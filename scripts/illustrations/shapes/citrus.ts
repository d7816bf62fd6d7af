import { darkenColor, lightenColor, WHITE } from '../graphics/color';
import {
  createArcPath,
  createPolylinePath,
  createRectanglePath,
  createSectorPath,
  getPolarPoint,
  ORIGIN,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import {
  applyClip,
  applyTransform,
  createLinearGradient,
  drawRadially,
  drawRepeated,
  fillCircle,
  fillPath,
  strokePath,
} from '../graphics/svg';
import type { ProduceColors } from './shading';

const SEGMENT_COUNT = 10;

function drawCitrusFace(random: Random, { flesh, skin }: ProduceColors, radius: number): string {
  const pith = lightenColor(skin, 0.82);
  const segment = createSectorPath(radius * 0.76, -17, 17);
  const pulp = createLinearGradient(
    [
      [0, lightenColor(flesh, 0.35)],
      [0.7, flesh],
      [1, darkenColor(flesh, 0.06)],
    ],
    0,
  );
  const drawVesicle = (): string => {
    const angle = random.getJitter(11);
    const distance = radius * random.getNumber(0.25, 0.55);
    return strokePath(
      createPolylinePath([
        getPolarPoint(distance, angle),
        getPolarPoint(distance + radius * 0.16, angle),
      ]),
      WHITE,
      radius * 0.03,
      0.35,
    );
  };
  return (
    fillCircle(ORIGIN, radius, skin) +
    fillCircle(ORIGIN, radius * 0.92, pith) +
    drawRadially(SEGMENT_COUNT, () =>
      applyTransform(fillPath(segment, pulp) + drawRepeated(3, drawVesicle), {
        x: radius * 0.075,
        y: 0,
      }),
    )
  );
}

export function createCitrusWheel(colors: ProduceColors, radius: number): Shape {
  return {
    radius,
    material: 'slice',
    isShingled: true,
    draw: (random) => drawCitrusFace(random, colors, radius),
  };
}

export function createCitrusWedge(colors: ProduceColors, radius: number): Shape {
  const visibleArea = createRectanglePath(radius, radius * 2, 0, { x: radius * 0.58, y: 0 });
  return {
    radius: radius * 0.68,
    extent: radius,
    material: 'chunk',
    isShingled: true,
    draw: (random) =>
      applyTransform(applyClip(drawCitrusFace(random, colors, radius), visibleArea), {
        x: -radius * 0.5,
        y: 0,
      }),
  };
}

/** A peeled segment. */
export function createCitrusSegment(flesh: string, length = 84): Shape {
  const radius = length / 2;
  const outline = `${createArcPath(radius, -80, 80)}Q-2 ${radius * 0.9} 4 0Q-2 ${-radius * 0.9} ${radius * 0.17} ${-radius * 0.985}Z`;
  return {
    radius: radius * 0.66,
    extent: radius,
    material: 'chunk',
    isShingled: true,
    draw: (random) => {
      const vesicles = drawRepeated(9, (index) => {
        const angle = index * 16 - 64 + random.getJitter(4);
        const line = [
          getPolarPoint(radius * random.getNumber(0.3, 0.55), angle),
          getPolarPoint(radius * 0.88, angle),
        ];
        return strokePath(createPolylinePath(line), lightenColor(flesh, 0.5), 1.8, 0.6);
      });
      const gradient = createLinearGradient(
        [
          [0, lightenColor(flesh, 0.3)],
          [0.5, flesh],
          [1, darkenColor(flesh, 0.06)],
        ],
        0,
      );
      return applyTransform(fillPath(outline, gradient) + vesicles, { x: -radius / 2, y: 0 });
    },
  };
}
