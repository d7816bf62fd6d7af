import { drawDressedBed } from '../arrangements/bed';
import { arrangeDrizzles, arrangeGarnish } from '../arrangements/garnish';
import { createCircularArea } from '../arrangements/patterns';
import { arrangePortion, arrangeSectors } from '../arrangements/portions';
import type { Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { filterByRole } from '../ingredients/food';
import { BOWL_FILL_RADIUS, drawBowl } from '../scene/vessels';

const MIN_SECTOR_GRAMS = 70;

export function drawComposedBowl(dish: Dish): string {
  const { random, glaze, toppings } = dish;
  const portions = filterByRole(toppings, 'piece', 'leaf', 'sprinkle').filter(
    ({ role, grams }) => role !== 'sprinkle' || grams >= MIN_SECTOR_GRAMS,
  );
  const centerFood =
    portions.length > 5 ? portions.findLast(({ shape }) => !shape.isShingled) : undefined;
  const sectorFoods = portions.filter((food) => food !== centerFood);
  const garnish = toppings.filter((food) => !portions.includes(food));
  const finish = [
    ...(centerFood ? arrangePortion(random, centerFood, createCircularArea(70), 1.15) : []),
    ...arrangeDrizzles(garnish, createCircularArea(170)),
    ...arrangeGarnish(
      random,
      filterByRole(garnish, 'sprinkle', 'dusting'),
      createCircularArea(170),
      1.15,
    ),
    ...arrangeGarnish(random, filterByRole(garnish, 'herb'), createCircularArea(60), 1.4),
  ];
  return (
    drawBowl(random, glaze) +
    drawDressedBed(dish, BOWL_FILL_RADIUS) +
    drawPieces(
      arrangeSectors(
        random,
        sectorFoods,
        BOWL_FILL_RADIUS - 4,
        Math.max(0, 4 - sectorFoods.length),
      ),
      random,
    ) +
    drawPieces(finish, random)
  );
}
