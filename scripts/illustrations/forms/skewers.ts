import { arrangeGarnish } from '../arrangements/garnish';
import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { getShapes } from '../arrangements/portions';
import { getVisibleFoods, type Dish } from '../dish';
import { mapRange, ORIGIN } from '../graphics/geometry';
import { createPiece, drawPieces, transformPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { filterByRole } from '../ingredients/food';
import { SKEWER } from '../scene/tableware';
import { drawPlate } from '../scene/vessels';

const SKEWER_COUNT = 4;
const PIECES_PER_SKEWER = 6;
const SKEWER_SPACING = 100;
const PIECE_RADIUS = 41;
const MIN_THREADED_RADIUS = 14;

export function drawSkewers(dish: Dish): string {
  const { random, glaze, toppings, layoutIndex } = dish;
  const allShapes = getShapes(filterByRole(getVisibleFoods(dish), 'piece'));
  const shapes = allShapes.filter(({ radius }) => radius >= MIN_THREADED_RADIUS);
  const crumbs = arrangeHeap(
    random,
    allShapes.filter((shape) => !shapes.includes(shape)),
    createCircularArea(220),
    { coverage: 0.05, scale: 0.8 },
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
  const rotation = { ...ORIGIN, angle: layoutIndex % 2 ? 34 : -34 };
  return (
    drawPlate(random, glaze) +
    drawPieces(transformPieces(sticks, rotation), random) +
    drawPieces(transformPieces(threaded, rotation), random) +
    drawPieces([...crumbs, ...arrangeGarnish(random, toppings, createCircularArea(215))], random)
  );
}
