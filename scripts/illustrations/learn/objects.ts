import { darkenColor, WHITE } from '../graphics/color';
import { createEllipsePath, createRectanglePath, ORIGIN } from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import {
  applyClip,
  createLinearGradient,
  drawMirrored,
  drawRepeated,
  fillCircle,
  fillPath,
  strokePath,
} from '../graphics/svg';
import { createCylinderGradient } from '../shapes/shading';

const STEEL = createLinearGradient(
  [
    [0, '#F2F4F7'],
    [0.6, '#C6CBD4'],
    [1, '#A2A8B4'],
  ],
  0,
);
const HANDLE_COLOR = '#3A3350';
const VIOLET = '#7440E0';

function createObject(extent: number, markup: string): Shape {
  return { radius: extent / 3, extent, material: 'chunk', draw: () => markup };
}

export const KNIFE = createObject(
  190,
  fillPath('M14-186C-22-140-36-70-36 50H14Z', STEEL) +
    strokePath('M10-176C-19-134-32-70-32 47', WHITE, 4, 0.7) +
    fillPath(
      createRectanglePath(28, 134, 12, { x: 1, y: 114 }),
      createCylinderGradient(HANDLE_COLOR),
    ) +
    drawRepeated(3, (index) => fillCircle({ x: 1, y: 76 + index * 38 }, 4, '#D8DCE4')),
);

export const PEELER = createObject(
  110,
  strokePath('M-40-84C-44-30 0-40 0 10C0-40 44-30 40-84', '#45B866', 14) +
    fillPath(createRectanglePath(30, 110, 15, { x: 0, y: 50 }), createCylinderGradient('#45B866')) +
    fillPath(createRectanglePath(72, 18, 3, { x: 0, y: -80 }), STEEL) +
    strokePath('M-26-80H26', HANDLE_COLOR, 3) +
    fillCircle({ x: 0, y: 86 }, 6, '#2A7A42'),
);

export const GRATER = createObject(
  160,
  strokePath('M-28-90V-134Q-28-148-14-148H14Q28-148 28-134V-90', HANDLE_COLOR, 15) +
    fillPath('M-46-100H46L64 130H-64Z', STEEL) +
    drawRepeated(28, (index) => {
      const row = Math.floor(index / 4);
      return strokePath(
        `M${((index % 4) - 1.5) * (19 + row * 1.3) - 5} ${row * 28 - 68}q5-10 10 0`,
        '#565C6C',
        3.6,
      );
    }),
);

export const STRAINER = createObject(
  210,
  strokePath('M-9 70L-14 190Q0 210 14 190L9 70M-14-76V-98H14V-76', '#B9BEC9', 6) +
    fillCircle(ORIGIN, 76, '#8E94A2', 0.45) +
    applyClip(
      drawRepeated(19, (index) =>
        strokePath(`M${index * 8 - 72}-80V80M-80 ${index * 8 - 72}H80`, '#E9ECF2', 1.5),
      ),
      createEllipsePath(76),
    ) +
    strokePath(createEllipsePath(78), STEEL, 11),
);

export const DUMBBELL = createObject(
  110,
  fillPath(
    createRectanglePath(120, 30, 8),
    createLinearGradient(
      [
        [0, '#9A6CF0'],
        [1, darkenColor(VIOLET, 0.15)],
      ],
      90,
    ),
  ) +
    drawMirrored(
      fillPath(createRectanglePath(58, 76, 14, { x: 76, y: 0 }), VIOLET) +
        fillPath(createRectanglePath(58, 30, 3, { x: 76, y: -4 }), '#9A6CF0'),
    ),
);

export const SLEEP_MASK = createObject(
  130,
  strokePath('M-104-6C-130-100 130-100 104-6', '#D94F8C', 8) +
    drawMirrored(
      fillPath('M-1-44C50-52 112-44 112 4C112 56 44 62 20 36Q10 24-1 24Z', '#F7B6CE') +
        strokePath('M30-2Q56 22 82-2M40 8l-5 10M56 12v11M72 8l5 10', HANDLE_COLOR, 4),
    ),
);

/** An open journal with a checklist on its right page. */
export const JOURNAL = createObject(
  210,
  fillPath(createRectanglePath(330, 240, 12), VIOLET) +
    drawMirrored(
      fillPath(
        createRectanglePath(156, 224, 7, { x: 78, y: 0 }),
        createLinearGradient(
          [
            [0, '#E4DCCC'],
            [0.16, '#FFFCF4'],
            [1, '#FFFCF4'],
          ],
          0,
        ),
      ),
    ) +
    drawRepeated(28, (index) =>
      fillCircle(
        { x: (index % 4) * 30 - 124, y: Math.floor(index / 4) * 28 - 84 },
        9,
        index < 17 ? '#5CC97C' : '#E6DFF2',
      ),
    ) +
    drawRepeated(5, (index) => {
      const y = index * 39 - 78;
      const check = index < 3 ? strokePath(`M27 ${y}l6 6 11-14`, VIOLET, 4) : '';
      return (
        strokePath(createRectanglePath(19, 19, 5, { x: 34, y }), '#BDB2D6', 2) +
        check +
        strokePath(`M58 ${y}h${78 - (index % 3) * 14}`, '#CFC7DE', 6)
      );
    }),
);

export const PENCIL = createObject(
  110,
  fillPath(createRectanglePath(15, 180, 3), createCylinderGradient('#F6BC45')) +
    fillPath('M-7.5-89L0-114L7.5-89Z', '#F2DDB8') +
    fillPath('M-3-105L0-115L3-105Z', HANDLE_COLOR),
);
