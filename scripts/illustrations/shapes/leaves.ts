import { darkenColor, lightenColor, shadeColor } from '../graphics/color';
import {
  createBlobPath,
  createSmoothPath,
  createTaperedPath,
  mapRange,
  type Point,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import {
  applyClip,
  createLinearGradient,
  drawRepeated,
  fillPath,
  strokePath,
} from '../graphics/svg';

export interface LeafOptions {
  color: string;
  length: number;
  width: number;
  edge?: keyof typeof LEAF_EDGES;
  /** The colour at the stem end. */
  baseColor?: string;
  veinColor?: string;
  ribWidth?: number;
  stemLength?: number;
}

/** `depth` is how far every other outline point is pulled in; `fullness` below 1 blunts the ends. */
const LEAF_EDGES = {
  pointed: { pointCount: 8, depth: 0, noise: 0.04, fullness: 0.9 },
  rounded: { pointCount: 8, depth: 0, noise: 0.07, fullness: 0.55 },
  serrated: { pointCount: 20, depth: 0.2, noise: 0.02, fullness: 0.75 },
  wavy: { pointCount: 13, depth: 0.16, noise: 0.07, fullness: 0.42 },
  curly: { pointCount: 18, depth: 0.3, noise: 0.14, fullness: 0.4 },
  lobed: { pointCount: 10, depth: 0.95, noise: 0.12, fullness: 0.35 },
};

const VEIN_PAIR_COUNT = 4;

function createLeafOutline(
  random: Random,
  { length, width, edge = 'pointed' }: LeafOptions,
): string {
  const { pointCount, depth, noise, fullness } = LEAF_EDGES[edge];
  const createSide = (side: number): Point[] =>
    mapRange(pointCount, (index) => {
      const position = (index + 0.5) / pointCount;
      const profile = Math.sin(Math.PI * position ** 1.1) ** fullness;
      const indentation = 1 - (index % 2 ? 0 : depth) + random.getJitter(noise);
      return {
        x: side * (width / 2) * profile * indentation * (1 + depth / 3),
        y: (position - 0.5 + random.getJitter(noise / 8)) * length,
      };
    });
  return createSmoothPath([
    { x: 0, y: -length * 0.53 },
    ...createSide(1),
    { x: 0, y: length / 2 },
    ...createSide(-1).reverse(),
  ]);
}

export function drawLeaf(random: Random, options: LeafOptions): string {
  const { length, width, edge, stemLength = 0, ribWidth = length / 34 } = options;
  const shade = random.getJitter(0.12);
  const color = shadeColor(options.color, shade);
  const baseColor = shadeColor(options.baseColor ?? darkenColor(options.color, 0.1), shade);
  const veinColor = options.veinColor ?? lightenColor(color, 0.42);
  const outline = createLeafOutline(random, options);
  const bend = random.getJitter(width * 0.1);

  // Each vein has a dark band below it and a light band above, which quilts the blade.
  const veins = drawRepeated(VEIN_PAIR_COUNT * 2, (index) => {
    const side = index % 2 ? 1 : -1;
    const y = length * (0.38 - index * 0.085);
    const getVein = (offset: number): string =>
      `M${bend / 2} ${y + offset}q${side * width * 0.16} ${-length * 0.14} ${side * width * 0.44} ${-length * 0.22}`;
    return (
      strokePath(getVein(length * 0.025), darkenColor(color, 0.3), length * 0.05, 0.2) +
      strokePath(getVein(-length * 0.07), lightenColor(color, 0.4), length * 0.055, 0.14) +
      strokePath(getVein(0), veinColor, Math.max(0.9, ribWidth * 0.28), 0.65)
    );
  });
  const curls = drawRepeated(edge === 'curly' ? 18 : 0, (index) => {
    const center = {
      x: (index % 2 ? 1 : -1) * width * random.getNumber(0.22, 0.46),
      y: random.getJitter(length * 0.42),
    };
    return fillPath(
      createBlobPath(random, width * 0.08, { center, irregularity: 0.4, pointCount: 6 }),
      shadeColor(color, index % 3 ? 0.25 : -0.3),
      0.5,
    );
  });
  const shadedHalf = fillPath(
    `M0 ${-length}Q${bend * 2} 0 0 ${length}H${width}V${-length}Z`,
    darkenColor(color, 0.45),
    0.18,
  );
  const rib = mapRange(7, (index) => ({
    x: bend * 0.6 * Math.sin((index * Math.PI) / 6),
    y: -length * 0.42 + (index * (length * 0.92 + stemLength)) / 6,
  }));
  return (
    fillPath(
      outline,
      createLinearGradient(
        [
          [0, lightenColor(color, 0.08)],
          [0.5, color],
          [1, baseColor],
        ],
        90,
      ),
    ) +
    applyClip(shadedHalf + veins + curls, outline) +
    fillPath(createTaperedPath(rib, ribWidth * 1.2), veinColor) +
    strokePath(`M0 ${length * 0.3}V${length * 0.46 + stemLength}`, veinColor, ribWidth)
  );
}

export function createLeaf(options: LeafOptions): Shape {
  const coverage = options.edge === 'lobed' ? 0.38 : 0.47;
  return {
    radius: Math.sqrt(options.length * options.width) * coverage,
    extent: options.length / 2 + (options.stemLength ?? 0) / 2,
    material: options.length > 80 ? 'leaf' : 'strand',
    draw: (random) => drawLeaf(random, options),
  };
}
