import { drawFilledShells, type ShellLayout } from '../arrangements/filledShells';
import { getRadialPlacements } from '../arrangements/patterns';
import { getContainerFood, type Dish } from '../dish';
import {
  createRectanglePath,
  mapRange,
  ORIGIN,
  transformPoint,
  type Transform,
} from '../graphics/geometry';
import { getCyclicItem } from '../graphics/random';
import type { Food } from '../ingredients/food';
import { drawBoard, drawPlate, drawTray } from '../scene/vessels';
import { createShell } from '../shapes/containers';
import { createLeaf, type LeafOptions } from '../shapes/leaves';

const CUP_LAYOUTS = [
  { count: 3, size: 272, distance: 138 },
  { count: 4, size: 236, distance: 154 },
];

function getRowPlacements(count: number, spacing: number, angle: number): Transform[] {
  return mapRange(count, (index) => ({
    ...transformPoint(
      { x: (index - (count - 1) / 2) * spacing, y: index % 2 ? 14 : -14 },
      { ...ORIGIN, angle },
    ),
    angle: angle + (index % 2 ? 2 : -2),
  }));
}

function createLeafLayout(
  leaf: LeafOptions,
  length: number,
  width: number,
  placements: Transform[],
): ShellLayout {
  const shell = createLeaf({ ...leaf, length, width, stemLength: 0, ribWidth: 14 });
  return {
    shell,
    cavity: { ...ORIGIN, radius: width * 0.33, aspectRatio: (length / width) * 1.05 },
    placements,
  };
}

function getRowLayout(food: Food, angle: number): ShellLayout {
  if (food.leaf) return createLeafLayout(food.leaf, 470, 190, getRowPlacements(3, 162, angle));
  const isNarrow = food.id === 'celery-stalk';
  const width = isNarrow ? 96 : 136;
  return {
    shell: createShell(food, createRectanglePath(width, 420, isNarrow ? 18 : 64), 215),
    cavity: { ...ORIGIN, radius: width * 0.36, aspectRatio: 500 / width },
    placements: getRowPlacements(isNarrow ? 4 : 3, width + 20, angle),
  };
}

export function drawBoats(dish: Dish): string {
  const { random, glaze, layoutIndex } = dish;
  const food = getContainerFood(dish);
  const { leaf } = food;
  if (leaf && leaf.width / leaf.length > 0.7) {
    const { count, size, distance } = getCyclicItem(CUP_LAYOUTS, layoutIndex);
    return (
      drawPlate(random, glaze) +
      drawFilledShells(
        dish,
        createLeafLayout(leaf, size, size, getRadialPlacements(count, distance)),
      )
    );
  }
  if (leaf && food.id === 'endive') {
    return (
      drawPlate(random, glaze) +
      drawFilledShells(dish, createLeafLayout(leaf, 250, 164, getRadialPlacements(6, 150)))
    );
  }
  const vessel = layoutIndex % 2 ? drawTray(glaze, 560, 540) : drawBoard(random, 570, 530);
  return vessel + drawFilledShells(dish, getRowLayout(food, layoutIndex % 2 ? 14 : -12));
}
