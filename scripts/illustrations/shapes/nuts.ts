import { darkenColor, lightenColor, shadeColor } from '../graphics/color';
import { createBlobPath, createEllipsePath, ORIGIN } from '../graphics/geometry';
import type { Shape } from '../graphics/pieces';
import { applyTransform, drawMirrored, drawRepeated, fillPath, strokePath } from '../graphics/svg';
import {
  createCylinderGradient,
  createSphereGradient,
  drawSpeckles,
  type ProduceColors,
} from './shading';

function createTeardropPath(length: number, width: number): string {
  const tip = -length / 2;
  return `M0 ${tip}C${width * 0.55} ${tip * 0.5} ${width * 0.8} ${-tip} 0 ${-tip}C${-width * 0.8} ${-tip} ${-width * 0.55} ${tip * 0.5} 0 ${tip}Z`;
}

export function createSeed(colors: readonly string[], length: number, width: number): Shape {
  return {
    radius: Math.sqrt(length * width) / 2,
    extent: length / 2,
    material: 'seed',
    draw: (random) => {
      const color = random.pickItem(colors);
      return fillPath(
        createTeardropPath(length, width),
        length > 14 ? createCylinderGradient(color) : color,
      );
    },
  };
}

export const ALMOND: Shape = {
  radius: 18,
  extent: 25,
  material: 'chunk',
  draw: (random) =>
    fillPath(
      createTeardropPath(50, 27),
      createCylinderGradient(shadeColor('#B9733A', random.getJitter(0.08))),
    ) +
    drawRepeated(4, (index) =>
      strokePath(
        `M${index - 1.5}-17Q${(index - 1.5) * 8} 6 ${(index - 1.5) * 4} 20`,
        '#7E4420',
        1.1,
        0.55,
      ),
    ),
};

export const CASHEW: Shape = {
  radius: 19,
  extent: 26,
  material: 'chunk',
  draw: (random) =>
    fillPath(
      'M-8-24C22-28 28 22-4 25C-16 25-17 13-8 10C2 6 1-4-9-6C-21-9-20-22-8-24Z',
      shadeColor('#EFD7A6', random.getJitter(0.05)),
    ) + strokePath('M-7-16C14-16 17 14-3 18', '#FBEFD0', 3, 0.7),
};

/** A walnut or pecan half. */
export function createLobedNut(color: string, width: number): Shape {
  const lobe = `M0-22C${width * 0.5}-31 ${width}-20 ${width * 0.85}-10C${width * 1.15}-5 ${width * 1.1} 4 ${width * 0.88} 8C${width * 1.05} 20 ${width * 0.4} 31 0 21Z`;
  const groove = `M${width * 0.4}-18q${width * 0.25} 6 0 11t${width * 0.1} 12t${-width * 0.12} 13`;
  return {
    radius: Math.sqrt(width * 25),
    extent: 27,
    material: 'chunk',
    draw: (random) =>
      drawMirrored(
        fillPath(lobe, createCylinderGradient(shadeColor(color, random.getJitter(0.07)))) +
          strokePath(groove, darkenColor(color, 0.4), 2.4, 0.85) +
          strokePath('M2.5-19Q4 0 2.5 18', darkenColor(color, 0.35), 1.5, 0.8),
      ) + strokePath('M0-17V17', lightenColor(color, 0.3), 2.4),
  };
}

/** A rounded kernel with patches of skin: a hazelnut, pistachio or Brazil nut. */
export function createRoundNut(
  color: string,
  skin: string,
  radius: number,
  aspectRatio = 1.05,
): Shape {
  return {
    radius: radius * Math.sqrt(aspectRatio),
    extent: radius * aspectRatio,
    material: 'chunk',
    draw: (random) =>
      fillPath(createBlobPath(random, radius, { aspectRatio }), createSphereGradient(color)) +
      applyTransform(
        fillPath(
          createBlobPath(random, radius * 0.58, { aspectRatio, irregularity: 0.4 }),
          skin,
          0.85,
        ),
        { x: radius * 0.25, y: radius * 0.2 },
      ),
  };
}

export const OAT_FLAKE: Shape = {
  radius: 10,
  material: 'seed',
  draw: (random) =>
    fillPath(
      createBlobPath(random, 8, { aspectRatio: 1.5, irregularity: 0.12, pointCount: 8 }),
      random.pickItem(['#EEDDB6', '#E4CD9E', '#F4E8CA']),
    ) + strokePath('M0-8Q1.5 0 0 8', '#BE9C64', 1.4, 0.8),
};

/** A pinch of ground spice. */
export function createDusting(color: string): Shape {
  return {
    radius: 16,
    material: 'seed',
    draw: (random) =>
      drawSpeckles(random, {
        count: 12,
        areaRadius: 18,
        size: 1.5,
        colors: [color, lightenColor(color, 0.12)],
      }),
  };
}

export const CINNAMON_STICK: Shape = {
  radius: 30,
  extent: 80,
  material: 'chunk',
  draw: () =>
    applyTransform(
      strokePath('M-6-72V74', '#8B4A24', 14) +
        strokePath('M6-76V70', '#AC6634', 14) +
        strokePath('M0-72V72', '#552912', 2) +
        fillPath(createEllipsePath(4, 3, { x: 6, y: -77 }), '#552912'),
      ORIGIN,
    ),
};

export function createNutFlake({ flesh, skin }: ProduceColors): Shape {
  const outline = createTeardropPath(40, 22);
  return {
    radius: 13.5,
    extent: 20,
    material: 'seed',
    draw: () => fillPath(outline, flesh) + strokePath(outline, skin, 1.8),
  };
}
