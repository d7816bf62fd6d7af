import { drawFilledShells, type ShellLayout } from '../arrangements/filledShells';
import { getRingPoints } from '../arrangements/patterns';
import { getContainerFood, type Dish } from '../dish';
import {
  createEllipsePath,
  createScallopedPath,
  ORIGIN,
  type Transform,
} from '../graphics/geometry';
import { strokePath } from '../graphics/svg';
import type { Food } from '../ingredients/food';
import { drawPlate } from '../scene/vessels';
import { createShell } from '../shapes/containers';

const PEAR_OUTLINE =
  'M0-160C52-160 62-104 84-52C140 60 98 156 0 156C-98 156-140 60-84-52C-62-104-52-160 0-160Z';
const PEPPER_OUTLINE =
  'M0-104C50-136 108-112 104-40C100 40 84 128 34 122Q0 112-34 122C-84 128-100 40-104-40C-108-112-50-136 0-104Z';
const PAIR_PLACEMENTS: Transform[] = [
  { x: -112, y: -14, angle: -8 },
  { x: 114, y: 18, angle: 188 },
];
const BITE_SIZED_IDS = [
  'date',
  'dried-apricot',
  'dried-fig',
  'prune',
  'apricot',
  'fig',
  'cherry-tomato',
];

function getRingPlacements(count: number, radius: number): Transform[] {
  return getRingPoints(count, radius, -70).map((point, index) => ({
    ...point,
    angle: 20 + (index * 360) / count,
  }));
}

function getLayout(food: Food): ShellLayout {
  if (food.id.endsWith('bell-pepper')) {
    const shell = createShell(food, PEPPER_OUTLINE, 140);
    return {
      shell: {
        ...shell,
        draw: (random) => shell.draw(random) + strokePath('M0-102Q2-124 14-134', '#5C9A38', 17),
      },
      cavity: { x: 0, y: 2, radius: 77, aspectRatio: 1.2 },
      placements: getRingPlacements(3, 134),
    };
  }
  if (['avocado', 'papaya', 'pear'].includes(food.id)) {
    const colors = food.id === 'avocado' ? { flesh: food.flesh, skin: '#2C421C' } : food;
    return {
      shell: createShell(colors, PEAR_OUTLINE, 165),
      cavity: { x: 0, y: 30, radius: 76, aspectRatio: 1.25 },
      placements: PAIR_PLACEMENTS,
    };
  }
  if (BITE_SIZED_IDS.includes(food.id)) {
    return {
      shell: createShell(food, createEllipsePath(52, 80), 82),
      cavity: { ...ORIGIN, radius: 27, aspectRatio: 2.2 },
      placements: [{ ...ORIGIN, angle: 50 }, ...getRingPlacements(7, 165)],
    };
  }
  return {
    shell: createShell(food, createScallopedPath(100, 6, 4), 104),
    cavity: { ...ORIGIN, radius: 73 },
    placements: getRingPlacements(4, 146),
  };
}

export function drawStuffed(dish: Dish): string {
  return (
    drawPlate(dish.random, dish.glaze) + drawFilledShells(dish, getLayout(getContainerFood(dish)))
  );
}
