import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { arrangeTopping, getShapes } from '../arrangements/portions';
import { drawUnderlay } from '../arrangements/underlay';
import type { Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { applyCut } from '../ingredients/food';
import { BOWL_FILL_RADIUS, drawBowl } from '../scene/vessels';

export function drawChoppedSalad({ random, glaze, bases, toppings }: Dish): string {
  const bed = bases.map((food) =>
    food.shape.material === 'leaf' ? applyCut(food, 'diced') : food,
  );
  return (
    drawBowl(random, glaze) +
    drawUnderlay(bases, BOWL_FILL_RADIUS + 8) +
    drawPieces(
      arrangeHeap(random, getShapes(bed), createCircularArea(BOWL_FILL_RADIUS), {
        coverage: 1.5,
        scale: 1.15,
      }),
      random,
    ) +
    drawPieces(arrangeTopping(random, toppings, createCircularArea(210), 0.5, 1.08), random)
  );
}
