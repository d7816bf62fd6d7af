import { drawBed } from '../../arrangements/bed';
import { arrangeGarnish } from '../../arrangements/garnish';
import { createCircularArea } from '../../arrangements/patterns';
import { arrangeSectors } from '../../arrangements/portions';
import type { Dish } from '../../dish';
import { ORIGIN } from '../../graphics/geometry';
import { createPiece, drawPieces } from '../../graphics/pieces';
import { filterByRole } from '../../ingredients/food';
import { createDollop } from '../../scene/puree';
import { drawPlate } from '../../scene/vessels';

/** A mound of the mixture, with a group of each topping around it, on any leaves among the bases. */
export function drawMezze({ random, glaze, bases, toppings, pureeColor }: Dish): string {
  const leaves = filterByRole(bases, 'leaf');
  const mound = createPiece(createDollop(pureeColor, 104), ORIGIN);
  return (
    drawPlate(random, glaze) +
    (leaves.length > 0 ? drawBed(random, leaves, 256) : '') +
    drawPieces(
      arrangeSectors(random, filterByRole(toppings, 'piece'), leaves.length > 0 ? 228 : 256),
      random,
    ) +
    drawPieces([mound], random) +
    drawPieces(arrangeGarnish(random, toppings, createCircularArea(80), 1.1), random)
  );
}
