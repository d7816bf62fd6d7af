import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { getShapes } from '../arrangements/portions';
import { arrangeClusters, arrangeCrescent, arrangeRows } from '../arrangements/pureeToppings';
import type { Dish } from '../dish';
import { getLuminance, lightenColor } from '../graphics/color';
import { drawPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { filterByRole } from '../ingredients/food';
import { drawPuree } from '../scene/puree';
import { BOWL_FILL_RADIUS, drawBowl, drawWallShadow } from '../scene/vessels';

const LAYOUTS = [arrangeClusters, arrangeRows, arrangeCrescent];

export function drawMuesliBowl({
  random,
  glaze,
  pureeColor,
  bases,
  toppings,
  layoutIndex,
}: Dish): string {
  const grainShapes = getShapes(filterByRole(bases, 'sprinkle', 'piece')).filter(
    ({ radius }) => radius < 20,
  );
  const grains = arrangeHeap(random, grainShapes, createCircularArea(BOWL_FILL_RADIUS - 14), {
    coverage: 0.4,
    scale: 1.3,
  });
  return (
    drawBowl(random, glaze) +
    drawPuree(
      random,
      lightenColor(pureeColor, getLuminance(pureeColor) > 0.6 ? 0.45 : 0),
      BOWL_FILL_RADIUS,
      'thick',
    ) +
    drawPieces(grains, random) +
    drawWallShadow(BOWL_FILL_RADIUS) +
    drawPieces(getCyclicItem(LAYOUTS, layoutIndex)(random, toppings, BOWL_FILL_RADIUS), random)
  );
}
