import { blendColors, darkenColor, lightenColor, shadeColor } from '../graphics/color';
import {
  createBlobPath,
  createEllipsePath,
  createScallopedPath,
  ORIGIN,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import {
  applyTransform,
  createRadialGradient,
  drawRadially,
  drawRepeated,
  fillCircle,
  fillPath,
  strokePath,
} from '../graphics/svg';
import { drawSpeckles, type ProduceColors } from './shading';

/** Draws the inside of a round slice, for a slice of radius PATTERN_RADIUS. */
type SlicePattern = (random: Random, colors: ProduceColors) => string;

const PATTERN_RADIUS = 40;

function drawSeed(distance: number, length: number, color: string): string {
  return fillPath(createEllipsePath(length, length * 0.48, { x: distance, y: 0 }), color);
}

const SLICE_PATTERNS = {
  plain: (_, { flesh }) =>
    drawRadially(12, () => strokePath('M8 0H28', darkenColor(flesh, 0.1), 1.2, 0.35)),
  rings: (random, { flesh }) =>
    drawRepeated(3, (index) =>
      strokePath(createBlobPath(random, 8 + index * 10), lightenColor(flesh, 0.3), 2.6, 0.55),
    ),
  onion: (random, { skin }) =>
    drawRepeated(4, (index) => strokePath(createBlobPath(random, 7 + index * 7.5), skin, 2, 0.7)),
  cucumber: (_, { flesh }) =>
    drawRadially(
      3,
      () =>
        fillPath('M2 0L16-17Q31 0 16 17Z', darkenColor(flesh, 0.13), 0.75) +
        drawRepeated(3, (index) =>
          applyTransform(drawSeed(15, 4.6, '#F8FBE4'), { ...ORIGIN, angle: index * 28 - 28 }),
        ),
    ),
  banana: (random, { flesh }) =>
    drawRadially(3, () => fillPath('M0 0Q12-14 23 0Q12 14 0 0Z', darkenColor(flesh, 0.12), 0.7)) +
    drawRadially(6, () => drawSeed(random.getNumber(7, 10), 2.2, '#86643A')),
  kiwi: (random) =>
    fillCircle(
      ORIGIN,
      24,
      createRadialGradient([
        [0.5, '#3F7A16'],
        [1, '#3F7A16', 0],
      ]),
      0.6,
    ) +
    drawRadially(
      18,
      () =>
        strokePath('M10 0H32', '#DDF0A0', 1.3, 0.6) +
        applyTransform(drawSeed(random.getNumber(15, 20), 2.6, '#231A10'), {
          ...ORIGIN,
          angle: 10,
        }),
    ) +
    fillPath(createBlobPath(random, 10, { aspectRatio: 1.2 }), '#F5F7CF'),
  tomato: (random, { flesh }) =>
    drawRadially(
      random.pickItem([3, 4, 4]),
      () =>
        fillPath('M8 0Q12-14 24-16Q37 0 24 16Q12 14 8 0Z', darkenColor(flesh, 0.24)) +
        drawRepeated(3, (index) =>
          applyTransform(drawSeed(21, 3.8, '#F9C85A'), { ...ORIGIN, angle: index * 22 - 22 }),
        ),
    ),
  fig: (random) =>
    fillCircle(ORIGIN, 36, '#F3E7BE') +
    fillPath(
      createScallopedPath(28, 14, 3),
      createRadialGradient([
        [0, '#8F1830'],
        [1, '#DE5560'],
      ]),
    ) +
    drawSpeckles(random, { count: 26, areaRadius: 23, size: 1.4, colors: ['#F8D48C'] }),
  driedFig: (random) =>
    fillPath(createBlobPath(random, 26, { irregularity: 0.15 }), '#9A4826') +
    drawSpeckles(random, { count: 18, areaRadius: 22, size: 2.6, colors: ['#F8D48C'] }),
  passionFruit: (random) =>
    fillCircle(ORIGIN, 35, '#F7E3DA') +
    fillCircle(ORIGIN, 29, '#F6B21B') +
    drawSpeckles(random, { count: 22, areaRadius: 24, size: 2.8, colors: ['#2E2110'] }),
  pomegranate: (random) =>
    fillCircle(ORIGIN, 37, '#F6E0BC') +
    drawRadially(
      6,
      () =>
        fillPath('M5 0L28-13Q39 0 28 13Z', '#8C0C28') +
        drawSpeckles(random, {
          count: 13,
          areaRadius: 9,
          size: 3,
          colors: ['#D92846', '#B8122F', '#EE5068'],
          center: { x: 23, y: 0 },
        }),
    ),
  pineapple: (_, { flesh }) =>
    drawRadially(26, () => strokePath('M13 0H34', darkenColor(flesh, 0.14), 1.1, 0.6)) +
    fillCircle(ORIGIN, 9, lightenColor(flesh, 0.5)),
  stone: (random, { skin }) =>
    fillPath(createScallopedPath(17, 12, 4), skin, 0.45) +
    fillPath(
      createBlobPath(random, 11, { aspectRatio: 1.3 }),
      createRadialGradient([
        [0, '#A65A34'],
        [1, '#6B2E1C'],
      ]),
    ),
  seedCavity: (random, { flesh }) =>
    fillCircle(ORIGIN, 17, darkenColor(flesh, 0.15)) +
    drawRepeated(16, (index) =>
      applyTransform(drawSeed(random.getNumber(7, 12), 3, '#FBEBC0'), {
        ...ORIGIN,
        angle: index * 22.5,
      }),
    ),
} satisfies Record<string, SlicePattern>;

export type SlicePatternName = keyof typeof SLICE_PATTERNS;

export function createRoundSlice(
  colors: ProduceColors,
  radius: number,
  patternName: SlicePatternName = 'plain',
): Shape {
  return {
    radius,
    material: 'slice',
    isShingled: true,
    draw: (random) => {
      const outline = createBlobPath(random, PATTERN_RADIUS, { irregularity: 0.025 });
      const flesh = shadeColor(colors.flesh, random.getJitter(0.04));
      const gradient = createRadialGradient([
        [0, lightenColor(flesh, 0.2)],
        [0.8, flesh],
        [1, blendColors(flesh, colors.skin, 0.25)],
      ]);
      const markup =
        fillPath(outline, colors.skin) +
        applyTransform(fillPath(outline, gradient), { ...ORIGIN, scale: 1 - 3.2 / radius }) +
        SLICE_PATTERNS[patternName](random, colors);
      return applyTransform(markup, {
        ...ORIGIN,
        angle: random.getNumber(0, 360),
        scale: radius / PATTERN_RADIUS,
      });
    },
  };
}
