import { blendColors, darkenColor, lightenColor, shadeColor, WHITE } from '../graphics/color';
import {
  createArcPath,
  createBlobPath,
  createEllipsePath,
  createPolylinePath,
  createRectanglePath,
  createTaperedPath,
  getPolarPoint,
  mapRange,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import {
  applyClip,
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  strokePath,
} from '../graphics/svg';
import type { ProduceColors } from './shading';

export function createCube({ flesh, skin }: ProduceColors, size = 30): Shape {
  return {
    radius: size * 0.58,
    material: 'slice',
    draw: (random) => {
      const color = shadeColor(flesh, random.getJitter(0.1));
      const getCorner = (angle: number) =>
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
            [0, lightenColor(color, 0.3)],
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

/** A grated or shredded strand, with the skin along one edge. */
export function createShred(
  { flesh, skin }: ProduceColors,
  length = 76,
  width = 7,
  curvature = 0.22,
): Shape {
  return {
    radius: Math.sqrt((length * width) / Math.PI),
    extent: length / 2,
    material: 'strand',
    draw: (random) => {
      const halfLength = (length / 2) * random.getNumber(0.7, 1.1);
      const bend = length * random.getJitter(curvature);
      const line = `M${-bend / 2} ${-halfLength}Q${bend} 0 ${-bend / 2 + random.getJitter(5)} ${halfLength}`;
      const shade = random.getJitter(0.14);
      return (
        strokePath(line, shadeColor(skin, shade - 0.06), width) +
        applyTransform(strokePath(line, shadeColor(flesh, shade + 0.05), width * 0.52), {
          x: -width * 0.16,
          y: 0,
        })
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
