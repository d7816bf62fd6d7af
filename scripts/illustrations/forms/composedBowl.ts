import { createCircularArea } from '../arrangements/patterns';
import {
  arrangeBed,
  arrangeDrizzles,
  arrangeGarnish,
  arrangePortion,
  arrangeSectors,
} from '../arrangements/portions';
import { drawUnderlay } from '../arrangements/underlay';
import type { Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { filterByRole } from '../ingredients/food';
import { BOWL_FILL_RADIUS, drawBowl } from '../scene/vessels';

export function drawComposedBowl({ random, glaze, bases, toppings }: Dish): string {
  const bed = filterByRole(bases, 'piece', 'leaf', 'sprinkle');
  const portions = filterByRole(toppings, 'piece', 'leaf');
  const centerFood =
    portions.length > 3 ? portions.findLast(({ shape }) => !shape.isShingled) : undefined;
  const sectorFoods = portions.filter((food) => food !== centerFood);
  const finish = [
    ...(centerFood ? arrangePortion(random, centerFood, createCircularArea(76)) : []),
    ...arrangeDrizzles(toppings, createCircularArea(170)),
    ...arrangeGarnish(
      random,
      filterByRole(toppings, 'sprinkle', 'dusting'),
      createCircularArea(160),
    ),
    ...arrangeGarnish(
      random,
      filterByRole(toppings, 'herb'),
      createCircularArea(centerFood ? 130 : 70),
      1.1,
    ),
  ];
  return (
    drawBowl(random, glaze) +
    drawUnderlay(bases, BOWL_FILL_RADIUS + 8) +
    drawPieces(arrangeBed(random, bed, BOWL_FILL_RADIUS), random) +
    drawPieces(
      arrangeSectors(
        random,
        sectorFoods.length > 2 ? sectorFoods : [...sectorFoods, ...bed.slice(0, 1)],
        BOWL_FILL_RADIUS - 8,
      ),
      random,
    ) +
    drawPieces(finish, random)
  );
}
