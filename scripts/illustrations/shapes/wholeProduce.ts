import { darkenColor, lightenColor } from '../graphics/color';
import {
  createBlobPath,
  createEllipsePath,
  createRectanglePath,
  createScallopedPath,
  ORIGIN,
} from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import {
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  drawMirrored,
  drawRadially,
  drawRepeated,
  fillCircle,
  fillPath,
  strokePath,
} from '../graphics/svg';
import { createFlatLeaf, createFrond } from './herbs';
import { drawLeaf } from './leaves';
import {
  createCylinderGradient,
  createSphereGradient,
  drawHighlight,
  drawSpeckles,
  type ProduceColors,
} from './shading';

const STEM_GREEN = '#4F8F35';
const PEAR_OUTLINE =
  'M0-82C26-82 30-52 42-26C72 30 50 80 0 80C-50 80-72 30-42-26C-30-52-26-82 0-82Z';

function createLongProduce(radius: number, extent: number, draw: Shape['draw']): Shape {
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

/** A round fruit seen from its stem end. */
export function createRoundFruit(
  color: string,
  radius: number,
  top: 'stalk' | 'calyx' | 'dimple',
): Shape {
  const hollow = fillCircle(
    ORIGIN,
    radius * 0.3,
    createRadialGradient([
      [0, darkenColor(color, 0.5), 0.8],
      [1, color, 0],
    ]),
  );
  const tops = {
    stalk: strokePath('M0 0Q4-10 13-15', '#5E3B1E', 4.5),
    calyx: applyTransform(
      drawRadially(5, () => fillPath('M0-4Q14-7 27 3Q12 5 0 4Z', STEM_GREEN)) +
        fillCircle(ORIGIN, 5, '#7DB24A'),
      { ...ORIGIN, scale: radius / 56 },
    ),
    dimple: fillPath(createScallopedPath(4, 5, 2), '#6E8A2E'),
  };
  return {
    radius,
    material: 'whole',
    isUpright: true,
    draw: (random) =>
      fillPath(
        createBlobPath(random, radius, { irregularity: 0.025 }),
        createSphereGradient(color),
      ) +
      drawHighlight(radius, 0.5) +
      applyTransform(hollow + tops[top], {
        x: radius * 0.08,
        y: radius * 0.04,
        angle: random.getNumber(0, 360),
      }),
  };
}

export function createBellPepper(color: string): Shape {
  return createLongProduce(
    66,
    70,
    () =>
      drawRadially(4, () =>
        fillPath(
          createEllipsePath(38, 42, { x: 28, y: 0 }),
          createRadialGradient([
            [0, lightenColor(color, 0.2)],
            [0.7, color],
            [1, darkenColor(color, 0.16)],
          ]),
        ),
      ) +
      fillPath(createScallopedPath(17, 6, 4), darkenColor(STEM_GREEN, 0.15)) +
      strokePath('M0 0Q6-8 18-10', '#79AC48', 11),
  );
}

export const CARROT = createLongProduce(
  48,
  170,
  (random) =>
    drawTops(random, createFrond(STEM_GREEN), -72, 1.35) +
    fillPath(
      'M-25-66Q0-90 25-66C26-10 12 70 3 112Q0 118-3 112C-12 70-26-10-25-66Z',
      createCylinderGradient('#F58220'),
    ) +
    drawRepeated(7, (index) =>
      strokePath(
        `M${(index % 2 ? 1 : -1) * (19 - index * 2)} ${index * 21 - 48}h${(index % 2 ? -1 : 1) * (17 - index)}`,
        '#C25A10',
        1.8,
        0.6,
      ),
    ),
);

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

export const BANANA = createLongProduce(
  54,
  140,
  () =>
    strokePath('M-26-104L-34-130', '#8A8A34', 13) +
    fillPath(
      'M-32-108C50-92 66 70-26 122L-36 114C0 50-4-40-32-108Z',
      createLinearGradient(
        [
          [0, '#EDBB2E'],
          [0.5, '#FCE05A'],
          [1, '#F4C835'],
        ],
        0,
      ),
    ) +
    strokePath('M-26-102C30-60 34 60-28 116', '#D3A022', 2, 0.6) +
    fillCircle({ x: -31, y: 118 }, 6, '#5A3C1A'),
);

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

export function createChilli(color: string): Shape {
  return {
    radius: 28,
    extent: 86,
    material: 'chunk',
    draw: () =>
      fillPath(
        'M-14-52Q0-64 14-52C20 0 12 50-20 82C-6 40-16 0-14-52Z',
        createCylinderGradient(color),
      ) + strokePath('M-10-55Q0-62 10-55M0-60Q0-76 11-82', STEM_GREEN, 7),
  };
}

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

export const PEA_POD: Shape = {
  radius: 28,
  extent: 60,
  material: 'chunk',
  isShingled: true,
  draw: () =>
    fillPath('M-2-60C26-34 24 34-6 60C-20 24-20-28-2-60Z', createCylinderGradient('#6DB63C')) +
    drawRepeated(5, (index) =>
      fillCircle({ x: 1, y: index * 16 - 32 }, 7.5, createSphereGradient('#98D155')),
    ),
};
