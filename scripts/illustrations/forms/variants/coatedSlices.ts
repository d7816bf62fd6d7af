import { arrangeHeap, getRingPoints } from '../../arrangements/patterns';
import { getShapes } from '../../arrangements/portions';
import { getContainerFood, type Dish } from '../../dish';
import { ORIGIN } from '../../graphics/geometry';
import { createPiece, drawPieces, transformPieces } from '../../graphics/pieces';
import { filterByRole } from '../../ingredients/food';
import { drawPlate } from '../../scene/vessels';
import { createCylinderWall } from '../../shapes/containers';

const SLICE_RADIUS = 70;
const CENTERS = [ORIGIN, ...getRingPoints(6, 160, 0)]
  .map(({ x, y }) => ({ x, y: y - 14 }))
  .sort((first, second) => first.y - second.y);

/** Thick slices of the first base on end, coated in the mixture and in seeds, each crowned with a topping. */
export function drawCoatedSlices(dish: Dish): string {
  const { random, glaze, toppings, pureeColor } = dish;
  const { shape: slice } = getContainerFood(dish);
  const seeds = getShapes(filterByRole(toppings, 'sprinkle'));
  const layers = [
    [createPiece(createCylinderWall(pureeColor, SLICE_RADIUS, 28), ORIGIN)],
    arrangeHeap(
      random,
      seeds,
      { x: 0, y: 14, radius: SLICE_RADIUS, aspectRatio: 1.2 },
      { coverage: 0.4 },
    ),
    [createPiece(slice, { ...ORIGIN, scale: (SLICE_RADIUS - 11) / slice.radius })],
    getShapes(filterByRole(toppings, 'piece')).map((shape) =>
      createPiece(shape, { ...ORIGIN, scale: 1.3 }),
    ),
  ];
  return (
    drawPlate(random, glaze) +
    layers
      .map((pieces) =>
        drawPieces(
          CENTERS.flatMap((center) => transformPieces(pieces, center)),
          random,
        ),
      )
      .join('')
  );
}
