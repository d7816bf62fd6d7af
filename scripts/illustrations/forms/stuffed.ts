import { drawFilledShells, type ShellLayout } from '../arrangements/filledShells';
import { getRadialPlacements } from '../arrangements/patterns';
import { getContainerFood, type Dish } from '../dish';
import { darkenColor } from '../graphics/color';
import { createEllipsePath, ORIGIN } from '../graphics/geometry';
import { strokePath } from '../graphics/svg';
import type { Food } from '../ingredients/food';
import { drawPlate } from '../scene/vessels';
import { createDriedFruit } from '../shapes/berries';
import { createShell } from '../shapes/containers';

const PEPPER_OUTLINE =
  'M0-104C50-136 108-112 104-40C100 40 84 128 34 122Q0 112-34 122C-84 128-100 40-104-40C-108-112-50-136 0-104Z';

function getLayout(food: Food, layoutIndex: number): ShellLayout {
  if (food.id.endsWith('bell-pepper')) {
    const shell = createShell(food, PEPPER_OUTLINE, 140);
    return {
      shell: {
        ...shell,
        draw: (random) => shell.draw(random) + strokePath('M0-102Q2-124 14-134', '#5C9A38', 17),
      },
      cavity: { x: 0, y: 2, radius: 77, aspectRatio: 1.2 },
      placements: getRadialPlacements(3, 134),
    };
  }
  if (food.id === 'date') {
    return {
      shell: { ...createDriedFruit(darkenColor(food.skin, 0.28), 60), radius: 1 },
      cavity: { ...ORIGIN, radius: 27, aspectRatio: 2.4 },
      placements: [{ ...ORIGIN, angle: 50 }, ...getRadialPlacements(7, 166)],
    };
  }
  const placements =
    layoutIndex % 2
      ? getRadialPlacements(3, 134).map((placement) => ({ ...placement, scale: 1.14 }))
      : getRadialPlacements(5, 158).map((placement) => ({ ...placement, scale: 0.9 }));
  return {
    shell: createShell(food, createEllipsePath(100), 104),
    cavity: { ...ORIGIN, radius: 76 },
    placements,
  };
}

export function drawStuffed(dish: Dish): string {
  return (
    drawPlate(dish.random, dish.glaze) +
    drawFilledShells(dish, getLayout(getContainerFood(dish), dish.layoutIndex))
  );
}
