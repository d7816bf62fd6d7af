import { darkenColor, lightenColor } from '../graphics/color';
import { createEllipsePath, getPolarPoint, ORIGIN } from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import {
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  drawRepeated,
  fillPath,
  strokePath,
} from '../graphics/svg';
import type { ProduceColors } from './shading';

export const STRAWBERRY_HALF: Shape = {
  radius: 32,
  extent: 40,
  material: 'slice',
  isShingled: true,
  draw: () => {
    const outline =
      'M0-31C14-40 34-32 32-10C30 12 14 36 0 39C-14 36-30 12-32-10C-34-32-14-40 0-31Z';
    const rays = drawRepeated(12, (index) => {
      const end = getPolarPoint(24, index * 30 + 15);
      return strokePath(
        `M${end.x * 0.3} ${end.y * 0.6 - 2}L${end.x} ${end.y * 1.1 - 2}`,
        '#FFD9D2',
        1.6,
        0.65,
      );
    });
    return (
      fillPath(
        outline,
        createRadialGradient(
          [
            [0.2, '#FFC0B4'],
            [0.65, '#F7574F'],
            [1, '#D81B2E'],
          ],
          { x: 0.5, y: 0.45 },
          0.55,
        ),
      ) +
      rays +
      fillPath('M0-28C13-16 10 8 0 22C-10 8-13-16 0-28Z', '#FFE9E0', 0.9) +
      fillPath('M0-17C6-9 4 5 0 12C-4 5-6-9 0-17Z', '#F98B80')
    );
  },
};

export const MUSHROOM_SLICE: Shape = {
  radius: 29,
  extent: 38,
  material: 'slice',
  isShingled: true,
  draw: () =>
    fillPath(
      'M-34 6C-38-38 38-38 34 6C32 15 18 14 10 9L12 31Q0 36-12 31L-10 9C-18 14-32 15-34 6Z',
      createLinearGradient(
        [
          [0, '#EFE0C8'],
          [1, '#DCC5A2'],
        ],
        90,
      ),
    ) +
    strokePath('M-33 6C-37-37 37-37 33 6', '#96683F', 4) +
    fillPath('M-10 8C-10-6-27-5-27 6Q-19 12-10 8ZM10 8C10-6 27-5 27 6Q19 12 10 8Z', '#63412C'),
};

/** A triangle cut from a round slice, with its rind at the bottom. */
export function createTriangle(
  { flesh, skin }: ProduceColors,
  height: number,
  seedColor?: string,
): Shape {
  return {
    radius: height * 0.4,
    extent: height * 0.6,
    material: 'slice',
    isShingled: true,
    draw: (random) => {
      const texture = seedColor
        ? drawRepeated(5, (index) =>
            fillPath(
              createEllipsePath(1.6, 3, {
                x: (index - 2) * 9,
                y: (index % 2) * -12 + 16 + random.getJitter(3),
              }),
              seedColor,
            ),
          )
        : drawRepeated(5, (index) =>
            strokePath(
              `M${(index - 2) * 3}-18L${(index - 2) * 13} 32`,
              darkenColor(flesh, 0.12),
              2,
              0.6,
            ),
          );
      const markup =
        fillPath('M-5-48Q0-54 5-48L44 36Q0 58-44 36Z', skin) +
        fillPath('M-5-48Q0-54 5-48L42 32Q0 52-42 32Z', lightenColor(skin, 0.75)) +
        fillPath(
          'M-5-48Q0-54 5-48L39 26Q0 45-39 26Z',
          createLinearGradient(
            [
              [0, darkenColor(flesh, 0.08)],
              [1, lightenColor(flesh, 0.15)],
            ],
            90,
          ),
        ) +
        texture;
      return applyTransform(markup, { ...ORIGIN, scale: height / 100 });
    },
  };
}
