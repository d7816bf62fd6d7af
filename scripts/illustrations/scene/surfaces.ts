import { blendColors, darkenColor, SHADOW_COLOR, WHITE } from '../graphics/color';
import {
  createBlobPath,
  createRectanglePath,
  createTaperedPath,
  getPolarPoint,
  mapRange,
  ORIGIN,
} from '../graphics/geometry';
import { applyBlur } from '../graphics/lighting';
import type { Random } from '../graphics/random';
import {
  applyTransform,
  createLinearGradient,
  drawRepeated,
  fillPath,
  strokePath,
} from '../graphics/svg';

const SURFACE_OUTLINE = createRectanglePath(960, 700);

function drawStripes(
  spacing: number,
  width: number,
  color: string,
  opacity: number,
  angle: number,
): string {
  const stripes = drawRepeated(1300 / spacing, (index) =>
    strokePath(`M${index * spacing - 650}-650V650`, color, width, opacity),
  );
  return applyTransform(stripes, { ...ORIGIN, angle });
}

// Patterns are broad and low in contrast, because fine texture would use up the WebP size budget.
const SURFACE_PATTERNS = {
  tiles: (random, color) => {
    const angle = random.pickItem([0, 45, 12]);
    return [angle, angle + 90]
      .map(
        (stripeAngle) =>
          drawStripes(130, 9, darkenColor(color, 0.2), 0.16, stripeAngle) +
          drawStripes(130, 4, blendColors(color, WHITE, 0.5), 1, stripeAngle),
      )
      .join('');
  },
  planks: (random, color) => {
    const grain = drawRepeated(46, () => {
      const start = { x: random.getJitter(520), y: random.getJitter(480) };
      const line = mapRange(5, (index) => ({
        x: start.x + random.getJitter(4),
        y: start.y + (index - 2) * 110,
      }));
      return fillPath(
        createTaperedPath(line, random.getNumber(3, 12)),
        random.pickItem([WHITE, darkenColor(color, 0.4)]),
        0.09,
      );
    });
    return applyTransform(grain + drawStripes(150, 3, darkenColor(color, 0.35), 0.5, 0), {
      ...ORIGIN,
      angle: random.pickItem([90, 90, 0, 70]),
    });
  },
  gingham: (random) => {
    const angle = random.getJitter(25);
    return drawStripes(96, 48, WHITE, 0.17, angle) + drawStripes(96, 48, WHITE, 0.17, angle + 90);
  },
  terrazzo: (random, color) =>
    drawRepeated(120, () => {
      const center = { x: random.getJitter(450), y: random.getJitter(320) };
      const chip = createBlobPath(random, random.getNumber(5, 17), {
        center,
        irregularity: 0.45,
        pointCount: 5,
      });
      return fillPath(chip, random.pickItem([WHITE, WHITE, darkenColor(color, 0.3)]), 0.26);
    }),
  palmShadow: (random) => {
    const leaflets = drawRepeated(18, (index) => {
      const root = { x: index * 22, y: 0 };
      const angle = (index % 2 ? 1 : -1) * (62 - index * 2.6);
      return fillPath(
        createTaperedPath(
          mapRange(5, (step) => getPolarPoint(step * 56, angle, root)),
          30,
        ),
        SHADOW_COLOR,
      );
    });
    const frond =
      applyTransform(leaflets, { x: -520, y: -300, angle: 25 + random.getJitter(12) }) +
      applyTransform(leaflets, { x: 600, y: 60, angle: 205 + random.getJitter(14) });
    return `<g opacity=".13">${applyBlur(frond, 5)}</g>`;
  },
  colorBlock: (random, color) =>
    applyTransform(
      fillPath(
        createRectanglePath(1400, 700, 0, { x: 0, y: 400 }),
        blendColors(color, WHITE, 0.42),
      ),
      { ...ORIGIN, angle: random.pickItem([-28, 24, 152, -155]) },
    ),
  windowLight: (random) => {
    const beam = createLinearGradient(
      [
        [0, '#FFF6E0', 0],
        [0.14, '#FFF6E0', 0.24],
        [0.86, '#FFF6E0', 0.24],
        [1, '#FFF6E0', 0],
      ],
      0,
    );
    const beams = drawRepeated(5, (index) =>
      fillPath(createRectanglePath(195, 1300, 0, { x: (index - 2) * 250, y: 0 }), beam),
    );
    return applyTransform(beams, { ...ORIGIN, angle: -50 + random.getJitter(10) });
  },
} satisfies Record<string, (random: Random, color: string) => string>;

export type SurfacePattern = keyof typeof SURFACE_PATTERNS;
export const SURFACE_PATTERN_NAMES = Object.keys(SURFACE_PATTERNS) as SurfacePattern[];

export function drawSurface(random: Random, color: string, pattern: SurfacePattern): string {
  const light = createLinearGradient([
    [0, WHITE, 0.2],
    [0.5, color, 0],
    [1, darkenColor(color, 0.4), 0.3],
  ]);
  return (
    fillPath(SURFACE_OUTLINE, color) +
    SURFACE_PATTERNS[pattern](random, color) +
    fillPath(SURFACE_OUTLINE, light)
  );
}
