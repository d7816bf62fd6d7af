import { blendColors, shadeColor, WHITE } from '../graphics/color';
import {
  createArcPath,
  createEllipsePath,
  createTaperedPath,
  mapRange,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import { applyTransform, createLinearGradient, fillPath, strokePath } from '../graphics/svg';
import type { ProduceColors } from './shading';

/** A grated or shredded strand, with the skin along one edge. */
export function createShred(
  { flesh, skin }: ProduceColors,
  length = 88,
  width = 11,
  curvature = 0.2,
): Shape {
  return {
    radius: Math.sqrt((length * width) / Math.PI),
    extent: length / 2,
    material: 'strand',
    draw: (random) => {
      const step = (length / 6) * random.getNumber(0.75, 1.1);
      const bend = length * random.getJitter(curvature);
      const spine = mapRange(7, (index) => ({
        x: bend * (((index - 3) / 3) ** 2 - 0.5) + random.getJitter(curvature * 6),
        y: (index - 3) * step,
      }));
      const strandWidth = width * random.getNumber(0.8, 1.25);
      const shade = random.getJitter(0.12);
      return (
        fillPath(createTaperedPath(spine, strandWidth), shadeColor(skin, shade)) +
        applyTransform(
          fillPath(createTaperedPath(spine, strandWidth * 0.5), shadeColor(flesh, shade + 0.08)),
          { x: -width * 0.18, y: 0 },
        )
      );
    },
  };
}

/** A peeled ribbon that folds over itself. */
export function createRibbon({ flesh, skin }: ProduceColors): Shape {
  return {
    radius: 34,
    extent: 66,
    material: 'slice',
    draw: (random) => {
      const bend = random.getNumber(14, 34);
      const color = shadeColor(flesh, random.getJitter(0.08));
      const drawBand = (
        leftEdge: string,
        rightEdge: string,
        outline: string,
        shade: number,
      ): string =>
        fillPath(
          outline,
          createLinearGradient(
            [
              [0, shadeColor(color, shade - 0.1)],
              [0.45, shadeColor(color, shade + 0.25)],
              [1, shadeColor(color, shade - 0.1)],
            ],
            90,
          ),
        ) + strokePath(leftEdge + rightEdge, skin, 3.2);
      return (
        drawBand(
          'M-24-52Q-34-10-12 22',
          'M4-56Q-6-14 16 14',
          'M-24-52Q-34-10-12 22L16 14Q-6-14 4-56Z',
          -0.08,
        ) +
        drawBand(
          `M-24-52Q${bend}-40 ${bend - 30} 62`,
          `M4-56Q${bend + 28}-44 ${bend - 2} 58`,
          `M-24-52Q${bend}-40 ${bend - 30} 62L${bend - 2} 58Q${bend + 28}-44 4-56Z`,
          0,
        )
      );
    },
  };
}

/** A curved strip: a sliver of onion or pepper, or a slice across a celery stalk. */
export function createArc(
  { flesh, skin }: ProduceColors,
  radius: number,
  width: number,
  sweep = 150,
): Shape {
  return {
    radius: Math.sqrt(radius * width) * 1.05,
    extent: radius + width,
    material: width > 9 ? 'slice' : 'strand',
    draw: (random) => {
      const arcRadius = radius * random.getNumber(0.8, 1.1);
      const center = { x: -arcRadius * 0.6, y: 0 };
      return (
        strokePath(createArcPath(arcRadius, -sweep / 2, sweep / 2, center), skin, width) +
        strokePath(
          createArcPath(arcRadius - width * 0.2, -sweep / 2, sweep / 2, center),
          flesh,
          width * 0.55,
        )
      );
    },
  };
}

export function createRing({ flesh, skin }: ProduceColors, radius: number, width: number): Shape {
  return {
    radius: radius + width / 2,
    material: 'strand',
    draw: (random) => {
      const ringRadius = radius * random.getNumber(0.85, 1.1);
      const aspectRatio = random.getNumber(1, 1.25);
      return (
        strokePath(
          createEllipsePath(ringRadius, ringRadius * aspectRatio),
          shadeColor(skin, random.getJitter(0.12)),
          width,
        ) +
        strokePath(
          createEllipsePath(ringRadius - width * 0.3, ringRadius * aspectRatio - width * 0.3),
          flesh,
          width * 0.45,
        )
      );
    },
  };
}

export function createFlake(color: string, length = 44, width = 13): Shape {
  return {
    radius: Math.sqrt(length * width) / 2,
    extent: length / 2,
    material: 'strand',
    draw: (random) => {
      const bend = random.getJitter(length / 28);
      const spine = mapRange(5, (index) => ({
        x: bend * ((index - 2) ** 2 - 2),
        y: ((index - 2) * length) / 4,
      }));
      return fillPath(
        createTaperedPath(spine, width * random.getNumber(0.8, 1.2)),
        blendColors(color, WHITE, random.getNumber(0, 0.2)),
      );
    },
  };
}
