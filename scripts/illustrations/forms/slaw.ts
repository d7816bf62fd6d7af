import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { arrangeTopping, getShapes } from '../arrangements/portions';
import { drawUnderlay } from '../arrangements/underlay';
import type { Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { applyCut } from '../ingredients/food';
import { drawBowl, drawPlate } from '../scene/vessels';

export function drawSlaw({ random, glaze, bases, toppings, variantIndex }: Dish): string {
  const strands = getShapes(bases.map((food) => applyCut(food, 'shredded')));
  return (
    (variantIndex % 2 ? drawPlate(random, glaze) : drawBowl(random, glaze)) +
    drawUnderlay(bases, 222) +
    drawPieces(
      arrangeHeap(random, strands, createCircularArea(232), { coverage: 1.7, scale: 1.25 }),
      random,
    ) +
    drawPieces(arrangeTopping(random, toppings, createCircularArea(196), 0.42, 1.1), random)
  );
}
