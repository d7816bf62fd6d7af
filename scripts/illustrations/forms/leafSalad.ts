import { drawBed } from '../arrangements/bed';
import { arrangeTopping } from '../arrangements/garnish';
import { createCircularArea } from '../arrangements/patterns';
import type { Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { drawBowl, drawPlate } from '../scene/vessels';

export function drawLeafSalad({ random, glaze, bases, toppings, layoutIndex }: Dish): string {
  const leaves = bases.map((food) => ({ ...food, shape: food.defaultShape }));
  return (
    (layoutIndex % 2 ? drawPlate(random, glaze) : drawBowl(random, glaze)) +
    drawBed(random, leaves, 246) +
    drawPieces(arrangeTopping(random, toppings, createCircularArea(210), 0.5, 1.22), random)
  );
}
