import { drawDressedBed } from '../arrangements/bed';
import { arrangeTopping } from '../arrangements/garnish';
import { createCircularArea } from '../arrangements/patterns';
import type { Dish } from '../dish';
import { drawPieces } from '../graphics/pieces';
import { applyCut } from '../ingredients/food';
import { BOWL_FILL_RADIUS, drawBowl } from '../scene/vessels';

export function drawChoppedSalad(dish: Dish): string {
  const { random, glaze, bases, toppings } = dish;
  const choppedBases = bases.map((food) =>
    food.shape.material === 'leaf' ? applyCut(food, 'diced') : food,
  );
  return (
    drawBowl(random, glaze) +
    drawDressedBed({ ...dish, bases: choppedBases }, BOWL_FILL_RADIUS + 6) +
    drawPieces(arrangeTopping(random, toppings, createCircularArea(214), 0.36, 1.22), random)
  );
}
