import { darkenColor, lightenColor } from '../graphics/color';
import { createEllipsePath, createRectanglePath } from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import {
  applyTransform,
  createLinearGradient,
  drawMirrored,
  drawRepeated,
  fillPath,
  strokePath,
} from '../graphics/svg';
import { createFlatLeaf, createFrond } from './herbs';
import { drawLeaf } from './leaves';
import { createCylinderGradient, createSphereGradient } from './shading';

export const STEM_GREEN = '#4F8F35';

export function createLongProduce(radius: number, extent: number, draw: Shape['draw']): Shape {
  return { radius, extent, material: 'whole', draw };
}

function drawTops(random: Random, top: Shape, y: number, scale: number): string {
  return drawRepeated(3, (index) =>
    applyTransform(applyTransform(top.draw(random), { x: 0, y: -30 }), {
      x: 0,
      y,
      angle: (index - 1) * 26,
      scale,
    }),
  );
}

export function createTaproot(color: string): Shape {
  return createLongProduce(
    48,
    170,
    (random) =>
      drawTops(random, createFrond(STEM_GREEN), -72, 1.35) +
      fillPath(
        'M-25-66Q0-90 25-66C26-10 12 70 3 112Q0 118-3 112C-12 70-26-10-25-66Z',
        createCylinderGradient(color),
      ) +
      drawRepeated(7, (index) =>
        strokePath(
          `M${(index % 2 ? 1 : -1) * (19 - index * 2)} ${index * 21 - 48}h${(index % 2 ? -1 : 1) * (17 - index)}`,
          darkenColor(color, 0.25),
          1.8,
          0.6,
        ),
      ),
  );
}

export const BEETROOT = createLongProduce(
  60,
  170,
  (random) =>
    drawRepeated(3, (index) => {
      const leaf = drawLeaf(random, {
        color: '#3F8A3A',
        veinColor: '#B02458',
        length: 92,
        width: 52,
        edge: 'wavy',
        stemLength: 34,
        ribWidth: 4.5,
      });
      return applyTransform(applyTransform(leaf, { x: 0, y: -78 }), {
        x: 0,
        y: -36,
        angle: (index - 1) * 30,
      });
    }) +
    fillPath(
      'M0-46C60-46 66 30 14 54Q4 62 6 98Q-6 66-14 54C-66 30-60-46 0-46Z',
      createSphereGradient('#8A1848'),
    ),
);

export const CELERY_STALK = createLongProduce(
  44,
  160,
  (random) =>
    fillPath('M-13-90H13L21 116Q0 124-21 116Z', createCylinderGradient('#A9D06A')) +
    drawRepeated(3, (index) =>
      strokePath(`M${(index - 1) * 6}-84L${(index - 1) * 11} 114`, '#7FAE48', 1.8, 0.7),
    ) +
    drawTops(random, createFlatLeaf('#68AC42', 9), -66, 1.3),
);

export function createCucumber(skin: string): Shape {
  return createLongProduce(
    54,
    120,
    () =>
      fillPath(createRectanglePath(62, 236, 30), createCylinderGradient(skin)) +
      drawRepeated(3, (index) =>
        strokePath(
          `M${(index - 1) * 9}-104Q${(index - 1) * 26} 0 ${(index - 1) * 9} 104`,
          lightenColor(skin, 0.4),
          2.6,
          0.4,
        ),
      ),
  );
}

export const GINGER_ROOT = createLongProduce(
  44,
  76,
  () =>
    strokePath('M-4 52Q8 6-6-40M2 16L34-12L40-36M-2-6L-34-20', '#D3A96C', 31) +
    strokePath('M-14 34h24M-10 2h22M-14-30h22M22-16l16 12M-26-28l-7 18', '#A67C44', 1.6, 0.7) +
    fillPath(createEllipsePath(14, 10, { x: -4, y: 57 }), '#F6E08A'),
);

export const GARLIC_BULB = createLongProduce(
  40,
  52,
  () =>
    fillPath('M-5-52H5C8-26 42-24 42 10C42 46-42 46-42 10C-42-24-8-26-5-52Z', '#F5EDDD') +
    drawMirrored(strokePath('M2-38C10-14 34 4 20 33M1-30Q12 8 6 36', '#C9AFA8', 1.6, 0.8)),
);

export const FENNEL_BULB = createLongProduce(
  62,
  150,
  (random) =>
    drawTops(random, createFrond(STEM_GREEN), -64, 1.15) +
    strokePath('M-20-10L-30-72M0-10V-84M20-10L30-72', '#A9D06A', 15) +
    fillPath(
      'M-30-34H30C78 20 56 74 0 74C-56 74-78 20-30-34Z',
      createLinearGradient(
        [
          [0, '#B9DA80'],
          [0.55, '#F6F8E2'],
        ],
        90,
      ),
    ) +
    strokePath('M-28-30Q-14 40 38 62M28-30Q20 6 0 32', '#B4C88A', 2.4),
);
