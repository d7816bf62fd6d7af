import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { arrangeBed, arrangeTopping } from '../arrangements/portions';
import { drawUnderlay } from '../arrangements/underlay';
import type { Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { filterByRole } from '../ingredients/food';
import { drawBowl, drawPlate } from '../scene/vessels';

export function drawLeafSalad({ random, glaze, bases, toppings, variantIndex }: Dish): string {
  const bed = filterByRole(bases, 'leaf', 'piece', 'herb').map((food) =>
    food.role === 'leaf' ? { ...food, shape: food.defaultShape } : food,
  );
  const looseLeaves = arrangeHeap(
    random,
    bed.slice(0, 1).map(({ shape }) => shape),
    createCircularArea(150),
    { coverage: 0.12, scale: 0.7 },
  );
  return (
    (variantIndex % 2 ? drawPlate(random, glaze) : drawBowl(random, glaze)) +
    drawUnderlay(bases, 215) +
    drawPieces(arrangeBed(random, bed, 246), random) +
    drawPieces(looseLeaves, random) +
    drawPieces(arrangeTopping(random, toppings, createCircularArea(205), 0.6, 1.05), random)
  );
}
