import { arrangeClusters, arrangeRows } from '../arrangements/pureeToppings';
import { getFinishedToppings, type Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { drawPuree } from '../scene/puree';
import { BOWL_FILL_RADIUS, drawBowl, drawWallShadow } from '../scene/vessels';

const LAYOUTS = [arrangeClusters, arrangeRows];
const SEED_PORTION_GRAMS = 10;

export function drawSmoothieBowl(dish: Dish): string {
  const { random, glaze, pureeColor, layoutIndex } = dish;
  const toppings = getFinishedToppings(dish, SEED_PORTION_GRAMS);
  return (
    drawBowl(random, glaze) +
    drawPuree(random, pureeColor, BOWL_FILL_RADIUS, 'thick') +
    drawWallShadow(BOWL_FILL_RADIUS) +
    drawPieces(getCyclicItem(LAYOUTS, layoutIndex)(random, toppings, BOWL_FILL_RADIUS), random)
  );
}
