import { createCircularArea } from '../arrangements/patterns';
import { arrangeDrizzles, arrangeGarnish } from '../arrangements/portions';
import { getVisibleFoods, type Dish } from '../dish';
import { mapRange, ORIGIN } from '../graphics/geometry';
import { createPiece, drawPieces, getShapeExtent, transformPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { applyCut, filterByRole } from '../ingredients/food';
import { SKEWER } from '../scene/tableware';
import { drawPlate } from '../scene/vessels';

const SKEWER_COUNT = 4;
const PIECES_PER_SKEWER = 6;
const SKEWER_SPACING = 100;
const PIECE_RADIUS = 39;

export function drawSkewers(dish: Dish): string {
  const { random, glaze, toppings, variantIndex } = dish;
  const shapes = filterByRole(getVisibleFoods(dish), 'piece').map(
    (food) =>
      (getShapeExtent(food.shape) > food.shape.radius * 1.4 ? applyCut(food, 'diced') : food).shape,
  );
  const getOffset = (skewerIndex: number): number =>
    (skewerIndex - (SKEWER_COUNT - 1) / 2) * SKEWER_SPACING;
  const sticks = mapRange(SKEWER_COUNT, (index) =>
    createPiece(SKEWER, { x: getOffset(index), y: 10 }),
  );
  const threaded = mapRange(SKEWER_COUNT * PIECES_PER_SKEWER, (index) => {
    const skewerIndex = Math.floor(index / PIECES_PER_SKEWER);
    const position = index % PIECES_PER_SKEWER;
    const shape = getCyclicItem(shapes, position + skewerIndex);
    return createPiece(shape, {
      x: getOffset(skewerIndex),
      y: position * 66 - 172,
      angle: random.getJitter(16),
      scale: Math.min(2.2, PIECE_RADIUS / shape.radius),
    });
  });
  const rotation = { ...ORIGIN, angle: variantIndex % 2 ? 34 : -34 };
  return (
    drawPlate(random, glaze) +
    drawPieces(transformPieces(sticks, rotation), random) +
    drawPieces(transformPieces(threaded, rotation), random) +
    drawPieces(
      [
        ...arrangeDrizzles(toppings, createCircularArea(200)),
        ...arrangeGarnish(random, toppings, createCircularArea(215)),
      ],
      random,
    )
  );
}
