import { drawBed } from '../arrangements/bed';
import { arrangeTopping } from '../arrangements/garnish';
import { createCircularArea } from '../arrangements/patterns';
import type { Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { applyCut } from '../ingredients/food';
import { drawBowl, drawPlate } from '../scene/vessels';

export function drawSlaw({ random, glaze, bases, toppings, layoutIndex }: Dish): string {
  const strands = bases.map((food) => applyCut(food, 'shredded'));
  return (
    (layoutIndex % 2 ? drawPlate(random, glaze) : drawBowl(random, glaze)) +
    drawBed(random, strands, 236, 1.3) +
    drawPieces(arrangeTopping(random, toppings, createCircularArea(200), 0.4, 1.28), random)
  );
}
