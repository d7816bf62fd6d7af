import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { arrangeGarnish, getShapes } from '../arrangements/portions';
import { drawUnderlay } from '../arrangements/underlay';
import { getVisibleFoods, type Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { filterByRole } from '../ingredients/food';
import { BOWL_FILL_RADIUS, drawBowl, drawWallShadow } from '../scene/vessels';

export function drawMix(dish: Dish): string {
  const { random, glaze, bases, toppings } = dish;
  const shapes = getShapes(filterByRole(getVisibleFoods(dish), 'piece', 'sprinkle', 'leaf'));
  return (
    drawBowl(random, glaze) +
    drawUnderlay(bases, BOWL_FILL_RADIUS + 10) +
    drawPieces(
      arrangeHeap(random, shapes, createCircularArea(BOWL_FILL_RADIUS), {
        coverage: 1.6,
        scale: 1.45,
      }),
      random,
    ) +
    drawPieces(arrangeGarnish(random, filterByRole(toppings, 'herb', 'dusting')), random) +
    drawWallShadow(BOWL_FILL_RADIUS + 8, 0.18)
  );
}
