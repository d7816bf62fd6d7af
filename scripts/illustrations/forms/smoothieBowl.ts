import {
  arrangeClusters,
  arrangeCrescent,
  arrangeRows,
  arrangeWreath,
} from '../arrangements/pureeToppings';
import type { Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { drawPuree } from '../scene/puree';
import { BOWL_FILL_RADIUS, drawBowl, drawWallShadow } from '../scene/vessels';

const LAYOUTS = [arrangeClusters, arrangeRows, arrangeCrescent, arrangeRows, arrangeWreath];

export function drawSmoothieBowl({
  random,
  glaze,
  pureeColor,
  toppings,
  variantIndex,
}: Dish): string {
  return (
    drawBowl(random, glaze) +
    drawPuree(random, pureeColor, BOWL_FILL_RADIUS, 'thick') +
    drawWallShadow(BOWL_FILL_RADIUS) +
    drawPieces(getCyclicItem(LAYOUTS, variantIndex)(random, toppings, BOWL_FILL_RADIUS), random)
  );
}
