import { darkenColor, lightenColor } from '../graphics/color';
import { createEllipsePath, createRectanglePath, ORIGIN } from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import {
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  drawMirrored,
  drawRepeated,
  fillCircle,
  fillPath,
  strokePath,
} from '../graphics/svg';
import { createSphereGradient, drawHighlight, drawSpeckles, type ProduceColors } from './shading';

const PEAR_OUTLINE =
  'M0-82C26-82 30-52 42-26C72 30 50 80 0 80C-50 80-72 30-42-26C-30-52-26-82 0-82Z';

export const AVOCADO_HALF: Shape = {
  radius: 68,
  extent: 84,
  material: 'chunk',
  draw: () =>
    fillPath(PEAR_OUTLINE, '#2C421C') +
    applyTransform(
      fillPath(
        PEAR_OUTLINE,
        createRadialGradient(
          [
            [0.45, '#F1EC9C'],
            [0.8, '#C4DA66'],
            [1, '#7DB23C'],
          ],
          { x: 0.5, y: 0.56 },
          0.56,
        ),
      ),
      { ...ORIGIN, scale: 0.93 },
    ) +
    fillCircle({ x: 1, y: 24 }, 32, '#A9A648', 0.6) +
    fillCircle({ x: 0, y: 22 }, 29, createSphereGradient('#94552C')) +
    drawHighlight(29, 0.45, { x: 0, y: 22 }),
};

export function createPearHalf(
  { flesh, skin }: ProduceColors,
  seedColor = '#5E3618',
  seedCount = 0,
): Shape {
  return {
    radius: 64,
    extent: 96,
    material: 'chunk',
    draw: (random) =>
      strokePath('M0-78Q2-92 10-99', '#6A4522', 5) +
      fillPath(PEAR_OUTLINE, skin) +
      applyTransform(
        fillPath(
          PEAR_OUTLINE,
          createRadialGradient([
            [0, lightenColor(flesh, 0.25)],
            [1, flesh],
          ]),
        ),
        { ...ORIGIN, scale: 0.95 },
      ) +
      fillPath(createEllipsePath(23, 29, { x: 0, y: 22 }), darkenColor(flesh, 0.1), 0.7) +
      drawMirrored(fillPath('M5 12Q16 26 8 32Q2 28 5 12Z', seedColor)) +
      drawSpeckles(random, {
        count: seedCount,
        areaRadius: 20,
        size: 4.4,
        colors: [seedColor],
        center: { x: 0, y: 22 },
      }),
  };
}

export const MANGO_CHEEK: Shape = {
  radius: 62,
  extent: 78,
  material: 'chunk',
  draw: () =>
    fillPath(createEllipsePath(56, 76), '#D9552A') +
    fillPath(createEllipsePath(52, 72), '#E88A12') +
    drawRepeated(15, (index) => {
      const row = Math.floor(index / 3) - 2;
      const size = 28 - row ** 2 * 1.9;
      const center = { x: ((index % 3) - 1) * (size + 3.5), y: row * (29 - Math.abs(row) * 1.2) };
      return fillPath(
        createRectanglePath(size, size * 0.92, 5, center),
        createLinearGradient([
          [0, '#FFD04E'],
          [1, '#FCAE1E'],
        ]),
      );
    }),
};
