import { drawUnderlay } from '../arrangements/bed';
import { arrangeGarnish } from '../arrangements/garnish';
import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { getShapes } from '../arrangements/portions';
import { getVisibleFoods, type Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { filterByRole } from '../ingredients/food';
import { BOWL_FILL_RADIUS, drawBowl } from '../scene/vessels';

export function drawMix(dish: Dish): string {
  const { random, glaze, bases, toppings } = dish;
  const shapes = getShapes(filterByRole(getVisibleFoods(dish), 'piece', 'sprinkle', 'leaf'));
  return (
    drawBowl(random, glaze) +
    drawUnderlay(bases, BOWL_FILL_RADIUS - 14) +
    drawPieces(
      arrangeHeap(random, shapes, createCircularArea(BOWL_FILL_RADIUS + 14), {
        coverage: 1.8,
        scale: 1.45,
      }),
      random,
    ) +
    drawPieces(arrangeGarnish(random, filterByRole(toppings, 'herb', 'dusting')), random)
  );
}
