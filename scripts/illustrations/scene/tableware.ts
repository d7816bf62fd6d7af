import { blendColors, darkenColor, SHADOW_COLOR, WHITE } from '../graphics/color';
import {
  createBlobPath,
  createEllipsePath,
  createRectanglePath,
  createSmoothPath,
  createTaperedPath,
  getPolarPoint,
  mapRange,
  type Point,
} from '../graphics/geometry';
import { applyBlur, drawCastShadow } from '../graphics/lighting';
import { createPiece, type Piece, type Shape } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import {
  applyClip,
  createLinearGradient,
  createRadialGradient,
  drawMirrored,
  drawRepeated,
  fillPath,
  strokePath,
  type Definition,
} from '../graphics/svg';

export type Utensil = 'spoon' | 'fork' | 'chopsticks';

export const UTENSIL_COLORS = ['#D9B25E', '#C3C7CE', '#B9834C', '#D09A78'];

const HANDLE_OUTLINE = 'M-5-90H5C5 0 13 120 12 176Q0 196-12 176C-13 120-5 0-5-90Z';

function createMetalGradient(color: string): Definition {
  return createLinearGradient(
    [
      [0, blendColors(color, WHITE, 0.45)],
      [0.5, color],
      [1, darkenColor(color, 0.2)],
    ],
    0,
  );
}

const UTENSIL_PAINTERS: Record<Utensil, (color: string) => string> = {
  spoon: (color) =>
    fillPath(HANDLE_OUTLINE, createMetalGradient(color)) +
    fillPath(createEllipsePath(35, 50, { x: 0, y: -130 }), color) +
    fillPath(
      createEllipsePath(31, 46, { x: 0, y: -130 }),
      createRadialGradient(
        [
          [0, blendColors(color, WHITE, 0.65)],
          [0.6, color],
          [1, darkenColor(color, 0.3)],
        ],
        { x: 0.62, y: 0.62 },
        0.7,
      ),
    ),
  fork: (color) =>
    fillPath(HANDLE_OUTLINE, createMetalGradient(color)) +
    drawRepeated(4, (index) =>
      strokePath(`M${(index - 1.5) * 13.4}-118L${(index - 1.5) * 12}-184`, color, 7),
    ) +
    fillPath(
      'M-23.5-124H23.5C25-96 6-92 5-70H-5C-6-92-25-96-23.5-124Z',
      createMetalGradient(color),
    ),
  chopsticks: () =>
    drawMirrored(
      fillPath('M4-210h6L24 200H10Z', '#D8AC6E') + fillPath('M8.7 110H21L24 200H10Z', '#8E2C2C'),
    ),
};

export function createUtensil(utensil: Utensil, color: string): Shape {
  return {
    radius: 30,
    extent: 200,
    material: 'slice',
    draw: () => UTENSIL_PAINTERS[utensil](color),
  };
}

function createStraw(color: string): Shape {
  const outline = createRectanglePath(22, 250, 3);
  const stripes = drawRepeated(8, (index) =>
    strokePath(`M-14 ${index * 34 - 114}l28-18`, color, 14),
  );
  return {
    radius: 30,
    extent: 130,
    material: 'chunk',
    draw: () =>
      fillPath(outline, '#FFFBF2') +
      applyClip(stripes, outline) +
      fillPath(createEllipsePath(11, 8, { x: 0, y: -125 }), '#FFFBF2') +
      fillPath(createEllipsePath(8, 5.4, { x: 0, y: -125 }), darkenColor(color, 0.5)),
  };
}

/** A straw that leans on the rim of a glass, to the left for a `side` of -1. */
export function createStrawPiece(color: string, side: number): Piece {
  const angle = side * 50;
  return createPiece(createStraw(color), { ...getPolarPoint(222, angle - 90), angle, scale: 0.9 });
}

export const SKEWER: Shape = {
  radius: 1,
  extent: 280,
  material: 'strand',
  draw: () => fillPath('M0-285L4-255V270H-4V-255Z', '#E0BC7E'),
};

export const ICE_CUBE: Shape = {
  radius: 40,
  material: 'sauce',
  draw: (random) => {
    const outline = createRectanglePath(70, 66, 16);
    return (
      fillPath(
        outline,
        createLinearGradient([
          [0, WHITE, 0.55],
          [0.5, WHITE, 0.16],
          [1, WHITE, 0.36],
        ]),
      ) +
      strokePath(outline, WHITE, 2, 0.6) +
      fillPath(createBlobPath(random, 18, { irregularity: 0.3, pointCount: 6 }), WHITE, 0.2) +
      strokePath('M-25 6V-14Q-25-23-16-23H4', WHITE, 3.5, 0.8)
    );
  },
};

/** A loosely folded cloth, centred on the origin. */
export function drawNapkin(random: Random, color: string, stripeColor: string): string {
  const createEdge = (side: number): Point[] =>
    mapRange(9, (index) => ({
      x: side * 140 + random.getJitter(7),
      y: side * (Math.min(Math.max(index - 1, 0), 6) - 3) * 82,
    }));
  const outline = createSmoothPath([...createEdge(1), ...createEdge(-1)]);
  const stripes = drawMirrored(
    strokePath('M104-260Q112 0 102 260', stripeColor, 11, 0.7) +
      strokePath('M86-260Q94 0 84 260', stripeColor, 3, 0.7),
  );
  const folds = drawRepeated(6, (index) => {
    const slope = random.getJitter(14);
    const crest = mapRange(5, (step) => ({
      x: index * 48 - 120 + (step - 2) * slope + random.getJitter(6),
      y: (step - 2) * 140,
    }));
    return (
      fillPath(createTaperedPath(crest, 20), WHITE, 0.3) +
      fillPath(
        createTaperedPath(
          crest.map(({ x, y }) => ({ x: x + 15, y })),
          14,
        ),
        SHADOW_COLOR,
        0.17,
      )
    );
  });
  return (
    drawCastShadow(outline, 6) +
    fillPath(outline, color) +
    applyClip(stripes + applyBlur(folds, 5), outline)
  );
}
